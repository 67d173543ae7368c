import Big from "big.js";
import { getYear } from "../../../helpers/dates.js";
import { roundCents } from "../../../helpers/money.js";
import { hasMoreDecimalsThan } from "../../../helpers/numbers.js";

export const listYearRates = (rates, year) =>
  rates.filter(({ effectiveDate }) => getYear(effectiveDate) === year);

/**
 * The element of `rates`, sorted by `effectiveDate`, that applies on `date`, or null.
 * A year never inherits the rate of the year before.
 */
export const findRateForDate = (rates, date) =>
  listYearRates(rates, getYear(date)).findLast(({ effectiveDate }) => effectiveDate <= date) ??
  null;

/** The value of an unsaved trip. VALUED_TRIPS_SQL gives the same result for a saved one. */
export const computeTripValueCents = (miles, ratePerMile) =>
  roundCents(new Big(miles).times(ratePerMile).times(100));

/** At least two decimals, and never rounded: "0.70", "0.585". */
export const formatRate = (ratePerMile) =>
  new Big(ratePerMile).toFixed(hasMoreDecimalsThan(ratePerMile, 2) ? undefined : 2);
