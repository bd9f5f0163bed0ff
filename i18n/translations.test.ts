import { el } from "./el";
import { en } from "./en";

/** Replaces every text in `tree` with the sorted names of its placeholders. */
const collectPlaceholders = (tree) =>
  typeof tree === "string"
    ? [...new Set(tree.match(/{{\w+}}/g))].filter((name) => name !== "{{count}}").sort()
    : Object.fromEntries(
        Object.entries(tree).map(([key, value]) => [key, collectPlaceholders(value)]),
      );

test("every Greek text has the placeholders of its English text", () => {
  expect(collectPlaceholders(el)).toEqual(collectPlaceholders(en));
});
