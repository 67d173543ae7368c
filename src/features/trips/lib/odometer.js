import { getPreciseDistance } from "geolib";

// A fix is `{ latitude, longitude, timestampMs, accuracyMeters, speedMetersPerSecond }`.

export const METERS_PER_MILE = 1609.344;

const MAX_ACCURACY_METERS = 50;
const MAX_SPEED_METERS_PER_SECOND = (150 * METERS_PER_MILE) / 3600;
const MIN_MOVING_SPEED_METERS_PER_SECOND = 2;
const MOVING_ACCURACY_FACTOR = 2;
const STATIONARY_ACCURACY_FACTOR = 4;
const CONFIRMATION_FIX_COUNT = 5;
// A longer segment is travel even when the next fix is back at its start.
const MAX_DRIFT_METERS = 300;
const DISTANCE_RESOLUTION_METERS = 0.01;

/** The JSON-serializable state of the distance filter. Its size does not grow with the route. */
export const INITIAL_ODOMETER = {
  /** The distance up to `anchorFix`. */
  committedMeters: 0,
  anchorFix: null,
  /** The end of the newest segment, which counts unless the position returns to `anchorFix`. */
  pendingFix: null,
  /** The last plausible fix, counted or not, and the number of them since the last restart. */
  lastFix: null,
  fixCount: 0,
  /** Consecutive fixes that agree with each other but not with `lastFix`. */
  outlierFixes: [],
};

const measureMeters = (fromFix, toFix) =>
  getPreciseDistance(fromFix, toFix, DISTANCE_RESOLUTION_METERS);

// iOS reports an invalid fix with a negative accuracy.
const isUsableFix = ({ latitude, longitude, timestampMs, accuracyMeters }) =>
  [latitude, longitude, timestampMs].every(Number.isFinite) &&
  accuracyMeters > 0 &&
  accuracyMeters <= MAX_ACCURACY_METERS;

const isPlausibleMove = (fromFix, toFix) =>
  measureMeters(fromFix, toFix) <=
  (MAX_SPEED_METERS_PER_SECOND * (toFix.timestampMs - fromFix.timestampMs)) / 1000;

const exceedsNoise = (countedFix, fix) => {
  const isMoving = fix.speedMetersPerSecond >= MIN_MOVING_SPEED_METERS_PER_SECOND;
  const factor = isMoving ? MOVING_ACCURACY_FACTOR : STATIONARY_ACCURACY_FACTOR;
  const accuracyMeters = Math.max(countedFix.accuracyMeters, fix.accuracyMeters);
  return measureMeters(countedFix, fix) >= factor * accuracyMeters;
};

const getTotalMeters = ({ committedMeters, anchorFix, pendingFix }) =>
  committedMeters + (pendingFix ? measureMeters(anchorFix, pendingFix) : 0);

const isConfirmed = ({ fixCount }) => fixCount >= CONFIRMATION_FIX_COUNT;

const hasReturnedToAnchor = ({ anchorFix, pendingFix }, fix) =>
  !exceedsNoise(anchorFix, fix) && measureMeters(anchorFix, pendingFix) <= MAX_DRIFT_METERS;

const applyPlausibleFix = (odometer, fix) => {
  const { anchorFix, pendingFix, fixCount } = odometer;
  const next = { ...odometer, lastFix: fix, fixCount: fixCount + 1, outlierFixes: [] };
  if (!anchorFix) return { ...next, anchorFix: fix };
  if (pendingFix && hasReturnedToAnchor(odometer, fix)) return { ...next, pendingFix: null };
  const countedFix = pendingFix ?? anchorFix;
  if (!exceedsNoise(countedFix, fix)) return next;
  return {
    ...next,
    committedMeters: getTotalMeters(odometer),
    anchorFix: countedFix,
    pendingFix: fix,
  };
};

// Restarts from the outliers once five agree, or once they outnumber an unconfirmed start.
// The jump to them is never counted.
const applyOutliers = (odometer, outlierFixes) => {
  const requiredCount = Math.min(CONFIRMATION_FIX_COUNT, odometer.fixCount + 1);
  if (outlierFixes.length < requiredCount) return { ...odometer, outlierFixes };
  const committedMeters = isConfirmed(odometer) ? getTotalMeters(odometer) : 0;
  return outlierFixes.reduce(applyPlausibleFix, { ...INITIAL_ODOMETER, committedMeters });
};

/** Returns the odometer after `fix`. */
export const advanceOdometer = (odometer, fix) => {
  if (!isUsableFix(fix)) return odometer;
  const { lastFix, outlierFixes } = odometer;
  if (!lastFix) return applyPlausibleFix(odometer, fix);
  const lastOutlier = outlierFixes.at(-1);
  if (fix.timestampMs <= (lastOutlier ?? lastFix).timestampMs) return odometer;

  // Checked first, because elapsed time alone makes any repeated outlier plausible.
  const followsOutlier =
    lastOutlier &&
    isPlausibleMove(lastOutlier, fix) &&
    measureMeters(lastOutlier, fix) < measureMeters(lastFix, fix);
  if (followsOutlier) return applyOutliers(odometer, [...outlierFixes, fix]);
  return isPlausibleMove(lastFix, fix)
    ? applyPlausibleFix(odometer, fix)
    : applyOutliers(odometer, [fix]);
};

export const getOdometerMiles = (odometer) => getTotalMeters(odometer) / METERS_PER_MILE;

/** The newest fix that no later fix can remove from the route, or null. */
export const getCommittedFix = (odometer) => (isConfirmed(odometer) ? odometer.anchorFix : null);

/** Unrounded miles. */
export const computeRouteMiles = (fixes) =>
  getOdometerMiles(fixes.reduce(advanceOdometer, INITIAL_ODOMETER));
