import { generateEmail } from "../support/api";
import { expect, signUpWithCode, test } from "../support/fixtures";

test("a new account on an empty database sees the empty Discover", async ({ page }) => {
  await page.goto("/");

  await signUpWithCode(page, generateEmail(), "Nikos Pappas");

  await expect(page.getByText("No open events near you")).toBeVisible();
});
