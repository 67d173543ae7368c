import fc from "fast-check";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestExpense } from "../../../../dev/testing/expenseFixtures.js";
import {
  buildLine,
  createIssuedTestInvoice,
  recordTestPayment,
  recordTestRefund,
} from "../../../../dev/testing/invoiceFixtures.js";
import { exportTestYear } from "../../../../dev/testing/taxExportFixtures.js";
import { TEST_TIME_ZONE } from "../../../../dev/testing/testData.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { createTestTrip } from "../../../../dev/testing/tripFixtures.js";
import { toLocalDate } from "../../../helpers/dates.js";
import { formatMoney } from "../../../helpers/money.js";
import { sumBy } from "../../../helpers/numbers.js";
import { EXPENSE_CATEGORIES } from "../../expenses/constants.js";
import insightApi from "../../insights/api/insightApi.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import { PAYMENT_METHOD_LABELS } from "../../invoices/constants.js";
import taxExportApi from "./taxExportApi.js";

const YEAR_END_TIME = "2026-12-31T23:30";

// Local times. In UTC, those near midnight fall in another quarter or year.
const timeArbitrary = fc.constantFrom(
  "2025-12-31T23:30",
  "2026-01-01T00:30",
  "2026-03-31T23:30",
  "2026-06-30T23:30",
  "2026-07-01T00:30",
  YEAR_END_TIME,
  "2027-01-01T00:30",
);
const centsArbitrary = fc.noBias(fc.integer({ min: 1, max: 150_000 }));

const paymentArbitrary = fc.record({
  time: timeArbitrary,
  amountCents: centsArbitrary,
  method: fc.constantFrom(...Object.keys(PAYMENT_METHOD_LABELS)),
  overpayment: fc.constantFrom("credit", "tip"),
  isRefund: fc.boolean(),
});

const invoiceArbitrary = fc.record({
  time: timeArbitrary,
  clientIndex: fc.nat(2),
  taxableCents: centsArbitrary,
  exemptCents: fc.nat(5_000),
  taxPct: fc.constantFrom(0, 7.25, 9.975),
  tipCents: fc.constantFrom(0, 1_500),
  payments: fc.array(paymentArbitrary, { minLength: 1, maxLength: 4 }),
});

const expenseArbitrary = fc.record({
  time: timeArbitrary,
  amountCents: centsArbitrary,
  category: fc.oneof(fc.constant("fuel"), fc.constantFrom(...Object.keys(EXPENSE_CATEGORIES))),
  deductiblePct: fc.nat(100),
});

const tripArbitrary = fc.record({
  time: timeArbitrary,
  miles: fc.integer({ min: 1, max: 20_000 }).map((tenths) => tenths / 10),
});

const businessArbitrary = fc.record({
  timeZone: fc.constantFrom(TEST_TIME_ZONE, "Pacific/Auckland"),
  invoices: fc.array(invoiceArbitrary, { minLength: 1, maxLength: 6 }),
  expenses: fc.array(expenseArbitrary, { maxLength: 8 }),
  trips: fc.array(tripArbitrary, { maxLength: 5 }),
});

/** Enters each record at its local time. Resolves to the dates of 2026, by table. */
const enterBusiness = async (services, business) => {
  const dates = { invoices: [], payments: [], expenses: [], trips: [] };
  const setEntryTime = (table, time) => {
    if (time.startsWith("2026")) dates[table].push(time.slice(0, 10));
    services.clock.setNow(new Date(time).getTime());
    return toLocalDate(services.clock.getNow());
  };
  const clientIds = [];
  for (const name of ["Ash", "Birch", "Cedar"])
    clientIds.push(await createTestClient(services, { name }));

  for (const {
    time,
    clientIndex,
    taxableCents,
    exemptCents,
    payments,
    ...input
  } of business.invoices) {
    setEntryTime("invoices", time);
    const id = await createIssuedTestInvoice(services, {
      ...input,
      clientId: clientIds[clientIndex],
      lines: [buildLine(taxableCents), buildLine(exemptCents, { taxable: false })],
    });
    for (const payment of payments.toSorted((first, second) =>
      first.time.localeCompare(second.time),
    )) {
      const { amountCents, method, overpayment, isRefund } = payment;
      const values = { method, overpayment, paidDate: setEntryTime("payments", payment.time) };
      const { paidCents } = await invoiceApi.getInvoice(services, id);
      await (isRefund && paidCents > 0
        ? recordTestRefund(services, id, Math.min(amountCents, paidCents), values)
        : recordTestPayment(services, id, amountCents, values));
    }
  }
  for (const { time, ...input } of business.expenses) {
    await createTestExpense(services, { ...input, date: setEntryTime("expenses", time) });
  }
  for (const { time, ...input } of business.trips) {
    await createTestTrip(services, { ...input, date: setEntryTime("trips", time) });
  }
  return dates;
};

