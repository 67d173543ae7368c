import fc from "fast-check";
import { TIME_ZONES } from "../../../../dev/testing/recurrenceFixtures.js";
import { listPatternDates } from "../../../../dev/testing/scheduleModel.js";
import { addDays } from "../../../helpers/dates.js";
import { listNextDates, listOccurrenceDates } from "./occurrenceDates.js";

const dateArbitrary = fc.nat(800).map((dayCount) => addDays("2026-12-01", dayCount));
const patternArbitrary = fc.record({
  rule: fc.constantFrom("weekly", "nweekly", "monthly"),
  interval: fc.integer({ min: 1, max: 8 }),
  weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1, maxLength: 3 }),
  weekOfMonth: fc.constantFrom(null, null, null, 1, 2, 3, 4, -1),
  monthDay: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
  startDate: dateArbitrary,
  endDate: fc.option(dateArbitrary),
});

const listExpectedDates = (pattern, fromDate, toDate) =>
  listPatternDates(pattern, toDate).filter(
    (date) => date >= fromDate && date <= (pattern.endDate ?? date),
  );

test("monthly from January 31 falls on each month's last day and returns to the 31st", () => {
  const pattern = { rule: "monthly", interval: 1, monthDay: 31, startDate: "2027-01-31" };
  expect(listOccurrenceDates(pattern, "2027-02-01", "2027-04-30")).toEqual([
    "2027-02-28",
    "2027-03-31",
    "2027-04-30",
  ]);
  expect(listOccurrenceDates(pattern, "2028-02-01", "2028-02-29")).toEqual(["2028-02-29"]);
});

test("every 2 weeks counts from the first weekday on or after startDate, whatever the range", () => {
  const pattern = { rule: "nweekly", interval: 2, weekdays: [0], startDate: "2027-01-07" };
  expect(listOccurrenceDates(pattern, "2027-01-11", "2027-02-07")).toEqual([
    "2027-01-24",
    "2027-02-07",
  ]);
});

test.each(TIME_ZONES)("matches the reference implementation in %s", (timeZone) => {
  setTimeZone(timeZone);
  fc.assert(
    fc.property(patternArbitrary, dateArbitrary, dateArbitrary, (...args) => {
      expect(listOccurrenceDates(...args)).toEqual(listExpectedDates(...args));
    }),
  );
});

test("adjacent ranges listed in different time zones neither repeat nor omit a date", () => {
  const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES);
  fc.assert(
    fc.property(
      patternArbitrary,
      dateArbitrary,
      timeZoneArbitrary,
      timeZoneArbitrary,
      (pattern, splitDate, firstZone, secondZone) => {
        setTimeZone(firstZone);
        const allDates = listOccurrenceDates(pattern, "2026-01-01", "2030-01-01");
        const earlierDates = listOccurrenceDates(pattern, "2026-01-01", splitDate);
        setTimeZone(secondZone);
        const laterDates = listOccurrenceDates(pattern, addDays(splitDate, 1), "2030-01-01");
        expect([...earlierDates, ...laterDates]).toEqual(allDates);
      },
    ),
  );
});

test("listNextDates returns the requested count for a pattern without an end", () => {
  fc.assert(
    fc.property(patternArbitrary, dateArbitrary, (pattern, fromDate) => {
      expect(listNextDates({ ...pattern, endDate: null }, fromDate, 4)).toHaveLength(4);
    }),
  );
});
