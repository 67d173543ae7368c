import Big from "big.js";
import { roundCents } from "../../../helpers/money.js";
import { sumBy } from "../../../helpers/numbers.js";

/**
 * The part of an invoice's `revenueCents` that belongs to `jobId`, in proportion to
 * `lineCentsByJobId`, or an even part when those sum to 0. A share is the difference of two rounded
 * cumulative amounts, so the shares of one invoice sum to `revenueCents` exactly.
 */
const computeJobShareCents = ({ revenueCents, lineCentsByJobId }, jobId) => {
  const jobIds = Object.keys(lineCentsByJobId);
  const isEvenSplit = jobIds.every((id) => lineCentsByJobId[id] === 0);
  const getWeight = (id) => (isEvenSplit ? 1 : lineCentsByJobId[id]);
  const totalWeight = sumBy(jobIds, getWeight);
  const precedingWeight = sumBy(jobIds, (id) => (id < jobId ? getWeight(id) : 0));
  const getCumulativeCents = (weight) =>
    roundCents(new Big(revenueCents).times(weight).div(totalWeight));
  return (
    getCumulativeCents(precedingWeight + getWeight(jobId)) - getCumulativeCents(precedingWeight)
  );
};

export default computeJobShareCents;
