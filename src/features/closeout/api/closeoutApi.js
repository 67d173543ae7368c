import { z } from "zod";
import { toLocalDate } from "../../../helpers/dates.js";
import { AppError, requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { issueInvoiceRow } from "../../invoices/api/invoiceRows.js";
import { applyClientCredit, insertInvoicesPayment } from "../../invoices/api/paymentRows.js";
import { insertWorkInvoices } from "../../jobBilling/api/billableWorkRows.js";
import { updateJobRow } from "../../jobs/api/jobRows.js";
import insertLegTrips from "../../missingTrips/api/insertLegTrips.js";
import { updateProfileRow } from "../../profile/api/profileRows.js";
import { writeRebookInterval } from "../../retention/api/rebookRows.js";
import { readDistanceUnit } from "../../trips/api/tripRows.js";
import { getTripSchema } from "../../trips/lib/tripSchema.js";
import closeoutSchema from "../lib/closeoutSchema.js";
import { planCloseout } from "../lib/planCloseout.js";
import readCloseout from "./readCloseout.js";

/** Calls `callback(transaction, { closeout, values, plan })` in a transaction. */
const runCloseoutTransaction = (services, jobId, input, callback) =>
  services.database.runTransaction(async (transaction) => {
    const values = parseInput(closeoutSchema, input);
    const closeout = requireRecord(
      await readCloseout(services, transaction, jobId),
      "completed job",
      jobId,
    );
    const plan = planCloseout(closeout, values);
    // This also rejects a repeated call, whose payment would be recorded twice.
    if (values.dueCents !== plan.dueCents) {
      throw new AppError("BILL_CHANGED", `dueCents (${values.dueCents}) must be ${plan.dueCents}`, {
        userMessage: "The bill has changed. Check it, then save again.",
      });
    }
    return callback(transaction, { closeout, values, plan });
  });

/** Resolves to the ids of the checked invoices and of new drafts for the checked work. */
const insertDrafts = async (services, transaction, { closeout: { job }, plan }) => {
  if (plan.priceChanges) await updateJobRow(services, transaction, job.id, plan.priceChanges);
  const draftIds = await insertWorkInvoices(services, transaction, job.clientId, plan.items);
  return [...plan.invoices.map(({ id }) => id), ...draftIds];
};

const settleInvoices = async (services, transaction, invoiceIds, { values, plan }) => {
  for (const invoiceId of invoiceIds) {
    await issueInvoiceRow(services, transaction, invoiceId);
    if (plan.credit?.isChecked) await applyClientCredit(services, transaction, invoiceId);
  }
  if (!values.method || plan.dueCents === 0) return;
  await insertInvoicesPayment(services, transaction, invoiceIds, {
    ...values,
    amountCents: values.amountCents === "" ? plan.dueCents : values.amountCents,
    paidDate: toLocalDate(services.clock.getNow()),
  });
};

const insertTrips = async (services, transaction, { values, plan }) => {
  const { commutePolicy } = values;
  if (commutePolicy) await updateProfileRow(transaction, { commutePolicy });
  const { miles: milesSchema } = getTripSchema(await readDistanceUnit(transaction)).shape;
  const parseMiles = (key) =>
    parseInput(z.object({ distances: z.object({ [key]: milesSchema.prefault("") }) }), values)
      .distances[key];
  const legs = plan.legRows
    .filter(({ isChecked }) => isChecked)
    .flatMap((row) =>
      row.legs.map((leg) => ({ ...leg, miles: leg.miles ?? parseMiles(row.milesKey) })),
    );
  await insertLegTrips(services, transaction, legs);
};

const writeRebookRule = async (services, transaction, { closeout: { rebook }, values, plan }) => {
  if (!rebook || (plan.rebook.isChecked === rebook.hasRule && !values.rebookInterval)) return;
  await writeRebookInterval(
    services,
    transaction,
    rebook.owner,
    plan.rebook.isChecked ? plan.rebook.interval : null,
  );
};

/** The paperwork that follows completing a job. `input` follows closeoutSchema. */
const closeoutApi = {
  getCloseout: (services, jobId) => readCloseout(services, services.database, jobId),

  /** Only drafts the checked work, for editing. Resolves to the ids of the bill's invoices. */
  draftBill: (services, jobId, input) =>
    runCloseoutTransaction(services, jobId, input, (transaction, context) =>
      insertDrafts(services, transaction, context),
    ),

  /**
   * Issues the bill, and records the payment, the drives, the rebook rule and the client's choices.
   * Resolves to the ids of the bill's invoices. It makes no PDF, so no quota rejects it.
   */
  saveCloseout: (services, jobId, input) =>
    runCloseoutTransaction(services, jobId, input, async (transaction, context) => {
      const invoiceIds = await insertDrafts(services, transaction, context);
      await insertTrips(services, transaction, context);
      await settleInvoices(services, transaction, invoiceIds, context);
      await writeRebookRule(services, transaction, context);
      await transaction.updateRow("clients", context.closeout.job.clientId, {
        closeoutChoicesJson: JSON.stringify(context.plan.nextChoices),
      });
      return invoiceIds;
    }),
};

export default closeoutApi;
