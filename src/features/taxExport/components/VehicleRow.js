import { ListRow } from "../../../components/index.js";
import { showVehicleSheet } from "../../vehicle/index.js";

const VehicleRow = ({ summary: { year, vehicle, mileage }, ...props }) => (
  <ListRow
    icon="speedometer"
    onPress={() => showVehicleSheet({ year, vehicle, businessMiles: mileage.miles })}
    {...props}
  />
);

export default VehicleRow;
