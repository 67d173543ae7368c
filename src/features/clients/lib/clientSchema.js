import { z } from "zod";
import {
  addressSchema,
  createRequiredTextSchema,
  emailSchema,
  notesSchema,
  phoneSchema,
} from "../../../helpers/validation.js";

export const clientSchema = z.object({
  name: createRequiredTextSchema("Enter the client's name."),
  phone: phoneSchema,
  email: emailSchema,
  address: addressSchema,
  notes: notesSchema,
});

/** Form values hold "" for null, so that typing and then erasing leaves a form unedited. */
export const buildClientFormValues = (client) =>
  Object.fromEntries(Object.keys(clientSchema.shape).map((field) => [field, client[field] ?? ""]));
