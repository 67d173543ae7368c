import Big from "big.js";
import { AppError } from "./errors.js";

const MAX_NUMBER_TEXT_LENGTH = 40;
// One separator throughout; groups of three, or of two before the last group (12,34,567).
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
const integerFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });

export const createNumberError = (text, reason, userMessage) =>
  new AppError("INVALID_NUMBER", `text (${JSON.stringify(text)}) ${reason}`, { userMessage });

const readInteger = (text) => {
  if (/^\d+$/.test(text)) return text;
  return GROUPED_INTEGER_PATTERN.test(text) ? text.replace(/\D/g, "") : null;
};

const readFraction = (text) => {
  const match = /^(.*)([.,])(\d*)$/.exec(text);
  if (!match) return null;
  const [, integerText, separator, fractionDigits] = match;
  if (integerText.includes(separator) || (!integerText && !fractionDigits)) return null;
  const integerDigits = readInteger(integerText || "0");
  return integerDigits && `${integerDigits}.${fractionDigits || "0"}`;
};

/**
 * Returns both interpretations of typed text, each a Big or null: `integer` treats every separator
 * as a group separator, and `fraction` treats the last one as the decimal separator.
 * Only text such as "1,234" has both. Throws when it has neither.
 */
export const readNumberCandidates = (text) => {
  const numberText = text.normalize("NFKC").replace(/’/g, "'").trim();
  if (numberText.length > MAX_NUMBER_TEXT_LENGTH) {
    throw createNumberError(text, "is too long", "This number is too long.");
  }
  if (/^[-−–(].*\d/.test(numberText)) {
    throw createNumberError(text, "is negative", "This can't be negative.");
  }
  const integer = readInteger(numberText);
  const fraction = readFraction(numberText);
  if (!integer && !fraction) {
    throw createNumberError(text, "is not a number", "Use numbers only, like 12.50.");
  }
  return { integer: integer && new Big(integer), fraction: fraction && new Big(fraction) };
};

export const hasMoreDecimalsThan = (value, maxDecimals) =>
  !new Big(value).round(maxDecimals).eq(value);

/**
 * Parses a quantity or rate. `maxValue` and the region's `decimalSeparator` disambiguate: "9,975" as
 * a percentage is 9.975, and "2,400" is 2400 where the decimal separator is a point.
 */
export const parseDecimal = (text, { maxDecimals, maxValue, decimalSeparator }) => {
  const { integer, fraction } = readNumberCandidates(text);
  if (!integer || !fraction) return (integer ?? fraction).toNumber();
  if (text.includes(decimalSeparator ?? ".")) return fraction.toNumber();
  const isCommaGrouped = decimalSeparator === "." && text.includes(",");
  if (maxDecimals < 3 || isCommaGrouped) return integer.toNumber();
  if (integer.gt(maxValue)) return fraction.toNumber();
  throw createNumberError(
    text,
    "has an ambiguous separator",
    decimalSeparator === ","
      ? `Is that ${integer} or ${String(fraction).replace(".", ",")}? Type it without the point.`
      : `Is that ${integer} or ${fraction}? Type it without the comma.`,
  );
};

/** Formats with group separators and every decimal that `value` has: 1234.5 gives "1,234.5". */
export const formatNumber = (value) => {
  const [integerDigits, fractionDigits] = new Big(value).toFixed().split(".");
  return integerFormat.format(Number(integerDigits)) + (fractionDigits ? `.${fractionDigits}` : "");
};

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

export const clampNumber = (value, min, max) => Math.min(Math.max(value, min), max);
