import { generateEmail } from "./support/api";
import { expect, pressButton, signUpWithCode, test } from "./support/fixtures";

test("a new organizer publishes a game, and a new player registers and sees it approved", async ({
  page: organizerPage,
  browser,
}) => {
  await organizerPage.goto("/");
  await signUpWithCode(organizerPage, generateEmail(), "Stavros Kallis");
  await organizerPage.getByRole("tab", { name: "Organize" }).click();
  await pressButton(organizerPage, "Add a field");
  await organizerPage.getByLabel("Field name").fill("Ymittos Slope");
  await organizerPage.getByLabel("Region").fill("Attica");
  await organizerPage.getByLabel("Coordinates").fill("37.95, 23.80");
  await pressButton(organizerPage, "Add part");
  await organizerPage.getByLabel("Name of part 1").fill("Ravine");
  await pressButton(organizerPage, "Save field");
  await pressButton(organizerPage, "New event");
  await organizerPage.getByLabel("Title").fill("Operation First Light");
  await pressButton(organizerPage, "Next");
  await pressButton(organizerPage, "Publish");
  await pressButton(organizerPage, /^Registrations/);

  const playerPage = await browser.newPage();
  await playerPage.goto("/");
  await signUpWithCode(playerPage, generateEmail(), "Eleni Markou");
  await pressButton(playerPage, "Any field");
  await playerPage.getByRole("radio", { name: /Ymittos Slope/ }).click();
  await pressButton(playerPage, /Operation First Light/);
  await pressButton(playerPage, "Register");
  await expect(playerPage.getByText("Waiting for the organizer")).toBeVisible();

  await organizerPage.getByRole("checkbox", { name: /Eleni Markou/ }).click();
  await pressButton(organizerPage, "Approve 1");

  await expect(playerPage.getByText("You're in", { exact: true })).toBeVisible();
  await pressButton(playerPage, "Back");
  await expect(
    playerPage.getByRole("button", { name: /Operation First Light.*Approved/ }),
  ).toBeVisible();
  await playerPage.close();
});
