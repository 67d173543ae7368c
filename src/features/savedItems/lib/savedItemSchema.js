import { z } from "zod";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createUnitPriceSchema,
} from "../../../helpers/validation.js";

export const MAX_DESCRIPTION_LENGTH = 2_000;
const MAX_UNIT_LENGTH = 12;

/** A document's line has these fields too. Without `decimalSeparator`, "1,859" is rejected. */
export const createSavedItemSchema = (decimalSeparator) =>
  z.object({
    description: createRequiredTextSchema("Describe the work or item.", MAX_DESCRIPTION_LENGTH),
    // Undefined is left out of a document's stored lines.
    unit: createOptionalTextSchema(MAX_UNIT_LENGTH).transform((unit) => unit ?? undefined),
    unitPriceCents: createUnitPriceSchema(decimalSeparator),
    taxable: z.boolean().default(true),
  });
