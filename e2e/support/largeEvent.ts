import type { Session } from "@/api/schema";
import { createAccount, generateEmail, publishEvent, sendRequest } from "./api";
import { registerTeam } from "./teams";

/** Publishes an event with `teamCount` × `teamSize` approved registrations. */
export const publishEventWithTeams = async (
  organizer: Session,
  teamCount: number,
  teamSize: number,
) => {
  const event = await publishEvent(organizer, { capacity: 5000, approvalMode: "auto" });
  for (let teamIndex = 0; teamIndex < teamCount; teamIndex++) {
    const captain = await createAccount(`Captain ${teamIndex}`);
    const { id: teamId } = await sendRequest(captain, "POST /teams", { name: `Team ${teamIndex}` });
    const emails = Array.from({ length: teamSize - 1 }, generateEmail);
    await sendRequest(captain, `POST /teams/${teamId}/invitations`, { emails });
    await registerTeam({ id: teamId, captain }, event);
  }
  return event;
};
