import { createAccount, publishEvent, registerPlayer } from "../support/api";
import { expect, openApp, pressButton, pressSheetButton, test } from "../support/fixtures";
import { createMember, createTeam } from "../support/teams";

test("four taps register 4 members of a team of 5 and report 1 skipped", async ({ page }) => {
  const team = await createTeam();
  const event = await publishEvent(await createAccount());
  await registerPlayer(await createMember(team, "Eleni"), event);
  await Promise.all(["Petros", "Sofia", "Maria"].map((name) => createMember(team, name)));
  await openApp(page, team.captain, `/events/${event.id}`);

  await pressButton(page, "Register");
  await page.getByRole("radio", { name: /With Attica Wolves/ }).click();
  await pressSheetButton(page, "Choose members");
  await pressButton(page, "Register 4 members");

  await expect(page.getByText("4 members registered")).toBeVisible();
  await expect(page.getByLabel("Skipped: 1")).toBeVisible();
  await pressButton(page, "Done");
  await page.getByRole("button", { name: "Cancel registration" }).waitFor();
  await expect(
    page.getByRole("group").filter({ hasText: /(Nikos|Petros|Sofia|Maria).*Pending/ }),
  ).toHaveCount(4);
});
