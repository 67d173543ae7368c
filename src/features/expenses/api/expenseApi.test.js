import sharp from "sharp";
import { createTestExpense, TEST_EXPENSE } from "../../../../dev/testing/expenseFixtures.js";
import { createPhotoFile, writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices, listMediaFiles } from "../../../../dev/testing/testServices.js";
import { createTestTrip } from "../../../../dev/testing/tripFixtures.js";
import insightApi from "../../insights/api/insightApi.js";
import searchApi from "../../search/api/searchApi.js";
import mileageRateApi from "../../trips/api/mileageRateApi.js";
import expenseApi from "./expenseApi.js";
import { importReceiptPdf } from "./receiptFiles.js";

test.each([
  [{ amountCents: "42.50" }, 100, 4_250],
  [{ amountCents: 1_235, category: "meals" }, 50, 618],
  [{ amountCents: 1_235, category: "meals", deductiblePct: 100 }, 100, 1_235],
  [{ amountCents: 8_999, deductiblePct: "35%" }, 35, 3_150],
  [{ deductiblePct: 0 }, 0, 0],
])(
  "%j deducts %d percent, which is %d cents",
  async (overrides, deductiblePct, deductibleCents) => {
    const services = await createTestServices();
    const id = await createTestExpense(services, overrides);
    expect(await expenseApi.getExpense(services, id)).toMatchObject({
      deductiblePct,
      deductibleCents,
    });
  },
);

test.each([
  [{ amountCents: 0 }, "Enter an amount above zero."],
  [{ amountCents: "10,000,000" }, "The limit is 9,999,999.99."],
  [{ deductiblePct: 101 }, "The limit is 100."],
  [{ deductiblePct: "33.3" }, "Enter a whole number."],
  [{ category: "constructor" }, "Pick a category."],
  [{ vendor: "x".repeat(201) }, "The limit is 200 characters."],
  [{ jobId: "missing" }, "This job no longer exists."],
])("rejects invalid input %# and stores no receipt", async (overrides, userMessage) => {
  const services = await createTestServices();
  const receipts = [{ uri: await createPhotoFile(services, { width: 40, height: 60 }) }];
  await expect(createTestExpense(services, { ...overrides, receipts })).rejects.toMatchObject({
    userMessage,
  });
  expect(await expenseApi.listExpenses(services, { limit: 1 })).toEqual([]);
  expect(await listMediaFiles(services)).toEqual([]);
});

test.each([
  { width: 300, height: 400 },
  { width: 1080, height: 12_000 },
])("stores a receipt of %j upright, at its size and without EXIF data", async (size) => {
  const services = await createTestServices();
  const uri = await createPhotoFile(services, { ...size, orientation: 6, hasGps: true });
  await createTestExpense(services, { receipts: [{ uri }] });

  const [receiptFile] = await listMediaFiles(services);
  const bytes = await services.fileStore.readBytes(services.mediaStore.getUri(receiptFile));
  const { width, height, exif } = await sharp(bytes).metadata();
  expect({ width, height, exif }).toEqual(size);
});

test("the media directory holds exactly the current receipts after each change", async () => {
  const services = await createTestServices();
  const id = await createTestExpense(services);
  const updateReceipts = async (changes) => {
    await expenseApi.updateExpense(services, id, { ...TEST_EXPENSE, ...changes });
    const { receipts } = await expenseApi.getExpense(services, id);
    expect(await listMediaFiles(services)).toEqual(receipts.map(({ fileName }) => fileName).sort());
    return receipts;
  };
  const pickPhoto = async () => ({
    uri: await createPhotoFile(services, { width: 40, height: 60 }),
  });

  const [first, second] = await updateReceipts({
    receipts: [await pickPhoto(), await pickPhoto()],
  });
  expect(await updateReceipts({ vendor: "Another vendor" })).toEqual([first, second]);
  const [third, kept] = await updateReceipts({ receipts: [await pickPhoto(), second] });
  expect(third).not.toEqual(first);
  expect(kept).toEqual(second);
  expect(await updateReceipts({ receipts: [] })).toEqual([]);
  expect(await updateReceipts({ receipts: [await pickPhoto()] })).toHaveLength(1);

  await expenseApi.deleteExpense(services, id);
  expect(await listMediaFiles(services)).toEqual([]);
});

