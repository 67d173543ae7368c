import { z } from "zod";
import { MAX_TRIP_MILES } from "../../../helpers/limits.js";
import {
  addressSchema,
  createDecimalSchema,
  createRequiredTextSchema,
  dateSchema,
  optionalIdSchema,
} from "../../../helpers/validation.js";

export const tripSchema = z.object({
  miles: createDecimalSchema({
    minValue: 0.1,
    maxValue: MAX_TRIP_MILES,
    maxDecimals: 1,
    unitPattern: /mi(les?)?\s*$/i,
    requiredMessage: "Enter the miles.",
  }),
  date: dateSchema,
  origin: addressSchema,
  destination: addressSchema,
  purpose: createRequiredTextSchema("Say what the trip was for."),
  jobId: optionalIdSchema,
});
