import { MAX_VERTEX_COUNT } from "./polygon";
import { applyPolygonEdit, createPolygonEditState, snapPosition } from "./polygonEditing";

const [first, second, third, position] = [0, 1, 2, 3].map((index) => ({
  lat: 38 + index / 1000,
  lng: 23,
}));
const initialState = createPolygonEditState([first, second, third]);

const edits = [
  ["append", [{ type: "append", position }], [first, second, third, position]],
  ["insert", [{ type: "insert", index: 1, position }], [first, position, second, third]],
  ["move", [{ type: "move", index: 1, position }], [first, position, third]],
  ["remove", [{ type: "toggleSelection", index: 1 }, { type: "removeSelected" }], [first, third]],
  ["clear", [{ type: "clear" }], []],
];

test.each(edits)("applies %s", (_, actions, expectedVertices) => {
  expect(actions.reduce(applyPolygonEdit, initialState).vertices).toEqual(expectedVertices);
});

test.each(edits)("undo reverts %s", (_, actions) => {
  const editedState = actions.reduce(applyPolygonEdit, initialState);

  expect(applyPolygonEdit(editedState, { type: "undo" })).toEqual(initialState);
});

test("a vertex over the limit is ignored", () => {
  const state = createPolygonEditState(Array(MAX_VERTEX_COUNT).fill(first));

  expect(applyPolygonEdit(state, { type: "append", position })).toBe(state);
});

test("a position snaps to the nearest target within the tolerance", () => {
  expect(snapPosition(position, [first, second, third], 0.3)).toBe(third);
});

test("a position outside the tolerance does not snap", () => {
  expect(snapPosition(position, [third], 0.1)).toBe(position);
});
