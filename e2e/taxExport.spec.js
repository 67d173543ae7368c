import { TEST_EXPENSE } from "../dev/testing/expenseFixtures.js";
import { createPhotoBytes } from "../dev/testing/imageFixtures.js";
import { buildPaymentInput, createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { readTaxArchive } from "../dev/testing/taxExportFixtures.js";
import { TEST_TRIP } from "../dev/testing/tripFixtures.js";
import readPdf from "./support/readPdf.js";
import { expect, test } from "./support/test.js";

const openTaxExport = async (app) => {
  await app.openTab("Insights");
  await app.tap("Taxes");
};

const captureArchive = async (app, buttonName) => {
  const { bytes, ...file } = await app.captureSharedFile(() => app.tap(buttonName));
  await app.tap("Yes, it's saved");
  await expect.poll(() => app.callService("fileStore.getFileSize", file.uri)).toBeNull();
  const archive = await readTaxArchive(bytes);
  return { ...file, ...archive, summaryText: (await readPdf(archive.files["summary.pdf"])).text };
};

const createExpenseWithReceipt = async (app, overrides) => {
  const bytes = await createPhotoBytes({ width: 300, height: 400, seed: 1 });
  const uri = await app.writeCacheFile("receipt.jpg", bytes);
  const id = await app.callApi("expenseApi.createExpense", {
    ...TEST_EXPENSE,
    receipts: [{ uri }],
    ...overrides,
  });
  const { receipts } = await app.callApi("expenseApi.getExpense", id);
  return app.callService("mediaStore.getUri", receipts[0].fileName);
};

test("acceptance 10: the 2024 ZIP holds summary.pdf and four CSVs with a row per record", async ({
  app,
}) => {
  await app.launch({ time: "2024-03-14T10:00" });
  const invoiceId = await createIssuedAppInvoice(app, { taxPct: 8 });
  await createIssuedAppInvoice(app);
  await app.setTime("2027-01-07T09:00");
  await createIssuedAppInvoice(app);
  for (const date of ["2024-03-14", "2024-08-01", "2024-12-31", "2025-01-01"]) {
    const payment = buildPaymentInput(5_400, { paidDate: date });
    await app.callApi("paymentApi.recordPayment", invoiceId, payment);
    await app.callApi("tripApi.createTrip", { ...TEST_TRIP, date });
    await app.callApi("expenseApi.createExpense", { ...TEST_EXPENSE, date });
  }
  const receiptUri = await createExpenseWithReceipt(app, {
    date: "2024-01-01",
    vendor: "Café Élan",
    category: "meals",
  });

  await app.openTab("More");
  await app.tap("Taxes");
  await app.tap("Earlier…", "radio");
  await app.tap("2024", "radio");
  await expect(app.getText("2 invoices, 3 payments, 4 expenses, 3 trips")).toBeVisible();
  await expect(app.getText("$150.00")).toBeVisible();
  const { name, mimeType, files, summaryText, ...tables } = await captureArchive(
    app,
    "Export 2024",
  );

  const receiptName = "receipts/2024-01-01 001 Café Élan.jpg";
  expect([name, mimeType]).toEqual([
    "Tax export 2024 Bright Line Exterior Care.zip",
    "application/zip",
  ]);
  expect(Object.keys(files)).toEqual([
    "summary.pdf",
    "invoices.csv",
    "payments.csv",
    "expenses.csv",
    "trips.csv",
    receiptName,
  ]);
  expect(tables.invoices).toHaveLength(2);
  expect(tables.payments).toHaveLength(3);
  expect(tables.expenses).toHaveLength(4);
  expect(tables.trips).toHaveLength(3);
  expect(tables.expenses[0]).toMatchObject({ Vendor: "Café Élan", "Receipt file": receiptName });
  expect(files[receiptName]).toEqual(await app.readFile(receiptUri));
  expect(summaryText).toContain("Gross receipts Line 1 $150.00");
  expect(summaryText).toContain("Supplies Line 22 $127.50 $127.50 Meals Line 24b $42.50 $21.25");
  expect(summaryText).toContain("Jan 1 – Dec 31 3 36.0 mi $0.67 $24.12");
});

test("a payment entered on December 31 at 11:30 PM is in the year that January offers", async ({
  app,
}) => {
  await app.launch({ time: "2026-12-31T23:30" });
  await createIssuedAppInvoice(app, { taxPct: 8 });
  await app.openTab("Money");
  await app.tap(/INV-0001/);
  await app.tap("Record payment");
  await app.tap("Save payment");
  await app.tap("Back");
  await app.setTime("2027-01-07T09:00");

  await app.openTab("Insights");
  await expect(app.getByRole("img", "December 2026: $200.00")).toBeVisible();
  await app.tap(/^Taxes What/);
  const { payments, summaryText } = await captureArchive(app, "Export 2026");

  expect(payments).toMatchObject([{ Date: "2026-12-31", "Gross receipts": "200.00" }]);
  expect(summaryText).toContain("Oct – Dec $216.00 $200.00 $16.00");
});

test("a year with no mileage rate warns before the export, and takes the rate there", async ({
  app,
}) => {
  await app.launch();
  await app.callApi("tripApi.createTrip", TEST_TRIP);
  await openTaxExport(app);
  await app.tap("Export 2027");
  const unrated = await captureArchive(app, "Export without it");
  expect(unrated.summaryText).toContain("No mileage rate was entered for 2027");

  await app.tap("Export 2027");
  await app.page.getByRole("dialog").getByRole("button", { name: "Enter rate" }).click();
  await app.fill("Rate per mile", "0.70");
  await app.tap("Save rate");
  await app.tap("Change 2027");
  await expect(app.getText("No rate for 2027 yet")).toBeHidden();

  const rated = await captureArchive(app, "Export 2027");
  expect(rated.trips).toMatchObject([{ "Rate per mile": "0.70", Deduction: "8.40" }]);
});

test("a missing receipt is reported before the ZIP is shared", async ({ app }) => {
  await app.launch();
  await app.callService("fileStore.deleteFile", await createExpenseWithReceipt(app));
  await openTaxExport(app);

  await app.tap("Export 2027");
  await app.getText("1 receipt file couldn't be found").waitFor();
  const { expenses } = await captureArchive(app, "Continue");

  expect(expenses).toMatchObject([{ Amount: "42.50", Note: "A receipt file is missing." }]);
});

test("Cancel stops an export and shares nothing", async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => {
    window.doneslip.deviceServices.pdfPrinter.printToFile = () => new Promise(() => {});
  });
  await openTaxExport(app);

  await app.tap("Export 2027");
  await expect(app.getText("Exporting 2027")).toBeVisible();
  await app.tap("Cancel");

  await expect(app.getButton("Export 2027")).toBeEnabled();
  expect(await app.callService("shareSheet.listSharedFiles")).toEqual([]);
});
