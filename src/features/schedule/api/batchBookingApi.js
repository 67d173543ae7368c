import { parseInput } from "../../../helpers/validation.js";
import { createUpgradeError, readRemainingMonthlyQuota } from "../../plan/api/quotas.js";
import { FREE_QUOTAS } from "../../plan/constants.js";
import { insertBooking, updateOccurrence } from "../../recurrence/api/bookingRows.js";
import { requireOccurrence, skipOccurrence } from "../../recurrence/api/occurrenceRows.js";
import { multiDateBookingSchema } from "../../recurrence/lib/bookingSchema.js";
import { getMovedTimes, moveSchema } from "../lib/moveSchema.js";

const requireJobQuota = async (services, executor, jobCount) => {
  const remainingCount = await readRemainingMonthlyQuota(services, executor, "jobs");
  if (remainingCount >= jobCount) return;
  const fitText = remainingCount === 0 ? "None" : `Only ${remainingCount}`;
  throw createUpgradeError(
    "jobs",
    jobCount === 1
      ? undefined
      : `${fitText} of these ${jobCount} visits would fit in this month's ${FREE_QUOTAS.jobs} free jobs, so nothing was saved.`,
  );
};

const requireOccurrences = (executor, targets) =>
  Promise.all(targets.map((target) => requireOccurrence(executor, target)));

/** Each method changes all of its jobs or none. `targets` are as for bookingApi. */
const batchBookingApi = {
  /** `input` follows multiDateBookingSchema. Resolves to the ids of the jobs, in date order. */
  createBookings: (services, input) =>
    services.database.runTransaction(async (transaction) => {
      const { dates, ...booking } = parseInput(multiDateBookingSchema, input);
      await requireJobQuota(services, transaction, dates.length);
      const jobIds = [];
      for (const date of dates)
        jobIds.push(await insertBooking(services, transaction, { ...booking, date }));
      return jobIds;
    }),

  /** `input` follows moveSchema. A pending occurrence becomes a job. */
  moveBookings: (services, targets, input) =>
    services.database.runTransaction(async (transaction) => {
      const move = parseInput(moveSchema, input);
      for (const occurrence of await requireOccurrences(transaction, targets)) {
        await updateOccurrence(services, transaction, occurrence, getMovedTimes(occurrence, move));
      }
    }),

  skipBookings: (services, targets) =>
    services.database.runTransaction(async (transaction) => {
      for (const occurrence of await requireOccurrences(transaction, targets)) {
        await skipOccurrence(services, transaction, occurrence);
      }
    }),
};

export default batchBookingApi;
