/** Removes accents, case, final sigma and repeated white space from `text`. */
export const normalizeSearchText = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/ς/g, "σ")
    .replace(/\s+/g, " ")
    .trim();

/** Counts characters as the server does: code points after trimming and NFC. */
export const countCharacters = (text: string): number =>
  Array.from(text.trim().normalize("NFC")).length;

/** Returns the capitals, without accents, that start the first two words of `name`. */
export const getInitials = (name: string): string =>
  normalizeSearchText(name)
    .split(" ")
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();

/** Returns the same element of `options` for the same `key`. */
export const selectByHash = <Option>(
  options: readonly [Option, ...Option[]],
  key: string,
): Option => {
  const hash = Array.from(key).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return options[hash % options.length] ?? options[0];
};
