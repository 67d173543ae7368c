import { toLocalDate } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireClient } from "../../clients/api/clientRows.js";
import { readCurrentParties } from "../../pricing/api/parties.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { applyInvoiceEdit, getInvoiceValues } from "../lib/invoiceEditRules.js";
import { invoiceSchema } from "../lib/invoiceSchema.js";
import {
  assertVoidable,
  createStatusError,
  getDisplayStatus,
  getDraftDueDate,
  isInvoiceOpen,
} from "../lib/invoiceStatus.js";
import { sortPaymentsByDate } from "../lib/settleInvoice.js";
import {
  readClientBalance,
  readInvoiceContext,
  readInvoicePage,
  readInvoiceSummary,
} from "./invoiceQueries.js";
import { insertInvoice, issueInvoiceRow } from "./invoiceRows.js";
import { readInvoice, requireInvoice, writeInvoice } from "./invoiceStore.js";

// What issuing the draft on `today` would store.
const readDraftPreview = async (executor, draft, today) => ({
  ...(await readCurrentParties(executor, draft.clientId)),
  dueDate: getDraftDueDate(draft, today, (await readProfile(executor)).defaultDueDays),
});

const invoiceApi = {
  /** `payments` is in date order, `parties` is what the document prints, and `client` is current. */
  getInvoice: async ({ database, clock }, invoiceId) => {
    const invoice = await readInvoice(database, invoiceId);
    if (!invoice) return null;
    const today = toLocalDate(clock.getNow());
    return {
      ...invoice,
      ...(invoice.status === "draft" && (await readDraftPreview(database, invoice, today))),
      payments: sortPaymentsByDate(invoice.payments),
      client: await requireClient(database, invoice.clientId),
      displayStatus: getDisplayStatus(invoice, today),
    };
  },

  /** getInvoice, plus what only the invoice screen shows. */
  getInvoiceDetail: async (services, invoiceId) => {
    const invoice = await invoiceApi.getInvoice(services, invoiceId);
    if (!invoice) return null;
    const context = await readInvoiceContext(services.database, invoice);
    const { creditCents } = await readClientBalance(services.database, invoice.clientId);
    return { ...invoice, ...context, clientCreditCents: creditCents };
  },

  /** `options` is `{ limit, offset, filter?, clientId?, jobId? }`. */
  listInvoices: ({ database, clock }, options = {}) =>
    readInvoicePage(database, toLocalDate(clock.getNow()), options),

  getSummary: ({ database, clock }) => readInvoiceSummary(database, toLocalDate(clock.getNow())),

  getClientBalance: ({ database }, clientId) => readClientBalance(database, clientId),

  /** A job that is already billed is rejected unless `input.isExtras` is true. */
  createInvoice: (services, input) =>
    services.database.runTransaction((transaction) =>
      insertInvoice(services, transaction, { ...input, estimateId: null }),
    ),

  /** Omitted fields keep their values. A null `dueDate` returns a draft to the default terms. */
  updateInvoice: ({ database }, invoiceId, input) =>
    database.runTransaction(async (transaction) => {
      const invoice = await requireInvoice(transaction, invoiceId);
      const values = parseInput(invoiceSchema, { ...getInvoiceValues(invoice), ...input });
      const nextInvoice = applyInvoiceEdit(invoice, values);
      if (nextInvoice.clientId !== invoice.clientId) {
        const { client } = (await readCurrentParties(transaction, nextInvoice.clientId)).parties;
        nextInvoice.parties = invoice.parties && { ...invoice.parties, client };
      }
      await writeInvoice(transaction, invoice, nextInvoice);
    }),

  /** Resolves to the invoice's number. A second call changes nothing. */
  issueInvoice: (services, invoiceId) =>
    services.database.runTransaction(
      async (transaction) => (await issueInvoiceRow(services, transaction, invoiceId)).number,
    ),

  voidInvoice: ({ database }, invoiceId) =>
    database.runTransaction(async (transaction) => {
      const invoice = await requireInvoice(transaction, invoiceId);
      assertVoidable(invoice);
      await writeInvoice(transaction, invoice, { ...invoice, status: "void" });
    }),

  /** Closes an open invoice without a payment, so revenue does not change. */
  writeOffBalance: ({ database }, invoiceId) =>
    database.runTransaction(async (transaction) => {
      const invoice = await requireInvoice(transaction, invoiceId);
      if (!isInvoiceOpen(invoice)) {
        throw createStatusError(invoice, "write off", "Nothing is owed on this invoice.");
      }
      const balanceWriteOffCents = invoice.balanceWriteOffCents + invoice.balanceCents;
      await writeInvoice(transaction, invoice, { ...invoice, balanceWriteOffCents });
    }),

  /** Reverses writeOffBalance. The write-offs of refunds stay. */
  undoWriteOff: ({ database }, invoiceId) =>
    database.runTransaction(async (transaction) => {
      const invoice = await requireInvoice(transaction, invoiceId);
      await writeInvoice(transaction, invoice, { ...invoice, balanceWriteOffCents: 0 });
    }),
};

export default invoiceApi;
