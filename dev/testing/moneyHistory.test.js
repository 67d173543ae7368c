import fc from "fast-check";
import insightApi from "../../src/features/insights/api/insightApi.js";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import { voidInvoiceRow } from "../../src/features/invoices/api/invoiceRows.js";
import paymentApi from "../../src/features/invoices/api/paymentApi.js";
import { sumCents } from "../../src/features/invoices/lib/account/ledger.js";
import statementApi from "../../src/features/statements/api/statementApi.js";
import { addDays, toInstant } from "../../src/helpers/dates.js";
import { AppError } from "../../src/helpers/errors.js";
import { formatMoney } from "../../src/helpers/money.js";
import { sumBy } from "../../src/helpers/numbers.js";
import { createTestClient } from "./clientFixtures.js";
import { buildLine, createIssuedTestInvoice } from "./invoiceFixtures.js";
import { expectConsistentTables } from "./moneyAssertions.js";
import { exportTestYear } from "./taxExportFixtures.js";
import { createTestServices, readAllTables } from "./testServices.js";

const FIRST_DATE = "2026-12-10";

const defineEvent = (weight, runAction) => ({ weight, runAction, isCorrection: false });
const defineCorrection = (weight, runAction) => ({ weight, runAction, isCorrection: true });

// Each action takes `services` and the step, with its `invoiceId`, `paymentId`, `input` and `pastDate`.
const ACTIONS = {
  issue: defineEvent(5, (services, { clientId, cents, taxPct, tipCents }) =>
    createIssuedTestInvoice(services, { clientId, taxPct, tipCents, lines: [buildLine(cents)] }),
  ),
  pay: defineEvent(5, (services, { invoiceId, input }) =>
    paymentApi.recordPayment(services, invoiceId, input),
  ),
  payClient: defineEvent(4, (services, { clientId, input }) =>
    paymentApi.recordClientPayment(services, clientId, input),
  ),
  refund: defineEvent(5, (services, { invoiceId, input, cents }) =>
    paymentApi.recordRefund(services, invoiceId, { ...input, amountCents: Math.ceil(cents / 4) }),
  ),
  refundCredit: defineEvent(2, (services, { paymentId, input }) =>
    paymentApi.refundCredit(services, paymentId, input),
  ),
  markReturned: defineEvent(3, (services, { paymentId, input }) =>
    paymentApi.markReturned(services, paymentId, { returnedDate: input.paidDate }),
  ),
  spreadCredit: defineEvent(3, (services, { clientId }) =>
    paymentApi.spreadCredit(services, clientId),
  ),
  writeOff: defineEvent(2, (services, { invoiceId }) =>
    invoiceApi.writeOffBalance(services, invoiceId),
  ),
  undoWriteOff: defineEvent(1, (services, { invoiceId }) =>
    invoiceApi.undoWriteOff(services, invoiceId),
  ),
  void: defineEvent(1, (services, { invoiceId }) =>
    services.database.runTransaction((transaction) =>
      voidInvoiceRow(services, transaction, invoiceId),
    ),
  ),
  backdatePayment: defineCorrection(1, (services, { clientId, input, pastDate }) =>
    paymentApi.recordClientPayment(services, clientId, { ...input, paidDate: pastDate }),
  ),
  backdateReturn: defineCorrection(1, (services, { paymentId, pastDate }) =>
    paymentApi.markReturned(services, paymentId, { returnedDate: pastDate }),
  ),
  editAmount: defineCorrection(2, (services, { paymentId, cents, overpayment }) =>
    paymentApi.updatePayment(services, paymentId, { amountCents: cents, overpayment }),
  ),
  editDate: defineCorrection(1, (services, { paymentId, pastDate }) =>
    paymentApi.updatePayment(services, paymentId, { paidDate: pastDate }),
  ),
  editTip: defineCorrection(1, (services, { invoiceId, tipCents }) =>
    invoiceApi.updateInvoice(services, invoiceId, { tipCents }),
  ),
  undoReturn: defineCorrection(2, (services, { paymentId }) =>
    paymentApi.undoReturn(services, paymentId),
  ),
  undoCreditUse: defineCorrection(1, (services, { paymentId, invoiceId }) =>
    paymentApi.undoCreditUse(services, paymentId, invoiceId),
  ),
  delete: defineCorrection(1, (services, { paymentId }) =>
    paymentApi.deletePayment(services, paymentId),
  ),
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  dayCount: fc.constantFrom(0, 0, 1, 3),
  rowIndex: fc.nat(59),
  cents: fc.oneof(fc.constantFrom(2500, 5000, 10_000), fc.integer({ min: 1, max: 20_000 })),
  taxPct: fc.constantFrom(0, 8.25, 9.975),
  tipCents: fc.constantFrom(0, 0, 500),
  overpayment: fc.constantFrom("credit", "credit", "tip"),
  options: fc.record({
    isSpread: fc.boolean(),
    isCreditUsed: fc.boolean(),
    isTipRefund: fc.boolean(),
  }),
});

