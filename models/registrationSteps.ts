import type { Registration, RegistrationStatus } from "@/api/schema";
import { type DisplayStatus, getDisplayStatus } from "./registration";

export interface RegistrationStep {
  name: "sent" | DisplayStatus;
  state: "completed" | "current" | "upcoming";
  time?: string;
}

const stepNames: Record<RegistrationStatus, RegistrationStep["name"][]> = {
  pending: ["sent", "pending", "approved", "checked_in"],
  approved: ["sent", "pending", "approved", "checked_in"],
  checked_in: ["sent", "pending", "approved", "checked_in"],
  rejected: ["sent", "pending", "rejected"],
  cancelled: ["sent", "cancelled"],
};

/** Returns the steps of the status tracker, without those that `registration` skipped. */
export const buildRegistrationSteps = (registration: Registration): RegistrationStep[] => {
  const { status, createdAt } = registration;
  // Changes before `createdAt` belong to an attempt that the player cancelled.
  const latestTimes = new Map<RegistrationStep["name"], string>(
    registration.statusChanges
      .filter(({ changedAt }) => Date.parse(changedAt) >= Date.parse(createdAt))
      .map((change) => [change.status, change.changedAt]),
  ).set("sent", createdAt);
  const currentIndex = stepNames[status].indexOf(status);

  return stepNames[status].flatMap((name, index): RegistrationStep[] => {
    const changedAt = latestTimes.get(name);
    // A review that began with the registration would only repeat the time of "sent".
    const time = name === "pending" && changedAt === createdAt ? undefined : changedAt;
    if (index < currentIndex) {
      return changedAt ? [{ name, state: "completed", time }] : [];
    }
    return index === currentIndex
      ? [{ name: getDisplayStatus(registration), state: "current", time }]
      : [{ name, state: "upcoming" }];
  });
};
