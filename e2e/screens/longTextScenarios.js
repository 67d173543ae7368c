import { createSignedAppEstimate } from "../../dev/testing/estimateFixtures.js";
import { TEST_EXPENSE } from "../../dev/testing/expenseFixtures.js";
import {
  buildLine,
  buildPaymentInput,
  createIssuedAppInvoice,
} from "../../dev/testing/invoiceFixtures.js";
import { createAppJob } from "../../dev/testing/jobFixtures.js";
import { TEST_TRIP } from "../../dev/testing/tripFixtures.js";
import { MAX_AMOUNT_CENTS } from "../../src/helpers/limits.js";
import ROUTES from "../../src/routes/routeNames.js";

const NAME = "Featherstonehaugh-Montgomery Property Management Company LLC";
const TITLE = "Whole building exterior soft wash, gutters and parking garage";
const ADDRESS =
  "12800 North Massachusetts Boulevard, Building 14, Suite 2200, Rancho Santa Margarita";

const createLongTextRecords = async (app) => {
  await app.launch({ isPro: true, profile: { name: NAME } });
  const clientId = await app.callApi("clientApi.createClient", {
    name: NAME,
    phone: "+1 (555) 010-0199",
    email: "accounts.payable.department@featherstonehaugh-montgomery.example",
    address: ADDRESS,
    notes: "Gate code 4471, then ask at the leasing office for the key to the water supply room.",
  });
  const job = { clientId, title: TITLE, address: ADDRESS, priceCents: MAX_AMOUNT_CENTS };
  const jobId = await createAppJob(app, job);
  await app.callApi("jobApi.completeJob", await createAppJob(app, job));
  const lines = [buildLine(MAX_AMOUNT_CENTS, { description: TITLE })];
  await createIssuedAppInvoice(app, { clientId, lines, dueDate: "2027-01-01" });
  const invoiceId = await createIssuedAppInvoice(app, { clientId, jobId, lines });
  await app.callApi(
    "paymentApi.recordPayment",
    invoiceId,
    buildPaymentInput(888_888_888, { note: TITLE }),
  );
  const deposit = { depositType: "pct", depositValue: 50 };
  const estimateId = await createSignedAppEstimate(app, { clientId, lines, ...deposit });
  const expense = { ...TEST_EXPENSE, vendor: NAME, amountCents: MAX_AMOUNT_CENTS, jobId };
  const expenseId = await app.callApi("expenseApi.createExpense", expense);
  await app.callApi("tripApi.createTrip", {
    ...TEST_TRIP,
    purpose: TITLE,
    destination: ADDRESS,
    miles: 1999.9,
  });
  return { clientId, jobId, invoiceId, estimateId, expenseId };
};

const long = {
  arrange: createLongTextRecords,
  listStates: ({ clientId, jobId, invoiceId, estimateId, expenseId }) => ({
    today: [ROUTES.TODAY],
    "schedule-day": [ROUTES.SCHEDULE, {}, "Thursday, January 7"],
    job: [ROUTES.JOB_DETAIL, { jobId }],
    "job-form": [ROUTES.JOB_FORM, { jobId }],
    "jobs-to-invoice": [ROUTES.JOB_LIST, { filter: "uninvoiced" }],
    "job-billing": [ROUTES.JOB_BILLING, { clientId }],
    client: [ROUTES.CLIENT_DETAIL, { clientId }],
    invoices: [ROUTES.MONEY, { segment: "invoices" }],
    invoice: [ROUTES.INVOICE_DETAIL, { invoiceId }],
    "client-payment-sheet": [ROUTES.CLIENT_DETAIL, { clientId }, "Record payment"],
    payment: [ROUTES.INVOICE_DETAIL, { invoiceId }, /^Cash/],
    receivables: [ROUTES.RECEIVABLES],
    statement: [ROUTES.STATEMENT, { clientId }],
    "client-estimates": [ROUTES.ESTIMATE_LIST, { clientId }],
    estimate: [ROUTES.ESTIMATE_DETAIL, { estimateId }],
    "estimate-editor": [ROUTES.ESTIMATE_EDITOR, { copyEstimateId: estimateId }],
    "line-sheet": [ROUTES.ESTIMATE_EDITOR, { copyEstimateId: estimateId }, /^Whole building/],
    "deposit-sheet": [ROUTES.ESTIMATE_DETAIL, { estimateId }, "Record deposit"],
    signature: [ROUTES.ESTIMATE_SIGNATURE, { estimateId }],
    expenses: [ROUTES.MONEY, { segment: "expenses" }],
    "expense-form": [ROUTES.EXPENSE_FORM, { expenseId }],
    trips: [ROUTES.MONEY, { segment: "trips" }],
    insights: [ROUTES.INSIGHTS],
    "tax-export": [ROUTES.TAX_EXPORT],
    more: [ROUTES.MORE],
  }),
};

export default { long };
