import type { Page } from "@playwright/test";
import path from "node:path";
import type { Event, Session, Team, TeamMember } from "@/api/schema";
import { createAccount, sendRequest } from "./api";
import { ROOT_DIRECTORY } from "./environment";
import { pressButton } from "./fixtures";

type CaptainedTeam = Team & { captain: Session };

/** Creates the account Nikos Pappas and its team. */
export const createTeam = async (overrides = {}): Promise<CaptainedTeam> => {
  const captain = await createAccount();
  const team = await sendRequest(captain, "POST /teams", { name: "Attica Wolves", ...overrides });
  return { ...team, captain };
};

export const inviteEmail = (team: CaptainedTeam, email: string): Promise<TeamMember> =>
  sendRequest(team.captain, `POST /teams/${team.id}/members`, { email });

/** Accepts the invitation of `player`, or asks to join when there is none. */
export const joinTeam = (player: Session, team: Team) =>
  sendRequest(player, `POST /teams/${team.id}/join`);

export const createMember = async (team: CaptainedTeam, displayName: string): Promise<Session> => {
  const member = await createAccount(displayName);
  await inviteEmail(team, member.user.email);
  await joinTeam(member, team);
  return member;
};

export const registerTeam = async (
  { id: teamId, captain }: Pick<CaptainedTeam, "id" | "captain">,
  event: Event,
) => {
  const { members } = await sendRequest(captain, `GET /teams/${teamId}`);
  const memberIds = members.map((member) => member.id);
  await sendRequest(captain, `POST /events/${event.id}/team-registrations`, { teamId, memberIds });
};

/** Presses the button `buttonName` and answers its file dialog with the app icon. */
export const pickImage = async (page: Page, buttonName: string) => {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, "assets/icon.png"));
};
