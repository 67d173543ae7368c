import { sumBy } from "../../../helpers/numbers.js";
import { computeTripValueCents } from "../../trips/lib/mileageRates.js";

/** The count of jobs that `legs` lead to, and the sums of their known distances and values. */
export const sumLegs = (legs) => ({
  jobCount: new Set(legs.flatMap(({ isReturn, jobIds }) => (isReturn ? [] : jobIds))).size,
  miles: sumBy(legs, ({ miles }) => miles ?? 0),
  valueCents: sumBy(legs, ({ miles, ratePerMile }) =>
    computeTripValueCents(miles ?? 0, ratePerMile ?? 0),
  ),
});
