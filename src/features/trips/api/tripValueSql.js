import { DISTANCE_UNITS, IRS_MILEAGE_RATES, MILE_COUNTRY_CODES } from "../constants.js";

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

// A distance has 1 decimal and a rate in the same unit 4, so their product is an integer count of
// 0.00001, and integer arithmetic rounds it half-up exactly.
export const VALUE_CENTS_SQL =
  "(CAST(round(miles * ratePerMile * 100000) AS INTEGER) + 500) / 1000";

const buildValuedTripsSql = (periodsSql) => `(
  SELECT trips.*, ${VALUE_CENTS_SQL} AS valueCents, ratePerMile IS NULL AS isUnrated
  FROM trips LEFT JOIN ${periodsSql} ON date BETWEEN effectiveDate AND lastDate
) AS valuedTrips`;

/**
 * A subquery of the trips with `valueCents`, which is NULL when the date has no rate. It is not
 * stored, so a new rate rewrites no trip.
 */
export const VALUED_TRIPS_SQL = buildValuedTripsSql(RATE_PERIODS_SQL);

/** VALUED_TRIPS_SQL for the table `dateRange`, which compares each trip with fewer periods. */
export const RANGE_TRIPS_SQL = buildValuedTripsSql(`(
  WITH periods AS MATERIALIZED (SELECT ratePeriods.* FROM dateRange, ${RATE_PERIODS_SQL}
    WHERE lastDate >= fromDate AND effectiveDate <= toDate)
  SELECT * FROM periods)`);

/** A subquery of the years that have a mileage deduction, as text. */
export const MILEAGE_YEARS_SQL = `(
  SELECT substr(effectiveDate, 1, 4) FROM ${RATE_PERIODS_SQL}
  WHERE EXISTS (
    SELECT 1 FROM trips WHERE trips.date BETWEEN effectiveDate AND lastDate AND ${VALUE_CENTS_SQL} > 0
  ))`;

const UNITS_PER_MILE_SQL = `(
  SELECT iif(
    countryCode IN (${MILE_COUNTRY_CODES.map((countryCode) => `'${countryCode}'`)}),
    1, ${DISTANCE_UNITS.kilometer.unitsPerMile}
  ) FROM businessProfile)`;

/** An aggregate, in miles, of the trips' distances as the region's unit shows each of them. */
export const TOTAL_MILES_SQL = `
  total(round(miles * ${UNITS_PER_MILE_SQL} * 10)) / 10 / ${UNITS_PER_MILE_SQL}`;
