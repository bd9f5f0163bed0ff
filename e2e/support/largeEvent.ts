import type { Session } from "@/api/schema";
import { createAccount, generateEmail, publishEvent, sendRequest } from "./api";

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
    const { members } = await sendRequest(captain, `GET /teams/${teamId}`);
    const memberIds = members.map((member) => member.id);
    await sendRequest(captain, `POST /events/${event.id}/team-registrations`, {
      teamId,
      memberIds,
    });
  }
  return event;
};
