import fc from "fast-check";
import { buildFieldIndex, listFieldClusters } from "./fieldClusters";
import { GREECE_REGION, fitRegion } from "./mapRegion";

const woods = { id: "woods", lat: 38.16, lng: 23.79, eventCount: 3 };
const depot = { id: "depot", lat: 38.05, lng: 23.54, eventCount: 2 };
const ridge = { id: "ridge", lat: 40.59, lng: 23.1, eventCount: 1 };

const listEventCounts = (fields, region) =>
  listFieldClusters(buildFieldIndex(fields), region)
    .map((cluster) => cluster.eventCount)
    .sort();

test("neighbouring fields form one cluster with the sum of their events", () => {
  expect(listEventCounts([woods, depot, ridge], GREECE_REGION)).toEqual([1, 5]);
});

test("the region around a cluster separates its fields and omits distant ones", () => {
  expect(listEventCounts([woods, depot, ridge], fitRegion([woods, depot], 0))).toEqual([2, 3]);
});

test("every field in the region is in exactly one cluster", () => {
  const positionArbitrary = fc.record({
    lat: fc.double({ min: 35, max: 41.5, noNaN: true }),
    lng: fc.double({ min: 19.5, max: 28.3, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(positionArbitrary, { maxLength: 200, size: "max" }), (positions) => {
      const fields = positions.map((position, id) => ({ ...position, id }));

      const clusteredFields = listFieldClusters(buildFieldIndex(fields), GREECE_REGION)
        .flatMap((cluster) => cluster.fields)
        .sort((first, second) => first.id - second.id);

      expect(clusteredFields).toEqual(fields);
    }),
    { seed: 1, numRuns: 20 },
  );
});
