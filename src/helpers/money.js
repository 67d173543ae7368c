import Big from "big.js";
import { CURRENCIES } from "./currencies.js";
import { MAX_AMOUNT_CENTS, MAX_RATE_DECIMALS } from "./limits.js";
import {
  createNumberError,
  hasMoreDecimalsThan,
  parseDecimal,
  readNumberCandidates,
} from "./numbers.js";

const amountFormat = new Intl.NumberFormat("en-US", {
  minimumFractionDigits: 2,
  maximumFractionDigits: MAX_RATE_DECIMALS,
});

const CURRENCY_TOKENS = Object.entries(CURRENCIES)
  .flatMap(([code, { symbol }]) => [code, symbol.trim().replace("$", "\\$")])
  .join("|");
const CURRENCY_AFFIX_PATTERN = new RegExp(`^(?:${CURRENCY_TOKENS})|(?:${CURRENCY_TOKENS})$`, "gi");

/** Rounds an exact decimal count of cents half-up to an integer. */
export const roundCents = (exactCents) => new Big(exactCents).round(0, Big.roundHalfUp).toNumber();

/** 123450 gives "1234.50": the form for input fields and CSV files. */
export const formatPlainAmount = (cents) => new Big(cents).div(100).toFixed(2);

/** 123450 and "USD" give "$1,234.50". A unit price of 12.5 cents gives "$0.125". */
export const formatMoney = (cents, currency) =>
  `${cents < 0 ? "−" : ""}${CURRENCIES[currency].symbol}${amountFormat.format(Math.abs(cents) / 100)}`;

export const MAX_AMOUNT_MESSAGE = `The limit is ${amountFormat.format(MAX_AMOUNT_CENTS / 100)}.`;

const removeCurrencyAffix = (text) => {
  const numberText = text.trim().replace(CURRENCY_AFFIX_PATTERN, "").trim();
  if (!numberText) throw createNumberError(text, "has no digits", "Enter an amount.");
  return numberText;
};

/** 12.5 cents gives "0.125": the text that parseUnitPriceToCents reads back. */
export const formatPlainUnitPrice = (cents, decimalSeparator) =>
  amountFormat
    .format(cents / 100)
    .replace(/,/g, "")
    .replace(".", decimalSeparator ?? ".");

/** Returns cents, which can have a fraction. */
export const parseUnitPriceToCents = (text, decimalSeparator) => {
  const price = parseDecimal(removeCurrencyAffix(text), {
    maxDecimals: MAX_RATE_DECIMALS,
    maxValue: MAX_AMOUNT_CENTS / 100,
    decimalSeparator,
  });
  return new Big(price).times(100).toNumber();
};

export const parseAmountToCents = (text) => {
  const numberText = removeCurrencyAffix(text);
  const { integer, fraction } = readNumberCandidates(numberText);
  // "1,234" is a grouped integer, but "12.345" or "12.500" is more often a mistyped fraction.
  const hasThreeDecimals = Boolean(integer && fraction) && numberText.includes(".");
  const amount = integer ?? fraction;
  if (hasThreeDecimals || hasMoreDecimalsThan(amount, 2)) {
    throw createNumberError(text, "has more than 2 decimals", "Use at most 2 decimal places.");
  }
  const cents = amount.times(100);
  if (cents.gt(MAX_AMOUNT_CENTS)) {
    throw createNumberError(text, `exceeds ${MAX_AMOUNT_CENTS} cents`, MAX_AMOUNT_MESSAGE);
  }
  return cents.toNumber();
};
