import { createAccount, createField, findDemoEvent, getDemoAccount } from "../support/api";
import { tapMap } from "../support/fieldEditor";
import { openApp, pressButton, pressSheetButton } from "../support/fixtures";
import { test } from "./fixtures";

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test("field detail", async ({ page, t, captureScreen }) => {
  const event = await findDemoEvent("Operation Pine Ridge");
  await openApp(page, await getDemoAccount("player"), `/events/${event.id}`);
  await scrollToTop(page.getByText(t("field.openInMaps")));
  await captureScreen("event-location");

  await page.goto(`/fields/${event.fieldId}`);
  await page.getByRole("button", { name: event.title }).waitFor();
  await captureScreen("field-detail");

  await scrollToTop(page.getByText(t("field.upcomingEvents")));
  await captureScreen("field-detail-weather");

  await pressButton(page, t("field.openMap"));
  await captureScreen("field-map");
});

test("field detail with long names and no outline", async ({ page, t, captureScreen }) => {
  const owner = await createAccount();
  const name = "Παλιό στρατόπεδο και λατομείο στις βόρειες πλαγιές του Ψηλορείτη, δυτική είσοδος";
  const field = await createField(owner, { name, parts: [{ name }, { name: "Village" }] });
  await openApp(page, owner, `/fields/${field.id}`);
  await page.getByText(t("field.noUpcomingEvents")).waitFor();
  await captureScreen("field-detail-minimal");
});

test("edit a field", async ({ page, t, captureScreen }) => {
  await openApp(page, await getDemoAccount("organizer"), "/organize");
  await page.getByRole("radio", { name: t("organize.myFields") }).click();
  await captureScreen("my-fields");

  await pressButton(page, /Parnitha Woods/);
  await pressButton(page, t("field.editor.editTitle"));
  await captureScreen("field-editor");

  await pressButton(page, t("field.editor.drawPart", { number: 2 }));
  await pressButton(page, t("field.drawing.vertex", { number: 3 }));
  await captureScreen("field-editor-part");

  await tapMap(page, [0.95, 0.55]);
  await captureScreen("field-editor-self-intersection");

  await pressButton(page, t("field.drawing.undo"));
  await tapMap(page, [0.45, 0.3]);
  await pressButton(page, t("common.done"));
  await scrollToTop(page.getByRole("button", { name: t("field.editor.addPart") }));
  await captureScreen("field-editor-overlap");

  await pressButton(page, /Main gate/);
  await captureScreen("field-editor-hotspot");

  await pressSheetButton(page, t("common.close"));
  await pressButton(page, t("field.editor.removePart", { number: 2 }));
  await pressButton(page, t("field.editor.delete"));
  // The demo field has upcoming events, so the server refuses and the data stays unchanged.
  await pressSheetButton(page, t("field.editor.delete"));
  await captureScreen("field-delete-refused");
});

test("add a field", async ({ page, t, captureScreen }) => {
  await openApp(page, await createAccount(), "/organize", {
    "preview.permission.location": "denied",
  });
  await page.getByRole("radio", { name: t("organize.myFields") }).click();
  await captureScreen("my-fields-empty");

  await pressButton(page, t("organize.addField"));
  await captureScreen("field-editor-empty");

  await pressButton(page, t("discover.location.use"));
  await page.getByLabel(t("field.editor.coordinates")).fill("https://maps.app.goo.gl/a1B2c3");
  await pressButton(page, t("field.editor.save"));
  await captureScreen("field-editor-errors");

  await pressButton(page, t("field.editor.pickOnMap"));
  await tapMap(page, [0.3, 0.4]);
  await captureScreen("field-editor-position");
});
