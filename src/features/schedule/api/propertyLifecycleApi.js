import { toInstant, toLocalDate } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { updateJobAndDueDates } from "../../jobBilling/api/depositDueDates.js";
import { requireProperty, updatePropertyRow } from "../../properties/api/propertyRows.js";
import { propertySchema } from "../../properties/lib/propertySchema.js";
import {
  countUpcomingBookings,
  stopUpcomingBookings,
} from "../../recurrence/api/upcomingBookings.js";
import { buildJobChanges, selectChanges } from "../../recurrence/lib/bookings.js";
import { getDurationMinutes, toLocalTimes } from "../../recurrence/lib/jobTimes.js";
import { buildPropertyValues } from "../../recurrence/lib/propertyDefaults.js";

const readOwner = async (executor, propertyId) => ({
  propertyId,
  clientId: (await requireProperty(executor, propertyId)).clientId,
});

const readIsReferenced = async (executor, { propertyId, clientId }) =>
  Boolean(
    await executor.getValue(
      `SELECT EXISTS (SELECT 1 FROM jobs WHERE propertyId = ?) OR EXISTS (
         SELECT 1 FROM recurrences JOIN recurrenceRevisions ON recurrenceId = id
         WHERE clientId = ? AND changesJson ->> 'propertyId' = ?)`,
      [propertyId, clientId, propertyId],
    ),
  );

/**
 * `[job, fields]` for each upcoming one-off job, if `changes` sets a new usual value. A job that
 * overrides the previous usual value keeps its own.
 */
const planJobChanges = async ({ clock }, executor, id, changes) => {
  const property = await requireProperty(executor, id);
  const editedProperty = parseInput(propertySchema, { ...property, ...changes });
  const jobs = await executor.getAll(
    `SELECT * FROM jobs WHERE propertyId = ? AND startAt >= ? AND +recurrenceId IS NULL
       AND status IN ('scheduled', 'cancelled') AND startedAt IS NULL AND NOT isInvoiced`,
    [id, toInstant(toLocalDate(clock.getNow()))],
  );
  return jobs.flatMap((job) => {
    const times = toLocalTimes(job);
    const previousValues = buildPropertyValues(property, getDurationMinutes(times));
    const values = buildPropertyValues(editedProperty, getDurationMinutes(times));
    const jobValues = selectChanges({ ...job, ...times }, previousValues);
    const isOverridden = (field) => field in previousValues && field in jobValues;
    const entries = Object.entries(selectChanges(values, previousValues)).filter(
      ([field]) => field in values && !isOverridden(field),
    );
    return entries.length > 0 ? [[job, Object.fromEntries(entries)]] : [];
  });
};

const propertyLifecycleApi = {
  countOutdatedJobs: async (services, id, changes) =>
    (await planJobChanges(services, services.database, id, changes)).length,

  /** Like propertyApi.updateProperty, and gives its upcoming jobs each usual value that is new. */
  updatePropertyAndJobs: (services, id, changes) =>
    services.database.runTransaction(async (transaction) => {
      for (const [job, fields] of await planJobChanges(services, transaction, id, changes)) {
        await updateJobAndDueDates(services, transaction, job.id, buildJobChanges(job, fields));
      }
      await updatePropertyRow(transaction, id, changes);
    }),

  /** Resolves to `{ hasJobs, bookingCounts }`. */
  getUsage: async (services, id) => {
    const owner = await readOwner(services.database, id);
    return {
      hasJobs: await readIsReferenced(services.database, owner),
      bookingCounts: await countUpcomingBookings(services, services.database, owner),
    };
  },

  setPropertyArchived: (services, id, isArchived, { stopsBookings } = {}) =>
    services.database.runTransaction(async (transaction) => {
      const owner = await readOwner(transaction, id);
      await transaction.updateRow("properties", id, { isArchived });
      if (stopsBookings) await stopUpcomingBookings(services, transaction, owner);
    }),

  deleteProperty: ({ database }, id) =>
    database.runTransaction(async (transaction) => {
      if (await readIsReferenced(transaction, await readOwner(transaction, id))) {
        throw new AppError("PROPERTY_HAS_JOBS", `A job or a recurrence has propertyId (${id})`, {
          userMessage: "It has jobs, so it can't be deleted. Archive it instead.",
        });
      }
      await transaction.deleteRow("properties", id);
    }),
};

export default propertyLifecycleApi;
