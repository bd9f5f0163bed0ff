import { generateEmail, getDemoAccount, readSignInCode } from "../support/api";
import { openApp, pressButton } from "../support/fixtures";
import { test } from "./fixtures";

test("sign-in", async ({ page, t, captureScreen }) => {
  const email = generateEmail();
  await page.goto("/");
  await page.getByText(t("signIn.title")).waitFor();
  await captureScreen("sign-in");

  await page.getByLabel(t("signIn.email")).fill(email);
  await pressButton(page, t("signIn.usePassword"));
  await page.getByLabel(t("signIn.password"), { exact: true }).fill("wrong password");
  await pressButton(page, t("signIn.submit"));
  await page.getByRole("alert").waitFor();
  await captureScreen("sign-in-wrong-password");

  await pressButton(page, t("signIn.useCode"));
  await pressButton(page, t("signIn.sendCode"));
  await page.getByLabel(t("signIn.code")).fill("000000");
  await page.getByRole("alert").waitFor();
  await captureScreen("sign-in-wrong-code");

  await page.getByLabel(t("signIn.code")).fill(await readSignInCode(email));
  await page.getByText(t("signIn.nameTitle")).waitFor();
  await captureScreen("sign-in-display-name");
});

test("set a password", async ({ page, t, captureScreen }) => {
  await openApp(page, await getDemoAccount("player"), "/password");
  await page.getByText(t("signIn.passwordTitle")).waitFor();
  await captureScreen("set-password");
});
