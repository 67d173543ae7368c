// Under half of 0.1 km, the smallest step in which a distance is shown.
const ROUNDING_TOLERANCE_MILES = 0.03;

/**
 * Divides a year's odometer distance as Schedule C, line 44 does. `totalMiles` and `otherMiles` are
 * null without both readings. `isTotalTooLow` is true when the readings contradict the log.
 */
const computeVehicleUse = ({ startMiles, endMiles, commutingMiles }, businessMiles) => {
  const loggedMiles = businessMiles + (commutingMiles ?? 0);
  if (startMiles === null || endMiles === null) {
    return { loggedMiles, totalMiles: null, otherMiles: null, isTotalTooLow: false };
  }
  const totalMiles = endMiles - startMiles;
  return {
    loggedMiles,
    totalMiles,
    otherMiles: Math.max(0, totalMiles - loggedMiles),
    isTotalTooLow: totalMiles < loggedMiles - ROUNDING_TOLERANCE_MILES,
  };
};

export default computeVehicleUse;
