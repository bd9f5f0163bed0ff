import { type Page, test as base, expect } from "@playwright/test";
import type { Session } from "@/api/schema";
import { readSignInCode } from "./api";

export { expect };

/** A test that also fails when the app throws. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Starts the app at `path` on a phone where only the session of `account` is stored. */
export const openApp = async (page: Page, account: Session, path = "/", storage = {}) => {
  // Storage needs a page of the preview's origin; this one does not start the app.
  await page.goto("/metadata.json");
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    },
    {
      "preview.token": account.token,
      session: JSON.stringify({ state: { user: account.user }, version: 1 }),
      ...storage,
    },
  );
  await page.goto(path);
};

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click();

export const pressSheetButton = (page: Page, name: string | RegExp) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

/** Goes through the sign-in screens for a new account. */
export const signUpWithCode = async (page: Page, email: string, displayName: string) => {
  await page.getByLabel("Email").fill(email);
  await pressButton(page, "Email me a code");
  await enterEmailedCode(page, email);
  await page.getByLabel("Display name").fill(displayName);
  await pressButton(page, "Continue");
};

export const enterEmailedCode = async (page: Page, email: string) => {
  await expect(page.getByText("Check your email")).toBeVisible();
  await page.getByLabel("Sign-in code").fill(await readSignInCode(email));
};
