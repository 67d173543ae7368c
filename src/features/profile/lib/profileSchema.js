import { z } from "zod";
import { CURRENCIES } from "../../../helpers/currencies.js";
import {
  addressSchema,
  createAmountSchema,
  createDecimalSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  notesSchema,
  percentageSchema,
  phoneSchema,
} from "../../../helpers/validation.js";
import { US_STATES } from "../constants.js";
import { TAX_REGIONS } from "./taxRegions.js";

const MAX_PREFIX_LENGTH = 20;

const CASHTAG_PATTERN = /^\$[a-z][\w-]*$/i;
// The host is ASCII and has no user name, so "paypal.com@evil.example" cannot pass for PayPal.
const LINK_PATTERN =
  /^(?:https?:\/\/)?((?:[a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+(?::\d{1,5})?)([/?#][^\s"<>\\`\p{C}]*)?$/iu;

/** Returns the https URL for a typed link such as "venmo.com/u/ana", or null when there is none. */
const normalizeLink = (text) => {
  if (CASHTAG_PATTERN.test(text)) return `https://cash.app/${text}`;
  const match = LINK_PATTERN.exec(text);
  return match && `https://${match[1].toLowerCase()}${match[2] ?? ""}`;
};
// A longer link makes a QR code too dense to scan from paper.
const MAX_LINK_LENGTH = 500;

const createIntegerSchema = (options) => createDecimalSchema({ maxDecimals: 0, ...options });

export const createDueDaysSchema = ({ emptyValue } = {}) =>
  createIntegerSchema({ maxValue: 365, unitPattern: /days?\s*$/i, emptyValue });

const brandColorSchema = z
  .string()
  .trim()
  .regex(/^#?(?:[\da-f]{3}){1,2}$/i, "Enter a color code like #0F5C8C.")
  .transform((text) => {
    const digits = text.replace("#", "").toUpperCase();
    return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
  });

const linkTextSchema = createOptionalTextSchema(MAX_LINK_LENGTH);
const createLinkSchema = (invalidMessage) =>
  linkTextSchema
    .refine((text) => text === null || normalizeLink(text) !== null, invalidMessage)
    .transform((text) => text && normalizeLink(text))
    // The added scheme counts toward the limit.
    .pipe(linkTextSchema);

export const onboardingSchema = z.object({
  name: createRequiredTextSchema("Enter your business name."),
  // The URI of a new logo. Null removes the logo, and undefined keeps it.
  logoUri: z.string().nullish(),
  countryCode: z.enum(Object.keys(TAX_REGIONS), "Pick a country."),
  stateCode: z.enum(Object.keys(US_STATES), "Pick a state.").nullish(),
  currency: z.enum(Object.keys(CURRENCIES), "Pick a currency."),
});

export const businessSchema = onboardingSchema.extend({
  phone: phoneSchema,
  email: emailSchema,
  address: addressSchema,
  licenseNumber: createOptionalTextSchema(),
  taxNumber: createOptionalTextSchema(),
  reviewLink: createLinkSchema("Enter a web link like g.page/r/your-business/review."),
  brandColor: brandColorSchema,
});

export const numberingSchema = z.object({
  // A trailing space is kept, for a prefix such as "Invoice ".
  invoicePrefix: z
    .string()
    .transform((text) => text.replace(/\s+/g, " ").trimStart())
    .pipe(z.string().max(MAX_PREFIX_LENGTH, `The limit is ${MAX_PREFIX_LENGTH} characters.`)),
  nextInvoiceNo: createIntegerSchema({ minValue: 1, maxValue: 9_999_999_999 }),
  numberPadding: createIntegerSchema({ maxValue: 10, emptyValue: 0 }),
});

export const invoiceSettingsSchema = numberingSchema.extend({
  defaultTaxPct: percentageSchema,
  isTaxIncludedByDefault: z.boolean(),
  isLaborTaxable: z.boolean(),
  defaultDueDays: createDueDaysSchema(),
  hourlyRateCents: createAmountSchema({ emptyValue: null, isZeroAllowed: false }),
  defaultTerms: notesSchema,
  paymentInstructions: notesSchema,
  paymentLink: createLinkSchema(
    "Enter a web link like venmo.com/u/your-name. A handle or an email goes in the instructions.",
  ),
});

const PROFILE_FIELDS = { ...businessSchema.shape, ...invoiceSettingsSchema.shape };

/** The schema of the fields that `input` has, so an omitted field keeps its value or default. */
export const createPartialProfileSchema = (input) =>
  z.object(
    Object.fromEntries(
      Object.entries(PROFILE_FIELDS).filter(([field]) => input[field] !== undefined),
    ),
  );
