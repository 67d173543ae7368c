import { useWatch } from "react-hook-form";
import { AmountRow, useCurrency } from "../../../components/index.js";
import { computeTripValueCents, formatRate } from "../lib/mileageRates.js";
import { tripSchema } from "../lib/tripSchema.js";

/** The live value of the miles in a trip form. */
const TripValueSummary = ({ control, ratePerMile }) => {
  const { symbol } = useCurrency();
  const miles = tripSchema.shape.miles.safeParse(useWatch({ control, name: "miles" })).data ?? 0;
  return (
    <AmountRow
      label={`Value at ${symbol}${formatRate(ratePerMile)} a mile`}
      amountCents={computeTripValueCents(miles, ratePerMile)}
    />
  );
};

export default TripValueSummary;
