import fc from "fast-check";
import { TIME_ZONES } from "../../../../dev/testing/recurrenceFixtures.js";
import { addDays, getMinuteOfDay, MS_PER_DAY, toInstant } from "../../../helpers/dates.js";
import { MAX_JOB_DURATION_MS } from "../../jobs/constants.js";
import { computeEndTime, toInstantRange, toLocalTimes } from "./jobTimes.js";

const YEAR_DATES = Array.from({ length: 365 }, (_, index) => addDays("2027-01-01", index));

const isNearTransition = (date) => toInstant(addDays(date, 2)) - toInstant(date) !== 2 * MS_PER_DAY;
const isExistingTime = (date, minute) => getMinuteOfDay(toInstant(date, minute)) === minute;

test.each(TIME_ZONES)(
  "keeps every local time that exists, and a positive duration, in %s",
  (timeZone) => {
    setTimeZone(timeZone);
    const dateArbitrary = fc.constantFrom("2027-01-31", ...YEAR_DATES.filter(isNearTransition));
    const startArbitrary = fc.oneof(fc.nat(1439), fc.nat(200));
    fc.assert(
      fc.property(
        dateArbitrary,
        startArbitrary,
        fc.integer({ min: 1, max: 600 }),
        (date, startMinute, duration) => {
          const times = { date, startMinute, ...computeEndTime(startMinute, duration) };
          const range = toInstantRange(times);
          expect(range.endAt).toBeGreaterThan(range.startAt);
          expect(toLocalTimes(range).date).toBe(date);
          fc.pre(
            isExistingTime(date, startMinute) &&
              isExistingTime(addDays(date, times.endDayOffset), times.endMinute),
          );
          expect(toLocalTimes(range)).toEqual(times);
        },
      ),
      { numRuns: 500 },
    );
  },
);

test("a start in the skipped hour moves forward with its duration", () => {
  const times = { date: "2027-03-14", startMinute: 150, endMinute: 180, endDayOffset: 0 };
  expect(toLocalTimes(toInstantRange(times))).toMatchObject({ startMinute: 210, endMinute: 240 });
});

test("the longest job stays within the limit across the repeated hour", () => {
  const { startAt, endAt } = toInstantRange({
    date: "2027-11-01",
    startMinute: 540,
    endMinute: 540,
    endDayOffset: 30,
  });
  expect(endAt - startAt).toBe(MAX_JOB_DURATION_MS);
});
