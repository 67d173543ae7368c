import { z } from "zod";
import { createAmountSchema, createRequiredTextSchema } from "../../../helpers/validation.js";

export const savedItemSchema = z.object({
  description: createRequiredTextSchema("Describe the item."),
  unitPriceCents: createAmountSchema(),
  taxable: z.boolean().default(true),
});
