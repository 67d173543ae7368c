import { buildSearchText, splitSearchWords } from "./searchText.js";

const DIGIT_WINDOW_LENGTH = 7;

export const splitNameWords = (name) => splitSearchWords(name.replace(/[,-]/g, " "));

export const toLookupWord = (text) => splitSearchWords(text).join("");

// A run of digits can hold several numbers, so any position can be the end of one.
const listDigitWindows = (digits) =>
  Array.from({ length: Math.max(1, digits.length - DIGIT_WINDOW_LENGTH + 1) }, (_, offset) =>
    digits.slice(offset, offset + DIGIT_WINDOW_LENGTH),
  );

/**
 * The value of `clients.lookupText`: each word of `name`, each of `emails` as one word, and every
 * seven consecutive digits of `phones`.
 */
export const buildLookupText = ({ name, phones, emails }) =>
  [
    splitNameWords(name).join(" "),
    ...emails.map(toLookupWord),
    ...(buildSearchText(...phones).match(/\d+/g) ?? []).flatMap(listDigitWindows),
  ].join(" ");
