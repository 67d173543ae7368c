import { z } from "zod";
import { isValidDate } from "./dates.js";
import { AppError } from "./errors.js";
import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT_CENTS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_RATE_DECIMALS,
} from "./limits.js";
import { MAX_AMOUNT_MESSAGE, parseAmountToCents, parseUnitPriceToCents } from "./money.js";
import { formatNumber, hasMoreDecimalsThan, parseDecimal } from "./numbers.js";
import { formatCount } from "./text.js";

// Every schema here accepts typed text and also its own output, so one schema validates a form
// and then the API call that the form makes.

/** Returns the parsed `input`, or throws INVALID_INPUT for the first invalid field. */
export const parseInput = (schema, input) => {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const field = path.join(".");
  throw new AppError("INVALID_INPUT", `Invalid ${field || "input"}: ${message}`, {
    userMessage: message,
    field,
  });
};

/** The result of a zod transform that fails with `message` at `field`. */
export const rejectField = (context, field, message) => {
  context.addIssue({ code: "custom", path: [field], message });
  return z.NEVER;
};

const formatLengthMessage = (maxLength) => `The limit is ${formatCount(maxLength, "character")}.`;

export const createRequiredTextSchema = (requiredMessage, maxLength = MAX_NAME_LENGTH) =>
  z
    .string(requiredMessage)
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, formatLengthMessage(maxLength));

/** Empty text becomes null. */
export const createOptionalTextSchema = (maxLength = MAX_NAME_LENGTH) =>
  z
    .string()
    .trim()
    .max(maxLength, formatLengthMessage(maxLength))
    .nullish()
    .transform((text) => text || null);

/** `emptyValue` is the result for empty input; without it the field is required. */
export const createNumberSchema = ({ parseText, valueSchema, emptyValue, requiredMessage }) =>
  z
    .unknown()
    .optional()
    .transform((input, context) => {
      const isEmpty = String(input ?? "").trim() === "";
      if (isEmpty && emptyValue !== undefined) return emptyValue;
      try {
        if (!isEmpty) {
          return parseInput(valueSchema, typeof input === "string" ? parseText(input) : input);
        }
        context.addIssue({ code: "custom", message: requiredMessage });
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        context.addIssue({ code: "custom", message: error.userMessage });
      }
      return z.NEVER;
    });

/** Typed text such as "1,234.50", or integer cents. The output is integer cents. */
export const createAmountSchema = ({ emptyValue, isZeroAllowed = true } = {}) =>
  createNumberSchema({
    parseText: parseAmountToCents,
    valueSchema: z
      .int()
      .min(0, "This can't be negative.")
      .min(isZeroAllowed ? 0 : 1, "Enter an amount above zero.")
      .max(MAX_AMOUNT_CENTS, MAX_AMOUNT_MESSAGE),
    emptyValue,
    requiredMessage: "Enter an amount.",
  });

/** Like createAmountSchema, but the cents can have two decimals. */
export const createUnitPriceSchema = (decimalSeparator) =>
  createNumberSchema({
    parseText: (text) => parseUnitPriceToCents(text, decimalSeparator),
    valueSchema: z
      .number()
      .min(0, "This can't be negative.")
      .max(MAX_AMOUNT_CENTS, MAX_AMOUNT_MESSAGE)
      .refine(
        (cents) => !hasMoreDecimalsThan(cents, MAX_RATE_DECIMALS - 2),
        `Use at most ${MAX_RATE_DECIMALS} decimal places.`,
      ),
    requiredMessage: "Enter an amount.",
  });

/** Typed text or a number. `unitPattern` matches a unit that users may type beside the number. */
export const createDecimalSchema = ({
  minValue = 0,
  maxValue,
  maxDecimals,
  emptyValue,
  unitPattern,
  requiredMessage = "Enter a number.",
}) =>
  createNumberSchema({
    parseText: (text) =>
      parseDecimal(unitPattern ? text.replace(unitPattern, "") : text, { maxDecimals, maxValue }),
    valueSchema: z
      .number()
      .min(minValue, `Enter ${formatNumber(minValue)} or more.`)
      .max(maxValue, `The limit is ${formatNumber(maxValue)}.`)
      .refine(
        (value) => !hasMoreDecimalsThan(value, maxDecimals),
        maxDecimals === 0
          ? "Enter a whole number."
          : `Use at most ${formatCount(maxDecimals, "decimal place")}.`,
      ),
    emptyValue,
    requiredMessage,
  });

export const percentageSchema = createDecimalSchema({
  maxValue: 100,
  maxDecimals: MAX_RATE_DECIMALS,
  emptyValue: 0,
  unitPattern: /%\s*$/,
});

export const notesSchema = createOptionalTextSchema(MAX_NOTES_LENGTH);
export const addressSchema = createOptionalTextSchema(MAX_ADDRESS_LENGTH);
export const optionalIdSchema = createOptionalTextSchema();
export const dateSchema = z.string("Pick a date.").refine(isValidDate, "Pick a date.");

export const emailSchema = createOptionalTextSchema().refine(
  (email) => email === null || /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(email),
  "Enter an email like name@example.com.",
);

export const phoneSchema = createOptionalTextSchema().refine(
  (phone) => phone === null || phone.replace(/\D/g, "").length >= 3,
  "Enter a phone number with its digits.",
);
