import { z } from "zod";
import {
  createRequiredTextSchema,
  dateSchema,
  optionalIdSchema,
} from "../../../helpers/validation.js";
import {
  createPricedDocumentSchema,
  optionalAmountSchema,
} from "../../pricing/lib/pricingSchema.js";

export const invoiceSchema = createPricedDocumentSchema({
  clientId: createRequiredTextSchema("Choose a client."),
  jobId: optionalIdSchema,
  isExtras: z.boolean().default(false),
  tipCents: optionalAmountSchema,
  // Null follows the day on which the draft is issued.
  issueDate: dateSchema.nullable().default(null),
  // Null follows the default terms.
  dueDate: dateSchema.nullable().default(null),
});
