import { TEST_EXPENSE } from "../dev/testing/expenseFixtures.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { createPhotoUpload, writeGeneratedPhoto } from "./support/photoFixtures.js";
import { expect, test } from "./support/test.js";

const openExpenseList = async (app) => {
  await app.openTab("Money");
  await app.tap("Expenses", "tab");
};

const listMediaFiles = async (app) =>
  app.callService("fileStore.listDirectory", await app.callService("mediaStore.getUri", ""));

test("an expense keeps its job and receipt until the receipt is removed", async ({ app }) => {
  await app.launch();
  const jobId = await createAppJob(app);
  await openExpenseList(app);
  await app.tap("Add expense");
  await app.fill("Amount", "24.51");
  await app.fill("Vendor", "Elm Street Cafe");
  await app.selectOption("Category", /^Meals.*line 24b/);
  await expect(app.getField("Deductible")).toHaveValue("50");
  await expect(app.getText("$12.26")).toBeVisible();
  await app.selectOption("Job", /Driveway wash/);
  await app.tap("Add photo or PDF");
  await app.chooseFiles(await createPhotoUpload(), () => app.tap("Take photo"));
  await expect(app.getButton("View receipt")).toBeVisible();
  await app.tap("Save expense");

  await app.tap(/^Elm Street Cafe.*Receipt/);
  expect(await app.queryRows("SELECT jobId, deductibleCents FROM expenses")).toEqual([
    { jobId, deductibleCents: 1_226 },
  ]);
  expect(await listMediaFiles(app)).toHaveLength(1);
  await app.tap("View receipt");
  await expect(app.getByRole("img", "Receipt photo")).toBeVisible();
  await app.tap("Close");
  await app.tap("Remove receipt");
  await app.tap("Save expense");
  await expect(app.getButton(/^Elm Street Cafe/)).not.toContainText("Receipt");
  await expect.poll(() => listMediaFiles(app)).toEqual([]);
});

test("a file that is not an image is rejected at the receipt, and the form keeps its values", async ({
  app,
}) => {
  await app.launch();
  await openExpenseList(app);
  await app.tap("Add expense");
  await app.fill("Amount", "10");
  await app.tap("Add photo or PDF");
  const textFile = { name: "receipt.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") };
  await app.chooseFiles(textFile, () => app.tap("Choose from library"));
  await expect(app.getButton("View receipt")).toBeVisible();
  await app.tap("Save expense");
  await expect(app.page.getByRole("alert")).toContainText("isn't an image");

  await app.tap("Remove receipt");
  await app.tap("Add photo or PDF");
  await app.chooseFiles(await createPhotoUpload(), () => app.tap("Choose from library"));
  await expect(app.page.getByRole("alert")).toBeHidden();
  await app.tap("Save expense");
  await expect(app.getButton(/^Supplies.*\$10\.00 Receipt/)).toBeVisible();
});

test("a form that Android destroyed behind the camera returns with its values and receipt", async ({
  app,
  page,
}) => {
  await app.launch();
  for (const values of [
    { vendor: "elm cafe", date: "2027-01-02" },
    { vendor: "Elm Cafe", date: "2027-01-03", category: "meals" },
    { vendor: null },
  ]) {
    await app.callApi("expenseApi.createExpense", { ...TEST_EXPENSE, ...values });
  }
  await openExpenseList(app);
  await app.tap("Add expense");
  await app.fill("Amount", "38.20");
  await expect(page.getByRole("radio")).toHaveText(["Elm Cafe"]);
  await app.tap("Elm Cafe", "radio");
  await app.tap("Add photo or PDF");
  await Promise.all([page.waitForEvent("filechooser"), app.tap("Take photo")]);
  const uri = await writeGeneratedPhoto(app);
  await app.callService("deviceState.updateState", { pendingPickerAssets: [{ uri, exif: null }] });

  await app.reload();
  await expect(app.getField("Amount")).toHaveValue("38.20");
  await app.tap("Back");
  await app.tap("Keep editing");
  await app.tap("Save expense");
  await openExpenseList(app);
  await expect(app.getButton(/^Elm Cafe.*Meals.*50%.*\$38\.20 Receipt/)).toBeVisible();
});

test("the list totals each month and year, and follows a deletion", async ({ app }) => {
  await app.launch();
  for (const [date, amountCents] of [
    ["2027-01-02", 1_000],
    ["2026-12-31", 2_000],
    ["2026-12-01", 300],
    ["2025-06-01", 40],
  ]) {
    await app.callApi("expenseApi.createExpense", { ...TEST_EXPENSE, date, amountCents });
  }
  await openExpenseList(app);
  await expect(app.getText("$23.00")).toBeVisible();
  await app.tap("2025", "radio");
  await expect(app.getText("Spent in 2025")).toBeVisible();
  await expect(app.getButton(/^Harbor Hardware/)).toHaveCount(1);

  await app.tap(/^Harbor Hardware/);
  await app.tap("Delete expense");
  await app.tap("Delete");
  await expect(app.getText("Spent in 2027")).toBeVisible();
  await expect(app.getButton(/^Harbor Hardware/)).toHaveCount(3);
});
