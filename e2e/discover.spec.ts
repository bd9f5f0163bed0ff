import { createAccount, createField, publishEvent, sendRequest } from "./support/api";
import { API_URL } from "./support/environment";
import { expect, openApp, pressButton, pressSheetButton, test } from "./support/fixtures";

/** Publishes "<name> Game" on the field `name`, and opens Discover for a player 40 km south of it. */
const openDiscoverNearField = async (page, name, lat, lng) => {
  const account = await createAccount();
  const field = await createField(account, { name, lat, lng });
  await publishEvent(account, { field, title: `${name} Game` });
  const user = await sendRequest(account, "PATCH /me", { homeLat: lat - 0.36, homeLng: lng });
  await openApp(page, { ...account, user });
  await expect(page.getByText(`${name} · 40 km`)).toBeVisible();
};

const selectOption = (page, name) => page.getByRole("radio", { name }).click();

test("a pin leads to the event and its game-day weather", async ({ page }) => {
  await openDiscoverNearField(page, "Lesvos Pines", 39.2, 26.3);

  await selectOption(page, "Map");
  await pressButton(page, "Lesvos Pines, 1 game");
  await page.getByText("Lesvos Pines Game").click();

  await expect(page.getByRole("button", { name: /Game-day weather/ })).toContainText(
    /\d+°.*% rain.* fire danger/,
  );
});

test("the field filter survives a restart", async ({ page }) => {
  await openDiscoverNearField(page, "Ζαγόρι", 39.9, 20.8);
  await pressButton(page, "Any field");
  await page.getByLabel("Field or region").fill("ΖΑΓΟΡΙ");
  await selectOption(page, "Ζαγόρι");

  await page.reload();

  await expect(page.getByRole("button", { name: "Ζαγόρι", exact: true })).toBeVisible();
});

test("cached events show at start from another position, before any response", async ({ page }) => {
  await openDiscoverNearField(page, "Kos Dunes", 36.85, 27.1);
  await page.waitForFunction(() => localStorage.queryCache?.includes("Kos Dunes Game"));
  await page.evaluate(() => localStorage.setItem("preview.permission.location", "granted"));
  await page.route(`${API_URL}/**`, () => undefined);

  await page.reload();

  await expect(page.getByText("Within 100 km of you")).toBeVisible();
  await expect(page.getByText("Kos Dunes Game")).toBeVisible();
});

test("the home position is placed on the map and removed again", async ({ page }) => {
  await openApp(page, await createAccount());

  await pressButton(page, "Set home");
  await pressSheetButton(page, "Choose on the map");
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.mouse.click(150, 400);
  await pressButton(page, "Save");
  await expect(page.getByText("Within 100 km of home")).toBeVisible();

  await pressButton(page, "100 km");
  await pressSheetButton(page, /^Home position/);
  await pressSheetButton(page, "Remove");
  await expect(page.getByRole("button", { name: "Any distance" })).toBeVisible();
});
