import { getYearRange } from "../../../helpers/dates.js";

/** The `{ title, subtitle }` of the first thing that the year's vehicle figures need, or null. */
const findVehicleProblem = ({ year, vehicle, mileage }, { today, usesIrsRules }) => {
  if (mileage.tripCount === 0) return null;
  if (vehicle.isTotalTooLow) {
    return { title: "Check the odometer readings", subtitle: "They cover less than you logged" };
  }
  const isStartMissing = vehicle.startMiles === null;
  const isEndMissing = vehicle.endMiles === null && today >= getYearRange(year)[1];
  const title =
    (isStartMissing && isEndMissing && "Odometer readings") ||
    (isStartMissing && "Start-of-year odometer") ||
    (isEndMissing && "Year-end odometer") ||
    (usesIrsRules && !vehicle.inServiceDate && "When the vehicle went into service");
  return title ? { title, subtitle: "Your preparer will ask for this" } : null;
};

export default findVehicleProblem;
