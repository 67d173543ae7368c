import { removeDuplicates } from "../../../helpers/arrays.js";
import { toLocalDate } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { foldText } from "../../../helpers/text.js";
import { parseInput } from "../../../helpers/validation.js";
import { buildClientRow } from "../../clients/api/clientRows.js";
import { readInvoicePage } from "../../invoices/api/invoiceQueries.js";
import { issueInvoiceRow } from "../../invoices/api/invoiceRows.js";
import { readPaymentChoices } from "../../invoices/api/paymentQueries.js";
import {
  applyClientCredit,
  insertClientPayment,
  insertInvoicesPayment,
} from "../../invoices/api/paymentRows.js";
import readUsableCredit from "../../invoices/api/readUsableCredit.js";
import { insertWorkInvoices, readJobBilling } from "../../jobBilling/api/billableWorkRows.js";
import { formatJobTitle } from "../../jobs/lib/jobText.js";
import readClientDefaults from "../../pricing/api/readClientDefaults.js";
import { DEFAULT_DESCRIPTION, WALK_IN_NAME } from "../constants.js";
import {
  buildSaleWork,
  findDefaultTarget,
  listClientTargets,
  listJobTargets,
} from "../lib/paymentTargets.js";
import quickPaymentSchema from "../lib/quickPaymentSchema.js";

const RECENT_INVOICE_COUNT = 100;
const MAX_SALE_COUNT = 6;

const readOptionalJob = async (executor, jobId) =>
  jobId && requireRecord(await readJobBilling(executor, jobId), "job", jobId);

const readTargets = async ({ clock }, executor, { clientId, job }) => {
  if (job) {
    return listJobTargets(job, clock.getNow(), await readUsableCredit(executor, job.clientId));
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
    await readUsableCredit(executor, clientId),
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
  const defaults = await readClientDefaults(transaction, clientId);
  const description = job ? formatJobTitle(job) : (values.description ?? DEFAULT_DESCRIPTION);
  const item = buildSaleWork({ ...values, description }, items, defaults);
  const [invoiceId] = await insertWorkInvoices(services, transaction, clientId, [item]);
  await transaction.updateRow("invoices", invoiceId, { isSale: true });
  return invoiceId;
};

const quickPaymentApi = {
  /** What a payment of `{ clientId?, jobId? }` can be for, the likeliest first. */
  listTargets: async (services, { clientId, jobId }) => {
    const job = await readOptionalJob(services.database, jobId);
    return readTargets(services, services.database, { clientId, job });
  },

  /** Resolves to `{ description, amountCents }` of the latest sale of each recent description. */
  listRecentSales: async ({ database }) => {
    const sales = await database.getAll(
      `SELECT linesJson ->> '$[0].description' AS description, totalCents - tipCents AS amountCents
       FROM (SELECT * FROM invoices ORDER BY createdAt DESC LIMIT +?)
       WHERE isSale AND jobId IS NULL AND status != 'void' AND description != ?
       ORDER BY createdAt DESC`,
      [RECENT_INVOICE_COUNT, DEFAULT_DESCRIPTION],
    );
    return removeDuplicates(sales, ({ description }) => foldText(description)).slice(
      0,
      MAX_SALE_COUNT,
    );
  },

  /** Records a payment with the invoices that it needs. Resolves to the ids of its target's invoices. */
  recordQuickPayment: (services, input) =>
    services.database.runTransaction(async (transaction) => {
      const values = parseInput(quickPaymentSchema, input);
      const job = await readOptionalJob(transaction, values.jobId);
      const targets = await readTargets(services, transaction, { ...values, job });
      const targetKey = values.targetKey ?? findDefaultTarget(targets, values.amountCents).key;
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
      for (const invoiceId of target.creditCents > 0 ? invoiceIds : []) {
        await issueInvoiceRow(services, transaction, invoiceId, values.paidDate);
        await applyClientCredit(services, transaction, invoiceId);
      }
      if (targetKey === "account")
        await insertClientPayment(services, transaction, clientId, values);
      else await insertInvoicesPayment(services, transaction, invoiceIds, values);
      return invoiceIds;
    }),
};

export default quickPaymentApi;
