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

export const dragPointer = async (page: Page, { x, y }, deltaX: number, deltaY: number) => {
  // A pan gesture measures its translation from the move that activates it.
  await page.mouse.move(x - 18, y);
  await page.mouse.down();
  await page.mouse.move(x, y);
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 8 });
  await page.mouse.up();
};

/** Drags the marker `name` by `deltaX` and `deltaY` points. */
export const dragMarker = async (page: Page, name: string, deltaX: number, deltaY: number) => {
  const { x, y, width, height } = await page.getByLabel(name, { exact: true }).boundingBox();
  await dragPointer(page, { x: x + width / 2, y: y + height / 2 }, deltaX, deltaY);
};
