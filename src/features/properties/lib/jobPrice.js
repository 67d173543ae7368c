import { createAmountSchema } from "../../../helpers/validation.js";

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

/** Both price fields of `job`, which change together, or neither when it has no price. */
export const pickPriceFields = ({ priceCents, hourlyRateCents }) =>
  priceCents === null && !hourlyRateCents ? {} : { priceCents, hourlyRateCents };
