import { countCharacters, getInitials, normalizeSearchText } from "./text";

test.each([
  ["γιωργος", "Γιώργος"],
  ["ΚΩΣ", "Κώστας"],
])("the search %s matches %s", (search, name) => {
  expect(normalizeSearchText(name)).toContain(normalizeSearchText(search));
});

test("a decomposed accent and an emoji count as one character each", () => {
  expect(countCharacters("α\u0301🎯")).toBe(2);
});

test("Greek initials drop their accents", () => {
  expect(getInitials("Άννα  Ήρα Παππά")).toBe("ΑΗ");
});
