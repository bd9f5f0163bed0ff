import { buildRegistration } from "@/test/builders";
import { buildRegistrationSteps } from "./registrationSteps";

const buildTime = (hour) => `2027-01-08T0${hour}:00:00Z`;

/** The status at index N is entered at hour N. */
const buildSteps = (statuses, overrides = {}) =>
  buildRegistrationSteps(
    buildRegistration({
      status: statuses.at(-1),
      statusChanges: statuses.map((status, hour) => ({ status, changedAt: buildTime(hour) })),
      createdAt: buildTime(0),
      ...overrides,
    }),
  );

test("a manual approval follows a review and has its own time", () => {
  expect(buildSteps(["pending", "approved"])).toEqual([
    { name: "sent", state: "completed", time: buildTime(0) },
    { name: "pending", state: "completed" },
    { name: "approved", state: "current", time: buildTime(1) },
    { name: "checked_in", state: "upcoming" },
  ]);
});

test("an instant approval has no review step", () => {
  const names = buildSteps(["approved"]).map((step) => step.name);

  expect(names).toEqual(["sent", "approved", "checked_in"]);
});

test("a waitlist position replaces the review step", () => {
  const steps = buildSteps(["pending"], { waitlistPosition: 2 });

  expect(steps[1]).toEqual({ name: "waitlisted", state: "current" });
});

test("an undone rejection makes the earlier approval upcoming again", () => {
  expect(buildSteps(["pending", "approved", "rejected", "pending"]).slice(1, 3)).toEqual([
    { name: "pending", state: "current", time: buildTime(3) },
    { name: "approved", state: "upcoming" },
  ]);
});

test("registering again omits the steps of the cancelled attempt", () => {
  const steps = buildSteps(["pending", "cancelled", "approved"], { createdAt: buildTime(2) });

  expect(steps.map((step) => step.name)).toEqual(["sent", "approved", "checked_in"]);
});
