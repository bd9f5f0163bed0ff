import { createAccount } from "./support/api";
import {
  enterEmailedCode,
  expect,
  openApp,
  pressButton,
  pressSheetButton,
  test,
} from "./support/fixtures";

test("a password set with an emailed code signs in after a sign-out", async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, "/profile");
  await pressButton(page, /^Password/);
  await page.getByLabel("New password").fill("correct horse");
  await pressButton(page, "Email me a code");
  await enterEmailedCode(page, account.user.email);
  await pressButton(page, "Sign out");
  await pressSheetButton(page, "Sign out");

  await page.getByLabel("Email").fill(account.user.email.toUpperCase());
  await pressButton(page, "Use a password instead");
  await page.getByLabel("Password", { exact: true }).fill("correct horse");
  await pressButton(page, "Sign in");

  await expect(page.getByRole("tab", { name: "Discover", selected: true })).toBeVisible();
});
