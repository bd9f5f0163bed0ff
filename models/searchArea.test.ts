import { calculateDistanceKm } from "./position";
import { buildCircleVertices } from "./searchArea";

test.each([25, 400])("every vertex of a %d km circle is within 1% of its radius", (radiusKm) => {
  const center = { lat: 41.5, lng: 26.5 };

  const errors = buildCircleVertices(center, radiusKm).map((vertex) =>
    Math.abs(calculateDistanceKm(center, vertex) / radiusKm - 1),
  );

  expect(Math.max(...errors)).toBeLessThan(0.01);
});
