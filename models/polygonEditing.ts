import { MAX_VERTEX_COUNT, type Vertices } from "./polygon";
import { type Position, calculateDistanceKm } from "./position";

export interface PolygonEditState {
  vertices: Vertices;
  /** The earlier values of `vertices`, oldest first. */
  undoStack: Vertices[];
  selectedIndex: number | null;
}

export type PolygonEditAction =
  | { type: "append"; position: Position }
  | { type: "insert" | "move"; index: number; position: Position }
  | { type: "toggleSelection"; index: number }
  | { type: "removeSelected" | "clear" | "undo" };

export const createPolygonEditState = (vertices: Vertices): PolygonEditState => ({
  vertices,
  undoStack: [],
  selectedIndex: null,
});

export const applyPolygonEdit = (
  state: PolygonEditState,
  action: PolygonEditAction,
): PolygonEditState => {
  const { vertices, undoStack, selectedIndex } = state;
  const replaceVertices = (nextVertices: Vertices): PolygonEditState =>
    nextVertices.length > MAX_VERTEX_COUNT
      ? state
      : { vertices: nextVertices, undoStack: [...undoStack, vertices], selectedIndex: null };

  switch (action.type) {
    case "append":
      return replaceVertices([...vertices, action.position]);
    case "insert":
      return replaceVertices([
        ...vertices.slice(0, action.index),
        action.position,
        ...vertices.slice(action.index),
      ]);
    case "move":
      return replaceVertices(
        vertices.map((vertex, index) => (index === action.index ? action.position : vertex)),
      );
    case "toggleSelection":
      return { ...state, selectedIndex: action.index === selectedIndex ? null : action.index };
    case "removeSelected":
      return replaceVertices(vertices.filter((_, index) => index !== selectedIndex));
    case "clear":
      return replaceVertices([]);
    case "undo":
      return {
        vertices: undoStack.at(-1) ?? vertices,
        undoStack: undoStack.slice(0, -1),
        selectedIndex: null,
      };
  }
};

/** Returns the nearest of `targets` within `toleranceKm` of `position`, or else `position`. */
export const snapPosition = (
  position: Position,
  targets: Position[],
  toleranceKm: number,
): Position => {
  const getDistanceKm = (target: Position): number => calculateDistanceKm(position, target);
  const [nearestTarget] = targets
    .filter((target) => getDistanceKm(target) <= toleranceKm)
    .sort((first, second) => getDistanceKm(first) - getDistanceKm(second));
  return nearestTarget ?? position;
};
