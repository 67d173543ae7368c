import { z } from "zod";
import { createDecimalSchema } from "../../../helpers/validation.js";
import { DISTANCE_UNITS, MILE_COUNTRY_CODES } from "../constants.js";

// Distances are stored in miles and rates per mile, in every region. A value typed in kilometres is
// converted without rounding, so it converts back exactly and a change of region changes no value.

const distanceFormat = new Intl.NumberFormat("en-US", {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** An element of DISTANCE_UNITS. */
export const getDistanceUnit = ({ countryCode }) =>
  DISTANCE_UNITS[MILE_COUNTRY_CODES.includes(countryCode) ? "mile" : "kilometer"];

/** `miles` in `unit`, rounded to 0.1. */
export const convertMiles = (miles, unit) => Math.round(miles * unit.unitsPerMile * 10) / 10;

/** The nearest distance, in miles, that is a multiple of 0.1 in `unit`. */
export const roundMiles = (miles, unit) => convertMiles(miles, unit) / unit.unitsPerMile;

/** "1,204.0 mi" or "1,937.7 km" */
export const formatDistance = (miles, unit) =>
  `${distanceFormat.format(convertMiles(miles, unit))}\u00a0${unit.symbol}`;

/** A live counter shows no distance, instead of zero, until a usable fix has arrived. */
export const formatRecordedDistance = ({ miles, lastUsableFixAt }, unit) =>
  miles === 0 && lastUsableFixAt === null ? `–\u00a0${unit.symbol}` : formatDistance(miles, unit);

/**
 * Typed text is in the region's unit. A number is a stored value and passes unchanged, so saving a
 * field that was not edited keeps its value. `schema` validates both in the region's unit.
 */
export const createConvertedSchema = (schema, { toStoredValue, toUnitValue }) =>
  z
    .unknown()
    .optional()
    .transform((input, context) => {
      const isStoredValue = Number.isFinite(input);
      const { data, error } = schema.safeParse(isStoredValue ? toUnitValue(input) : input);
      if (!error) return isStoredValue ? input : data && toStoredValue(data);
      context.addIssue({ code: "custom", message: error.issues[0].message });
      return z.NEVER;
    });

/** Its output is miles. The other options are those of createDecimalSchema. */
export const createDistanceSchema = (unit, { maxMiles, ...options }) =>
  createConvertedSchema(
    createDecimalSchema({
      maxValue: convertMiles(maxMiles, unit),
      maxDecimals: 1,
      unitPattern: unit.suffixPattern,
      requiredMessage: `Enter the ${unit.pluralName}.`,
      ...options,
    }),
    {
      toStoredValue: (distance) => distance / unit.unitsPerMile,
      toUnitValue: (miles) => convertMiles(miles, unit),
    },
  );
