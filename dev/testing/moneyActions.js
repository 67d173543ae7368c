import fc from "fast-check";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import estimateBillingApi from "../../src/features/jobBilling/api/estimateBillingApi.js";
import jobBillingApi from "../../src/features/jobBilling/api/jobBillingApi.js";
import paymentApi from "../../src/features/invoices/api/paymentApi.js";
import profileApi from "../../src/features/profile/api/profileApi.js";
import { addDays } from "../../src/helpers/dates.js";
import { buildLine } from "./invoiceFixtures.js";
import { TEST_DATE } from "./testData.js";

// Round amounts often settle an invoice exactly; the others exercise rounding.
const centsArbitrary = fc.oneof(
  fc.constantFrom(2500, 5000, 10_000, 20_000),
  fc.integer({ min: 1, max: 20_000 }),
);

const lineArbitrary = fc
  .tuple(centsArbitrary, fc.constantFrom(1, 0.333, 1.25), fc.boolean())
  .map(([unitPriceCents, qty, taxable]) => buildLine(unitPriceCents, { qty, taxable }));

const PRICING_ARBITRARIES = {
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 2 }),
  discountType: fc.constantFrom("pct", "amount"),
  discountValue: fc.nat(100),
  taxPct: fc.constantFrom(0, 8.25, 9.975),
  tipCents: fc.constantFrom(0, 500, 2500),
};

const paymentArbitrary = fc.record({
  amountCents: centsArbitrary,
  method: fc.constantFrom("cash", "check"),
  paidDate: fc.constantFrom(0, 0, -1, -10).map((dayCount) => addDays(TEST_DATE, dayCount)),
  overpayment: fc.constantFrom("credit", "credit", "tip", undefined),
});

// "A" with 11 and "A1" with 1 give the same string.
const numberingArbitrary = fc.record({
  invoicePrefix: fc.constantFrom("A", "A1"),
  nextInvoiceNo: fc.constantFrom(1, 2, 10, 11),
  numberPadding: fc.constantFrom(0, 2),
});

const defineAction = (weight, table, runAction, inputArbitrary = fc.constant(undefined)) => ({
  weight,
  table,
  runAction,
  inputArbitrary,
});

/** `runAction(services, id, input)` takes the id of a row of `table`. */
export const MONEY_ACTIONS = {
  create: defineAction(
    2,
    "clients",
    (services, clientId, input) => invoiceApi.createInvoice(services, { ...input, clientId }),
    fc.record(PRICING_ARBITRARIES),
  ),
  billJob: defineAction(1, "jobs", (services, jobId) =>
    jobBillingApi.invoiceJobs(services, [jobId]),
  ),
  convert: defineAction(2, "estimates", estimateBillingApi.convertEstimate),
  edit: defineAction(
    3,
    "invoices",
    invoiceApi.updateInvoice,
    fc.record(PRICING_ARBITRARIES, { requiredKeys: [] }),
  ),
  editTip: defineAction(
    2,
    "invoices",
    invoiceApi.updateInvoice,
    fc.record({ tipCents: PRICING_ARBITRARIES.tipCents }),
  ),
  issue: defineAction(2, "invoices", invoiceApi.issueInvoice),
  void: defineAction(1, "invoices", invoiceApi.voidInvoice),
  writeOff: defineAction(3, "invoices", invoiceApi.writeOffBalance),
  undoWriteOff: defineAction(1, "invoices", invoiceApi.undoWriteOff),
  delete: defineAction(1, "invoices", jobBillingApi.deleteInvoice),
  pay: defineAction(8, "invoices", paymentApi.recordPayment, paymentArbitrary),
  refund: defineAction(5, "invoices", paymentApi.recordRefund, paymentArbitrary),
  editPayment: defineAction(3, "payments", paymentApi.updatePayment, paymentArbitrary),
  deletePayment: defineAction(1, "payments", paymentApi.deletePayment),
  applyCredit: defineAction(4, "invoices", paymentApi.applyCredit),
  payClient: defineAction(4, "clients", paymentApi.recordClientPayment, paymentArbitrary),
  markReturned: defineAction(
    2,
    "payments",
    paymentApi.markReturned,
    fc.constant({ returnedDate: TEST_DATE }),
  ),
  undoReturn: defineAction(1, "payments", paymentApi.undoReturn),
  renumber: defineAction(
    2,
    "businessProfile",
    (services, id, input) => profileApi.updateProfile(services, input),
    numberingArbitrary,
  ),
};

export const moneyStepArbitrary = fc.oneof(
  ...Object.entries(MONEY_ACTIONS).map(([name, { weight, inputArbitrary }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), rowIndex: fc.nat(59), input: inputArbitrary }),
  })),
);
