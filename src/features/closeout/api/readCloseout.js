import { toLocalDate } from "../../../helpers/dates.js";
import { readInvoice } from "../../invoices/api/invoiceStore.js";
import readUsableCredit from "../../invoices/api/readUsableCredit.js";
import { readJobBilling } from "../../jobBilling/api/billableWorkRows.js";
import { getJob } from "../../jobs/api/jobQueries.js";
import { readJobLegs } from "../../missingTrips/api/legQueries.js";
import { readRebookOffer } from "../../retention/api/rebookRows.js";

// A drive that is being recorded becomes a trip of its own.
const readLegs = async ({ clock }, executor, jobId) =>
  (await executor.getValue("SELECT 1 FROM tripRecording"))
    ? []
    : readJobLegs(executor, jobId, toLocalDate(clock.getNow()));

const readBillingWithPayments = async (executor, jobId) => {
  const billing = await readJobBilling(executor, jobId);
  const openInvoices = billing.openInvoices.map(({ id }) => readInvoice(executor, id));
  return { ...billing, openInvoices: await Promise.all(openInvoices) };
};

/** What planCloseout needs to know about a job, or null unless the job is completed. */
const readCloseout = async (services, executor, jobId) => {
  const job = await getJob({ database: executor }, jobId);
  if (job?.status !== "completed") return null;
  // The walk-in client stands for many people, who share no bookings.
  const { isWalkIn, closeoutChoicesJson } = job.client;
  const [billing, creditCents, legs, rebook] = await Promise.all([
    readBillingWithPayments(executor, jobId),
    readUsableCredit(executor, job.clientId),
    readLegs(services, executor, jobId),
    isWalkIn ? null : readRebookOffer(services, executor, job),
  ]);
  return { job, billing, creditCents, legs, rebook, choices: JSON.parse(closeoutChoicesJson) };
};

export default readCloseout;
