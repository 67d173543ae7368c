import { extractDigits } from "../../../contact/lib/phoneNumbers.js";
import { extractContactDetails } from "../extractContactDetails.js";

const PLACEHOLDER_PATTERN =
  /^(?:#?n\/a|n\.a\.|none|unknown|undefined|tbd|\\N|\(blank\)|[?.\u2013\u2014-]+|#[A-Z/0]+[!?])$/i;
// Na, Nan, Nil and Null are also people's names.
const AMBIGUOUS_PLACEHOLDER_PATTERN = /^(?:na|nan|nil|null)$/i;
const CASED_PLACEHOLDER_PATTERN = /^(?:NA|NaN|NULL|null)$/;
// A ZIP+4 code, an amount, a short id or compact date, or a Unix timestamp.
const OTHER_NUMBER_PATTERN = /^(?:\d{5}-\d{4}|-?\d+\.\d+|\d{7,8}|1\d{9}|[1-9]\d{12,})$/;
const STREET_PATTERN =
  /^\d\S{0,9} .{1,60}(?:\b(?:st|street|ave?|avenue|rd|road|dr|drive|ln|lane|ct|court|blvd|boulevard|way|pl|place|cir|circle|ter|terrace|hwy|highway|pkwy|parkway|trl|trail|close|cres|crescent)|,.{1,40} \d{5})\b|^P\.? ?O\.? Box/i;
const MAX_GROUP_LABEL_LENGTH = 60;
// The words by which people group a list: "Every other week", "Mondays", "Past clients".
const GROUP_LABEL_PATTERN =
  /^(?:(?:(?:bi|semi)?-?(?:week|month|fortnight|quarter|year)(?:s|ly)?|(?:mon|tues|wednes|thurs|fri|satur|sun)days?|daily|every|other|one|time|off|on|call|as|needed|(?:in)?active|archived|former|past|current|regulars?|residential|commercial|seasonal|leads|clients|customers|\d)\b\W*)+$/i;

// 5.550100101E+09 still has every digit; 5.55E+09 does not, and stays as it is.
const expandScientificNotation = (text, firstDigit, otherDigits, exponent) =>
  otherDigits.length === Number(exponent) ? firstDigit + otherDigits : text;

/** Undoes what spreadsheets do to text: ="07601", '+1555…, 5550100101.0, and N/A for nothing. */
export const cleanCell = (cell, isName = false) => {
  if (!cell || PLACEHOLDER_PATTERN.test(cell)) return "";
  if ((isName ? CASED_PLACEHOLDER_PATTERN : AMBIGUOUS_PLACEHOLDER_PATTERN).test(cell)) return "";
  if (!/^[='\d]/.test(cell)) return cell;
  return cell
    .replace(/^="([^"]*)"$/, "$1")
    .replace(/^'(?=[\d(+=@-])/, "")
    .replace(/^\d{1,3}(?:,\d{3}){3}$/, extractDigits)
    .replace(/^(\d{4,})[.,]00?$/, "$1")
    .replace(/^(\d)[.,](\d+)E\+?(\d+)$/i, expandScientificNotation);
};

/** "phone" or "email" when the cell holds such values and nothing else; otherwise null. */
export const detectContactRole = (cell) => {
  if (!/[\d@]/.test(cell)) return null;
  const { phones, emails, hasOtherText } = extractContactDetails(cleanCell(cell));
  if (hasOtherText) return null;
  if (emails.length > 0) return "email";
  return phones.length > 0 && !OTHER_NUMBER_PATTERN.test(cell) ? "phone" : null;
};

export const hasContactCell = (cells) => cells.some(detectContactRole);

export const isStreetAddress = (cell) => STREET_PATTERN.test(cell);

export const isGroupLabel = (cell) =>
  GROUP_LABEL_PATTERN.test(cell.slice(0, MAX_GROUP_LABEL_LENGTH));
