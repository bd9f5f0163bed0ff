import { createAccount, publishEvent } from "../support/api";
import { expect, openApp, pressButton, test } from "../support/fixtures";
import { createMember, createTeam, registerTeam } from "../support/teams";

const TEXT = "Blind fire at the bunker";

test("a linked team incident is visible to the organizer and not to a member", async ({ page }) => {
  const organizer = await createAccount();
  const event = await publishEvent(organizer);
  const team = await createTeam();
  const member = await createMember(team, "Eleni Markou");
  await registerTeam(team, event);

  await openApp(page, team.captain, `/teams/${team.id}`);
  await pressButton(page, "Incidents");
  await pressButton(page, "Report an incident");
  await pressButton(page, /Not linked to a game/);
  await page.getByRole("radio", { name: /Sunday Skirmish/ }).click();
  await page.getByLabel("Description").fill(TEXT);
  await pressButton(page, "Save");
  await page.getByText("Shared with the organizer").waitFor();

  await openApp(page, organizer, `/events/${event.id}/incidents`);
  await expect(page.getByText(TEXT)).toBeVisible();

  await openApp(page, member, `/teams/${team.id}/incidents`);
  await expect(page.getByText("You don't have permission to do this.")).toBeVisible();
  await expect(page.getByText(TEXT)).toHaveCount(0);
});
