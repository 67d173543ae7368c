import fc from "fast-check";
import {
  createTestRecurrence,
  generateJobsOn,
  listTestJobs,
  TIME_ZONES,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createScheduleModel } from "../../../../dev/testing/scheduleModel.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import {
  addDays,
  getMaxDate,
  getMinuteOfDay,
  toInstant,
  toLocalDate,
} from "../../../helpers/dates.js";
import jobApi from "../../jobs/api/jobApi.js";
import bookingApi from "../../recurrence/api/bookingApi.js";
import { GENERATION_DAY_COUNT } from "../../recurrence/constants.js";
import { buildPattern, hasPatternChanged } from "../../recurrence/lib/bookings.js";
import { getEntryTarget } from "../../recurrence/lib/entries.js";
import timeOffApi from "../../timeOff/api/timeOffApi.js";
import batchBookingApi from "./batchBookingApi.js";
import scheduleApi from "./scheduleApi.js";

const FIRST_DATE = "2027-03-01";
const COMPARED_DAY_COUNT = 120;

const ruleArbitrary = fc
  .oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        interval: fc.constantFrom(1, 1, 2, 3),
        extraWeekdays: fc.uniqueArray(fc.nat(6), { maxLength: 2 }),
      }),
    },
    fc.record({
      rule: fc.constant("monthly"),
      interval: fc.constantFrom(1, 2),
      weekOfMonth: fc.constantFrom(null, 1, -1),
    }),
  )
  .map((fields) => ({
    rule: "nweekly",
    extraWeekdays: [],
    weekOfMonth: null,
    monthDay: null,
    ...fields,
  }));

let services;
let model;
let today;

const listEntries = async () =>
  (
    await scheduleApi.listEntries(
      services,
      toInstant(today),
      toInstant(addDays(today, COMPARED_DAY_COUNT + 1)),
    )
  )
    .filter(({ status }) => status !== "cancelled")
    .map((entry) => ({ ...entry, date: toLocalDate(entry.startAt) }));

/** Saves for "This and future visits", and checks the preview against what was stored. */
const editFutureOccurrences = async ({ target, booking }, changes) => {
  const input = { ...booking, ...changes };
  const previousJobs = await listTestJobs(services);
  const preview = await bookingApi.previewBooking(services, target, input);
  expect(await bookingApi.updateBooking(services, target, input, "future")).toEqual(preview);

  const nextDates = (await listEntries())
    .map(({ date }) => date)
    .filter((date) => date > input.date);
  const lastDate = addDays(today, COMPARED_DAY_COUNT);
  expect(preview.nextDates.slice(0, 4).filter((date) => date <= lastDate)).toEqual(
    nextDates.slice(0, 4),
  );
  const jobIds = (await listTestJobs(services)).map(({ id }) => id);
  const deletedJobs = previousJobs.filter(
    ({ id, status }) => status === "scheduled" && !jobIds.includes(id),
  );
  expect(preview.deletedDates).toEqual(deletedJobs.map(({ startAt }) => toLocalDate(startAt)));
};

