import { sumBy } from "../../../helpers/numbers.js";
import { PAGE_SQL } from "../../../helpers/searchText.js";
import { JOB_COST_CENTS_SQL } from "../../expenses/api/expenseSql.js";
import { JOB_PROPERTY_NAME_SQL } from "../../jobs/api/jobLocation.js";
import { ENTRY_MINUTES_SQL } from "../../jobs/api/timerRows.js";
import { VALUED_TRIPS_SQL } from "../../trips/api/tripValueSql.js";
import computeJobShareCents from "../lib/computeJobShareCents.js";

export const HAS_PAYMENT_SQL = `
  EXISTS (SELECT 1 FROM invoiceJobs JOIN incomeEvents USING (invoiceId) WHERE jobId = jobs.id)`;
export const HAS_COST_SQL = `
  (EXISTS (SELECT 1 FROM expenses WHERE jobId = jobs.id)
    OR EXISTS (SELECT 1 FROM trips WHERE jobId = jobs.id))`;

export const TRACKED_MINUTES_SQL = `
  (SELECT sum(${ENTRY_MINUTES_SQL}) FROM timeEntries WHERE jobId = jobs.id)`;

const INVOICES_JSON_SQL = `
  SELECT json_group_array(json_object(
    'revenueCents', (SELECT coalesce(sum(revenueCents), 0) FROM incomeEvents
                     WHERE invoiceId = link.invoiceId),
    'lineCentsByJobId', json((SELECT json_group_object(coalesce(jobId, 'deleted' || rowid), amountCents)
                              FROM invoiceJobs
                              WHERE invoiceId = link.invoiceId))))
  FROM invoiceJobs AS link WHERE link.jobId = jobs.id`;

/**
 * The jobs that start at or after `fromInstant` and meet `conditionSql`, newest first. The scan
 * follows the index on startAt and stops at `limit`, so only the returned jobs are summed.
 */
export const readJobProfits = async (executor, { conditionSql, fromInstant, limit, offset }) => {
  const rows = await executor.getAll(
    `SELECT id, title, startAt, ${HAS_PAYMENT_SQL} AS hasPayment,
       clientId, ${TRACKED_MINUTES_SQL} AS minutes, ${JOB_PROPERTY_NAME_SQL} AS propertyName,
       (SELECT name FROM clients WHERE clients.id = jobs.clientId) AS clientName,
       (${INVOICES_JSON_SQL}) AS invoicesJson,
       ${JOB_COST_CENTS_SQL} AS costCents,
       EXISTS (SELECT 1 FROM ${VALUED_TRIPS_SQL} WHERE jobId = jobs.id AND valueCents IS NULL)
         AS hasUnratedTrip
     FROM jobs WHERE startAt >= ? AND (${conditionSql})
     ORDER BY startAt DESC, endAt DESC, rowid DESC ${PAGE_SQL}`,
    [fromInstant ?? Number.MIN_SAFE_INTEGER, limit, offset ?? 0],
  );
  return rows.map(({ invoicesJson, ...job }) => {
    const revenueCents = sumBy(JSON.parse(invoicesJson), (invoice) =>
      computeJobShareCents(invoice, job.id),
    );
    return { ...job, revenueCents, profitCents: revenueCents - job.costCents };
  });
};
