import { toLocalDate } from "../../../helpers/dates.js";
import { updateClientArchived } from "../../clients/api/clientRows.js";
import { applyJobTransition } from "../../jobs/api/jobStatusRows.js";
import { endRecurrenceBefore } from "../../recurrence/api/bookingRows.js";
import { readLinkedRecurrences } from "../../recurrence/api/recurrenceRows.js";

const readActiveRecurrenceIds = async ({ clock }, executor, clientId) => {
  const rows = await executor.getAll(
    `SELECT id FROM recurrences WHERE clientId = ? AND successorId IS NULL
       AND (endDate IS NULL OR endDate >= max(startDate, ?))`,
    [clientId, toLocalDate(clock.getNow())],
  );
  return rows.map(({ id }) => id);
};

const readUpcomingOneOffJobs = ({ clock }, executor, clientId) =>
  executor.getAll(
    `SELECT id FROM jobs
     WHERE clientId = ? AND startAt >= ? AND status = 'scheduled' AND +recurrenceId IS NULL`,
    [clientId, clock.getNow()],
  );

const clientArchiveApi = {
  countUpcomingBookings: async (services, clientId) => ({
    recurrenceCount: (await readActiveRecurrenceIds(services, services.database, clientId)).length,
    oneOffJobCount: (await readUpcomingOneOffJobs(services, services.database, clientId)).length,
  }),

  /** Ends the client's active recurrences and cancels its upcoming one-off jobs. */
  archiveClientAndEndBookings: (services, clientId) =>
    services.database.runTransaction(async (transaction) => {
      await updateClientArchived(transaction, clientId, true);
      const today = toLocalDate(services.clock.getNow());
      for (const id of await readActiveRecurrenceIds(services, transaction, clientId)) {
        const recurrences = await readLinkedRecurrences(transaction, id);
        await endRecurrenceBefore(services, transaction, { recurrences }, today);
      }
      for (const { id } of await readUpcomingOneOffJobs(services, transaction, clientId)) {
        await applyJobTransition(services, transaction, id, "cancel");
      }
    }),
};

export default clientArchiveApi;
