import fc from "fast-check";
import { getCreditCents } from "./invoiceStatus.js";
import { upsertPayment, upsertRefund, withdrawCredit } from "./paymentRules.js";
import { settleInvoice } from "./settleInvoice.js";

const INVOICE = settleInvoice({
  status: "issued",
  lines: [{ qty: 1, unitPriceCents: 10 }],
  tipCents: 0,
  parties: { business: { currency: "USD" } },
  payments: [],
});

// An id that the invoice already has makes the step an edit.
const buildPayment = (invoice, id, amountCents) => ({
  id,
  paidDate: "2027-01-07",
  addedTipCents: 0,
  writeOffCents: 0,
  ...invoice.payments.find((payment) => payment.id === id),
  amountCents,
});

const RULES = {
  payAsCredit: {
    applyStep: (invoice, { id, cents }) =>
      upsertPayment(invoice, buildPayment(invoice, id, cents), "credit"),
    isValid: (previous, next) => next.tipCents <= previous.tipCents,
  },
  payAsTip: {
    applyStep: (invoice, { id, cents }) =>
      upsertPayment(invoice, buildPayment(invoice, id, cents), "tip"),
    isValid: (previous, next) => getCreditCents(next) <= getCreditCents(previous),
  },
  refund: {
    applyStep: (invoice, { id, cents }) =>
      upsertRefund(invoice, buildPayment(invoice, `refund ${id}`, -cents)),
    isValid: (previous, next) => next.balanceCents <= Math.max(0, previous.balanceCents),
  },
  withdrawCredit: {
    applyStep: (invoice, { cents }) => withdrawCredit(invoice, cents).nextInvoice,
    isValid: (previous, next, { cents }) =>
      next.balanceCents === previous.balanceCents + Math.min(cents, getCreditCents(previous)),
  },
};

const stepArbitrary = fc.record({
  ruleName: fc.constantFrom(...Object.keys(RULES)),
  id: fc.nat(2),
  cents: fc.integer({ min: 1, max: 15 }),
});

test("over any edits, a tip adds no credit, a refund adds no debt, and credit moves exactly", () => {
  const property = fc.property(fc.array(stepArbitrary, { minLength: 4 }), (steps) => {
    let invoice = INVOICE;
    for (const step of steps) {
      const { applyStep, isValid } = RULES[step.ruleName];
      const previousInvoice = invoice;
      try {
        invoice = applyStep(invoice, step);
      } catch (error) {
        if (error.code === "REFUND_EXCEEDS_PAID") continue;
        throw error;
      }
      expect(isValid(previousInvoice, invoice, step)).toBe(true);
    }
  });
  fc.assert(property, { numRuns: 1500 });
});
