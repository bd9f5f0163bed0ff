import vectors from "@/server/api/test-vectors/polygon.json";
import { convertToPolygon, convertToVertices, findPolygonViolation } from "./polygon";

test.each(vectors)("$name has the violation $expectedViolation", ({ ring, expectedViolation }) => {
  const vertices = convertToVertices({ type: "Polygon", coordinates: [ring] });

  expect(findPolygonViolation(vertices)).toBe(expectedViolation);
});

test("a polygon survives the conversion to vertices and back", () => {
  const polygon = { type: "Polygon", coordinates: [vectors[0].ring] };

  expect(convertToPolygon(convertToVertices(polygon))).toEqual(polygon);
});

test("no vertices are no polygon", () => {
  expect(convertToPolygon([])).toBeUndefined();
});
