import { createAccount } from "./support/api";
import { expect, openApp, pressButton, pressSheetButton, test } from "./support/fixtures";
import { createMember, createTeam, inviteEmail, pickImage } from "./support/teams";

test("a new team shows the logo that the server stored", async ({ page }) => {
  await openApp(page, await createAccount(), "/teams");
  await pressButton(page, "Create a team");
  await page.getByLabel("Team name").fill("Attica Wolves");
  await pickImage(page, "Add logo");
  await page.getByLabel("Remove logo").waitFor();

  await pressButton(page, "Create team");

  await page.getByText("you are the captain").waitFor();
  await expect(page.locator('img[src*="/images/"]:visible')).toHaveJSProperty("naturalWidth", 512);
});

test("a player finds a team, asks to join and is approved", async ({ page }) => {
  const team = await createTeam({ name: "Αετοί Πίνδου" });
  await openApp(page, await createAccount("Maria Dimou"), "/teams");
  await pressButton(page, "Find a team");
  await page.getByLabel("Search by team name").fill("αετοι");
  await pressButton(page, /Αετοί Πίνδου/);
  await pressButton(page, "Request to join");
  await page.getByText("Waiting for the captain").waitFor();

  await openApp(page, team.captain, `/teams/${team.id}/members`);
  await pressButton(page, "Approve Maria Dimou");

  await expect(page.getByRole("button", { name: /Maria Dimou Since/ })).toBeVisible();
});

test("an accepted invitation moves to My teams", async ({ page }) => {
  const player = await createAccount("Maria Dimou");
  await inviteEmail(await createTeam(), player.user.email);
  await openApp(page, player, "/teams");

  await pressButton(page, "Accept");

  await expect(page.getByRole("heading", { name: "My teams" })).toBeVisible();
});

test("a captain transfers the role and leaves", async ({ page }) => {
  const team = await createTeam();
  await createMember(team, "Eleni Markou");
  await openApp(page, team.captain, `/teams/${team.id}`);

  await pressButton(page, "Edit team");
  await pressButton(page, /Transfer captaincy/);
  await pressSheetButton(page, "Eleni Markou");
  await pressSheetButton(page, "Make captain");
  await pressButton(page, "Leave team");
  await pressSheetButton(page, "Leave team");

  await expect(page.getByRole("button", { name: "Request to join" })).toBeVisible();
});

test("a deleted team leaves the Teams tab", async ({ page }) => {
  await openApp(page, (await createTeam()).captain, "/teams");
  await pressButton(page, /Attica Wolves/);
  await pressButton(page, "Edit team");

  await pressButton(page, "Delete team");
  await pressSheetButton(page, "Delete team");

  await expect(page.getByText("Play as a team")).toBeVisible();
});
