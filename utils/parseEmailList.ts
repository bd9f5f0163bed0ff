import { validateEmail } from "./validation";

const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const QUOTED_DISPLAY_NAME = /"[^"]*"\s*(?=<)/g;
const ENCLOSING_PUNCTUATION = /^["(]*(mailto:)?|[").]+$/gi;

/** Returns the words of `entry`, without the name of a "Name <address>" entry. */
const splitEntry = (entry: string): string[] => {
  const words = entry.split(/[\s<>]+/);
  return /<[^>]*@/.test(entry) ? words.filter((word) => word.includes("@")) : words;
};

/** Reads addresses that are separated by commas, semicolons, spaces or lines, without duplicates. */
export const parseEmailList = (text: string): { emails: string[]; invalidEntries: string[] } => {
  const entries = text
    // NFC turns the Greek question mark into the semicolon that it looks like.
    .normalize("NFC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(QUOTED_DISPLAY_NAME, "")
    .split(/[,;\r\n]/)
    .flatMap(splitEntry)
    .map((word) => word.replace(ENCLOSING_PUNCTUATION, ""))
    .filter((word) => word !== "");
  const emails = entries.filter((entry) => !validateEmail(entry));
  return {
    emails: [...new Set(emails.map((email) => email.toLowerCase()))],
    invalidEntries: [...new Set(entries.filter(validateEmail))],
  };
};
