import { useCurrency } from "../../../components/index.js";
import { formatRate } from "../lib/mileageRates.js";
import useDistanceUnit from "./useDistanceUnit.js";

/** Returns a function that formats a rate per mile as the price of the region's unit: "$0.70". */
const useRateFormatter = () => {
  const { symbol } = useCurrency();
  const unit = useDistanceUnit();
  return (ratePerMile) => symbol + formatRate(ratePerMile, unit);
};

export default useRateFormatter;
