import { z } from "zod";
import { MINUTES_PER_DAY } from "../../../helpers/dates.js";
import {
  addressSchema,
  createAmountSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  notesSchema,
  optionalIdSchema,
} from "../../../helpers/validation.js";
import { PROPERTY_KINDS } from "../constants.js";

/** Null is a flat price. Empty text is an hourly price that lacks its rate. */
export const hourlyRateSchema = createAmountSchema({ isZeroAllowed: false })
  .nullable()
  .default(null);

export const minuteOfDaySchema = z
  .int("Pick a time.")
  .min(0)
  .max(MINUTES_PER_DAY - 1);

const hasValidEnd = ({ defaultStartMinute, defaultEndMinute }) =>
  defaultEndMinute === null || defaultEndMinute > (defaultStartMinute ?? Infinity);

/** The `default` fields are the usual values of the property's jobs. */
export const propertySchema = z
  .object({
    kind: z.enum(Object.keys(PROPERTY_KINDS)).default("site"),
    name: createRequiredTextSchema("Enter a name."),
    address: addressSchema,
    plate: createOptionalTextSchema(),
    accessNotes: notesSchema,
    defaultTitle: createOptionalTextSchema(),
    defaultPriceCents: createAmountSchema({ emptyValue: null }),
    defaultHourlyRateCents: hourlyRateSchema,
    defaultTemplateId: optionalIdSchema,
    defaultStartMinute: minuteOfDaySchema.nullable().default(null),
    defaultEndMinute: minuteOfDaySchema.nullable().default(null),
  })
  .refine(hasValidEnd, { path: ["defaultEndMinute"], message: "The end must be after the start." })
  .transform((values) => ({ ...values, [values.kind === "site" ? "plate" : "address"]: null }));

const TEXT_FIELDS = ["name", "address", "plate", "accessNotes", "defaultTitle"];

/** Text fields hold "" for null, so that typing and then erasing leaves a form unedited. */
export const buildPropertyFormValues = (property) =>
  Object.fromEntries(
    Object.keys(propertySchema.in.shape).map((field) => [
      field,
      property[field] ?? (TEXT_FIELDS.includes(field) ? "" : null),
    ]),
  );

/** The kind whose name suits all of `properties`. */
export const getCommonKind = (properties) =>
  properties.every(({ kind }) => kind === "vehicle") ? "vehicle" : "site";

/** The initial values of a property that joins `properties`: their kind, and the newest one's usual job. */
export const buildNewPropertyValues = (properties) => {
  const newestProperty = properties.reduce((newest, other) =>
    other.createdAt >= newest.createdAt ? other : newest,
  );
  const usualEntries = Object.entries(newestProperty).filter(([field]) =>
    field.startsWith("default"),
  );
  return { kind: getCommonKind(properties), ...Object.fromEntries(usualEntries) };
};
