import fc from "fast-check";
import {
  createTestRecurrence,
  editTestBooking,
  generateJobsOn,
  listTestJobs,
  TIME_ZONES,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { addDays, toLocalDate } from "../../../helpers/dates.js";
import bookingApi from "./bookingApi.js";
import recurrenceApi from "./recurrenceApi.js";

test("no sequence of edits regenerates or duplicates a date, in any time zone", async () => {
  const services = await createTestServices({ isPro: true });
  const getToday = () => toLocalDate(services.clock.getNow());
  const editFuture = (target, changes) =>
    editTestBooking(services, target, { endDate: null, ...changes }, "future");
  const operations = {
    skip: ({ target }) => bookingApi.deleteBooking(services, target, "single"),
    shift: ({ target, date, amount }) => editFuture(target, { date: addDays(date, amount - 3) }),
    setInterval: ({ target, amount }) =>
      editFuture(target, { rule: "nweekly", interval: 1 + (amount % 3) }),
    setMonthly: ({ target }) => editFuture(target, { rule: "monthly" }),
    setPrice: ({ target, amount }) => editFuture(target, { priceCents: amount }),
    setEnd: ({ target, date, amount }) => editFuture(target, { endDate: addDays(date, amount) }),
    advanceClock: ({ amount }) => generateJobsOn(services, addDays(getToday(), amount)),
  };
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(operations)),
    index: fc.nat(7),
    amount: fc.nat(12),
  });

  const listOccurrences = async () => {
    const pendingOccurrences = await recurrenceApi.listPendingOccurrences(
      services,
      getToday(),
      "2028-01-01",
    );
    return [
      ...(await listTestJobs(services)).map(({ id, startAt }) => ({
        target: { jobId: id },
        date: toLocalDate(startAt),
      })),
      ...pendingOccurrences.map((target) => ({ target, date: target.occurrenceDate })),
    ];
  };

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...TIME_ZONES),
      fc.array(stepArbitrary, { minLength: 3, maxLength: 10 }),
      async (timeZone, steps) => {
        setTimeZone(timeZone);
        await services.database.runTransaction((transaction) =>
          transaction.run("DELETE FROM clients"),
        );
        await generateJobsOn(services, "2027-03-01");
        await createTestRecurrence(services, { date: "2027-03-02" });
        const skippedDates = [];
        for (const { name, index, amount } of steps) {
          const occurrences = await listOccurrences();
          const occurrence = occurrences[index];
          if (!occurrence) continue;
          // The user may choose a taken date; generation may not.
          const takenDates = [...skippedDates, ...occurrences.map(({ date }) => date)];
          if (name === "shift" && takenDates.includes(addDays(occurrence.date, amount - 3)))
            continue;

          await operations[name]({ ...occurrence, amount });
          if (name === "skip") skippedDates.push(occurrence.date);
          const dates = [...skippedDates, ...(await listOccurrences()).map(({ date }) => date)];
          expect(dates).toEqual([...new Set(dates)]);
          expect(await recurrenceApi.generateJobs(services)).toBe(0);
        }
      },
    ),
    { numRuns: 60 },
  );
});
