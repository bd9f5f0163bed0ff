import { createAccount, sendRequest } from "./support/api";
import { expect, openApp, pressButton, test } from "./support/fixtures";

test("an account deleted from Profile has its token refused", async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, "/profile");

  await pressButton(page, "Delete account");
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete permanently");

  await page.getByText("Sign in or create an account").waitFor();
  await expect(sendRequest(account, "GET /me")).rejects.toThrow("answered 401");
});
