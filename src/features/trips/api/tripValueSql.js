import { IRS_MILEAGE_RATES } from "../constants.js";

const IRS_RATE_ROWS_SQL = Object.entries(IRS_MILEAGE_RATES).map(
  ([effectiveDate, ratePerMile]) => `('${effectiveDate}', ${ratePerMile})`,
);

/**
 * A subquery of `{ effectiveDate, lastDate, ratePerMile, isPrefilled }`: the user's rates, plus the
 * IRS rates of every other year while the region is the US. A period ends on December 31 at the
 * latest, so a year never inherits a rate.
 */
export const RATE_PERIODS_SQL = `(
  WITH irsRates (effectiveDate, ratePerMile) AS (VALUES ${IRS_RATE_ROWS_SQL}),
    rates AS (
      SELECT effectiveDate, ratePerMile, 0 AS isPrefilled FROM mileageRates
      UNION ALL
      SELECT effectiveDate, ratePerMile, 1 FROM irsRates
      WHERE (SELECT countryCode FROM businessProfile) = 'US'
        AND substr(effectiveDate, 1, 4) NOT IN (SELECT substr(effectiveDate, 1, 4) FROM mileageRates)
    )
  SELECT effectiveDate, ratePerMile, isPrefilled,
    coalesce(
      date(lead(effectiveDate) OVER yearRates, '-1 day'),
      substr(effectiveDate, 1, 4) || '-12-31'
    ) AS lastDate
  FROM rates
  WINDOW yearRates AS (PARTITION BY substr(effectiveDate, 1, 4) ORDER BY effectiveDate)
) AS ratePeriods`;

/**
 * A subquery of the trips with `valueCents`, which is NULL when the date has no rate. It is not
 * stored, so a new rate rewrites no trip. Miles have 1 decimal and rates 4, so integer arithmetic
 * rounds half-up exactly.
 */
export const VALUED_TRIPS_SQL = `(
  SELECT trips.*,
    (CAST(round(miles * 10) * round(ratePerMile * 10000) AS INTEGER) + 500) / 1000 AS valueCents
  FROM trips LEFT JOIN ${RATE_PERIODS_SQL} ON date BETWEEN effectiveDate AND lastDate
) AS valuedTrips`;