const sumColumn = (rows, header) =>
  sumBy(rows, (row) => {
    expect(row[header]).toMatch(/^-?\d+\.\d\d$/);
    return Number(row[header].replace(".", ""));
  });
const filterRows = (rows, header, value) => rows.filter((row) => row[header] === value);
const formatDollars = (...amounts) => amounts.map((cents) => formatMoney(cents, "USD")).join(" ");
const formatSums = (rows, ...headers) =>
  formatDollars(...headers.map((header) => sumColumn(rows, header)));

const computeProfitCents = ({ payments, expenses, trips }) =>
  sumColumn(payments, "Gross receipts") -
  sumColumn(expenses, "Deductible amount") -
  sumColumn(trips, "Deduction");

const listExpectedIncomeRows = ({ payments }) => [
  `Payments received ${formatSums(filterRows(payments, "Type", "Payment"), "Amount")}`,
  `Refunds given ${formatSums(filterRows(payments, "Type", "Refund"), "Amount")}`,
  `Sales tax collected ${formatDollars(-sumColumn(payments, "Sales tax"))}`,
  `Gross receipts Line 1 ${formatSums(payments, "Gross receipts")}`,
  `Tips included in gross receipts ${formatSums(payments, "Tip included")}`,
  ...["Mar", "Jun", "Sep", "Dec"].map((lastMonth, index) => {
    const rows = payments.filter((row) => Math.ceil(row.Date.slice(5, 7) / 3) === index + 1);
    return `– ${lastMonth} ${formatSums(rows, "Amount", "Gross receipts", "Sales tax")}`;
  }),
  ...payments.map(({ Method }) => {
    const rows = filterRows(payments, "Method", Method);
    const amounts = [filterRows(rows, "Type", "Payment"), filterRows(rows, "Type", "Refund"), rows];
    return `${Method} ${rows.length} ${amounts.map((part) => formatSums(part, "Amount")).join(" ")}`;
  }),
];

const listExpectedDeductionRows = ({ expenses, trips }) => [
  ` mi ${formatSums(trips, "Deduction")}`,
  `Total before mileage ${formatSums(filterRows(expenses, "Note", ""), "Amount", "Deductible amount")}`,
  ...expenses.map(({ Category, "Schedule C line": line }) => {
    const rows = filterRows(expenses, "Category", Category);
    return Category === EXPENSE_CATEGORIES.fuel.label && trips.length > 0
      ? `${Category} ${formatSums(rows, "Amount")} Not added`
      : `${Category} ${line.replace(/^(?=\d)/, "Line ")} ${formatSums(rows, "Amount", "Deductible amount")}`;
  }),
];

const expectInsightsToMatch = ({ revenueCents, months, topClients }, payments) => {
  const sumRevenue = (rows) => sumColumn(rows, "Gross receipts");
  expect(revenueCents).toBe(sumRevenue(payments));
  for (const month of months) {
    const rows = payments.filter((row) => row.Date.startsWith(month.monthKey));
    expect(month.revenueCents).toBe(sumRevenue(rows));
  }
  for (const client of topClients) {
    expect(client.revenueCents).toBe(sumRevenue(filterRows(payments, "Client", client.name)));
  }
};

test("summary.pdf, the CSV sums, the export screen and Insights agree to the cent", async () => {
  const tablesWithYearEndRecord = new Set();

  const property = fc.asyncProperty(businessArbitrary, async (business) => {
    setTimeZone(business.timeZone);
    const services = await createTestServices();
    const expectedDates = await enterBusiness(services, business);
    // The 12 months of Insights are then the tax year.
    services.clock.setNow(new Date(YEAR_END_TIME).getTime());

    const archive = await exportTestYear(services, 2026);

    for (const [table, dates] of Object.entries(expectedDates)) {
      expect(archive[table].map((row) => row.Date ?? row["Issue date"])).toEqual(dates.sort());
      if (dates.includes("2026-12-31")) tablesWithYearEndRecord.add(table);
    }
    for (const row of [...listExpectedIncomeRows(archive), ...listExpectedDeductionRows(archive)]) {
      expect(archive.summaryText).toContain(row);
    }
    const profitCents = computeProfitCents(archive);
    expect(archive.summaryText).toContain(`Line 29 ${formatDollars(profitCents)}`);
    expect(archive.summaryText).toContain(`issued for ${formatSums(archive.invoices, "Total")}`);
    expect(await taxExportApi.getSummary(services)).toMatchObject({ year: 2026, profitCents });
    expectInsightsToMatch(await insightApi.getOverview(services), archive.payments);
  });

  await fc.assert(property, { numRuns: 40 });
  expect(tablesWithYearEndRecord.size).toBe(4);
});
