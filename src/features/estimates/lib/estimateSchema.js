import { z } from "zod";
import {
  createRequiredTextSchema,
  dateSchema,
  optionalIdSchema,
  percentageSchema,
  rejectField,
} from "../../../helpers/validation.js";
import { computePortionCents, getPricing } from "../../pricing/lib/computeTotals.js";
import { OPTION_FIELDS } from "../../pricing/lib/lineOptions.js";
import {
  createPricedDocumentSchema,
  optionalAmountSchema,
} from "../../pricing/lib/pricingSchema.js";
import { computeEstimateTotals } from "./estimateRules.js";

const DEPOSIT_SCHEMAS = { pct: percentageSchema, amount: optionalAmountSchema };

const parseDeposit = (values, context) => {
  const { data: depositValue, error } = DEPOSIT_SCHEMAS[values.depositType].safeParse(
    values.depositValue,
  );
  const exceedsTotal =
    values.depositType === "amount" && depositValue > computeEstimateTotals(values).totalCents;
  if (!error && !exceedsTotal) return { ...values, depositValue };
  const message = error?.issues[0].message ?? "The deposit can't be more than the total.";
  return rejectField(context, "depositValue", message);
};

/** `depositValue` is a percentage of the total, or cents. */
export const estimateSchema = createPricedDocumentSchema(
  {
    clientId: createRequiredTextSchema("Choose a client."),
    jobId: optionalIdSchema,
    isChangeOrder: z.boolean().default(false),
    validUntilDate: dateSchema.nullable().default(null),
    depositType: z.enum(Object.keys(DEPOSIT_SCHEMAS)).default("pct"),
    depositValue: z.unknown().optional(),
  },
  OPTION_FIELDS,
).transform(parseDeposit);

/** The deposit of a form that is being typed. An invalid `value` counts as zero. */
export const computeFormDepositCents = (totalCents, type, value) =>
  computePortionCents(totalCents, type, DEPOSIT_SCHEMAS[type].safeParse(value).data ?? 0);

/** The editable values of `estimate`, as estimateSchema accepts them. */
export const getEstimateValues = (estimate) => {
  const { clientId, jobId, isChangeOrder, lines, notes, terms } = estimate;
  const { depositType, depositValue, validUntilDate } = estimate;
  return {
    ...{ clientId, jobId, isChangeOrder, lines, notes, terms },
    ...{ depositType, depositValue, validUntilDate },
    ...getPricing(estimate),
  };
};
