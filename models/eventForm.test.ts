import fc from "fast-check";
import { buildEvent, buildField } from "@/test/builders";
import { buildScheduleForm } from "@/test/scheduleBuilders";
import { formatTime } from "@/utils/athensTime";
import { createNumberValidator } from "@/utils/validation";
import {
  FEE_FORMAT,
  buildEventInput,
  createDefaultEventForm,
  createDuplicateForm,
  createEventForm,
} from "./eventForm";
import { SCHEDULE_PHASES } from "./schedule";
import { getValidSchedule } from "./scheduleForm";

const convertToInput = (form) => buildEventInput(form, getValidSchedule(form.schedule));
const listLocalTimes = (schedule) => SCHEDULE_PHASES.map((phase) => formatTime(schedule[phase]));

test.each([
  ["8,50", 850],
  ["8.5", 850],
  ["8,5 €", 850],
  ["19,99", 1999],
  ["", 0],
])("the fee %j is %i cents", (fee, expectedCents) => {
  expect(convertToInput({ ...createEventForm(buildEvent()), fee }).feeCents).toBe(expectedCents);
});

test.each([
  ["1.000", "This could mean thousands or decimals. Leave out the thousands separator."],
  ["500,01", "Enter a value from 0 to 500."],
  ["-1", "Enter a value from 0 to 500."],
])("the fee %j is refused with %j", (fee, expectedMessage) => {
  expect(createNumberValidator(FEE_FORMAT)(fee)).toBe(expectedMessage);
});

test("saving an event again keeps its fee", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 50_000 }), (feeCents) => {
      expect(convertToInput(createEventForm(buildEvent({ feeCents }))).feeCents).toBe(feeCents);
    }),
    { seed: 20270109, numRuns: 200 },
  );
});

test("a duplicate across the clock change keeps all six local times", () => {
  const event = buildEvent({
    date: "2027-03-21",
    ...getValidSchedule(buildScheduleForm("2027-03-21")),
  });

  const input = convertToInput(createDuplicateForm(event, Date.parse("2027-03-30T10:00:00Z")));

  expect(input.arrivalAt).toBe("2027-04-04T06:00:00.000Z");
  expect(listLocalTimes(input)).toEqual(listLocalTimes(event));
});

test.each([
  ["2027-01-09T10:00:00Z", "2027-01-10"],
  ["2027-01-09T22:30:00Z", "2027-01-17"],
])("at %s, a new event defaults to Sunday %s", (now, expectedDate) => {
  expect(createDefaultEventForm(buildField(), Date.parse(now)).schedule.date).toBe(expectedDate);
});