// Each operation changes both the app and the model. It gets a random upcoming occurrence.
const OPERATIONS = {
  changePattern: async (step) => {
    const changes = { ...step.rule, date: step.nearbyDate, endDate: null };
    if (
      !hasPatternChanged(changes, step.booking) ||
      !model.canChangePattern(step.date, changes.date)
    )
      return;
    await editFutureOccurrences(step, changes);
    model.changePattern(step.date, buildPattern(changes));
  },
  changePrice: async (step) => {
    await editFutureOccurrences(step, { priceCents: step.stepNumber });
    model.changeValues(step.date, { priceCents: step.stepNumber });
  },
  changeTime: async (step) => {
    const changes = { startMinute: 8 * 60 + step.stepNumber };
    await editFutureOccurrences(step, changes);
    model.changeValues(step.date, changes);
  },
  toggleEndDate: async (step) => {
    const endDate = step.booking.endDate ? null : addDays(step.date, 3 * step.amount);
    await editFutureOccurrences(step, { endDate });
    model.setEndDate(endDate);
  },
  moveOccurrence: async ({ target, date, nearbyDate }) => {
    if (!model.canMove(date, nearbyDate)) return;
    await batchBookingApi.moveBookings(services, [target], { date: nearbyDate });
    model.moveOccurrence(date, nearbyDate);
  },
  skipOccurrence: async ({ target, date }) => {
    await batchBookingApi.skipBookings(services, [target]);
    model.skipOccurrence(date);
  },
  deleteOccurrence: async ({ target, date }) => {
    await bookingApi.deleteBooking(services, target);
    model.deleteOccurrence(date);
  },
  startJob: async ({ target, date }) => {
    if (!target.jobId) return;
    await jobApi.startJob(services, target.jobId);
    model.startOccurrence(date);
  },
  toggleTimeOff: async ({ nearbyDate, amount }) => {
    const [period] = await timeOffApi.listUpcomingPeriods(services);
    const range =
      period && amount % 2 === 0
        ? null
        : { startDate: nearbyDate, endDate: addDays(nearbyDate, amount) };
    if (!period) await timeOffApi.createPeriod(services, range);
    else if (range) await timeOffApi.updatePeriod(services, period.id, range);
    else await timeOffApi.deletePeriod(services, period.id);
    model.setTimeOff(range);
  },
  advanceClock: ({ amount }) => (today = addDays(today, amount)),
  runWithWrongClock: ({ amount }) => generateJobsOn(services, addDays(today, 10 * amount - 40)),
  changeTimeZone: async ({ amount }) => {
    // A started job keeps its instant, which the model does not have.
    if ((await listTestJobs(services)).some(({ startedAt }) => startedAt)) return;
    setTimeZone(TIME_ZONES[amount % TIME_ZONES.length]);
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom("changePattern", "changePattern", ...Object.keys(OPERATIONS)),
  index: fc.nat(7),
  amount: fc.nat(12),
  rule: ruleArbitrary,
});

test("random edits, skips, moves, time off, clock jumps and time zones match a day-by-day model", async () => {
  services = await createTestServices({ isPro: true });
  const runSteps = async (rule, steps) => {
    await services.database.runTransaction((transaction) =>
      transaction.executeScript("DELETE FROM clients; DELETE FROM timeOffPeriods"),
    );
    today = FIRST_DATE;
    await generateJobsOn(services, today);
    const values = { priceCents: 100, startMinute: 8 * 60 };
    const patternFields = { ...rule, date: addDays(today, 2) };
    await createTestRecurrence(services, { ...patternFields, ...values });
    model = createScheduleModel(today, buildPattern(patternFields), values);

    for (const [stepIndex, step] of steps.entries()) {
      const openEntries = (await listEntries()).filter(({ status }) => status !== "in_progress");
      const entry = openEntries[step.index % openEntries.length];
      if (!entry) return;
      const target = getEntryTarget(entry);
      await OPERATIONS[step.name]({
        ...step,
        ...(await bookingApi.getBooking(services, target)),
        target,
        date: entry.date,
        nearbyDate: getMaxDate(today, addDays(entry.date, step.amount - 5)),
        stepNumber: stepIndex + 1,
      });
      await generateJobsOn(services, today);

      const entries = await listEntries();
      expect(
        entries.map(({ date, startAt, priceCents }) => ({
          date,
          startMinute: getMinuteOfDay(startAt),
          priceCents,
        })),
      ).toEqual(model.listOccurrences(today, addDays(today, COMPARED_DAY_COUNT)));
      const lastDueDate = addDays(today, GENERATION_DAY_COUNT);
      expect(entries.filter(({ jobId, date }) => !jobId && date <= lastDueDate)).toEqual([]);
    }
  };
  await fc.assert(
    fc.asyncProperty(
      ruleArbitrary,
      fc.array(stepArbitrary, { maxLength: 16, size: "max" }),
      runSteps,
    ),
    {
      numRuns: 40,
    },
  );
});
