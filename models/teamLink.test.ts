import { parseTeamLink } from "./teamLink";

test.each([
  ["instagram", " @attica.wolves ", "https://www.instagram.com/attica.wolves"],
  ["youtube", "wolves", "https://www.youtube.com/@wolves"],
  ["youtube", "youtube.com/@wolves?si=1", "https://youtube.com/@wolves?si=1"],
  ["facebook", "Https://facebook.com/Wolves", "https://facebook.com/Wolves"],
  ["web", "example.com", "https://example.com"],
  ["web", "http://example.com:8080/λύκοι", "http://example.com:8080/λύκοι"],
])("the %s link %j is %s", (type, text, expected) => {
  expect(parseTeamLink(type, text)).toBe(expected);
});

test.each([
  ["facebook", "Attica Wolves"],
  ["web", "wolves"],
  ["web", "wolves@example.com"],
  ["web", "ftp://example.com"],
  ["web", "javascript:alert(document.title)"],
])("the %s link %j is refused", (type, text) => {
  expect(parseTeamLink(type, text)).toBeNull();
});
