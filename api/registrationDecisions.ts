import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { hasErrorCode } from "@/models/errors";
import type { DecisionStatus } from "@/models/registration";
import { sendRequest } from "./client";
import { invalidateResources } from "./queryClient";
import type { RegistrationReference } from "./schema";

const MAX_IDS_PER_REQUEST = 500;

export interface Decision {
  registrations: RegistrationReference[];
  status: DecisionStatus;
  reason?: string;
}

export interface DecisionSummary {
  status: DecisionStatus;
  updatedRegistrations: RegistrationReference[];
  /** The approvals for which no capacity remained. */
  overCapacityCount: number;
  /** The registrations whose current status does not allow the decision. */
  conflictCount: number;
}

/** Sends the registrations in batches, oldest first, so that capacity goes to the oldest of all. */
const sendDecision = async (
  eventId: string,
  { registrations, status, reason }: Decision,
): Promise<DecisionSummary> => {
  const ids = [...registrations]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .map((registration) => registration.id);
  const updatedRegistrations: RegistrationReference[] = [];
  let conflictCount = 0;

  for (let offset = 0; offset < ids.length; offset += MAX_IDS_PER_REQUEST) {
    const registrationIds = ids.slice(offset, offset + MAX_IDS_PER_REQUEST);
    try {
      const result = await sendRequest((client) =>
        client.POST("/events/{eventId}/registration-decisions", {
          params: { path: { eventId } },
          body: { registrationIds, status, reason },
        }),
      );
      updatedRegistrations.push(...result.updatedRegistrations);
      conflictCount += result.failedDecisions.filter(({ code }) => code !== "event_full").length;
    } catch (error) {
      if (offset > 0 && hasErrorCode(error, "event_full")) {
        break;
      }
      throw error;
    }
  }
  const overCapacityCount = ids.length - updatedRegistrations.length - conflictCount;
  return { status, updatedRegistrations, overCapacityCount, conflictCount };
};

export const useDecideRegistrations = (
  eventId: string,
): UseMutationResult<DecisionSummary, Error, Decision> =>
  useMutation({
    mutationFn: (decision) => sendDecision(eventId, decision),
    // A failed batch can follow successful ones.
    onSettled: () => void invalidateResources("events", "registrations"),
  });
