import { z } from "zod";
import {
  addressSchema,
  createAmountSchema,
  createRequiredTextSchema,
  notesSchema,
  optionalIdSchema,
} from "../../../helpers/validation.js";
import { hourlyRateSchema } from "../../properties/lib/propertySchema.js";
import { MAX_JOB_DURATION_DAYS, MAX_JOB_DURATION_MS } from "../constants.js";

export const JOB_FIELDS = {
  clientId: createRequiredTextSchema("Pick a client."),
  propertyId: optionalIdSchema,
  title: createRequiredTextSchema("Enter a title."),
  address: addressSchema,
  startAt: z.int("Pick a start time."),
  endAt: z.int("Pick an end time."),
  templateId: optionalIdSchema,
  priceCents: createAmountSchema({ emptyValue: null }),
  hourlyRateCents: hourlyRateSchema,
};

export const jobSchema = z
  .object(JOB_FIELDS)
  .refine(({ startAt, endAt }) => endAt > startAt, {
    path: ["endAt"],
    message: "The end must be after the start.",
  })
  .refine(({ startAt, endAt }) => endAt - startAt <= MAX_JOB_DURATION_MS, {
    path: ["endAt"],
    message: `The limit for one job is ${MAX_JOB_DURATION_DAYS} days.`,
  })
  .transform((job) => (job.hourlyRateCents ? { ...job, priceCents: null } : job));

export const jobNotesSchema = z.object({ notes: notesSchema });
