import { z } from "zod";
import { getYear } from "../../../helpers/dates.js";
import { MAX_RATE_DECIMALS } from "../../../helpers/limits.js";
import { createDecimalSchema, dateSchema } from "../../../helpers/validation.js";
import { getTaxRegion } from "../../profile/lib/taxRegions.js";
import { convertRate } from "./mileageRates.js";
import { createConvertedSchema, getDistanceUnit } from "./miles.js";

const MAX_RATE = 1_000;
// The IRS publishes its rate in cents, and 70 typed for 0.70 would multiply the deduction by 100.
const MAX_IRS_RATE_PER_MILE = 10;
const YEAR_MESSAGE = "Enter a year, like 2019.";

const createRateSchema = ({ usesIrsRules }, unit) =>
  createConvertedSchema(
    createDecimalSchema({
      maxValue: MAX_RATE,
      maxDecimals: MAX_RATE_DECIMALS,
      unitPattern: /^\s*[$£€]/,
      requiredMessage: `Enter the rate for one ${unit.name}.`,
    }),
    {
      toStoredValue: (rate) => rate * unit.unitsPerMile,
      toUnitValue: (ratePerMile) => convertRate(ratePerMile, unit),
    },
  ).refine(
    (ratePerMile) => !usesIrsRules || ratePerMile <= MAX_IRS_RATE_PER_MILE,
    "Enter dollars, not cents: 70 cents is 0.70.",
  );

/** One year's rate. With `hasChange`, `changedRatePerMile` applies from `changeDate`. */
export const createYearRatesSchema = (profile) => {
  const rateSchema = createRateSchema(getTaxRegion(profile), getDistanceUnit(profile));
  const baseSchema = z.object({
    year: z.coerce
      .number(YEAR_MESSAGE)
      .refine((year) => /^[12]\d{3}$/.test(String(year)), YEAR_MESSAGE),
    ratePerMile: rateSchema,
  });
  return z.discriminatedUnion("hasChange", [
    baseSchema.extend({ hasChange: z.literal(false).optional() }),
    baseSchema
      .extend({
        hasChange: z.literal(true),
        changeDate: dateSchema,
        changedRatePerMile: rateSchema,
      })
      .refine(
        ({ year, changeDate }) => getYear(changeDate) === year && changeDate > `${year}-01-01`,
        {
          path: ["changeDate"],
          error: "Pick a day in the same year, after January 1.",
        },
      ),
  ]);
};
