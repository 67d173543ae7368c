import ADDRESS_ABBREVIATIONS from "../../../helpers/addressAbbreviations.js";
import { MAX_NAME_LENGTH } from "../../../helpers/limits.js";
import { foldText } from "../../../helpers/text.js";
import { US_STATES } from "../../profile/constants.js";

const STATE_CODES = new Map(
  Object.entries(US_STATES).map(([code, name]) => [foldText(name), foldText(code)]),
);
const STATE_NAME_PATTERN = new RegExp(`\\b(?:${[...STATE_CODES.keys()].join("|")})\\b`, "g");
// "Apt 4", "Unit 4" and "#4" are one unit.
const UNIT_LABELS = ["apt", "unit", "ste", "flat", "no"];
const STREET_LINE_PATTERN = /[^,\n]+(?:[,\n] *(?:(?:apt|unit|suite|ste|flat)\b|#)[^,\n]*)?/i;

const listWords = (address) =>
  (
    foldText(address)
      .replace(/['’]|(?<=\b\w)\.(?=\w\b)/g, "")
      .replace(/strasse\b/g, "str")
      .replace(STATE_NAME_PATTERN, (name) => STATE_CODES.get(name))
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  )
    .map((word) => ADDRESS_ABBREVIATIONS.get(word) ?? word)
    .filter((word) => !UNIT_LABELS.includes(word));

const isSubsequence = (words, otherWords) =>
  otherWords.reduce((count, word) => count + (word === words[count]), 0) === words.length;

/** The first number of `address`, or "". Addresses that are the same have the same one. */
export const getHouseNumber = (address) => /\d+/.exec(address)?.[0] ?? "";

/** The street and unit of `address`, as the name of a property. */
export const getStreetLine = (address) =>
  (STREET_LINE_PATTERN.exec(address)?.[0].trim() || address).slice(0, MAX_NAME_LENGTH);

/**
 * Whether two addresses differ only in abbreviation or completeness: the longer has all words of the
 * shorter, in order.
 */
export const isSameAddress = (leftAddress, rightAddress) => {
  if (leftAddress === rightAddress) return true;
  if (getHouseNumber(leftAddress) !== getHouseNumber(rightAddress)) return false;
  const [leftWords, rightWords] = [leftAddress, rightAddress].map(listWords);
  return isSubsequence(leftWords, rightWords) || isSubsequence(rightWords, leftWords);
};
