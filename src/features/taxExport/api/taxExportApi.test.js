import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestExpense } from "../../../../dev/testing/expenseFixtures.js";
import {
  buildLine,
  createIssuedTestInvoice,
  createTestInvoice,
  recordTestPayment,
  recordTestRefund,
} from "../../../../dev/testing/invoiceFixtures.js";
import { exportTestYear } from "../../../../dev/testing/taxExportFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { createTestTrip } from "../../../../dev/testing/tripFixtures.js";
import { toInstant } from "../../../helpers/dates.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import paymentApi from "../../invoices/api/paymentApi.js";
import mileageRateApi from "../../trips/api/mileageRateApi.js";
import taxExportApi from "./taxExportApi.js";

describe("income", () => {
  test("an invoice paid across two years splits its gross receipts by payment date", async () => {
    const services = await createTestServices();
    services.clock.setNow(toInstant("2026-12-29"));
    const id = await createIssuedTestInvoice(services, { lines: [buildLine(10_000)], taxPct: 8 });
    services.clock.setNow(toInstant("2027-01-04"));
    await recordTestPayment(services, id, 5_400, { paidDate: "2026-12-30" });
    await recordTestPayment(services, id, 7_400, { paidDate: "2027-01-04", overpayment: "tip" });

    const firstYear = await exportTestYear(services, 2026);
    const secondYear = await exportTestYear(services, 2027);

    expect(firstYear.summaryText).toContain("Line 1 $50.00 Tips included in gross receipts $0.00");
    expect(firstYear.invoices).toMatchObject([{ "Issue date": "2026-12-29", Total: "128.00" }]);
    expect(secondYear.summaryText).toContain(
      "Line 1 $70.00 Tips included in gross receipts $20.00",
    );
    expect(secondYear.invoices).toEqual([]);
    expect(secondYear.payments).toMatchObject([
      { Amount: "74.00", "Sales tax": "4.00", "Gross receipts": "70.00", "Tip included": "20.00" },
    ]);
  });

  test("a written-off invoice is marked, and only its payments are income", async () => {
    const services = await createTestServices();
    const id = await createIssuedTestInvoice(services, { lines: [buildLine(10_000)], taxPct: 8 });
    await recordTestPayment(services, id, 2_700);
    await invoiceApi.writeOffBalance(services, id);
    await invoiceApi.writeOffBalance(services, await createIssuedTestInvoice(services));

    const { invoices, summaryText } = await exportTestYear(services, 2027);

    expect(invoices).toMatchObject([
      { Status: "Written off", "Paid to date": "27.00", "Written off": "81.00", Balance: "0.00" },
      { Status: "Written off", "Paid to date": "0.00", "Written off": "200.00", Balance: "0.00" },
    ]);
    expect(summaryText).toContain("Jan – Mar $27.00 $25.00 $2.00");
  });

  test("a refund is a negative number that returns its sales tax", async () => {
    const services = await createTestServices();
    const id = await createIssuedTestInvoice(services, { lines: [buildLine(10_000)], taxPct: 8 });
    await recordTestPayment(services, id, 10_800, { method: "zelle" });
    services.clock.setNow(toInstant("2027-04-01"));
    await recordTestRefund(services, id, 10_800, { paidDate: "2027-04-01" });

    const { invoices, payments, summaryText } = await exportTestYear(services, 2027);

    expect(payments[1]).toMatchObject({ Type: "Refund", Amount: "-108.00", "Sales tax": "-8.00" });
    expect(invoices).toMatchObject([
      { Status: "Refunded", "Refunded and not owed": "108.00", "Written off": "0.00" },
    ]);
    expect(summaryText).toContain("Jan – Mar $108.00 $100.00 $8.00");
    expect(summaryText).toContain("Apr – Jun −$108.00 −$100.00 −$8.00");
    expect(summaryText).toContain("Cash 1 $0.00 −$108.00 −$108.00 Zelle 1 $108.00 $0.00 $108.00");
  });

  test("a use of credit is a row that names the payment it came from", async () => {
    const services = await createTestServices();
    const clientId = await createTestClient(services);
    const sourceId = await createIssuedTestInvoice(services, { clientId });
    await recordTestPayment(services, sourceId, 25_000, { overpayment: "credit" });
    await paymentApi.applyCredit(services, await createIssuedTestInvoice(services, { clientId }));

    expect((await exportTestYear(services, 2027)).payments).toContainEqual(
      expect.objectContaining({
        Type: "Credit used",
        Amount: "0.00",
        "Applied to invoices": "50.00",
        Note: "Payment of 250.00 on 2027-01-07.",
      }),
    );
  });

  test("invoices.csv has each invoice's own total, marks void ones and omits drafts", async () => {
    const services = await createTestServices();
    await createIssuedTestInvoice(services, {
      lines: [buildLine(10_000), buildLine(5_000, { taxable: false })],
      discountType: "amount",
      discountValue: 1_000,
      taxPct: 8.25,
    });
    await invoiceApi.voidInvoice(services, await createIssuedTestInvoice(services));
    await createTestInvoice(services);

    const { invoices, summaryText } = await exportTestYear(services, 2027);

    expect(invoices).toMatchObject([
      {
        Invoice: "INV-0001",
        Status: "Issued",
        "Taxable amount": "93.33",
        "Sales tax": "7.70",
        Total: "147.70",
      },
      { Invoice: "INV-0002", Status: "Void", Total: "200.00", Balance: "0.00" },
    ]);
    expect(summaryText).toContain("1 invoice issued for $147.70, plus 1 marked Void");
  });
});

