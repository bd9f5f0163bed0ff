import { sendRequest } from "./support/api";
import { expect, openApp, pressButton, pressSheetButton, test } from "./support/fixtures";
import { createTeam } from "./support/teams";

test("a sheet whose request finds the session ended does not cover sign-in", async ({ page }) => {
  const { id, captain } = await createTeam();
  await openApp(page, captain, `/teams/${id}/edit`);
  await pressButton(page, /^Delete team/);
  await sendRequest(captain, "POST /auth/logout");

  await pressSheetButton(page, "Delete team");

  await expect(page.getByLabel("Email")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
