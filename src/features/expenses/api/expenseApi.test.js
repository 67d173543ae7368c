import sharp from "sharp";
import { createTestExpense, TEST_EXPENSE } from "../../../../dev/testing/expenseFixtures.js";
import { createPhotoFile, writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import { createTestServices, listMediaFiles } from "../../../../dev/testing/testServices.js";
import expenseApi from "./expenseApi.js";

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
  const receiptUri = await createPhotoFile(services, { width: 40, height: 60 });
  await expect(createTestExpense(services, { ...overrides, receiptUri })).rejects.toMatchObject({
    userMessage,
  });
  expect(await expenseApi.listExpenses(services, { limit: 1 })).toEqual([]);
  expect(await listMediaFiles(services)).toEqual([]);
});

test("stores a receipt upright and without EXIF data", async () => {
  const services = await createTestServices();
  const size = { width: 300, height: 400 };
  const receiptUri = await createPhotoFile(services, { ...size, orientation: 6, hasGps: true });
  await createTestExpense(services, { receiptUri });

  const [receiptFile] = await listMediaFiles(services);
  const bytes = await services.fileStore.readBytes(services.mediaStore.getUri(receiptFile));
  const { width, height, exif } = await sharp(bytes).metadata();
  expect({ width, height, exif }).toEqual(size);
});

test("the media directory holds exactly the current receipt after each change", async () => {
  const services = await createTestServices();
  const id = await createTestExpense(services);
  const updateReceipt = async (changes) => {
    await expenseApi.updateExpense(services, id, { ...TEST_EXPENSE, ...changes });
    const { receiptFile } = await expenseApi.getExpense(services, id);
    expect(await listMediaFiles(services)).toEqual(receiptFile ? [receiptFile] : []);
    return receiptFile;
  };
  const replaceReceipt = async (changes) =>
    updateReceipt({ receiptUri: await createPhotoFile(services), ...changes });

  const firstFile = await replaceReceipt();
  expect(await updateReceipt({ vendor: "Another vendor" })).toBe(firstFile);
  expect(await replaceReceipt()).not.toBe(firstFile);
  expect(await updateReceipt({ isReceiptRemoved: true })).toBeNull();
  expect(await replaceReceipt({ isReceiptRemoved: true })).not.toBeNull();

  await expenseApi.deleteExpense(services, id);
  expect(await listMediaFiles(services)).toEqual([]);
});

test("a damaged replacement is rejected at its field and changes nothing", async () => {
  const services = await createTestServices();
  const id = await createTestExpense(services, { receiptUri: await createPhotoFile(services) });
  const expense = await expenseApi.getExpense(services, id);
  const receiptUri = await writePickedFile(services, Uint8Array.of(1, 2, 3));

  await expect(
    expenseApi.updateExpense(services, id, { ...TEST_EXPENSE, amountCents: 1, receiptUri }),
  ).rejects.toMatchObject({ code: "INVALID_IMAGE", field: "receiptUri" });
  expect(await expenseApi.getExpense(services, id)).toEqual(expense);
  expect(await listMediaFiles(services)).toEqual([expense.receiptFile]);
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
