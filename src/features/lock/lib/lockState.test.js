import fc from "fast-check";
import { createLockState, reduceLockState } from "./lockState.js";

const createEvent = (appState, now, isLockEnabled = true) => ({
  type: "appStateChanged",
  appState,
  now,
  isLockEnabled,
});
const getIsLocked = (events, isInitiallyLocked = false) =>
  events.reduce(reduceLockState, createLockState(isInitiallyLocked)).isLocked;

test("locks after more than 60 s in the background, or when the clock was set back", () => {
  fc.assert(
    fc.property(fc.integer({ min: -120_000, max: 120_000 }), (elapsedMs) => {
      const events = [
        createEvent("inactive", 0),
        createEvent("background", 0),
        createEvent("inactive", elapsedMs),
        createEvent("active", elapsedMs),
      ];
      expect(getIsLocked(events)).toBe(elapsedMs > 60_000 || elapsedMs < 0);
    }),
    { examples: [[60_000], [60_001]] },
  );
});

test("time spent inactive, or with the lock off, does not lock", () => {
  expect(getIsLocked([createEvent("inactive", 0), createEvent("active", 600_000)])).toBe(false);
  expect(
    getIsLocked([createEvent("background", 0, false), createEvent("active", 600_000, false)]),
  ).toBe(false);
});

test("a long stay on the system's passcode screen does not lock again", () => {
  const events = [
    { type: "authenticationStarted" },
    createEvent("background", 0),
    { type: "authenticationEnded", isSuccess: true },
    createEvent("active", 600_000),
  ];
  expect(getIsLocked(events, true)).toBe(false);
});

test("only a successful authentication unlocks", () => {
  const eventArbitrary = fc.oneof(
    fc
      .tuple(fc.constantFrom("active", "inactive", "background"), fc.nat(), fc.boolean())
      .map((args) => createEvent(...args)),
    fc.constantFrom(
      { type: "authenticationStarted" },
      { type: "authenticationEnded", isSuccess: false },
    ),
  );
  fc.assert(
    fc.property(fc.array(eventArbitrary), (events) => {
      expect(getIsLocked(events, true)).toBe(true);
    }),
  );
});
