import { AppError } from "../../../helpers/errors.js";
import { requireProperty } from "../../properties/api/propertyRows.js";
import {
  readUpcomingBookings,
  stopUpcomingBookings,
} from "../../recurrence/api/upcomingBookings.js";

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

const propertyLifecycleApi = {
  /** Resolves to `{ hasJobs, hasUpcomingBookings }`. */
  getUsage: async (services, id) => {
    const owner = await readOwner(services.database, id);
    const bookings = await readUpcomingBookings(services, services.database, owner);
    return {
      hasJobs: await readIsReferenced(services.database, owner),
      hasUpcomingBookings: Object.values(bookings).flat().length > 0,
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
