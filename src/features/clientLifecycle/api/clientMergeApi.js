import { toLocalDate } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { requireClient, updateClientRow } from "../../clients/api/clientRows.js";
import { readAddressColumns } from "../../jobs/api/jobRows.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { readActiveRecurrences, updateRecurrence } from "../../recurrence/api/recurrenceRows.js";
import { resolveValues } from "../../recurrence/lib/revisions.js";
import buildMergedClient from "../lib/buildMergedClient.js";

// Whatever follows the source's address would otherwise move to the target's.
const keepBookingsAtAddress = async ({ clock }, transaction, { sourceId, targetId }, address) => {
  await transaction.run(
    "UPDATE properties SET address = ? WHERE clientId = ? AND kind = 'site' AND address IS NULL",
    [address, sourceId],
  );
  const readRows = (sql) => transaction.getAll(`${sql} AND clientId = ?`, [sourceId]);
  const sites = await readRows("SELECT id FROM properties WHERE kind = 'site'");
  const resolveAddress = (booking) =>
    booking.address ?? (sites.some(({ id }) => id === booking.propertyId) ? null : address);

  const jobs = await readRows("SELECT * FROM jobs WHERE coalesce(address, startedAddress) IS NULL");
  for (const { id, title } of jobs.filter(resolveAddress)) {
    const columns = await readAddressColumns(transaction, { clientId: targetId, title, address });
    await transaction.updateRow("jobs", id, columns);
  }

  const today = toLocalDate(clock.getNow());
  for (const recurrence of await readActiveRecurrences(transaction, today)) {
    if (recurrence.clientId !== sourceId) continue;
    const revisions = recurrence.revisions.map(({ effectiveDate, changes }) => ({
      effectiveDate,
      changes: { ...changes, address: resolveAddress(resolveValues(recurrence, effectiveDate)) },
    }));
    await updateRecurrence(transaction, { ...recurrence, revisions }, today);
  }
};

const moveRecords = async (transaction, { sourceId, targetId }) => {
  // A client has one rule of its own, and the target's is kept.
  await transaction.run(
    `DELETE FROM rebookRules WHERE clientId = ? AND propertyId IS NULL
       AND EXISTS (SELECT 1 FROM rebookRules WHERE clientId = ? AND propertyId IS NULL)`,
    [sourceId, targetId],
  );
  const references = await transaction.getAll(
    `SELECT name AS tableName, "from" AS columnName
     FROM sqlite_schema CROSS JOIN pragma_foreign_key_list(name)
     WHERE type = 'table' AND "table" = 'clients'`,
  );
  for (const { tableName, columnName } of references) {
    await transaction.run(`UPDATE ${tableName} SET ${columnName} = ? WHERE ${columnName} = ?`, [
      targetId,
      sourceId,
    ]);
  }
};

const clientMergeApi = {
  /**
   * Moves every record of `sourceId` to `targetId`, and deletes the source. Issued and signed
   * documents hold their own copy of a client's details, so they do not change.
   */
  mergeClients: (services, ids) =>
    services.database.runTransaction(async (transaction) => {
      const source = await requireClient(transaction, ids.sourceId);
      const target = await requireClient(transaction, ids.targetId);
      if (source.id === target.id || source.isWalkIn || target.isWalkIn) {
        throw new AppError(
          "INVALID_MERGE",
          `sourceId (${source.id}) and targetId (${target.id}) must be two regular clients`,
          { userMessage: "These two can't be merged. Pick another client." },
        );
      }
      const { countryCode } = await readProfile(transaction);
      const { values, columns, otherAddress } = buildMergedClient(target, source, countryCode);
      if (otherAddress) await keepBookingsAtAddress(services, transaction, ids, otherAddress);
      await moveRecords(transaction, ids);
      await transaction.updateRow("clients", target.id, columns);
      await updateClientRow(transaction, target.id, values);
      await transaction.deleteRow("clients", source.id);
    }),
};

export default clientMergeApi;
