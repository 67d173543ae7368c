import { toLocalDate } from "../../../helpers/dates.js";
import { requireClient, updateClientRow } from "../../clients/api/clientRows.js";
import { updateJobRow } from "../../jobs/api/jobRows.js";

/** The client's upcoming jobs and active recurrences that hold a copy of the client's address. */
const readAddressCopies = async ({ clock }, executor, clientId) => {
  const { address } = await requireClient(executor, clientId);
  return {
    jobs: await executor.getAll(
      "SELECT id FROM jobs WHERE clientId = ? AND address = ? AND status = 'scheduled' AND startAt >= ?",
      [clientId, address, clock.getNow()],
    ),
    recurrences: await executor.getAll(
      `SELECT id FROM recurrences WHERE clientId = ? AND jobTemplateJson ->> 'address' = ?
         AND (endDate IS NULL OR endDate >= ?)`,
      [clientId, address, toLocalDate(clock.getNow())],
    ),
  };
};

const clientAddressApi = {
  getIsAddressBooked: async (services, clientId) => {
    const { jobs, recurrences } = await readAddressCopies(services, services.database, clientId);
    return jobs.length + recurrences.length > 0;
  },

  /** Like clientApi.updateClient, and moves what is booked at the old address to the new one. */
  updateClientAndBookings: (services, clientId, changes) =>
    services.database.runTransaction(async (transaction) => {
      const { jobs, recurrences } = await readAddressCopies(services, transaction, clientId);
      await updateClientRow(transaction, clientId, changes);
      const { address } = await requireClient(transaction, clientId);
      for (const { id } of jobs) await updateJobRow(services, transaction, id, { address });
      for (const { id } of recurrences) {
        await transaction.run(
          "UPDATE recurrences SET jobTemplateJson = json_set(jobTemplateJson, '$.address', ?) WHERE id = ?",
          [address, id],
        );
      }
    }),
};

export default clientAddressApi;