describe("deductions", () => {
  test("each half of 2026 has its own mileage rate", async () => {
    const services = await createTestServices();
    for (const date of ["2026-01-01", "2026-03-01", "2026-06-30"]) {
      await createTestTrip(services, { date, miles: 2_000 });
    }
    for (const date of ["2026-07-01", "2026-08-01", "2026-09-01", "2026-12-31"]) {
      await createTestTrip(services, { date, miles: 1_625 });
    }

    const { summaryText, trips } = await exportTestYear(services, 2026);

    expect(summaryText).toContain("Jan 1 – Jun 30 3 6,000.0 mi $0.725 $4,350.00");
    expect(summaryText).toContain("Jul 1 – Dec 31 4 6,500.0 mi $0.76 $4,940.00");
    expect(summaryText).toContain("Mileage deduction 7 12,500.0 mi $9,290.00");
    expect(trips.slice(2, 4).map((trip) => trip["Rate per mile"])).toEqual(["0.725", "0.76"]);
  });

  test("fuel is deducted only until the year has a mileage deduction", async () => {
    const services = await createTestServices();
    await createTestExpense(services, { category: "fuel", amountCents: 6_000 });
    await createTestExpense(services, { category: "parking", amountCents: 500 });
    await createTestExpense(services, { category: "meals", amountCents: 2_451 });
    await createTestTrip(services, { miles: 12 });

    const unrated = await exportTestYear(services, 2027);
    await mileageRateApi.setYearRates(services, { year: 2027, ratePerMile: 0.7 });
    const rated = await exportTestYear(services, 2027);

    expect(unrated.summaryText).toContain("No mileage rate was entered for 2027");
    expect(unrated.summaryText).toContain("Line 9 −$65.00");
    expect(unrated.trips).toMatchObject([{ "Rate per mile": "No rate", Deduction: "" }]);
    expect(rated.summaryText).not.toContain("Needs attention");
    expect(rated.summaryText).toContain("Line 9 −$13.40");
    expect(rated.summaryText).toContain("Meals Line 24b $24.51 $12.26");
    expect(rated.summaryText).toContain("Fuel and vehicle upkeep $60.00 Not added");
    expect(rated.expenses).toContainEqual(
      expect.objectContaining({ Amount: "60.00", "Deductible amount": "0.00" }),
    );
  });
});

test("outside the US, nothing names Schedule C and the tax has its local name", async () => {
  const profile = { countryCode: "GB", stateCode: null, currency: "GBP" };
  const services = await createTestServices({ profile });
  await mileageRateApi.setYearRates(services, { year: 2027, ratePerMile: 0.45 });
  await createTestTrip(services);
  await createTestExpense(services, { category: "other" });
  await recordTestPayment(services, await createTestInvoice(services, { taxPct: 20 }), 24_000);

  const { summaryText, expenses, payments } = await exportTestYear(services, 2027);

  expect(summaryText).not.toMatch(/Schedule C|line \d|Part V|IRS|Sales tax/i);
  expect(summaryText).toContain("VAT collected −£40.00 Gross receipts £200.00");
  expect(summaryText).toContain("Profit or loss before tax £152.10");
  expect(expenses[0]).not.toHaveProperty("Schedule C line");
  expect(payments[0].VAT).toBe("40.00");
});

test("user text keeps its accents and punctuation, and never starts a formula", async () => {
  const services = await createTestServices();
  const clientName = '<b>A&B</b> "Café" / 100%';
  const clientId = await createTestClient(services, { name: clientName });
  const invoiceId = await createIssuedTestInvoice(services, { clientId });
  await recordTestPayment(services, invoiceId, 100, { note: "+1\n=2" });
  await createTestExpense(services, { vendor: "=SUM(A1)" });
  await createTestTrip(services, { origin: "@Home", destination: "-Dock\nPier 4", purpose: "=1" });

  const { files, invoices, payments, expenses, trips } = await exportTestYear(services, 2027);

  expect([...files["invoices.csv"].subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(invoices[0].Client).toBe(clientName);
  expect(payments[0].Note).toBe("'+1 =2");
  expect(expenses[0].Vendor).toBe("'=SUM(A1)");
  expect(trips).toMatchObject([{ From: "'@Home", To: "'-Dock, Pier 4", Purpose: "'=1" }]);
});

describe("tax years", () => {
  test.each([
    ["2027-01-07", "2026-05-01", 2026],
    ["2027-04-30", "2026-05-01", 2026],
    ["2027-05-01", "2026-05-01", 2027],
    ["2027-01-07", "2027-01-02", 2027],
  ])("on %s, with a record of %s, the default is %i", async (today, date, expectedYear) => {
    const services = await createTestServices();
    services.clock.setNow(toInstant(today));
    await createTestExpense(services, { date });
    expect((await taxExportApi.getSummary(services)).year).toBe(expectedYear);
  });

  test("the choices are this year, last year and every year with a record", async () => {
    const services = await createTestServices();
    await createTestTrip(services, { date: "2020-12-31" });
    await createTestExpense(services, { date: "2028-01-01" });
    services.clock.setNow(toInstant("2022-06-01"));
    const invoiceId = await createIssuedTestInvoice(services);
    services.clock.setNow(toInstant("2027-06-01"));
    await recordTestPayment(services, invoiceId, 100, { paidDate: "2023-01-01" });

    const { years } = await taxExportApi.getSummary(services);

    expect(years).toEqual([2028, 2027, 2026, 2023, 2022, 2020]);
  });

  test.each([undefined, "last", 2026.5, 10_000])("the year %p is rejected", async (year) => {
    await expect(
      taxExportApi.createArchive(await createTestServices(), year),
    ).rejects.toMatchObject({
      userMessage: "Pick a tax year.",
    });
  });
});
