import type { Page } from "@playwright/test";

/** Taps the open map editor at each `[x, y]` of `points`, given as fractions of the map's size. */
export const tapMap = async (page: Page, ...points: [number, number][]) => {
  const map = page.getByRole("dialog").getByTestId("svg-map");
  await map.locator("svg").first().waitFor();
  const { x: left, y: top, width, height } = await map.boundingBox();
  for (const [x, y] of points) {
    await page.mouse.click(left + x * width, top + y * height);
  }
};

/** Drags the marker `name` by `deltaX` and `deltaY` points. */
export const dragMarker = async (page: Page, name: string, deltaX: number, deltaY: number) => {
  const box = await page.getByLabel(name, { exact: true }).boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  // A pan gesture measures its translation from the move that activates it.
  await page.mouse.move(x - 8, y);
  await page.mouse.down();
  await page.mouse.move(x, y);
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 8 });
  await page.mouse.up();
};
