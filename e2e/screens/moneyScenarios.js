import { drawSignature } from "../../dev/testing/signatureFixtures.js";
import ROUTES from "../../src/routes/routeNames.js";
import launchWithDemoData from "./launchWithDemoData.js";

// Late in a year that has a mileage rate, so that the year's totals are not almost empty.
const LATE_YEAR_DATE = "2026-10-15";

const buildInvoiceState = (invoiceId, ...steps) => [ROUTES.INVOICE_DETAIL, { invoiceId }, ...steps];

const driveMiles = (app) => app.driveMiles(3);

const invoices = {
  arrange: launchWithDemoData,
  listStates: ({ draftInvoiceId, overdueInvoiceId, partlyPaidInvoiceId, ...ids }) => ({
    list: [ROUTES.MONEY, { segment: "invoices" }],
    draft: buildInvoiceState(draftInvoiceId),
    overdue: buildInvoiceState(overdueInvoiceId),
    "partly-paid": buildInvoiceState(partlyPaidInvoiceId),
    paid: buildInvoiceState(ids.paidInvoiceId),
    void: buildInvoiceState(ids.voidInvoiceId),
    menu: buildInvoiceState(ids.paidInvoiceId, "More actions"),
    "payment-sheet": buildInvoiceState(partlyPaidInvoiceId, "Record payment"),
    payment: buildInvoiceState(partlyPaidInvoiceId, /^(Cash|Zelle|Venmo|Check|Card)/),
    "refund-sheet": buildInvoiceState(ids.paidInvoiceId, "More actions", "Record refund"),
    "reminder-sheet": buildInvoiceState(overdueInvoiceId, "Send reminder"),
    editor: [ROUTES.INVOICE_EDITOR, { invoiceId: draftInvoiceId }],
    "editor-locked": [ROUTES.INVOICE_EDITOR, { invoiceId: partlyPaidInvoiceId }],
    "saved-items-sheet": [ROUTES.INVOICE_EDITOR, {}, "Saved items"],
    preview: [ROUTES.DOCUMENT_PREVIEW, { type: "invoice", id: partlyPaidInvoiceId }],
    "overpayment-dialog": buildInvoiceState(
      overdueInvoiceId,
      "Record payment",
      (app) => app.fill("Amount", "900"),
      "Save payment",
    ),
  }),
};

const estimates = {
  arrange: launchWithDemoData,
  listStates: ({ draftEstimateId: estimateId, acceptedEstimateId, declinedEstimateId }) => ({
    list: [ROUTES.MONEY, { segment: "estimates" }],
    draft: [ROUTES.ESTIMATE_DETAIL, { estimateId }],
    accepted: [ROUTES.ESTIMATE_DETAIL, { estimateId: acceptedEstimateId }],
    declined: [ROUTES.ESTIMATE_DETAIL, { estimateId: declinedEstimateId }],
    menu: [ROUTES.ESTIMATE_DETAIL, { estimateId }, "More actions"],
    editor: [ROUTES.ESTIMATE_EDITOR, { estimateId }],
    preview: [ROUTES.DOCUMENT_PREVIEW, { type: "estimate", id: acceptedEstimateId }],
    signature: [ROUTES.ESTIMATE_SIGNATURE, { estimateId }, drawSignature],
    signed: [
      ROUTES.ESTIMATE_SIGNATURE,
      { estimateId },
      drawSignature,
      "Accept",
      (app) => app.getButton("Done").waitFor(),
    ],
  }),
};

const costs = {
  arrange: (app) => launchWithDemoData(app, LATE_YEAR_DATE),
  listStates: ({ expenseId, tripId }) => ({
    expenses: [ROUTES.MONEY, { segment: "expenses" }],
    "expense-form": [ROUTES.EXPENSE_FORM, { expenseId }],
    "category-sheet": [ROUTES.EXPENSE_FORM, { expenseId }, /^Category:/],
    "job-sheet": [ROUTES.EXPENSE_FORM, { expenseId }, /^Job:/],
    "receipt-viewer": [ROUTES.EXPENSE_FORM, { expenseId }, "View receipt"],
    trips: [ROUTES.MONEY, { segment: "trips" }],
    "trip-form": [ROUTES.TRIP_FORM, { tripId }],
    "mileage-rates": [ROUTES.MILEAGE_RATES],
    "mileage-rate-sheet": [ROUTES.MILEAGE_RATES, {}, /^2026/],
    insights: [ROUTES.INSIGHTS],
    "job-profits": [ROUTES.JOB_PROFITS],
    "tax-export": [ROUTES.TAX_EXPORT],
    "trip-tracker": [ROUTES.TRIP_TRACKER, {}, driveMiles],
  }),
};

const trip = {
  arrange: async (app) => {
    await app.launch();
    await app.navigate(ROUTES.TRIP_TRACKER);
    await driveMiles(app);
    await app.getText("3.0 mi").waitFor();
    await app.reload();
  },
  listStates: () => ({
    bar: [ROUTES.TODAY],
    interrupted: [ROUTES.TRIP_TRACKER],
    "finish-form": [ROUTES.TRIP_TRACKER, {}, "Finish trip"],
  }),
};

export default { invoices, estimates, costs, trip };
