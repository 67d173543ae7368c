import { toLocalDate } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireClient } from "../../clients/api/clientRows.js";
import { readCurrentParties } from "../../pricing/api/parties.js";
import readClientDefaults from "../../pricing/api/readClientDefaults.js";
import { applyInvoiceEdit, getInvoiceValues, isPricingLocked } from "../lib/invoiceEditRules.js";
import { invoiceSchema } from "../lib/invoiceSchema.js";
import { assertVoidable, getDisplayStatus, getDraftDueDate } from "../lib/invoiceStatus.js";
import { assertNotFuture } from "../lib/paymentSchema.js";
import { readClientAccount } from "./balanceQueries.js";
import { readDepositDueCents } from "./invoiceJobRows.js";
import { readInvoiceContext, readInvoicePage, readInvoiceSummary } from "./invoiceQueries.js";
import {
  insertInvoice,
  issueInvoiceRow,
  undoInvoiceWriteOff,
  voidInvoiceRow,
  writeInvoiceChanges,
  writeOffInvoiceRow,
} from "./invoiceRows.js";
import { readInvoice, requireInvoice, writeInvoice } from "./invoiceStore.js";
import { applyClientCredit } from "./paymentRows.js";

// What issuing the draft on `today` would store.
const readDraftPreview = async (executor, draft, today) => ({
  ...(await readCurrentParties(executor, draft.clientId)),
  dueDate: getDraftDueDate(
    draft,
    today,
    (await readClientDefaults(executor, draft.clientId)).dueDays,
  ),
});

const readInvoiceDocument = async ({ database, clock }, invoice) => {
  const today = toLocalDate(clock.getNow());
  const [creditCents, depositDueCents, client, draftPreview] = await Promise.all([
    database.getValue("SELECT creditCents FROM invoiceListItems WHERE id = ?", [invoice.id]),
    readDepositDueCents(database, invoice, today),
    requireClient(database, invoice.clientId),
    invoice.status === "draft" && readDraftPreview(database, invoice, today),
  ]);
  const displayStatus = getDisplayStatus(invoice, today);
  return { ...invoice, ...draftPreview, creditCents, depositDueCents, client, displayStatus };
};

const invoiceApi = {
  /** `creditCents` is its overpayment, `parties` is what the document prints, and `client` is current. */
  getInvoice: async (services, invoiceId) => {
    const invoice = await readInvoice(services.database, invoiceId);
    return invoice && readInvoiceDocument(services, invoice);
  },

  /** getInvoice, plus what only the invoice screen shows. */
  getInvoiceDetail: async (services, invoiceId) => {
    const storedInvoice = await readInvoice(services.database, invoiceId);
    if (!storedInvoice) return null;
    const [invoice, context, { creditCents, debtCents }] = await Promise.all([
      readInvoiceDocument(services, storedInvoice),
      readInvoiceContext(services.database, storedInvoice),
      invoiceApi.getClientBalance(services, storedInvoice.clientId),
    ]);
    return { ...invoice, ...context, clientCreditCents: creditCents, clientDebtCents: debtCents };
  },

  /** `options` is `{ limit, offset, filter?, clientId?, jobId? }`. */
  listInvoices: ({ database, clock }, options = {}) =>
    readInvoicePage(database, toLocalDate(clock.getNow()), options),

  getSummary: ({ database, clock }) => readInvoiceSummary(database, toLocalDate(clock.getNow())),

  getClientBalance: ({ database, clock }, clientId) =>
    readClientAccount(database, clientId, toLocalDate(clock.getNow())),

  /** A job that is already billed is rejected unless `input.isExtras` is true. */
  createInvoice: (services, input) =>
    services.database.runTransaction((transaction) => insertInvoice(services, transaction, input)),

  /** Omitted fields keep their values. A null `dueDate` returns a draft to the default terms. */
  updateInvoice: (services, invoiceId, input) =>
    services.database.runTransaction(async (transaction) => {
      const invoice = await requireInvoice(transaction, invoiceId);
      const values = parseInput(invoiceSchema, { ...getInvoiceValues(invoice), ...input });
      if (values.issueDate !== invoice.issueDate) {
        assertNotFuture(values, "issueDate", toLocalDate(services.clock.getNow()));
      }
      const nextInvoice = applyInvoiceEdit(invoice, values);
      if (nextInvoice.clientId !== invoice.clientId) {
        const { client } = (await readCurrentParties(transaction, nextInvoice.clientId)).parties;
        nextInvoice.parties = invoice.parties && { ...invoice.parties, client };
      }
      if (invoice.status === "draft") {
        await writeInvoice(transaction, invoice, nextInvoice);
        return;
      }
      if (values.isUpdatingParties && !isPricingLocked(invoice)) {
        Object.assign(nextInvoice, await readCurrentParties(transaction, nextInvoice.clientId));
      }
      await writeInvoiceChanges(services, transaction, invoice, nextInvoice);
      // The invoice's own overpayment covers a raised tip.
      const maxCents = nextInvoice.tipCents - invoice.tipCents;
      if (maxCents <= 0) return;
      await applyClientCredit(services, transaction, invoiceId, {
        sourceInvoiceId: invoiceId,
        maxCents,
      });
    }),

  /** Resolves to the invoice's number. A second call changes nothing. */
  issueInvoice: (services, invoiceId) =>
    services.database.runTransaction(
      async (transaction) => (await issueInvoiceRow(services, transaction, invoiceId)).number,
    ),

  voidInvoice: (services, invoiceId) =>
    services.database.runTransaction(async (transaction) => {
      assertVoidable(await requireInvoice(transaction, invoiceId));
      await voidInvoiceRow(services, transaction, invoiceId);
    }),

  writeOffBalance: (services, invoiceId) =>
    services.database.runTransaction((transaction) =>
      writeOffInvoiceRow(services, transaction, invoiceId),
    ),

  undoWriteOff: (services, invoiceId) =>
    services.database.runTransaction((transaction) =>
      undoInvoiceWriteOff(services, transaction, invoiceId),
    ),
};

export default invoiceApi;
