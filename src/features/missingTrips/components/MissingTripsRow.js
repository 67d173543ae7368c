import { ListRow, useCurrency } from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import { formatDistance, useDistanceUnit } from "../../trips/index.js";
import { sumLegs } from "../lib/legTotals.js";

const MissingTripsRow = ({ legs, onPress }) => {
  const { formatAmount } = useCurrency();
  const unit = useDistanceUnit();
  const { jobCount, miles, valueCents } = sumLegs(legs);
  const prefix = legs.some((leg) => leg.miles === null) ? "At least " : "";
  const suffix = valueCents > 0 ? `, worth ${formatAmount(valueCents)}` : "";

  return (
    <ListRow
      icon="car"
      title={
        jobCount > 0
          ? `${formatCount(jobCount, "job has", "jobs have")} no trip`
          : `${formatCount(legs.length, "day has", "days have")} no drive back`
      }
      subtitle={
        miles > 0 ? prefix + formatDistance(miles, unit) + suffix : "Add the drives to your log"
      }
      onPress={onPress}
    />
  );
};

export default MissingTripsRow;