test("a damaged replacement is rejected at its field and changes nothing", async () => {
  const services = await createTestServices();
  const id = await createTestExpense(services, {
    receipts: [{ uri: await createPhotoFile(services) }],
  });
  const expense = await expenseApi.getExpense(services, id);
  const receipts = [{ uri: await writePickedFile(services, Uint8Array.of(1, 2, 3)) }];

  await expect(
    expenseApi.updateExpense(services, id, { ...TEST_EXPENSE, amountCents: 1, receipts }),
  ).rejects.toMatchObject({ code: "INVALID_IMAGE", field: "receipts" });
  expect(await expenseApi.getExpense(services, id)).toEqual(expense);
  expect(await listMediaFiles(services)).toEqual([expense.receipts[0].fileName]);
});

test("a picked PDF is copied and never deleted, and another file is rejected", async () => {
  const services = await createTestServices();
  const pickedUri = await writePickedFile(services, Buffer.from("%PDF-1.7"));
  await createTestExpense(services, {
    receipts: [{ uri: await importReceiptPdf(services, pickedUri) }],
  });
  expect(await listMediaFiles(services)).toEqual([expect.stringMatching(/\.pdf$/)]);
  expect(await services.fileStore.getFileSize(pickedUri)).toBe(8);

  for (const text of ["", "<html>"]) {
    await expect(
      importReceiptPdf(services, await writePickedFile(services, Buffer.from(text))),
    ).rejects.toMatchObject({ userMessage: "That file is damaged or isn't a PDF." });
  }
});

test("fuel is added to no total once its year has a mileage deduction", async () => {
  const services = await createTestServices();
  const jobId = await createTestJob(services);
  const fuel = { ...TEST_EXPENSE, category: "fuel", amountCents: 6_000 };
  await createTestExpense(services, { ...fuel, jobId });
  await createTestExpense(services, { ...fuel, date: "2026-05-01" });
  await createTestExpense(services, { jobId, category: "parking", amountCents: 500 });
  await createTestTrip(services, { jobId, miles: 12 });
  expect((await expenseApi.getJobCosts(services, jobId)).costCents).toBe(6_500);
  expect(await expenseApi.getIsCovered(services, fuel)).toBe(false);

  await mileageRateApi.setYearRates(services, { year: 2027, ratePerMile: 0.7 });

  expect(await expenseApi.getIsCovered(services, fuel)).toBe(true);
  expect((await expenseApi.getJobCosts(services, jobId)).costCents).toBe(1_340);
  expect(await insightApi.listJobProfits(services, { limit: 1 })).toMatchObject([
    { profitCents: -1_340 },
  ]);
  expect(await expenseApi.getYearSummary(services, null)).toMatchObject({
    amountCents: 6_500,
    coveredCents: 6_000,
  });
});

test.each([
  ["harbor", [4_250]],
  ["cafe elan", [1_899]],
  ["meals", [1_899]],
  ["parking and tolls", [1_800]],
  ["$42.50", [4_250]],
  ["18", [1_899, 1_800]],
  ["harbor meals", []],
])("a search for %s finds the expenses of %j cents", async (query, expectedAmounts) => {
  const services = await createTestServices();
  await createTestExpense(services);
  await createTestExpense(services, { vendor: "Café Élan", category: "meals", amountCents: 1_899 });
  await createTestExpense(services, {
    vendor: null,
    category: "parking",
    amountCents: 1_800,
    date: "2026-01-01",
  });
  const expenses = await searchApi.listMatches(services, { type: "expenses", query, limit: 5 });
  expect(expenses.map(({ amountCents }) => amountCents)).toEqual(expectedAmounts);
});

test("sums expenses by month and by year", async () => {
  const services = await createTestServices();
  for (const date of ["2026-11-30", "2026-12-01", "2026-12-31", "2027-01-01"]) {
    await createTestExpense(services, { date, amountCents: 100 });
  }
  const expenses = await expenseApi.listExpenses(services, { year: 2026, limit: 10 });
  expect(expenses.map(({ monthTotals }) => monthTotals.amountCents)).toEqual([200, 200, 100]);
  expect(await expenseApi.getYearSummary(services, 2026)).toMatchObject({
    amountCents: 300,
    expenseCount: 3,
    receiptCount: 0,
  });
});
