import { createAccount, createField, publishEvent, sendRequest } from "./support/api";
import { dragMarker, dragPointer, tapMap } from "./support/fieldEditor";
import { expect, openApp, pressButton, pressSheetButton, test } from "./support/fixtures";

const selectOption = (page, name) => page.getByRole("radio", { name, exact: true }).click();

const drawOutline = async (page, buttonName, ...points) => {
  await pressButton(page, buttonName);
  await tapMap(page, ...points);
  await pressButton(page, "Done");
};

const addPart = async (page, number, name) => {
  await pressButton(page, "Add part");
  await page.getByLabel(`Name of part ${number}`).fill(name);
};

const saveField = async (page, owner) => {
  await pressButton(page, "Save field");
  await expect(page.getByText("Field saved")).toBeVisible();
  return (await sendRequest(owner, "GET /me/fields")).items[0];
};

test("a drawn field is on the Discover map within the radius and not outside it", async ({
  page,
}) => {
  const owner = await createAccount();
  await openApp(page, owner, "/fields/new");
  await page.getByLabel("Field name").fill("Mani Towers");
  await page.getByLabel("Region").fill("Laconia");
  await page.getByLabel("Coordinates").fill(`36°36'00"N 22°24'00"E`);
  await drawOutline(page, /^Draw the boundary/, [0.1, 0.3], [0.9, 0.3], [0.9, 0.8], [0.1, 0.8]);
  await addPart(page, 1, "Olive Grove");
  await drawOutline(page, "Draw part 1", [0.1, 0.3], [0.5, 0.3], [0.5, 0.8], [0.1, 0.8]);
  await addPart(page, 2, "Ruins");
  await drawOutline(page, "Draw part 2", [0.5, 0.3], [0.9, 0.3], [0.9, 0.8]);
  await pressButton(page, "Add hotspot");
  await selectOption(page, "Safe zone");
  await tapMap(page, [0.6, 0.7]);
  await pressButton(page, "Done");

  const field = await saveField(page, owner);
  expect(field).toMatchObject({ lat: 36.6, lng: 22.4, hotspots: [{ type: "safe_zone" }] });
  expect(field.parts.map((part) => part.polygon.coordinates[0].length)).toEqual([5, 4]);

  await publishEvent(owner, { field });
  const player = await createAccount();
  // 40 km north of the field.
  const user = await sendRequest(player, "PATCH /me", { homeLat: 36.96, homeLng: 22.4 });
  await openApp(page, { ...player, user });
  await selectOption(page, "Map");
  const pin = page.getByRole("button", { name: "Mani Towers, 1 game" });
  await expect(pin).toBeVisible();

  await pressButton(page, "100 km");
  await selectOption(page, "25 km");
  await expect(page.getByText("No open events near you")).toBeVisible();
  await expect(pin).toBeHidden();
});

test("dragging a vertex moves it alone and keeps the part ids", async ({ page }) => {
  const owner = await createAccount();
  const ring = [
    [24.9, 35.2],
    [24.904, 35.2],
    [24.9, 35.203],
    [24.9, 35.2],
  ];
  const field = await createField(owner, { boundary: { type: "Polygon", coordinates: [ring] } });
  await openApp(page, owner, `/fields/${field.id}/edit`);

  await pressButton(page, /^Edit the boundary/);
  await dragMarker(page, "Corner 3", 145, 0);
  await pressButton(page, "Done");

  const savedField = await saveField(page, owner);
  const movedVertex = [expect.closeTo(24.902, 4), expect.closeTo(35.203, 4)];
  expect(savedField.boundary.coordinates).toEqual([ring.with(2, movedVertex)]);
  expect(savedField.parts).toEqual(field.parts);
});

test("the position is picked on a map that was zoomed and panned", async ({ page }) => {
  const owner = await createAccount();
  await openApp(page, owner, `/fields/${(await createField(owner)).id}/edit`);
  await pressButton(page, "Pick on map");
  const pin = page.getByRole("img", { name: "Field position" });

  await pin.hover();
  await page.mouse.wheel(0, 480);
  await dragPointer(page, { x: 100, y: 200 }, 78, 0);
  await tapMap(page, [0.5, 0.5]);
  await pressButton(page, "Done");

  // The map is now 0.02 degrees wide, and it moved by a fifth of that.
  expect((await saveField(page, owner)).lng).toBeCloseTo(24.896, 3);
});

test("a field is deleted only after its upcoming event is cancelled", async ({ page }) => {
  const owner = await createAccount();
  const event = await publishEvent(owner, { title: "Night Raid" });
  await openApp(page, owner, "/organize");
  await selectOption(page, "My fields");
  await pressButton(page, /^Parnitha Woods/);
  await pressButton(page, "Edit field");
  await pressButton(page, "Delete field");

  await pressSheetButton(page, "Delete field");
  await expect(page.getByRole("dialog")).toContainText("“Night Raid” is still to be played");

  await sendRequest(owner, `POST /events/${event.id}/cancel`, { reason: "Closed" });
  await pressSheetButton(page, "Delete field");
  await expect(page.getByText("No fields yet")).toBeVisible();
});
