import fc from "fast-check";
import { computeDestinationPoint } from "geolib";
import { INITIAL_VEHICLE } from "../fakes/simulateDrive.js";

// Android defines accuracy as the radius that holds 68% of fixes, which is 1.51 deviations.
const DEVIATIONS_PER_ACCURACY = 1.51;
const RANDOM_VALUES_PER_FIX = 8;

/**
 * `correlation` is between consecutive errors, and `errorScale` is the true error over the reported
 * one. A spike is a 60 m error in one fix, and a false speed is 3 m/s.
 */
export const NOISE_MODELS = {
  "open sky": { accuracyRange: [5, 5] },
  "constant 30 m accuracy": { accuracyRange: [30, 30] },
  "varying accuracy": { accuracyRange: [4, 65] },
  "slow drift": { accuracyRange: [15, 15], correlation: 0.98 },
  "understated error": { accuracyRange: [8, 8], correlation: 0.5, errorScale: 1.2 },
  "multipath spikes": { accuracyRange: [8, 12], correlation: 0.9, spikeRate: 0.01 },
  "false speeds": { accuracyRange: [10, 20], correlation: 0.9, falseSpeedRate: 0.05 },
};

export const offsetFix = (fix, meters, bearing = 0) => ({
  ...fix,
  ...computeDestinationPoint(fix, meters, bearing),
});

/** One exact fix for each second. */
export const simulateParking = (minuteCount) =>
  Array.from({ length: minuteCount * 60 }, (_, index) => ({
    latitude: INITIAL_VEHICLE.latitude,
    longitude: INITIAL_VEHICLE.longitude,
    timestampMs: index * 1000,
    accuracyMeters: 5,
    speedMetersPerSecond: 0,
  }));

/** Returns `fixes` with the errors of `model`, a value of NOISE_MODELS. */
export const addNoise = (fixes, model, seed) => {
  const { correlation = 0, errorScale = 1, spikeRate = 0, falseSpeedRate = 0 } = model;
  const [minAccuracy, maxAccuracy] = model.accuracyRange;
  const randomIntegers = fc.sample(fc.noBias(fc.integer({ min: 1, max: 2 ** 30 })), {
    seed,
    numRuns: fixes.length * RANDOM_VALUES_PER_FIX,
  });
  const getUniform = () => randomIntegers.pop() / 2 ** 30;
  const getGaussian = () =>
    Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
  let errors = [0, 0];

  return fixes.map((fix, index) => {
    const weight = index === 0 ? 0 : correlation;
    errors = errors.map((error) => weight * error + Math.sqrt(1 - weight ** 2) * getGaussian());
    const accuracyMeters = minAccuracy + getUniform() * (maxAccuracy - minAccuracy);
    const deviation = (errorScale * accuracyMeters) / DEVIATIONS_PER_ACCURACY;
    const noisyFix = offsetFix(offsetFix(fix, errors[0] * deviation), errors[1] * deviation, 90);
    return {
      ...(getUniform() < spikeRate ? offsetFix(noisyFix, 60, getUniform() * 360) : noisyFix),
      accuracyMeters,
      speedMetersPerSecond: getUniform() < falseSpeedRate ? 3 : fix.speedMetersPerSecond,
    };
  });
};
