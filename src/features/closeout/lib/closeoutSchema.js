import { z } from "zod";
import { createAmountSchema } from "../../../helpers/validation.js";
import { paymentSchema } from "../../invoices/lib/paymentSchema.js";
import { rebookIntervalSchema } from "../../retention/lib/rebookIntervals.js";

// A field that can be hidden is parsed only by the step that uses it, so its text blocks no other.
const conditionalField = z.unknown().optional();

const closeoutSchema = z.object({
  /** The total that the user saw. Saving is rejected once the bill has another. */
  dueCents: z.int().optional(),
  /** The price of a job that has none. */
  priceCents: createAmountSchema({ emptyValue: null }),
  /** The rows that the user checked or unchecked, by key. The others have their default. */
  checks: z.record(z.string(), z.boolean()).default({}),
  /** Null unless the client paid. */
  method: paymentSchema.shape.method.nullable().default(null),
  /** Empty for the whole total. */
  amountCents: conditionalField.default(""),
  feeCents: conditionalField,
  overpayment: conditionalField,
  isSpread: conditionalField,
  /** The distances of legs that have no known one, by row key. */
  distances: z.record(z.string(), conditionalField).default({}),
  commutePolicy: z.enum(["include", "exclude"]).optional(),
  rebookInterval: rebookIntervalSchema.nullable().default(null),
});

export default closeoutSchema;
