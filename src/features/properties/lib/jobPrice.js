import { createAmountSchema } from "../../../helpers/validation.js";

/** The price fields of a job, which change together. At most one is not null. */
export const EMPTY_PRICE = { priceCents: null, hourlyRateCents: null };
export const PRICE_FIELDS = Object.keys(EMPTY_PRICE);

/** Null is a flat price. Empty text is an hourly price that lacks its rate. */
export const hourlyRateSchema = createAmountSchema({ isZeroAllowed: false })
  .nullable()
  .default(null);

/** "$200.00", "$60.00/h", or null for a job with no price. */
export const formatJobPrice = ({ priceCents, hourlyRateCents }, formatAmount) => {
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
