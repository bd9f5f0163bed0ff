import { calculateAreaM2, findInteriorPosition, findOverlappingPairs } from "./polygonArea";

/** Parses "x,y x,y …" in thousandths of a degree from 38 N, 23 E. */
const parseVertices = (text) =>
  text.split(" ").map((pair) => {
    const [x, y] = pair.split(",").map(Number);
    return { lat: 38 + y / 1000, lng: 23 + x / 1000 };
  });

const square = "0,0 10,0 10,10 0,10";
const concaveShape = "0,0 10,0 10,10 7,10 7,2 2,2 2,10 0,10";

test("a square of 0.01 degrees at 38 N is 1,112 by 876 metres", () => {
  expect(calculateAreaM2(parseVertices(square))).toBeCloseTo(1112 * 876, -3);
});

test("the interior position of a concave polygon is in its widest arm", () => {
  expect(findInteriorPosition(parseVertices(concaveShape)).lng).toBeCloseTo(23.0085, 6);
});

test.each([
  ["equal parts", square, square, 1],
  ["a part inside another", square, "4,4 5,4 5,5", 1],
  ["parts that cross without a vertex inside the other", square, "-5,4 15,4 15,6 -5,6", 1],
  ["parts with a common side", "0,0 10,0 10,10", "0,0 10,10 0,10", 0],
  ["parts that share 1% of their area", square, "9.9,0 20,0 20,10 9.9,10", 0],
  ["a part in the concavity of another", concaveShape, "3,3 6,3 6,9 3,9", 0],
  ["separate parts", square, "0,20 10,20 5,30", 0],
])("counts the overlaps of %s", (_, first, second, expectedCount) => {
  const parts = [first, second].map((text) => ({ vertices: parseVertices(text) }));

  expect(findOverlappingPairs(parts)).toHaveLength(expectedCount);
});

test("a part without an outline overlaps nothing", () => {
  expect(findOverlappingPairs([{ vertices: parseVertices(square) }, { vertices: [] }])).toEqual([]);
});
