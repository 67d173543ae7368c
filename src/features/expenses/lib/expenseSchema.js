import { z } from "zod";
import {
  createAmountSchema,
  createDecimalSchema,
  createOptionalTextSchema,
  dateSchema,
  optionalIdSchema,
} from "../../../helpers/validation.js";
import { EXPENSE_CATEGORIES, MAX_RECEIPT_COUNT } from "../constants.js";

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
  /** Null unless it is billed to the job's client. */
  markupPct: createDecimalSchema({
    maxValue: 1000,
    maxDecimals: 2,
    emptyValue: 0,
    unitPattern: /%\s*$/,
  })
    .nullable()
    .default(null),
  description: createOptionalTextSchema(),
  /** Stored files and picked ones, in order. Without it, the stored receipts stay. */
  receipts: z
    .array(z.union([z.object({ fileName: z.string() }), z.object({ uri: z.string() })]))
    .max(MAX_RECEIPT_COUNT, `The limit is ${MAX_RECEIPT_COUNT} photos and PDFs.`)
    .optional(),
  /** Without it, the expense keeps its recurrence. */
  isMonthly: z.boolean().optional(),
  /** Whether a new recurrence also adds the months between `date` and today. */
  shouldBackfill: z.boolean().optional(),
});

export const isPdfReceipt = ({ uri, fileName }) => (uri ?? fileName).endsWith(".pdf");
