import Big from "big.js";
import { z } from "zod";
import { MAX_AMOUNT_CENTS, MAX_QUANTITY_DECIMALS } from "../../../helpers/limits.js";
import { MAX_AMOUNT_MESSAGE } from "../../../helpers/money.js";
import {
  createNumberError,
  formatNumber,
  hasMoreDecimalsThan,
  parseDecimal,
} from "../../../helpers/numbers.js";
import { createNumberSchema, rejectField } from "../../../helpers/validation.js";
import { createSavedItemSchema } from "../../savedItems/lib/savedItemSchema.js";
import { computeLineCents, MINUTES_PER_HOUR } from "./computeTotals.js";

// Times the largest unit price, this is still a safe integer.
const MAX_QUANTITY = 1_000_000;
const MAX_QUANTITY_MESSAGE = `The limit is ${formatNumber(MAX_QUANTITY)}.`;
const ZERO_QUANTITY_MESSAGE = "Enter a quantity above zero.";

// The space keeps "1½" from being normalized to "11⁄2".
const normalizeFractions = (text) =>
  text
    .replace(/[¼-¾⅐-⅞]/, " $&")
    .normalize("NFKC")
    .trim();

const parseQuantity = (text, decimalSeparator) => {
  const match = /^(?:(\d{1,7})[\s-]+)?(\d{1,3})[/⁄]([1-9]\d{0,2})$/.exec(normalizeFractions(text));
  if (!match) {
    return parseDecimal(text, {
      maxDecimals: MAX_QUANTITY_DECIMALS,
      maxValue: MAX_QUANTITY,
      decimalSeparator,
    });
  }
  const [, integerPart = 0, numerator, denominator] = match;
  const quantity = new Big(numerator).div(denominator).plus(integerPart);
  if (!hasMoreDecimalsThan(quantity, MAX_QUANTITY_DECIMALS)) return quantity.toNumber();
  throw createNumberError(
    text,
    `has more than ${MAX_QUANTITY_DECIMALS} decimals`,
    `Type this as ${quantity.round(MAX_QUANTITY_DECIMALS)}, or as a time like 3:20.`,
  );
};

const parseDuration = (text) => {
  const match = /^(\d{0,7}):([0-5]\d)$/.exec(text.trim());
  if (!match) throw createNumberError(text, "is not H:MM", "Type hours and minutes like 3:20.");
  return Number(match[1]) * MINUTES_PER_HOUR + Number(match[2]);
};

const durationSchema = createNumberSchema({
  parseText: parseDuration,
  valueSchema: z
    .int()
    .positive(ZERO_QUANTITY_MESSAGE)
    .max(MAX_QUANTITY * MINUTES_PER_HOUR, MAX_QUANTITY_MESSAGE),
}).transform((durationMinutes) => ({ durationMinutes }));

/**
 * Returns a function that parses a line's quantity, which is typed as "2.5", "1 1/2" or "3:20", to a
 * zod result whose data is `{ qty }` or `{ durationMinutes }`.
 */
export const createQuantityParser = (decimalSeparator) => {
  const qtySchema = createNumberSchema({
    parseText: (text) => parseQuantity(text, decimalSeparator),
    valueSchema: z
      .number()
      .positive(ZERO_QUANTITY_MESSAGE)
      .max(MAX_QUANTITY, MAX_QUANTITY_MESSAGE)
      .refine(
        (qty) => !hasMoreDecimalsThan(qty, MAX_QUANTITY_DECIMALS),
        `Use at most ${MAX_QUANTITY_DECIMALS} decimal places.`,
      ),
    requiredMessage: "Enter a quantity.",
  }).transform((qty) => ({ qty }));

  return ({ qty, durationMinutes }) => {
    const duration = String(qty).includes(":") ? qty : durationMinutes;
    return duration ? durationSchema.safeParse(duration) : qtySchema.safeParse(qty);
  };
};

/** The text of a line's quantity, as createQuantityParser reads it back. */
export const formatPlainQuantity = ({ qty, durationMinutes }, decimalSeparator) =>
  durationMinutes
    ? `${Math.floor(durationMinutes / MINUTES_PER_HOUR)}:${String(durationMinutes % MINUTES_PER_HOUR).padStart(2, "0")}`
    : String(qty).replace(".", decimalSeparator ?? ".");

/** `extraFields` are those that only an estimate's or an invoice's lines have. */
export const createLineSchema = (extraFields, decimalSeparator) => {
  const parseLineQuantity = createQuantityParser(decimalSeparator);
  return createSavedItemSchema(decimalSeparator)
    .extend({
      qty: z.unknown().optional(),
      durationMinutes: z.unknown().optional(),
      ...extraFields,
    })
    .transform(({ qty, durationMinutes, ...values }, context) => {
      const { data: quantity, error } = parseLineQuantity({ qty, durationMinutes });
      if (error) return rejectField(context, "qty", error.issues[0].message);
      const line = { ...values, ...quantity, ...(quantity.durationMinutes && { unit: "hour" }) };
      return computeLineCents(line) > MAX_AMOUNT_CENTS
        ? rejectField(context, "unitPriceCents", `This line is too large. ${MAX_AMOUNT_MESSAGE}`)
        : line;
    });
};
