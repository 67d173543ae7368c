import { computeDestinationPoint } from "geolib";
import { METERS_PER_MILE } from "../../src/features/trips/lib/odometer.js";

const SECONDS_PER_MILE = 100;
const SPEED_METERS_PER_SECOND = METERS_PER_MILE / SECONDS_PER_MILE;
const SECONDS_PER_STREET = 25;
const STREET_BEARINGS = [90, 90, 0, 90, 60, 35, 0, 0, 90, 90, 120, 180, 90, 75, 45, 0, 330, 0, 90];

/** A vehicle is its position and the seconds that it has driven, which select its street. */
export const INITIAL_VEHICLE = { latitude: 38.5816, longitude: -121.4944, drivenSeconds: 0 };

/** Drives at 36 mph. Returns one exact fix for each second after `startAt`, and the new `vehicle`. */
export const simulateDrive = ({
  vehicle = INITIAL_VEHICLE,
  miles,
  startAt,
  accuracyMeters = 5,
}) => {
  let { drivenSeconds, ...position } = vehicle;
  const fixes = Array.from({ length: Math.round(miles * SECONDS_PER_MILE) }, (_, index) => {
    const streetIndex = Math.floor(drivenSeconds++ / SECONDS_PER_STREET) % STREET_BEARINGS.length;
    position = computeDestinationPoint(
      position,
      SPEED_METERS_PER_SECOND,
      STREET_BEARINGS[streetIndex],
    );
    return {
      ...position,
      timestampMs: startAt + (index + 1) * 1000,
      accuracyMeters,
      speedMetersPerSecond: SPEED_METERS_PER_SECOND,
    };
  });
  return { fixes, vehicle: { ...position, drivenSeconds } };
};
