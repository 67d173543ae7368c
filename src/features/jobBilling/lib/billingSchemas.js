import { z } from "zod";
import { MAX_DOCUMENT_LINE_COUNT } from "../../../helpers/limits.js";
import { createAmountSchema } from "../../../helpers/validation.js";
import { MAX_LINE_COUNT_MESSAGE } from "../../pricing/lib/pricingSchema.js";

export const jobIdsSchema = z
  .array(z.string())
  .min(1, "Pick at least one visit.")
  .max(MAX_DOCUMENT_LINE_COUNT, MAX_LINE_COUNT_MESSAGE)
  .transform((jobIds) => [...new Set(jobIds)]);

export const cancellationSchema = z.object({ feeCents: createAmountSchema({ emptyValue: 0 }) });
