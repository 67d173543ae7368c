import { TextField } from "../../../components/index.js";
import useDistanceUnit from "../hooks/useDistanceUnit.js";
import { convertMiles } from "../lib/miles.js";

/** Its form value is miles until it is edited, then text in the region's unit. */
const DistanceField = (props) => {
  const unit = useDistanceUnit();
  return (
    <TextField
      label={unit.label}
      type="decimal"
      suffix={unit.symbol}
      formatValue={(miles) => String(convertMiles(miles, unit))}
      {...props}
    />
  );
};

export default DistanceField;
