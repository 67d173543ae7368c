import { formatNumber } from "./numbers.js";

// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ł: "l", ı: "i", ς: "σ" };
// Four UTF-8 bytes per code point at most, under the 255-byte limit of a file name.
const MAX_FILE_STEM_LENGTH = 60;

/** Lowercases and removes accents. SQLite's LIKE and NOCASE fold only ASCII. */
export const foldText = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßæœøđłıς]/g, (letter) => LETTER_REPLACEMENTS[letter]);

/** "1 job", "1,200 jobs" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Joins the non-empty parts with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");

/** "a", "a and b" or "a, b and c" */
export const joinWithAnd = (parts) =>
  [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(" and ");

/** The non-blank lines, without a comma that ends one. */
export const splitAddressLines = (text) => text.split(/,?\s*\n\s*/).filter(Boolean);

/** Joins the lines of an address with commas. Null stays null. */
export const toSingleLine = (text) => (text && splitAddressLines(text).join(", ")) ?? null;

export const getInitials = (name) =>
  name
    .split(/\s+/)
    .map((word) => /[\p{L}\p{N}]/u.exec(word)?.[0])
    .filter(Boolean)
    .slice(0, 2)
    .join("")
    .toUpperCase();

/** Builds a file name from user text that is valid on every platform and inside a file URI. */
export const buildFileName = (stem, extension) => {
  const safeStem = stem
    .normalize("NFC")
    .replace(/['’]/g, "")
    .replace(/[^\p{L}\p{M}\p{N}_-]+/gu, " ")
    .trim();
  const truncatedStem = Array.from(safeStem).slice(0, MAX_FILE_STEM_LENGTH).join("").trim();
  return `${truncatedStem || "Document"}.${extension}`;
};
