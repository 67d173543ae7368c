import { toLocalDate } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { buildClientRow } from "../../clients/api/clientRows.js";
import { readInvoicePage } from "../../invoices/api/invoiceQueries.js";
import { readPaymentChoices } from "../../invoices/api/paymentQueries.js";
import { insertClientPayment, insertInvoicesPayment } from "../../invoices/api/paymentRows.js";
import { insertWorkInvoices, readJobBilling } from "../../jobBilling/api/billableWorkRows.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import readClientDefaults from "../../pricing/api/readClientDefaults.js";
import { DEFAULT_DESCRIPTION, WALK_IN_NAME } from "../constants.js";
import { buildSaleWork, listClientTargets, listJobTargets } from "../lib/paymentTargets.js";
import quickPaymentSchema from "../lib/quickPaymentSchema.js";

const readTargets = async ({ clock }, executor, { clientId, jobId }) => {
  if (jobId) {
    const job = requireRecord(await readJobBilling(executor, jobId), "job", jobId);
    return listJobTargets(job, clock.getNow());
  }
  if (!clientId) return listClientTargets([], []);
  const { parts } = await readPaymentChoices(executor, { clientId });
  return listClientTargets(
    parts.map(({ invoiceId, maxCents, ...part }) => ({
      ...part,
      id: invoiceId,
      balanceCents: maxCents,
    })),
    await readInvoicePage(executor, toLocalDate(clock.getNow()), { clientId, filter: "draft" }),
  );
};

// It is created by its first payment, and is still used while it is archived.
const findOrCreateWalkInClient = async (services, transaction) => {
  const storedId = await transaction.getValue("SELECT id FROM clients WHERE isWalkIn");
  if (storedId) return storedId;
  const row = { ...buildClientRow(services, { name: WALK_IN_NAME }), isWalkIn: true };
  await transaction.insertRow("clients", row);
  return row.id;
};

const insertSale = async (services, transaction, { clientId, job, ...values }, items) => {
  const { pricing } = await readClientDefaults(transaction, clientId);
  const description = job?.title ?? values.description ?? DEFAULT_DESCRIPTION;
  const item = buildSaleWork({ ...values, description }, items, pricing);
  const [invoiceId] = await insertWorkInvoices(services, transaction, clientId, [item]);
  await transaction.updateRow("invoices", invoiceId, { isSale: true });
  return invoiceId;
};

const quickPaymentApi = {
  /** What a payment of `{ clientId?, jobId? }` can be for, the likeliest first. */
  listTargets: (services, payer) => readTargets(services, services.database, payer),

  /** Records a payment with the invoices that it needs. Resolves to the ids of its target's invoices. */
  recordQuickPayment: (services, input) =>
    services.database.runTransaction(async (transaction) => {
      const values = parseInput(quickPaymentSchema, input);
      const job = values.jobId && (await requireJob(transaction, values.jobId));
      const targets = await readTargets(services, transaction, values);
      const targetKey = values.targetKey ?? targets[0].key;
      const target = requireRecord(
        targets.find(({ key }) => key === targetKey),
        "bill",
        targetKey,
      );
      const clientId =
        job?.clientId ?? values.clientId ?? (await findOrCreateWalkInClient(services, transaction));

      if (targetKey === "advance") {
        const payment = { ...values, allocations: [], overpayment: "credit" };
        await insertClientPayment(services, transaction, clientId, payment);
        return [];
      }
      // A job that is paid its exact total keeps its own lines.
      const draftIds =
        targetKey === "sale" && values.amountCents !== target.dueCents
          ? [await insertSale(services, transaction, { ...values, clientId, job }, target.items)]
          : await insertWorkInvoices(services, transaction, clientId, target.items);
      const invoiceIds = [...target.invoices.map(({ id }) => id), ...draftIds];
      if (targetKey === "account")
        await insertClientPayment(services, transaction, clientId, values);
      else await insertInvoicesPayment(services, transaction, invoiceIds, values);
      return invoiceIds;
    }),
};

export default quickPaymentApi;
