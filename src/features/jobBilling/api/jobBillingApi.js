import { AppError } from "../../../helpers/errors.js";
import { MAX_DOCUMENT_LINE_COUNT } from "../../../helpers/limits.js";
import { parseInput } from "../../../helpers/validation.js";
import { deleteDraftRow } from "../../invoices/api/invoiceRows.js";
import { requireInvoice } from "../../invoices/api/invoiceStore.js";
import { isUnpricedWork, listUnbilledWork } from "../lib/billableWork.js";
import { jobIdsSchema } from "../lib/billingSchemas.js";
import { insertWorkInvoices, readJobBilling, requireBillableJobs } from "./billableWorkRows.js";
import insertInvoiceCopy from "./insertInvoiceCopy.js";
import {
  countUnbilledJobsByClient,
  readUnbilledJobPage,
  readUnbilledSummary,
} from "./unbilledJobQueries.js";

const requireUnbilledWork = (job, options) => {
  const { id, status, title, invoiceId } = job;
  if (status !== "completed" && !job.cancellationFeeCents) {
    throw new AppError("JOB_NOT_COMPLETED", `Job "${id}" has status "${status}", not "completed"`, {
      userMessage: `"${title}" isn't completed yet.`,
    });
  }
  const items = listUnbilledWork(job, options);
  if (items.length > 0) return items;
  throw new AppError(
    "JOB_ALREADY_INVOICED",
    `Job "${id}" is already billed by invoice "${invoiceId}"`,
    {
      userMessage: `"${title}" is already on an invoice.`,
      details: { invoiceId },
    },
  );
};

const jobBillingApi = {
  getJobBilling: ({ database }, jobId) => readJobBilling(database, jobId),

  /**
   * Drafts the job's unbilled work, and resolves to the ids of the drafts. It resolves to [] when
   * everything is billed, or when the job only lacks a price.
   */
  invoiceJob: (services, jobId) =>
    services.database.runTransaction(async (transaction) => {
      const [job] = await requireBillableJobs(transaction, [jobId]);
      const items = listUnbilledWork(job);
      // Beside materials, a missing price is drafted as a line of zero for the user to fill in.
      const hasExpense = items.some(({ type }) => type === "expense");
      const draftedItems = items.filter((item) => hasExpense || !isUnpricedWork(item));
      return insertWorkInvoices(services, transaction, job.clientId, draftedItems);
    }),

  /** Drafts the unbilled work of one client's finished jobs, and resolves to the drafts' ids. */
  invoiceJobs: (services, jobIds) =>
    services.database.runTransaction(async (transaction) => {
      const jobs = await requireBillableJobs(transaction, parseInput(jobIdsSchema, jobIds));
      const options = {
        hasOtherJobs: jobs.length > 1,
        hasAddress: new Set(jobs.map((job) => job.address)).size > 1,
      };
      const items = jobs
        .sort((first, second) => first.startAt - second.startAt)
        .flatMap((job) => requireUnbilledWork(job, options));
      return insertWorkInvoices(services, transaction, jobs[0].clientId, items);
    }),

  /** Resolves to the id of a new draft: see insertInvoiceCopy. */
  duplicateInvoice: (services, invoiceId) =>
    services.database.runTransaction(async (transaction) =>
      insertInvoiceCopy(services, transaction, await requireInvoice(transaction, invoiceId)),
    ),

  /** Deletes a draft, whose work can then be billed again. */
  deleteInvoice: ({ database }, invoiceId) =>
    database.runTransaction((transaction) => deleteDraftRow(transaction, invoiceId)),

  countBillableJobs: async ({ database }, clientId) =>
    (await countUnbilledJobsByClient(database, [clientId]))[clientId] ?? 0,

  /** The client's completed jobs with unbilled work, newest first, and as many as fit an invoice. */
  listBillableJobs: ({ database }, clientId) =>
    readUnbilledJobPage(database, { clientId, limit: MAX_DOCUMENT_LINE_COUNT }),

  /** A page of every client's, of `page.year` if given. `clientJobCount` counts those of the row's client. */
  listUninvoicedJobs: async ({ database }, page) => {
    const jobs = await readUnbilledJobPage(database, page);
    const counts = await countUnbilledJobsByClient(
      database,
      jobs.map(({ clientId }) => clientId),
    );
    return jobs.map((job) => ({ ...job, clientJobCount: counts[job.clientId] }));
  },

  getUninvoicedSummary: ({ database }, year) => readUnbilledSummary(database, year),
};

export default jobBillingApi;
