import { createAccount, publishEvent, registerPlayer } from "../support/api";
import { expect, openApp, pressButton, test } from "../support/fixtures";
import { decodeVisibleQrCode } from "../support/registrations";

test.use({ colorScheme: "dark" });

test("a ticket shows a decodable QR code in airplane mode and dark mode", async ({ page }) => {
  const player = await createAccount();
  const event = await publishEvent(await createAccount(), { approvalMode: "auto" });
  const { id, bookingCode } = await registerPlayer(player, event);
  await openApp(page, player, `/tickets/${id}`);
  await page.getByRole("img", { name: "Ticket QR code" }).waitFor();
  await pressButton(page, "Close");

  await page.context().setOffline(true);
  await page.getByRole("tab", { name: "Tickets" }).click();
  await page.getByText("You are offline · updated just now").last().waitFor();
  await page.getByRole("button", { name: "Show ticket", exact: true }).last().click();

  await expect.poll(() => decodeVisibleQrCode(page)).toBe(`reg:${id}:${bookingCode}`);
});
