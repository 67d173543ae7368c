import { sumBy } from "../../../helpers/numbers.js";

/** The price fields of a job, which change together. At most one is not null. */
export const EMPTY_PRICE = { priceCents: null, hourlyRateCents: null };
export const PRICE_FIELDS = Object.keys(EMPTY_PRICE);

/** The price fields to show. A signed estimate replaces the job's own price. */
export const getEffectivePrice = ({ signedPriceCents = null, priceCents, hourlyRateCents }) =>
  signedPriceCents === null
    ? { priceCents, hourlyRateCents }
    : { ...EMPTY_PRICE, priceCents: signedPriceCents };

/** The sum of the flat prices of those `jobs` that are not cancelled. */
export const sumJobPrices = (jobs) =>
  sumBy(jobs, (job) => (job.status === "cancelled" ? 0 : (getEffectivePrice(job).priceCents ?? 0)));

/** "$200.00", "$60.00/h", or null for a job with no price. */
export const formatJobPrice = (job, formatAmount) => {
  const { priceCents, hourlyRateCents } = getEffectivePrice(job);
  if (hourlyRateCents) return `${formatAmount(hourlyRateCents)}/h`;
  return priceCents === null ? null : formatAmount(priceCents);
};

/** The price fields that the property's jobs start with. */
export const getDefaultPrice = ({ defaultPriceCents, defaultHourlyRateCents }) => ({
  priceCents: defaultPriceCents,
  hourlyRateCents: defaultHourlyRateCents,
});

/** Both price fields of `job`, or neither when it has no price. */
export const pickPriceFields = ({ priceCents, hourlyRateCents }) =>
  priceCents === null && !hourlyRateCents ? {} : { priceCents, hourlyRateCents };
