import { getPathLength } from "geolib";
import { MS_PER_MINUTE } from "../../../helpers/dates.js";
import {
  EMPTY_PATH,
  extendPath,
  getElapsedSeconds,
  getPathMeters,
  integrateSpeed,
  isMoving,
  measureMeters,
} from "./pathLength.js";

// A fix is `{ latitude, longitude, timestampMs, accuracyMeters, speedMetersPerSecond }`.

export const METERS_PER_MILE = 1609.344;

const MAX_ACCURACY_METERS = 50;
const MAX_SPEED_METERS_PER_SECOND = (150 * METERS_PER_MILE) / 3600;
const MOVING_ACCURACY_FACTOR = 2;
const STATIONARY_ACCURACY_FACTOR = 4;
const CONFIRMATION_FIX_COUNT = 5;
// A detour within both limits is noise when the position returns to where it began.
const MAX_DRIFT_SEGMENT_COUNT = 4;
const MAX_DRIFT_METERS = 400;
const MIN_PARKED_DURATION_MS = 5 * MS_PER_MINUTE;
const MAX_PARKED_SEGMENT_METERS = 100;

/** The JSON-serializable state of the distance filter. Its size does not grow with the route. */
export const INITIAL_ODOMETER = {
  /** The path before the first of `countedFixes`. */
  committedPath: EMPTY_PATH,
  /** The newest counted fixes. A fix that returns to one of them removes those after it. */
  countedFixes: [],
  /** The last plausible fix, counted or not, and the number of them since the last restart. */
  lastFix: null,
  fixCount: 0,
  /** Consecutive fixes that agree with each other but not with `lastFix`. */
  outlierFixes: [],
};

/** An odometer that shows `closedMeters` and counts on from its next fix, wherever that is. */
export const createOdometer = (closedMeters) => ({
  ...INITIAL_ODOMETER,
  committedPath: { ...EMPTY_PATH, closedMeters },
});

// iOS reports an invalid fix with a negative accuracy.
const isUsableFix = ({ latitude, longitude, timestampMs, accuracyMeters }) =>
  [latitude, longitude, timestampMs].every(Number.isFinite) &&
  accuracyMeters > 0 &&
  accuracyMeters <= MAX_ACCURACY_METERS;

const isPlausibleMove = (fromFix, toFix, toleranceMeters = 0) =>
  measureMeters(fromFix, toFix) - toleranceMeters <=
  MAX_SPEED_METERS_PER_SECOND * getElapsedSeconds(fromFix, toFix);

const getNoiseMeters = (countedFix, fix) => {
  const factor = isMoving(fix) ? MOVING_ACCURACY_FACTOR : STATIONARY_ACCURACY_FACTOR;
  return factor * Math.max(countedFix.accuracyMeters, fix.accuracyMeters);
};

const measurePathMeters = (fixes) => getPathLength(fixes, measureMeters);

// The last segment has no later fix to remove it, so it is judged by how slowly it was covered.
const getTotalMeters = ({ committedPath, countedFixes, lastFix }) => {
  const lastSegment = countedFixes.slice(-2);
  const endsInDrift =
    lastSegment.length === 2 &&
    lastFix.timestampMs - lastSegment[0].timestampMs >= MIN_PARKED_DURATION_MS &&
    measurePathMeters(lastSegment) <= MAX_PARKED_SEGMENT_METERS;
  const pendingFixes = endsInDrift ? countedFixes.slice(0, -1) : countedFixes;
  return getPathMeters(pendingFixes.reduce(extendPath, committedPath));
};

const isConfirmed = ({ fixCount }) => fixCount >= CONFIRMATION_FIX_COUNT;

const applyPlausibleFix = ({ committedPath, countedFixes, fixCount, lastFix }, reportedFix) => {
  const fix = integrateSpeed(lastFix, reportedFix);
  const matchIndex = countedFixes.findIndex(
    (countedFix, index) =>
      measureMeters(countedFix, fix) < getNoiseMeters(countedFix, fix) &&
      measurePathMeters(countedFixes.slice(index)) <= MAX_DRIFT_METERS,
  );
  const path = matchIndex === -1 ? [...countedFixes, fix] : countedFixes.slice(0, matchIndex + 1);
  const commitCount = Math.max(0, path.length - 1 - MAX_DRIFT_SEGMENT_COUNT);
  return {
    committedPath: path.slice(0, commitCount).reduce(extendPath, committedPath),
    countedFixes: path.slice(commitCount),
    lastFix: fix,
    fixCount: fixCount + 1,
    outlierFixes: [],
  };
};

// Restarts from the outliers once five agree, or once they outnumber an unconfirmed start.
// The jump to them is never counted.
const applyOutliers = (odometer, outlierFixes) => {
  const requiredCount = Math.min(CONFIRMATION_FIX_COUNT, odometer.fixCount + 1);
  if (outlierFixes.length < requiredCount) return { ...odometer, outlierFixes };
  const closedMeters = isConfirmed(odometer) ? getTotalMeters(odometer) : 0;
  return outlierFixes.reduce(applyPlausibleFix, createOdometer(closedMeters));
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
  if (isPlausibleMove(lastFix, fix)) return applyPlausibleFix(odometer, fix);
  // A jump that noise explains must not cause a restart, which would lose the distance across it.
  const isNoise = isPlausibleMove(lastFix, fix, getNoiseMeters(lastFix, fix));
  return isNoise ? odometer : applyOutliers(odometer, [fix]);
};

export const getOdometerMiles = (odometer) => getTotalMeters(odometer) / METERS_PER_MILE;

/** The newest fix that no later fix can remove from the route, or null. */
export const getCommittedFix = (odometer) =>
  isConfirmed(odometer) ? odometer.countedFixes[0] : null;

/** The end of the route, after the committed fix. */
export const listPendingFixes = (odometer) =>
  isConfirmed(odometer) ? odometer.countedFixes.slice(1) : [];

/** Unrounded miles. */
export const computeRouteMiles = (fixes) =>
  getOdometerMiles(fixes.reduce(advanceOdometer, INITIAL_ODOMETER));
