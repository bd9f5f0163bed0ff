import { GREECE_REGION } from "./mapRegion";
import {
  fitViewport,
  getVisibleRegion,
  panViewport,
  projectPosition,
  unprojectPoint,
  zoomViewport,
} from "./mapViewport";

const size = { width: 390, height: 600 };
const viewport = fitViewport(GREECE_REGION, size);
const athens = { lat: 37.98, lng: 23.73 };
const athensPoint = projectPosition(viewport, athens);

it("unprojects a projected position to itself", () => {
  expect(unprojectPoint(viewport, athensPoint)).toEqual({
    lat: expect.closeTo(athens.lat, 9),
    lng: expect.closeTo(athens.lng, 9),
  });
});

it("keeps the scale when it fits its own visible region", () => {
  expect(fitViewport(getVisibleRegion(viewport), size).scale).toBeCloseTo(viewport.scale, 9);
});

it("moves every position by the pan offset", () => {
  expect(projectPosition(panViewport(viewport, { x: 30, y: -20 }), athens)).toEqual({
    x: expect.closeTo(athensPoint.x + 30),
    y: expect.closeTo(athensPoint.y - 20),
  });
});

it("keeps the focal point fixed while zooming", () => {
  expect(projectPosition(zoomViewport(viewport, 8, athensPoint), athens)).toEqual({
    x: expect.closeTo(athensPoint.x),
    y: expect.closeTo(athensPoint.y),
  });
});
