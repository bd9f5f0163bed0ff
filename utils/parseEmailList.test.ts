import { parseEmailList } from "./parseEmailList";

test.each([
  "maria@example.com, petros@example.com",
  "maria@example.com;petros@example.com;",
  "maria@example.com\u037e petros@example.com",
  " Maria@Example.com \t petros@example.com. ",
  "maria@example.com\r\n\r\npetros@example.com\r\nMARIA@example.com",
  '"maria@example.com","petros@example.com"',
  '"Dimou, Maria" <maria@example.com>; Πέτρος Λάζος <petros@example.com>',
  "maria@example.com Petros<petros@example.com>",
  "\u202amaria@example.com\u202c\u00a0mailto:petros@example.com",
])("%j gives both addresses", (text) => {
  expect(parseEmailList(text)).toEqual({
    emails: ["maria@example.com", "petros@example.com"],
    invalidEntries: [],
  });
});

test("invalid entries are returned as typed", () => {
  const { invalidEntries } = parseEmailList("Maria@example, petros@example.com sofia.example.com");

  expect(invalidEntries).toEqual(["Maria@example", "sofia.example.com"]);
});
