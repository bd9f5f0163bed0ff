import { searchFields } from "./fieldSearch";

const ridge = { name: "Χορτιάτης", region: "Θεσσαλονίκη", lat: 40.59, lng: 23.1 };
const woods = { name: "Δάσος Πάρνηθας", region: "Αττική", lat: 38.15, lng: 23.72 };

test.each(["παρνηθ", "ΔΑΣΟΣ", " αττικη  δασος "])("%p finds the field in Attica", (text) => {
  expect(searchFields([ridge, woods], text, null)).toEqual([woods]);
});

test("the nearest field is first", () => {
  expect(searchFields([ridge, woods], "", { lat: 37.98, lng: 23.73 })).toEqual([woods, ridge]);
});
