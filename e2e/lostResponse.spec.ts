import { createAccount, sendRequest } from "./support/api";
import { expect, openApp, pressButton, test } from "./support/fixtures";
import { createTeam } from "./support/teams";

/** Presses `buttonName`, lets the server store the POST to `path`, drops its response and presses again. */
const submitWithLostResponse = async (page, buttonName, path) => {
  await page.route(
    `**${path}`,
    async (route) => {
      expect((await route.fetch()).status()).toBe(201);
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, buttonName);
  await expect(page.getByText("Can't reach Enedra")).toBeVisible();

  const retryResponse = page.waitForResponse(`**${path}`);
  await pressButton(page, buttonName);
  expect((await retryResponse).status()).toBe(201);
};

test("saving a field again after a lost response creates one field", async ({ page }) => {
  const owner = await createAccount();
  await openApp(page, owner, "/fields/new");
  await page.getByLabel("Field name").fill("Mani Towers");
  await page.getByLabel("Region").fill("Laconia");
  await page.getByLabel("Coordinates").fill("36.6, 22.4");

  await submitWithLostResponse(page, "Save field", "/fields");

  expect((await sendRequest(owner, "GET /me/fields")).items).toHaveLength(1);
});

test("saving a team again after a lost response creates one team", async ({ page }) => {
  const captain = await createAccount();
  await openApp(page, captain, "/teams/new");
  await page.getByLabel("Team name").fill("Mani Rangers");

  await submitWithLostResponse(page, "Create team", "/teams");

  expect((await sendRequest(captain, "GET /me/teams")).items).toHaveLength(1);
});

test("saving an incident again after a lost response creates one incident", async ({ page }) => {
  const { id, captain } = await createTeam();
  await openApp(page, captain, `/teams/${id}/incidents/new`);
  await page.getByLabel("Description").fill("Lost radio");

  await submitWithLostResponse(page, "Save", `/teams/${id}/incidents`);

  expect((await sendRequest(captain, `GET /teams/${id}/incidents`)).items).toHaveLength(1);
});
