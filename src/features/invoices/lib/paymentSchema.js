import { z } from "zod";
import { createAmountSchema, dateSchema, notesSchema } from "../../../helpers/validation.js";
import { PAYMENT_METHOD_LABELS } from "../constants.js";

/** A payment or a refund; the amount is positive for both. */
export const paymentSchema = z.object({
  amountCents: createAmountSchema({ isZeroAllowed: false }),
  method: z.enum(Object.keys(PAYMENT_METHOD_LABELS), "Choose a method."),
  paidDate: dateSchema,
  note: notesSchema,
  overpayment: z.enum(["credit", "tip"]).optional(),
});
