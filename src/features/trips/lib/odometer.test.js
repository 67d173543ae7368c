import fc from "fast-check";
import { simulateDrive } from "../../../../dev/fakes/simulateDrive.js";
import {
  addNoise,
  NOISE_MODELS,
  offsetFix,
  simulateParking,
} from "../../../../dev/testing/gpsFixtures.js";
import { computeRouteMiles, METERS_PER_MILE } from "./odometer.js";

const DRIVE_MILES = 3;
const { fixes: DRIVE } = simulateDrive({ miles: DRIVE_MILES, startAt: 0 });

const expectDriveMiles = (fixes, tolerance = 0.01) =>
  expect(Math.abs(computeRouteMiles(fixes) / DRIVE_MILES - 1)).toBeLessThan(tolerance);

/** The meters counted for one move, `seconds` after a minute at rest. */
const measureMove = (meters, { seconds = 10, ...overrides }) => {
  const fixes = simulateParking(1);
  const lastFix = fixes.at(-1);
  const timestampMs = lastFix.timestampMs + seconds * 1000;
  const movedFix = { ...offsetFix(lastFix, meters), timestampMs, ...overrides };
  return Math.round(computeRouteMiles([...fixes, movedFix]) * METERS_PER_MILE);
};

test("measures zero without two fixes", () => {
  expect([[], DRIVE.slice(0, 1)].map(computeRouteMiles)).toEqual([0, 0]);
});

test("measures a drive within 1%, and within 2% without speeds or with drift", () => {
  expectDriveMiles(DRIVE);
  expectDriveMiles(
    DRIVE.map((fix) => ({ ...fix, speedMetersPerSecond: null })),
    0.02,
  );
  expectDriveMiles(addNoise(DRIVE, NOISE_MODELS["slow drift"], 1), 0.02);
});

test.each(["open sky", "constant 30 m accuracy", "understated error"])(
  "the Doppler speed keeps uncorrelated position noise under 2.5%%: %s",
  (modelName) => {
    for (const seed of [1, 2, 3]) {
      expectDriveMiles(addNoise(DRIVE, NOISE_MODELS[modelName], seed), 0.025);
    }
  },
);

test.each([0.3, 0.6, 1.5, 3.6])("ignores a speed that is %d times the true one", (factor) => {
  expectDriveMiles(
    DRIVE.map((fix) => ({ ...fix, speedMetersPerSecond: fix.speedMetersPerSecond * factor })),
    0.02,
  );
});

test.each([
  [200, { accuracyMeters: 50, speedMetersPerSecond: 20 }, 200],
  [300, { accuracyMeters: 50.1 }, 0],
  [300, { accuracyMeters: 0 }, 0],
  [300, { accuracyMeters: -1 }, 0],
  [300, { accuracyMeters: null }, 0],
  [300, { latitude: NaN }, 0],
  [66, { seconds: 1 }, 66],
  [68, { seconds: 1 }, 0],
  [30, { seconds: 0 }, 0],
  [30, { seconds: -10 }, 0],
  [9, { speedMetersPerSecond: 2 }, 0],
  [11, { speedMetersPerSecond: 2 }, 11],
  [19, { speedMetersPerSecond: 1.9 }, 0],
  [19, { speedMetersPerSecond: null }, 0],
  [21, { speedMetersPerSecond: -1 }, 21],
])("counts a move of %d m with %j as %d m", (meters, overrides, expectedMeters) => {
  expect(measureMove(meters, overrides)).toBe(expectedMeters);
});

test("a fix at 0,0 adds nothing, at any index", () => {
  const property = fc.property(fc.nat(DRIVE.length - 1), (index) => {
    expectDriveMiles(DRIVE.with(index, { ...DRIVE[index], latitude: 0, longitude: 0 }));
  });
  fc.assert(property, { numRuns: 20, examples: [[0], [1], [2], [4], [5]] });
});

test("continues from a lasting jump without counting it", () => {
  expectDriveMiles(DRIVE.map((fix, index) => (index < 100 ? offsetFix(fix, 50_000) : fix)));
});

test.each([3, 20])("a parked position that jumps 200 m for %d seconds adds nothing", (seconds) => {
  const fixes = simulateParking(2).map((fix, index) =>
    index >= 60 && index < 60 + seconds ? offsetFix(fix, 200) : fix,
  );
  expect(computeRouteMiles(fixes)).toBe(0);
});

test("counts a gap in the signal as a straight line, also there and back", () => {
  expectDriveMiles(DRIVE.filter((_, index) => index < 10 || index > 45));
  const [start] = DRIVE;
  const turn = { ...offsetFix(start, METERS_PER_MILE), timestampMs: 200_000 };
  expect(computeRouteMiles([start, turn, { ...start, timestampMs: 400_000 }])).toBeCloseTo(2, 1);
});

test.each(Object.keys(NOISE_MODELS))("30 parked minutes add under 0.02 miles: %s", (modelName) => {
  for (const seed of [1, 2, 3]) {
    const fixes = addNoise(simulateParking(30), NOISE_MODELS[modelName], seed);
    expect(computeRouteMiles(fixes)).toBeLessThan(0.02);
  }
});
