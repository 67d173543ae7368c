import { requireRecord } from "../../../helpers/errors.js";
import { SIGNED_PRICE_SQL } from "../../jobs/api/jobQueries.js";
import { insertJob } from "../../jobs/api/jobRows.js";
import { applyJobTransition } from "../../jobs/api/jobStatusRows.js";
import { buildOccurrence } from "../lib/bookings.js";
import { toInstantRange } from "../lib/jobTimes.js";
import { buildTurnoverValues } from "../lib/propertyDefaults.js";
import { listPendingDates } from "../lib/revisions.js";
import { readRecurrence } from "./recurrenceRows.js";

// A pending occurrence has no job yet. It is a date of a recurrence or the turnover of a stay, as
// the values that insertJob takes. A target names an occurrence: `{ jobId }`, or while it is
// pending `{ recurrenceId, occurrenceDate }` or `{ stayId }`.

// A checkout day that already has a job needs no other. Two days bound it in any time zone.
const SELECT_TURNOVERS_SQL = `
  SELECT properties.*, stays.id AS stayId, checkoutDate
  FROM stays CROSS JOIN properties ON properties.id = propertyId
  WHERE isPending AND NOT isMissing AND NOT EXISTS (
    SELECT 1 FROM jobs WHERE jobs.propertyId = stays.propertyId AND status != 'cancelled'
      AND startAt BETWEEN unixepoch(checkoutDate, '-2 days') * 1000
        AND unixepoch(checkoutDate, '+2 days') * 1000
      AND substr(localStartTime, 1, 10) = checkoutDate)`;

const buildTurnover = ({ stayId, checkoutDate, ...property }) => {
  const values = buildTurnoverValues(property);
  return {
    ...values,
    ...toInstantRange({ ...values, date: checkoutDate }),
    clientId: property.clientId,
    propertyId: property.id,
    stayId,
    occurrenceDate: checkoutDate,
  };
};

export const readPendingTurnovers = async (executor, fromDate, toDate) => {
  const sql = `${SELECT_TURNOVERS_SQL} AND checkoutDate BETWEEN ? AND ?`;
  return (await executor.getAll(sql, [fromDate, toDate])).map(buildTurnover);
};

/** Resolves to the job's row, to the pending occurrence (which has no `id`), or to null. */
export const readOccurrence = async (executor, { jobId, recurrenceId, occurrenceDate, stayId }) => {
  const job = await executor.getFirst(
    `SELECT *, ${SIGNED_PRICE_SQL} FROM jobs
     WHERE id = COALESCE(?, (SELECT jobId FROM stays WHERE id = ?))
       OR (recurrenceId = ? AND occurrenceDate = ?)`,
    [jobId, stayId, recurrenceId, occurrenceDate],
  );
  if (job || jobId) return job;
  if (stayId) {
    const row = await executor.getFirst(`${SELECT_TURNOVERS_SQL} AND stays.id = ?`, [stayId]);
    return row && buildTurnover(row);
  }
  const recurrence = await readRecurrence(executor, recurrenceId, occurrenceDate);
  const isPending =
    recurrence && listPendingDates(recurrence, [], occurrenceDate, occurrenceDate).length > 0;
  return isPending ? buildOccurrence(recurrence, occurrenceDate) : null;
};

export const requireOccurrence = async (executor, target) =>
  requireRecord(await readOccurrence(executor, target), "job", target.jobId);

/** Gives a pending `occurrence` its job. Resolves to the job's id. `options` is insertJob's. */
export const insertOccurrenceJob = async (services, transaction, occurrence, options) => {
  const jobId = await insertJob(services, transaction, occurrence, options);
  if (occurrence.stayId) {
    await transaction.updateRow("stays", occurrence.stayId, { jobId, isPending: false });
  }
  return jobId;
};

/**
 * Unlinks the stays of `propertyId` whose jobs have left that property. Each is pending again,
 * unless its event is missing or its calendar is unfollowed.
 */
export const unlinkReassignedStays = async (transaction, propertyId) => {
  const conditionSql = `propertyId = ? AND EXISTS (
    SELECT 1 FROM jobs WHERE id = jobId AND jobs.propertyId IS NOT stays.propertyId)`;
  await transaction.run(
    `DELETE FROM stays WHERE (isMissing OR feedId IS NULL) AND ${conditionSql}`,
    [propertyId],
  );
  await transaction.run(`UPDATE stays SET jobId = NULL, isPending = 1 WHERE ${conditionSql}`, [
    propertyId,
  ]);
};

/**
 * Cancels its job, and resolves to the job's id. A pending `occurrence` becomes a cancelled job, so
 * that it can be restored.
 */
export const skipOccurrence = async (services, transaction, occurrence) => {
  if (!occurrence.id)
    return insertOccurrenceJob(services, transaction, occurrence, { isSkipped: true });
  await applyJobTransition(services, transaction, occurrence.id, "cancel");
  return occurrence.id;
};

/** Keeps `occurrence` from being generated, or generated again once its job is gone. */
export const excludeOccurrence = async (transaction, { recurrenceId, occurrenceDate, stayId }) => {
  if (stayId) await transaction.updateRow("stays", stayId, { isPending: false });
  if (recurrenceId && occurrenceDate) {
    await transaction.insertRow("recurrenceExceptions", { recurrenceId, occurrenceDate });
  }
};
