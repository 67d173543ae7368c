import { z } from "zod";
import {
  createRequiredTextSchema,
  optionalIdSchema,
  percentageSchema,
  rejectField,
} from "../../../helpers/validation.js";
import { computePortionCents, computeTotals } from "../../pricing/lib/computeTotals.js";
import {
  createPricedDocumentSchema,
  optionalAmountSchema,
} from "../../pricing/lib/pricingSchema.js";

const DEPOSIT_SCHEMAS = { pct: percentageSchema, amount: optionalAmountSchema };

const parseDeposit = (values, context) => {
  const { data: depositValue, error } = DEPOSIT_SCHEMAS[values.depositType].safeParse(
    values.depositValue,
  );
  const exceedsTotal =
    values.depositType === "amount" && depositValue > computeTotals(values).totalCents;
  if (!error && !exceedsTotal) return { ...values, depositValue };
  const message = error?.issues[0].message ?? "The deposit can't be more than the total.";
  return rejectField(context, "depositValue", message);
};

/** `depositValue` is a percentage of the total, or cents. */
export const estimateSchema = createPricedDocumentSchema({
  clientId: createRequiredTextSchema("Choose a client."),
  jobId: optionalIdSchema,
  depositType: z.enum(Object.keys(DEPOSIT_SCHEMAS)).default("pct"),
  depositValue: z.unknown().optional(),
}).transform(parseDeposit);

/** The deposit of a form that is being typed. An invalid `value` counts as zero. */
export const computeFormDepositCents = (totalCents, type, value) =>
  computePortionCents(totalCents, type, DEPOSIT_SCHEMAS[type].safeParse(value).data ?? 0);

/** The values that conversion copies to the invoice. */
export const getInvoicedValues = (estimate) => {
  const { clientId, jobId, lines, discountType, discountValue, taxPct, notes } = estimate;
  return { clientId, jobId, lines, discountType, discountValue, taxPct, notes };
};

/** The editable values of `estimate`, as estimateSchema accepts them. */
export const getEstimateValues = (estimate) => ({
  ...getInvoicedValues(estimate),
  depositType: estimate.depositType,
  depositValue: estimate.depositValue,
});
