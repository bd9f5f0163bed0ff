import CalendarDays from "lucide-react-native/icons/calendar-days";
import Eye from "lucide-react-native/icons/eye";
import Flag from "lucide-react-native/icons/flag";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type IncidentScope, useSaveIncident } from "@/api/incidents";
import type { Incident, TeamEvent } from "@/api/schema";
import {
  Button,
  Calendar,
  Column,
  DiscardGuard,
  FormTextField,
  ListGroup,
  ListRow,
  Notice,
  ScreenFooter,
  ScreenScrollView,
  SegmentedControl,
  Sheet,
  Text,
  showErrorToast,
  showSuccessToast,
} from "@/components";
import { getAthensDate } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";
import { useDismissTo } from "@/utils/useDismissTo";
import { useNow } from "@/utils/useNow";
import { createLengthValidator } from "@/utils/validation";
import { EventLinkSheet } from "./EventLinkSheet";
import { buildFormValues, buildIncidentInput, convertDateToInstant } from "./incidentFormValues";
import { getIncidentListPath } from "./incidentPath";

const SEVERITIES = ["low", "medium", "high"] as const;
const MARK_DIRTY = { shouldDirty: true };
const validateText = createLengthValidator(1, 4000);

interface IncidentFormProps {
  scope: IncidentScope;
  /** Undefined for a new incident. */
  incident?: Incident;
}

export const IncidentForm = ({ scope, incident }: IncidentFormProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const now = useNow();
  const dismissTo = useDismissTo();
  const saveIncident = useSaveIncident(scope, incident?.id);
  const form = useForm({ defaultValues: buildFormValues(incident) });
  const [occurredAt, event, severity] = useWatch({
    control: form.control,
    name: ["occurredAt", "event", "severity"],
  });
  const [openSheet, setOpenSheet] = useState<"date" | "event" | null>(null);
  const [isDateChosen, setIsDateChosen] = useState(incident !== undefined);
  const teamId = "teamId" in scope ? scope.teamId : incident?.teamId;
  const closeSheet = (): void => setOpenSheet(null);

  const handleDateChange = (date: string): void => {
    form.setValue("occurredAt", convertDateToInstant(date), MARK_DIRTY);
    setIsDateChosen(true);
    closeSheet();
  };

  const handleEventSelect = (teamEvent: TeamEvent | null): void => {
    form.setValue("event", teamEvent && { id: teamEvent.id, title: teamEvent.title }, MARK_DIRTY);
    if (teamEvent && !isDateChosen) {
      const defaultTime = Math.min(Date.parse(teamEvent.arrivalAt), now);
      form.setValue("occurredAt", new Date(defaultTime).toISOString());
    }
    closeSheet();
  };

  const submitForm = form.handleSubmit((values) =>
    saveIncident.mutateAsync(buildIncidentInput(values)).then(() => {
      showSuccessToast(t("incident.saved"));
      dismissTo(getIncidentListPath(scope));
    }, showErrorToast),
  );

  return (
    <>
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            icon={CalendarDays}
            title={t("incident.form.date")}
            subtitle={formatLongDate(occurredAt)}
            onPress={() => setOpenSheet("date")}
          />
          {teamId && (
            <ListRow
              icon={Flag}
              title={t("incident.form.event")}
              subtitle={event?.title ?? t("incident.form.noEvent")}
              onPress={() => setOpenSheet("event")}
            />
          )}
        </ListGroup>
        {teamId && event ? (
          <Notice icon={Eye} color="warning" message={t("incident.form.sharedNotice")} />
        ) : (
          <Notice
            icon={Lock}
            message={t(teamId ? "incident.team.privateNotice" : "incident.organizer.privateNotice")}
          />
        )}
        <Column style={{ gap: 6 }}>
          <Text variant="label" color="textSecondary">
            {t("incident.form.severity")}
          </Text>
          <SegmentedControl
            segments={SEVERITIES.map((value) => ({
              value,
              title: t(`incident.severities.${value}`),
            }))}
            value={severity}
            onChange={(value) => form.setValue("severity", value, MARK_DIRTY)}
          />
        </Column>
        <FormTextField
          control={form.control}
          name="text"
          validate={validateText}
          label={t("incident.form.text")}
          placeholder={t("incident.form.textExample")}
          multiline
          style={{ minHeight: 150 }}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          flex
          title={t("common.save")}
          busyTitle={t("common.saving")}
          isBusy={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
      {openSheet === "date" && (
        <Sheet title={t("incident.form.date")} onClose={closeSheet}>
          <Calendar
            date={getAthensDate(occurredAt)}
            maxDate={getAthensDate(now)}
            onChange={handleDateChange}
          />
        </Sheet>
      )}
      {openSheet === "event" && teamId && (
        <EventLinkSheet
          teamId={teamId}
          selectedEventId={event?.id}
          onSelect={handleEventSelect}
          onClose={closeSheet}
        />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </>
  );
};
