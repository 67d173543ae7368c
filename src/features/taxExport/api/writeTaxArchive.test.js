import { readdirSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { createSmallPhoto } from "../../../../dev/testing/businessFixtures.js";
import { printTestDocument } from "../../../../dev/testing/documentFixtures.js";
import { createTestExpense } from "../../../../dev/testing/expenseFixtures.js";
import { writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import { createIssuedTestInvoice } from "../../../../dev/testing/invoiceFixtures.js";
import { exportTestYear, readTaxArchive } from "../../../../dev/testing/taxExportFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import expenseApi from "../../expenses/api/expenseApi.js";
import { importReceiptPdf } from "../../expenses/api/receiptFiles.js";
import taxExportApi from "./taxExportApi.js";

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** The expense's amount is `seed` dollars. */
const createExpenseWithReceipt = async (seed, overrides) => {
  const receipts = [{ uri: await createSmallPhoto(services, seed) }];
  const id = await createTestExpense(services, {
    amountCents: seed * 100,
    receipts,
    ...overrides,
  });
  const uri = services.mediaStore.getUri(
    (await expenseApi.getExpense(services, id)).receipts[0].fileName,
  );
  return { id, uri, bytes: Buffer.from(await services.fileStore.readBytes(uri)) };
};

const listOutputFiles = () =>
  readdirSync(fileURLToPath(services.fileStore.cacheDirectoryUri), { recursive: true }).filter(
    (name) => /\.(zip|pdf)$/.test(name),
  );

test("a year with no records has the summary and four CSV files with only a header", async () => {
  const { files, uri } = await exportTestYear(services, 2024);

  expect(decodeURIComponent(uri)).toMatch(/\/Tax export 2024 Bright Line Exterior Care\.zip$/);
  expect(Object.keys(files).join()).toBe(
    "summary.pdf,invoices.csv,payments.csv,expenses.csv,trips.csv",
  );
  expect(files["trips.csv"].toString()).toMatch(/^\ufeffDate,From,To,.*\r\n$/);
  expect(listOutputFiles()).toHaveLength(1);
});

test("expenses.csv names each receipt, uniquely also on a case-insensitive disk", async () => {
  const vendors = ["Café / Bar: A", "CAFÉ / BAR: A", null, "東".repeat(200), "東".repeat(200)];
  const expectedBytesByAmount = {};
  for (const [index, vendor] of vendors.entries()) {
    const { bytes } = await createExpenseWithReceipt(index + 1, { vendor });
    expectedBytesByAmount[`${index + 1}.00`] = bytes;
  }

  const { files, expenses } = await exportTestYear(services, 2027);

  const names = expenses.map((expense) => expense["Receipt file"]);
  expect(names[0]).toBe("receipts/2027-01-07 001 Café Bar A.jpg");
  expect(names[2]).toBe("receipts/2027-01-07 003 Supplies.jpg");
  expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(vendors.length);
  for (const expense of expenses) {
    expect(files[expense["Receipt file"]]).toEqual(expectedBytesByAmount[expense.Amount]);
  }
});

test("every photo and PDF of an expense is exported, in order", async () => {
  const pdfBytes = Buffer.from("%PDF-1.7 policy");
  const receipts = [
    { uri: await createSmallPhoto(services, 1) },
    { uri: await importReceiptPdf(services, await writePickedFile(services, pdfBytes)) },
  ];
  await createTestExpense(services, { receipts });

  const { files, expenses, summaryText } = await exportTestYear(services, 2027);

  const names = expenses[0]["Receipt file"].split(" | ");
  expect(names).toEqual([
    "receipts/2027-01-07 001-1 Harbor Hardware.jpg",
    "receipts/2027-01-07 001-2 Harbor Hardware.pdf",
  ]);
  expect(Object.keys(files).slice(5)).toEqual(names);
  expect(files[names[1]]).toEqual(pdfBytes);
  expect(summaryText).toContain("1 expense, with 2 files in the receipts folder");
});

test("a missing receipt is reported, and its expense still counts", async () => {
  await services.fileStore.deleteFile((await createExpenseWithReceipt(1)).uri);
  await createExpenseWithReceipt(2);

  const { files, expenses, summaryText, missingReceiptCount } = await exportTestYear(
    services,
    2027,
  );

  expect(missingReceiptCount).toBe(1);
  expect(expenses[0]).toMatchObject({ "Receipt file": "", Note: "A receipt file is missing." });
  expect(Object.keys(files).slice(5)).toEqual([expenses[1]["Receipt file"]]);
  expect(summaryText).toContain("1 receipt file could not be found");
  expect(summaryText).toContain("Supplies Line 22 $3.00 $3.00");
});

test("an expense deleted during the export stays in it, with its receipt", async () => {
  const { id, bytes } = await createExpenseWithReceipt(1);
  let cleanupPromise;
  const onProgress = async () => {
    await expenseApi.deleteExpense(services, id);
    cleanupPromise ??= services.mediaStore.deleteUnreferencedFiles();
  };

  const { uri } = await taxExportApi.createArchive(services, 2027, { onProgress });
  await cleanupPromise;

  const { files, expenses } = await readTaxArchive(await services.fileStore.readBytes(uri));
  expect(files[expenses[0]["Receipt file"]]).toEqual(bytes);
});

test("progress rises to 1, and cancelling at any step leaves no file", async () => {
  await createExpenseWithReceipt(1);
  const fractions = [];
  const { uri } = await taxExportApi.createArchive(services, 2027, {
    onProgress: (fraction) => fractions.push(fraction),
  });
  await services.fileStore.deleteFile(uri);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);

  for (const abortIndex of fractions.keys()) {
    const controller = new AbortController();
    let stepIndex = 0;
    const onProgress = () => stepIndex++ === abortIndex && controller.abort();
    await expect(
      taxExportApi.createArchive(services, 2027, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: "ABORTED" });
    expect(listOutputFiles()).toEqual([]);
  }
});

test("it rejects before writing when the phone is low on space", async () => {
  await createExpenseWithReceipt(1);
  jest.spyOn(services.fileStore, "getFreeBytes").mockResolvedValue(20_000_000);

  await expect(taxExportApi.createArchive(services, 2027)).rejects.toMatchObject({
    userMessage: expect.stringContaining("This export needs 21 MB"),
  });
  expect(listOutputFiles()).toEqual([]);
});

test("it works with the free PDF quota used up, and only records the export", async () => {
  const invoiceId = await createIssuedTestInvoice(services);
  for (let index = 0; index < 5; index++) await printTestDocument(services, "invoice", invoiceId);
  const expectedTables = await readAllTables(services);

  expect((await exportTestYear(services, 2027)).invoices).toHaveLength(1);
  const taxExports = [expect.objectContaining({ year: 2027 })];
  expect(await readAllTables(services)).toEqual({ ...expectedTables, taxExports });
});
