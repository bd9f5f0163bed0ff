import vectors from "@/server/api/test-vectors/joules.json";
import { calculateJoules } from "./rules";

test.each(vectors)("$fps FPS with $bbWeightG g is $expectedJoules J", (vector) => {
  expect(calculateJoules(vector.fps, vector.bbWeightG)).toBe(vector.expectedJoules);
});
