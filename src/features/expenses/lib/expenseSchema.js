import { z } from "zod";
import {
  createAmountSchema,
  createDecimalSchema,
  createOptionalTextSchema,
  dateSchema,
  optionalIdSchema,
} from "../../../helpers/validation.js";
import { EXPENSE_CATEGORIES } from "../constants.js";

export const expenseSchema = z.object({
  amountCents: createAmountSchema({ isZeroAllowed: false }),
  date: dateSchema,
  category: z.enum(Object.keys(EXPENSE_CATEGORIES), "Pick a category."),
  vendor: createOptionalTextSchema(),
  /** Null selects the category's default. */
  deductiblePct: createDecimalSchema({
    maxValue: 100,
    maxDecimals: 0,
    emptyValue: null,
    unitPattern: /%\s*$/,
  }),
  jobId: optionalIdSchema,
  /** A picked image that becomes the receipt. Without it, the stored one stays unless removed. */
  receiptUri: z.string().nullish(),
  isReceiptRemoved: z.boolean().optional(),
});
