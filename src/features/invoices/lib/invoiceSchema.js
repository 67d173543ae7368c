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
import { SOURCE_FIELDS } from "./jobLines.js";

export const invoiceSchema = createPricedDocumentSchema(
  {
    clientId: createRequiredTextSchema("Choose a client."),
    jobId: optionalIdSchema,
    // A new invoice for `jobId` that leaves the job's base charge unbilled.
    isExtras: z.boolean().default(false),
    // An edit of an unpaid invoice that stores the current business, client and terms.
    isUpdatingParties: z.boolean().default(false),
    tipCents: optionalAmountSchema,
    // Null follows the day on which the draft is issued.
    issueDate: dateSchema.nullable().default(null),
    // Null follows the default terms.
    dueDate: dateSchema.nullable().default(null),
  },
  SOURCE_FIELDS,
);
