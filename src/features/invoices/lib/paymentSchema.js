import { z } from "zod";
import { AppError } from "../../../helpers/errors.js";
import { createAmountSchema, dateSchema, notesSchema } from "../../../helpers/validation.js";
import { PAYMENT_METHOD_LABELS } from "../constants.js";

/** Null takes what the other parts of the payment leave. */
export const partAmountSchema = createAmountSchema({ emptyValue: null });

const allocationsSchema = z
  .array(z.object({ invoiceId: z.string(), amountCents: partAmountSchema }))
  .refine(
    (parts) => new Set(parts.map(({ invoiceId }) => invoiceId)).size === parts.length,
    "Choose each invoice once.",
  );

/** A payment or a refund; the amount is positive for both. */
export const paymentSchema = z
  .object({
    amountCents: createAmountSchema({ isZeroAllowed: false }),
    method: z.enum(Object.keys(PAYMENT_METHOD_LABELS), "Choose a method."),
    paidDate: dateSchema,
    note: notesSchema,
    feeCents: createAmountSchema({ emptyValue: 0 }),
    allocations: allocationsSchema.optional(),
    // True to pay the client's other open invoices with what is left.
    isSpread: z.boolean().optional(),
    // True to pay what is left on the chosen invoices from the client's earlier credit.
    isCreditUsed: z.boolean().optional(),
    overpayment: z.enum(["credit", "tip"]).optional(),
    isTipRefund: z.boolean().optional(),
  })
  .refine(({ feeCents, amountCents }) => !(feeCents > amountCents), {
    path: ["feeCents"],
    message: "The fee can't be more than the payment.",
  });

export const returnSchema = z.object({ returnedDate: dateSchema });

/** Rejects `values[field]` when it is a date after `today`. */
export const assertNotFuture = (values, field, today) => {
  if (!values[field] || values[field] <= today) return;
  throw new AppError("INVALID_INPUT", `${field} (${values[field]}) is after ${today}`, {
    userMessage: "Pick today or an earlier day.",
    field,
  });
};
