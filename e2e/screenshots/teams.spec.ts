import { createAccount, publishEvent, registerPlayer, sendRequest } from "../support/api";
import { openApp, pressButton, pressSheetButton } from "../support/fixtures";
import {
  createMember,
  createTeam,
  inviteEmail,
  joinTeam,
  pickImage,
  registerTeam,
} from "../support/teams";
import { test } from "./fixtures";

const createFullTeam = async () => {
  const team = await createTeam({
    description: "Milsim and woodland games around Athens. New players are welcome.",
    links: ["instagram", "youtube", "web"].map((type) => ({ type, url: "https://example.com" })),
  });
  const member = await createMember(team, "Eleni Markou");
  await createMember(team, "Petros Lazos");
  await createMember(team, "Sofia Rigou");
  await inviteEmail(team, "alex.vlachos@example.com");
  await joinTeam(await createAccount("Maria Dimou"), team);
  return { team, member };
};

test("first team", async ({ page, t, captureScreen }) => {
  await openApp(page, await createAccount(), "/teams", { "preview.permission.gallery": "denied" });
  await page.getByText(t("team.emptyTitle")).waitFor();
  await captureScreen("teams-empty");

  await pressButton(page, t("team.create"));
  await pressButton(page, t("team.image.add.logo"));
  await captureScreen("team-new-gallery-denied");
});

test("teams of a player", async ({ page, t, captureScreen }) => {
  const { captain } = (await createFullTeam()).team;
  const invitingTeam = await createTeam({ name: "Λέσχη Τακτικών Αγώνων Ανατολικής Αττικής" });
  await createMember(invitingTeam, "Eleni Markou");
  await inviteEmail(invitingTeam, captain.user.email);
  await joinTeam(captain, await createTeam({ name: "Spartan Recon" }));
  await openApp(page, captain, "/teams");
  await page.getByText("Spartan Recon").waitFor();
  await captureScreen("teams");

  await pressButton(page, t("team.search.title"));
  await captureScreen("team-search");

  await page.getByLabel(t("team.search.placeholder")).fill("zzz");
  await page.getByText(t("team.search.emptyTitle")).waitFor();
  await captureScreen("team-search-empty");

  await page.goto(`/teams/${invitingTeam.id}`);
  await page.getByText(t("team.accept.notice")).waitFor();
  await captureScreen("team-detail-invitee");

  await pressButton(page, t("team.decline.action"));
  await captureScreen("team-decline");
});

test("team of a captain", async ({ page, t, captureScreen }) => {
  const { team } = await createFullTeam();
  await openApp(page, team.captain, `/teams/${team.id}`);
  await page.getByText("Maria Dimou").waitFor();
  await captureScreen("team-detail");

  await pressButton(page, t("team.form.editTitle"));
  await pickImage(page, t("team.image.add.logo"));
  await captureScreen("team-edit");

  await pressButton(page, new RegExp(t("team.transfer.open")));
  await captureScreen("team-transfer");

  await page.goto(`/teams/${team.id}`);
  await pressButton(page, t("team.invite.title"));
  await page.getByLabel(t("team.invite.label")).click();
  await page
    .getByLabel(t("team.invite.label"))
    .fill("anna@example.com; kostas@example\nlia@example.com");
  await pressSheetButton(page, t("team.invite.sendMany", { emailCount: 2 }));
  await captureScreen("team-add-by-email");
});

test("members with long names", async ({ page, captureScreen }) => {
  const team = await createTeam();
  await createMember(
    team,
    "Κωνσταντίνος-Αλέξανδρος Παπαδημητρακόπουλος-Χατζηκωνσταντίνου του Χαραλάμπους Jr",
  );
  await inviteEmail(team, "konstantinos.papadimitrakopoulos@example.com");
  await joinTeam(await createAccount("Μαρία Παπακωνσταντίνου"), team);
  await openApp(page, team.captain, `/teams/${team.id}/members`);
  await page.getByText("Nikos Pappas").waitFor();
  await captureScreen("team-members");

  await pressButton(page, /Κωνσταντίνος/);
  await captureScreen("team-member-actions");
});

test("team registration", async ({ page, t, captureScreen }) => {
  const { team, member } = await createFullTeam();
  const event = await publishEvent(await createAccount(), { capacity: 4, approvalMode: "auto" });
  await registerPlayer(member, event);
  await openApp(page, team.captain, `/events/${event.id}`);
  await pressButton(page, t("registration.register"));
  await captureScreen("register-sheet");

  await page.getByRole("radio", { name: /Attica Wolves/ }).click();
  await pressSheetButton(page, t("team.register.chooseMembers"));
  await captureScreen("team-register");

  await pressButton(page, t("team.register.submit", { count: 4 }));
  await page.getByText(t("team.summary.title", { count: 4 })).waitFor();
  await captureScreen("team-register-summary");

  await pressButton(page, t("common.done"));
  await page.getByText("alex.vlachos@example.com").scrollIntoViewIfNeeded();
  await captureScreen("event-detail-team");

  await page.goto(`/teams/${team.id}`);
  await page.getByText(t("team.upcomingEvents")).waitFor();
  await captureScreen("team-detail-upcoming");

  await pressButton(page, t("team.register.title"));
  await captureScreen("team-register-events");
});

test("incidents", async ({ page, t, captureScreen }) => {
  const organizer = await createAccount();
  const event = await publishEvent(organizer);
  const team = await createTeam();
  await registerTeam(team, event);
  await openApp(page, team.captain, `/teams/${team.id}/incidents`);
  await page.getByText(t("incident.emptyTitle")).waitFor();
  await captureScreen("team-incidents-empty");

  await pressButton(page, t("incident.report"));
  await pressButton(page, new RegExp(t("incident.form.noEvent")));
  await captureScreen("incident-event");

  await page.getByRole("radio", { name: /Sunday Skirmish/ }).click();
  await page.getByRole("radio", { name: t("incident.severities.medium") }).click();
  await page
    .getByLabel(t("incident.form.text"))
    .fill("Petros was shot from under 5 m at the bunker. We called a marshal.");
  await captureScreen("incident-form");

  await pressButton(page, t("common.save"));
  await page.getByText(t("incident.saved")).click();
  await captureScreen("team-incidents");

  await sendRequest(organizer, `POST /events/${event.id}/incidents`, {
    occurredAt: new Date().toISOString(),
    severity: "high",
    text: "A player lifted his goggles in the play area and was sent to the safe zone.",
  });
  await openApp(page, organizer, `/events/${event.id}/incidents`);
  await page.getByText(/goggles/).waitFor();
  await captureScreen("incident-log");

  await pressButton(page, /goggles/);
  await pressButton(page, new RegExp(t("incident.form.date")));
  await captureScreen("incident-date");
});
