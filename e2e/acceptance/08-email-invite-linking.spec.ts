import { createAccount, generateEmail, publishEvent } from "../support/api";
import {
  expect,
  openApp,
  pressButton,
  pressSheetButton,
  signUpWithCode,
  test,
} from "../support/fixtures";
import { createTeam } from "../support/teams";

test("an invited email finds its team and its registration after signing up", async ({ page }) => {
  const team = await createTeam();
  const event = await publishEvent(await createAccount(), { title: "Invitation Cup" });
  const email = generateEmail();
  await openApp(page, team.captain, `/teams/${team.id}`);
  await pressButton(page, "Add by email");
  await page.getByLabel("Email addresses").fill(email);
  await pressSheetButton(page, "Send invitation");
  await page.getByText("1 invitation sent").waitFor();
  await page.goto(`/teams/${team.id}/register/${event.id}`);
  await pressButton(page, "Register 2 members");
  await page.getByText("2 members registered").waitFor();

  await page.goto("/metadata.json");
  await page.evaluate(() => localStorage.clear());
  await page.goto("/teams");
  await signUpWithCode(page, email, "Alex Vlachos");

  await expect(page.getByRole("button", { name: /Attica Wolves/ })).toContainText("Member");
  await page.goto("/tickets");
  await expect(page.getByRole("button", { name: /Invitation Cup/ })).toContainText("Pending");
});
