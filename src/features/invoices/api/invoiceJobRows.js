import { AppError, requireRecord } from "../../../helpers/errors.js";
import { clampNumber } from "../../../helpers/numbers.js";
import { getDisplayStatus } from "../lib/invoiceStatus.js";
import { listBilledSources, sumLineCentsByJob } from "../lib/jobLines.js";

const EMPTY_INVOICE = { lines: [] };

/** SQL for the id of the invoice, not void, that bills a source. A job stands for its base charge. */
export const buildLiveInvoiceIdSql = (sourceIdSql) =>
  `(SELECT invoiceId FROM billedSources WHERE sourceId = ${sourceIdSql} AND isLive)`;

/**
 * What is unpaid of the deposits of the invoice's estimates whose work is still ahead. It is 0 for
 * an overdue invoice, whose whole balance is due.
 */
export const readDepositDueCents = async (executor, invoice, today) => {
  const { id, totalCents, balanceCents } = invoice;
  if (balanceCents === 0 || getDisplayStatus(invoice, today) === "overdue") return 0;
  const depositCents = await executor.getValue(
    `SELECT coalesce(sum(depositCents), 0)
     FROM billedSources CROSS JOIN estimates ON estimates.id = sourceId
       LEFT JOIN jobs ON jobs.id = estimates.jobId
     WHERE invoiceId = ? AND jobs.status IS NOT 'completed'`,
    [id],
  );
  return clampNumber(depositCents - (totalCents - balanceCents), 0, balanceCents);
};

const listAddedEntries = (previousMap, map) => [...map].filter(([key]) => !previousMap.has(key));

const serializeEntries = (entries) => JSON.stringify(Object.fromEntries(entries));

const assertJobsOfClient = async (transaction, jobEntries, invoice) => {
  const jobs = await transaction.getAll(
    "SELECT key AS id, clientId, title FROM json_each(?) LEFT JOIN jobs ON jobs.id = key",
    [serializeEntries(jobEntries)],
  );
  for (const job of jobs) {
    // A line can outlive its job, but the invoice's own jobId is a foreign key.
    if (job.id === invoice.jobId) requireRecord(job.clientId, "job", job.id);
    if (!job.clientId || job.clientId === invoice.clientId) continue;
    const message = `Job "${job.id}" has clientId "${job.clientId}", not "${invoice.clientId}"`;
    throw new AppError("CLIENT_MISMATCH", message, {
      userMessage: `"${job.title}" is another client's job.`,
    });
  }
};

// The unique index liveBilledSources would reject these too, without naming the work.
const assertSourcesUnbilled = async (transaction, sourceEntries) => {
  const conflict = await transaction.getFirst(
    `SELECT invoiceId, sourceId,
       coalesce((SELECT title FROM jobs WHERE jobs.id = sourceId),
                (SELECT number FROM estimates WHERE estimates.id = sourceId)) AS name
     FROM json_each(?) CROSS JOIN billedSources ON sourceId = key AND isLive`,
    [serializeEntries(sourceEntries)],
  );
  if (!conflict) return;
  const { invoiceId, sourceId, name } = conflict;
  const message = `sourceId (${sourceId}) is already billed by invoice "${invoiceId}"`;
  throw new AppError("JOB_ALREADY_INVOICED", message, {
    userMessage: `${name ? `"${name}"` : "Some of this work"} is already on an invoice.`,
    details: { invoiceId },
  });
};

/** Rejects work that `invoice` adds if it is another client's, or already billed. */
export const assertAddedJobsBillable = async (transaction, previousInvoice, invoice) => {
  const listAdded = (listEntries) =>
    listAddedEntries(listEntries(previousInvoice ?? EMPTY_INVOICE), listEntries(invoice));
  const addedJobs = listAdded(sumLineCentsByJob);
  const addedSources = listAdded(listBilledSources);
  if (addedJobs.length > 0) await assertJobsOfClient(transaction, addedJobs, invoice);
  if (addedSources.length > 0) await assertSourcesUnbilled(transaction, addedSources);
};

const writeJobShares = async (transaction, previousInvoice, invoice) => {
  const sharesJson = serializeEntries(sumLineCentsByJob(invoice));
  if (sharesJson === serializeEntries(sumLineCentsByJob(previousInvoice))) return;
  await transaction.run("DELETE FROM invoiceJobs WHERE invoiceId = ?", [invoice.id]);
  // The join gives NULL for a line whose job has been deleted.
  await transaction.run(
    `INSERT INTO invoiceJobs (invoiceId, jobId, amountCents)
     SELECT ?, jobs.id, shares.value FROM json_each(?) AS shares
     LEFT JOIN jobs ON jobs.id = shares.key`,
    [invoice.id, sharesJson],
  );
};

const writeBilledSources = async (transaction, previousInvoice, invoice) => {
  const [previousSources, sources] = [previousInvoice, invoice].map(listBilledSources);
  const runForEntries = (entries, sql) =>
    entries.length > 0 && transaction.run(sql, [invoice.id, serializeEntries(entries)]);
  await runForEntries(
    listAddedEntries(sources, previousSources),
    "DELETE FROM billedSources WHERE invoiceId = ? AND sourceId IN (SELECT key FROM json_each(?))",
  );
  await runForEntries(
    listAddedEntries(previousSources, sources),
    "INSERT INTO billedSources (invoiceId, sourceId, sourceType) SELECT ?, key, value FROM json_each(?)",
  );
  if (invoice.status === "void") {
    await transaction.run("UPDATE billedSources SET isLive = 0 WHERE invoiceId = ?", [invoice.id]);
  }
};

/** Writes the rows of invoiceJobs and billedSources that follow from the invoice's lines. */
export const writeInvoiceJobs = async (transaction, previousInvoice, invoice) => {
  await writeJobShares(transaction, previousInvoice ?? EMPTY_INVOICE, invoice);
  await writeBilledSources(transaction, previousInvoice ?? EMPTY_INVOICE, invoice);
};
