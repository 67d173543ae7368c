// Position noise only lengthens a path, while the Doppler speed is free of that noise. The integral
// of the speed therefore measures each section of a path, unless the positions contradict it.
import { getPreciseDistance } from "geolib";

const MIN_MOVING_SPEED_METERS_PER_SECOND = 2;
const MAX_DOPPLER_GAP_SECONDS = 5;
const MAX_SPEED_CHANGE_PER_SECOND = 5;
// A section's length in multiples of the accuracy: enough for noise at its ends to matter little.
const SECTION_ACCURACY_FACTOR = 60;
const DISTANCE_RESOLUTION_METERS = 0.01;

export const EMPTY_PATH = { closedMeters: 0, section: null };

export const measureMeters = (fromFix, toFix) =>
  getPreciseDistance(fromFix, toFix, DISTANCE_RESOLUTION_METERS);

export const getElapsedSeconds = (fromFix, toFix) =>
  (toFix.timestampMs - fromFix.timestampMs) / 1000;

export const isMoving = (fix) => fix.speedMetersPerSecond >= MIN_MOVING_SPEED_METERS_PER_SECOND;

const hasContinuousSpeed = (fromFix, toFix) => {
  const seconds = getElapsedSeconds(fromFix, toFix);
  const speedChange = Math.abs(toFix.speedMetersPerSecond - fromFix.speedMetersPerSecond);
  return (
    [fromFix, toFix].every(isMoving) &&
    seconds <= MAX_DOPPLER_GAP_SECONDS &&
    speedChange <= MAX_SPEED_CHANGE_PER_SECOND * seconds
  );
};

/** Adds `dopplerMeters`, the integral of a speed that has been continuous since `dopplerStartMs`. */
export const integrateSpeed = (lastFix, fix) => {
  if (!lastFix || !hasContinuousSpeed(lastFix, fix)) {
    return { ...fix, dopplerStartMs: fix.timestampMs, dopplerMeters: 0 };
  }
  const meanSpeed = (lastFix.speedMetersPerSecond + fix.speedMetersPerSecond) / 2;
  const dopplerMeters = lastFix.dopplerMeters + meanSpeed * getElapsedSeconds(lastFix, fix);
  return { ...fix, dopplerStartMs: lastFix.dopplerStartMs, dopplerMeters };
};

// The true length lies between the straight line and the sum of the noisy segments.
const measureSectionMeters = ({ startFix, endFix, positionMeters, dopplerMeters }) => {
  const toleranceMeters = startFix.accuracyMeters + endFix.accuracyMeters;
  const isSpeedPlausible =
    dopplerMeters >= measureMeters(startFix, endFix) - toleranceMeters &&
    dopplerMeters <= positionMeters + toleranceMeters;
  return isSpeedPlausible ? dopplerMeters : positionMeters;
};

export const getPathMeters = ({ closedMeters, section }) =>
  closedMeters + (section ? measureSectionMeters(section) : 0);

const startSection = (path, fix) => ({
  closedMeters: getPathMeters(path),
  section: { startFix: fix, endFix: fix, positionMeters: 0, dopplerMeters: 0 },
});

/** Returns `path` continued to `fix`, a result of integrateSpeed. */
export const extendPath = (path, fix) => {
  if (!path.section) return startSection(path, fix);
  const { startFix, endFix, positionMeters, dopplerMeters } = path.section;
  const meters = measureMeters(endFix, fix);
  const hasDoppler = fix.dopplerStartMs === endFix.dopplerStartMs;
  const section = {
    startFix,
    endFix: fix,
    positionMeters: positionMeters + meters,
    dopplerMeters: dopplerMeters + (hasDoppler ? fix.dopplerMeters - endFix.dopplerMeters : meters),
  };
  const isComplete = section.positionMeters >= SECTION_ACCURACY_FACTOR * fix.accuracyMeters;
  return isComplete ? startSection({ ...path, section }, fix) : { ...path, section };
};
