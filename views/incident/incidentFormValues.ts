import type { Incident, IncidentInput, IncidentSeverity } from "@/api/schema";

interface IncidentFormValues {
  occurredAt: string;
  event: { id: string; title?: string } | null;
  severity: IncidentSeverity;
  text: string;
}

export const buildFormValues = (incident?: Incident): IncidentFormValues => ({
  occurredAt: incident?.occurredAt ?? new Date().toISOString(),
  event: incident?.eventId ? { id: incident.eventId, title: incident.eventTitle } : null,
  severity: incident?.severity ?? "low",
  text: incident?.text ?? "",
});

export const buildIncidentInput = ({ event, ...values }: IncidentFormValues): IncidentInput => ({
  ...values,
  eventId: event?.id,
});

/** Returns an instant around noon in Athens on `date` (YYYY-MM-DD), since the form asks for no time. */
export const convertDateToInstant = (date: string): string => `${date}T10:00:00Z`;
