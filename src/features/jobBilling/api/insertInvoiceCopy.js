import { requireEstimate } from "../../estimates/api/estimateRows.js";
import { isEstimateUnbilled } from "../../estimates/lib/estimateRules.js";
import { getInvoiceValues } from "../../invoices/lib/invoiceEditRules.js";
import { listLineSourceIds, sumLineCentsByJob } from "../../invoices/lib/jobLines.js";
import { isSignedWork, listUnbilledWork } from "../lib/billableWork.js";
import { findOnlyJobId } from "../lib/planInvoices.js";
import { insertPlannedInvoice, readBillableJobs, readEstimateWork } from "./billableWorkRows.js";

/** The current source of the work that `line` names, or undefined unless all of it is unbilled. */
const readUnbilledSource = async (executor, line, jobs) => {
  if (isSignedWork(line)) {
    // The estimate can have moved to another job.
    const estimate = await requireEstimate(executor, line.source.estimateId);
    const item = isEstimateUnbilled(estimate) && (await readEstimateWork(executor, estimate));
    return item && !item.isBilled ? item.source : undefined;
  }
  const job = jobs.find(({ id }) => id === line.source?.jobId);
  if (!job) return undefined;
  // A fee and a price have the same sourceId, and neither bills the other.
  const { isBaseCharge, isFee = false } = line.source;
  if (isBaseCharge && isFee !== Boolean(job.cancellationFeeCents)) return undefined;
  const unbilledIds = listUnbilledWork(job)
    .filter((item) => !isSignedWork(item))
    .flatMap(listLineSourceIds);
  return listLineSourceIds(line).every((id) => unbilledIds.includes(id)) ? line.source : undefined;
};

/**
 * Inserts a draft with the client, lines, pricing and texts of `invoice`, and resolves to its id.
 * The copy of a void invoice replaces it, so it bills whatever of the same work is still unbilled.
 * Any other copy is separate work.
 */
const insertInvoiceCopy = async (services, transaction, invoice) => {
  const { clientId, tipCents, issueDate, dueDate, ...values } = getInvoiceValues(invoice);
  const jobIds = invoice.status === "void" ? [...sumLineCentsByJob(invoice).keys()] : [];
  const jobs = (await readBillableJobs(transaction, jobIds)).filter(
    (job) => job.clientId === clientId,
  );
  const lines = [];
  for (const line of invoice.lines) {
    lines.push({ ...line, source: await readUnbilledSource(transaction, line, jobs) });
  }
  const jobId = findOnlyJobId(lines) ?? jobs.find(({ id }) => id === invoice.jobId)?.id;
  return insertPlannedInvoice(services, transaction, clientId, {
    ...values,
    lines,
    jobId,
    // No line becomes the job's base charge unless its source says so.
    isExtras: true,
  });
};

export default insertInvoiceCopy;
