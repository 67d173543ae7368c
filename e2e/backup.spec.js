import { readZipFile } from "../dev/node/readZipFile.js";
import { createPhotoBytes } from "../dev/testing/imageFixtures.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { listBackupTables } from "../src/features/backup/api/tablePages.js";
import { expect, test } from "./support/test.js";

const RECORDED_BACKUP_PATH = "dev/testing/formats/v1/backup.zip";

const readBusinessData = async (app) => {
  const data = { media: {} };
  for (const table of await listBackupTables({ getAll: (sql) => app.queryRows(sql) }))
    data[table] = await app.queryRows(`SELECT * FROM ${table}`);
  for (const { fileName } of await app.queryRows("SELECT fileName FROM referencedMediaFiles")) {
    data.media[`media/${fileName}`] = await app.readFile(
      await app.callService("mediaStore.getUri", fileName),
    );
  }
  return data;
};

const openBackupScreen = async (app) => {
  await app.openTab("More");
  await app.tap(/^Backup and restore/);
};

const chooseBackup = (app, file) => app.chooseFiles(file, () => app.tap(/^Restore from a backup/));
const toZipFile = (buffer) => ({ name: "backup.zip", mimeType: "application/zip", buffer });

test("acceptance 11: back up, delete all data and restore returns every row and file", async ({
  app,
}) => {
  await app.launch({ profile: null, time: "2027-01-07T17:00" });
  await chooseBackup(app, RECORDED_BACKUP_PATH);
  await app.tap("Restore");
  await openBackupScreen(app);
  const [{ jobId }] = await app.queryRows("SELECT jobId FROM photos");
  const uri = await app.writeCacheFile(
    "camera.jpg",
    await createPhotoBytes({ width: 3000, height: 2000 }),
  );
  await app.callApi("photoApi.addPhoto", { jobId, role: "extra", uri });
  const expectedData = await readBusinessData(app);

  const backup = await app.captureSharedFile(() => app.tap("Back up now"));
  await app.tap("Yes, it's saved");
  await expect(app.getText("January 7, 2027")).toBeVisible();
  const { "data.json": dataFile, ...mediaFiles } = await readZipFile(backup.bytes);
  expect(backup.name).toBe("Doneslip backup 2027-01-07.zip");
  expect(JSON.parse(dataFile).schemaVersion).toBeGreaterThanOrEqual(1);
  expect(mediaFiles).toEqual(expectedData.media);

  await app.tap("Delete all data");
  await app.tap("Delete everything");
  await expect(app.getField("Business name")).toBeVisible();
  expect(await readBusinessData(app)).toMatchObject({ clients: [], photos: [], invoices: [] });

  await chooseBackup(app, toZipFile(backup.bytes));
  await expect(
    app.getText(/1 client, 5 jobs, 3 photos.*next invoice will be INV-0002/s),
  ).toBeVisible();
  await app.tap("Restore");
  await expect(app.getText("Backup restored")).toBeVisible();
  await app.reload();
  expect(await readBusinessData(app)).toEqual(expectedData);
});

test("a truncated backup is rejected, and an intact one replaces the data", async ({ app }) => {
  await app.launch();
  await openBackupScreen(app);
  const { bytes } = await app.captureSharedFile(() => app.tap("Back up now"));
  await app.tap("Not yet");
  await expect(app.getText("None yet")).toBeVisible();
  await createAppJob(app);

  await chooseBackup(app, toZipFile(bytes.subarray(0, 500)));
  await expect(app.getText(/This backup is incomplete/)).toBeVisible();
  await app.tap("OK");
  expect(await app.queryRows("SELECT id FROM jobs")).toHaveLength(1);

  await chooseBackup(app, toZipFile(bytes));
  await expect(
    app.getText(/replaces everything now on this phone \(1 client, 1 job\).*gone for good/s),
  ).toBeVisible();
  await app.tap("Replace and restore");
  await expect(app.getText("No jobs today")).toBeVisible();
});

test("a full phone backs up its records alone, and a cancelled restore says so", async ({
  app,
  page,
}) => {
  await app.launch();
  await openBackupScreen(app);
  await page.evaluate(() => {
    const freeByteCounts = [1e9, 1e6];
    window.doneslip.deviceServices.fileStore.getFreeBytes = async () =>
      freeByteCounts.shift() ?? 1e9;
  });
  await app.tap("Back up now");
  const { bytes } = await app.captureSharedFile(() => app.tap("Back up records only"));
  await app.tap("Yes, it's saved");
  await expect(app.getText(/^Records only, without photos/)).toBeVisible();

  await createAppJob(app);
  await chooseBackup(app, toZipFile(bytes));
  await expect(app.getText(/It holds no photos/)).toBeVisible();
  // The restore waits here until the next tap.
  await page.evaluate(() => {
    window.doneslip.deviceServices.fileStore.getFreeBytes = () =>
      new Promise((resolve) => window.addEventListener("pointerup", () => resolve(1e9)));
  });
  await app.tap("Replace and restore");
  await app.tap("Cancel");
  await expect(app.getText("Restore cancelled. Nothing was changed.")).toBeVisible();
  expect(await app.queryRows("SELECT id FROM jobs")).toHaveLength(1);
});

test("Today asks for a backup after 7 days of unsaved changes", async ({ app }) => {
  await app.launch();
  await createAppJob(app);
  await app.setTime("2027-01-14T10:00");
  await expect(app.getText("Time for a backup")).toBeVisible();

  await app.captureSharedFile(() => app.tap(/^Time for a backup/));
  await app.tap("Yes, it's saved");
  await expect(app.getText("Time for a backup")).toBeHidden();
});

test("on iOS, a backup can ignore the reported free space", async ({ app, page }) => {
  await app.launch();
  await app.callService("deviceState.updateState", { platform: "ios" });
  await app.reload();
  await openBackupScreen(app);
  await page.evaluate(() => {
    window.doneslip.deviceServices.fileStore.getFreeBytes = async () => 1e6;
  });
  await app.tap("Back up now");
  const { name } = await app.captureSharedFile(() => app.tap("Try anyway"));
  expect(name).toBe("Doneslip backup 2027-01-07.zip");
});
