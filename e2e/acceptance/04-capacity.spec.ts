import { createAccount, publishEvent, sendRequest } from "../support/api";
import { expect, openApp, pressButton, test } from "../support/fixtures";
import { decideRegistrations, registerNewPlayers } from "../support/registrations";

test("a third approval on an event with capacity 2 is refused as full", async ({ page }) => {
  const organizer = await createAccount();
  const event = await publishEvent(organizer, { capacity: 2 });
  const registrations = await registerNewPlayers(event, ["Eleni", "Petros", "Maria"]);
  await decideRegistrations(organizer, registrations.slice(0, 2), "approved");
  await openApp(page, organizer, `/events/${event.id}/registrations`);

  await page.getByRole("checkbox", { name: "Maria" }).click();
  await pressButton(page, "Approve 1");

  await expect(page.getByRole("dialog")).toContainText("This event is full.");
  expect(await sendRequest(organizer, `GET /events/${event.id}`)).toMatchObject({
    occupiedCount: 2,
    pendingCount: 1,
  });
});
