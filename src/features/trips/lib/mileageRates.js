import { getYear } from "../../../helpers/dates.js";
import { MAX_RATE_DECIMALS } from "../../../helpers/limits.js";

// A rate further than this factor from the expected one is probably a misplaced decimal point.
const MAX_RATE_RATIO = 3;
// In these currencies, official rates lie within that factor of TYPICAL_RATE_PER_MILE.
const DOLLAR_SCALE_CURRENCIES = ["USD", "CAD", "AUD", "NZD", "SGD", "EUR", "GBP", "CHF"];
const TYPICAL_RATE_PER_MILE = 0.7;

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
  Math.round(Math.round(miles * ratePerMile * 100_000) / 1000);

/** The rate for one `unit` of distance. */
export const convertRate = (ratePerMile, unit) =>
  Number((ratePerMile / unit.unitsPerMile).toFixed(MAX_RATE_DECIMALS));

/** The rate for one `unit`, with two to four decimals: "0.70", "0.585". */
export const formatRate = (ratePerMile, unit) =>
  convertRate(ratePerMile, unit).toFixed(MAX_RATE_DECIMALS).replace(/00?$/, "");

/** Whether `ratePerMile` is far from the currency's typical rate, or else from the last of `rates`. */
export const isRateUnusual = (ratePerMile, { rates, currency }) => {
  const expectedRate = DOLLAR_SCALE_CURRENCIES.includes(currency)
    ? TYPICAL_RATE_PER_MILE
    : rates.at(-1)?.ratePerMile;
  if (!ratePerMile || !expectedRate) return false;
  return Math.max(expectedRate / ratePerMile, ratePerMile / expectedRate) > MAX_RATE_RATIO;
};
