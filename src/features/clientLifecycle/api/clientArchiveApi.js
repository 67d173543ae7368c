import { updateClientArchived } from "../../clients/api/clientRows.js";
import {
  countUpcomingBookings,
  stopUpcomingBookings,
} from "../../recurrence/api/upcomingBookings.js";

const clientArchiveApi = {
  countUpcomingBookings: (services, clientId) =>
    countUpcomingBookings(services, services.database, { clientId }),

  archiveClientAndEndBookings: (services, clientId) =>
    services.database.runTransaction(async (transaction) => {
      await updateClientArchived(transaction, clientId, true);
      await stopUpcomingBookings(services, transaction, { clientId });
    }),
};

export default clientArchiveApi;