const readState = async (services, clientId) => ({
  tables: await readAllTables(services),
  statement: await statementApi.getStatement(services, { clientId, period: "all" }),
  income: await services.database.getAll(
    "SELECT date, sum(revenueCents), sum(taxCents), sum(tipCents), sum(taxableCents) FROM incomeEvents GROUP BY date",
  ),
});

const listEarlierFigures = ({ statement, income }, today) =>
  [...statement.events, ...income].filter(({ date }) => date < today);

const expectBalancesToAgree = ({ tables, statement }) => {
  const balanceCents =
    sumCents(tables.invoices, "balanceCents") - sumCents(tables.payments, "creditCents");
  expect(statement).toMatchObject({
    openingCents: 0,
    closingCents: balanceCents,
    account: { balanceCents },
  });
};

const expectReportsToAgree = async (services, { payments }) => {
  const { months } = await insightApi.getOverview(services);
  const sumColumn = (rows, column) => sumBy(rows, (row) => Math.round(row[column] * 100));
  const allRows = [];
  for (const year of [2026, 2027]) {
    const { payments: rows, summaryText } = await exportTestYear(services, year);
    const revenueCents = sumCents(
      months.filter(({ monthKey }) => monthKey.startsWith(year)),
      "revenueCents",
    );
    expect(sumColumn(rows, "Gross receipts")).toBe(revenueCents);
    expect(summaryText).toContain(
      `Line 1 ${formatMoney(revenueCents, "USD")} Tips included in gross receipts ${formatMoney(sumColumn(rows, "Tip included"), "USD")}`,
    );
    allRows.push(...rows);
  }
  const countRows = (...types) => allRows.filter(({ Type }) => types.includes(Type)).length;
  expect(countRows("Payment", "Refund")).toBe(payments.length);
  expect(countRows("Returned payment")).toBe(payments.filter((row) => row.returnedDate).length);
};

test("over random actions on advancing dates, all figures agree and only corrections change the past", async () => {
  const acceptedNames = new Set();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
    async (steps) => {
      const services = await createTestServices();
      const clientId = await createTestClient(services);
      let today = FIRST_DATE;
      let state = await readState(services, clientId);
      for (const step of [{ ...steps[0], name: "issue" }, ...steps]) {
        const { name, rowIndex, cents, overpayment } = step;
        const previousState = state;
        const pickId = (rows) => rows[rowIndex % rows.length]?.id ?? "missing";
        today = addDays(today, step.dayCount);
        services.clock.setNow(toInstant(today, 600));
        const result = await ACTIONS[name]
          .runAction(services, {
            ...step,
            clientId,
            invoiceId: pickId(state.tables.invoices),
            paymentId: pickId(state.tables.payments),
            pastDate: addDays(today, -(rowIndex % 9)),
            input: {
              ...step.options,
              amountCents: cents,
              method: "check",
              paidDate: today,
              overpayment,
            },
          })
          .catch((error) => (error instanceof AppError ? error : Promise.reject(error)));

        state = await readState(services, clientId);
        const isRejected = result instanceof AppError;
        if (!isRejected) acceptedNames.add(name);
        const selectFixedFigures = (source) =>
          isRejected
            ? source.tables
            : ACTIONS[name].isCorrection || listEarlierFigures(source, today);
        expect(selectFixedFigures(state)).toEqual(selectFixedFigures(previousState));
        if (!isRejected) expectConsistentTables(state.tables);
        expectBalancesToAgree(state);
      }
      await expectReportsToAgree(services, state.tables);
    },
  );

  await fc.assert(property, { numRuns: 10, endOnFailure: true });
  expect(acceptedNames).toEqual(new Set(Object.keys(ACTIONS)));
});
