import { updateClientArchived } from "../../clients/api/clientRows.js";
import {
  readUpcomingBookings,
  stopUpcomingBookings,
} from "../../recurrence/api/upcomingBookings.js";

const clientArchiveApi = {
  /** A job counts as one-off unless its recurrence is counted. */
  countUpcomingBookings: async (services, clientId) => {
    const { recurrences, jobs, feeds } = await readUpcomingBookings(services, services.database, {
      clientId,
    });
    const isOneOff = (job) => !recurrences.some(({ id }) => id === job.recurrenceId);
    return {
      recurrenceCount: recurrences.length,
      oneOffJobCount: jobs.filter(isOneOff).length,
      feedCount: feeds.length,
    };
  },

  archiveClientAndEndBookings: (services, clientId) =>
    services.database.runTransaction(async (transaction) => {
      await updateClientArchived(transaction, clientId, true);
      await stopUpcomingBookings(services, transaction, { clientId });
    }),
};

export default clientArchiveApi;
