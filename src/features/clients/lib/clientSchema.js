import { z } from "zod";
import {
  addressSchema,
  createRequiredTextSchema,
  emailSchema,
  notesSchema,
  phoneSchema,
} from "../../../helpers/validation.js";
import { createDueDaysSchema } from "../../profile/lib/profileSchema.js";

export const clientSchema = z.object({
  name: createRequiredTextSchema("Enter the client's name."),
  phone: phoneSchema,
  email: emailSchema,
  address: addressSchema,
  notes: notesSchema,
});

/** With the settings that override the business's defaults. */
export const clientFormSchema = clientSchema.extend({
  isTaxExempt: z.coerce.boolean().default(false),
  dueDays: createDueDaysSchema({ emptyValue: null }),
});

/** Form values hold "" for null, so that typing and then erasing leaves a form unedited. */
export const buildClientFormValues = (client) =>
  Object.fromEntries(
    Object.keys(clientFormSchema.shape).map((field) => [field, client[field] ?? ""]),
  );
