import { writeFileSync } from "node:fs";
import path from "node:path";
import {
  advanceDays,
  backUpToDirectory,
  createBackupBytes,
  createBusinessServices,
  getDeviceDirectory,
  listDatabaseFiles,
  listDeviceFiles,
  quitApp,
  restartApp,
  restoreBytes,
} from "../../../../dev/testing/backupFixtures.js";
import { createPhotoFile } from "../../../../dev/testing/imageFixtures.js";
import { createIssuedTestInvoice } from "../../../../dev/testing/invoiceFixtures.js";
import {
  createTestServices,
  listMediaFiles,
  openTestStorage,
  readBusinessData,
} from "../../../../dev/testing/testServices.js";
import { DATABASE_NAME } from "../../../database/databaseRegistry.js";
import { UPGRADE_COPY_NAME } from "../../../database/upgradeDatabase.js";
import photoApi from "../../photos/api/photoApi.js";
import planApi from "../../plan/api/planApi.js";
import profileApi from "../../profile/api/profileApi.js";
import defineLocationTask from "../../trips/api/defineLocationTask.js";
import tripRecordingApi from "../../trips/api/tripRecordingApi.js";
import { describeDataLoss } from "../lib/backupText.js";
import backupApi from "./backupApi.js";
import dailyBackupApi from "./dailyBackupApi.js";
import recoveredPhotoApi from "./recoveredPhotoApi.js";
import recoveryApi from "./recoveryApi.js";
import { mirrorRetainedState } from "./retainedState.js";

let services;
beforeEach(async () => {
  services = await createBusinessServices();
});

const overwriteDatabase = (name, content) =>
  writeFileSync(path.join(getDeviceDirectory(services), name), content);

const getNextInvoiceNo = async (target) => (await profileApi.getProfile(target)).nextInvoiceNo;

const listCopyDates = async () =>
  (await dailyBackupApi.listDailyCopies(services)).map(({ date }) => date);

const recoverFromDailyCopy = async () => {
  const deviceServices = await quitApp(services);
  overwriteDatabase(DATABASE_NAME, "");
  await expect(openTestStorage(deviceServices)).rejects.toMatchObject({ code: "DATABASE_MISSING" });
  await backupApi.restoreBackup(deviceServices, await recoveryApi.openDailyCopy(deviceServices));
  return openTestStorage(deviceServices);
};

test("the last two daily copies are kept, and a failed check replaces neither", async () => {
  for (const dayCount of [0, 1, 1, 0]) {
    advanceDays(services, dayCount);
    await dailyBackupApi.runDailyTasks(services);
  }
  await services.database.runTransaction((transaction) =>
    transaction.run("UPDATE expenses SET category = 'fuem'"),
  );
  advanceDays(services, 1);
  await dailyBackupApi.runDailyTasks(services);

  expect(await listCopyDates()).toEqual(["2027-01-09", "2027-01-08"]);
  expect(services.database.corruptionStore.getState().isCorrupt).toBe(true);
});

test("a recovery keeps the plan, the used invoice numbers and the photos taken since", async () => {
  await dailyBackupApi.runDailyTasks(services);
  const copiedFiles = await listMediaFiles(services);
  await createIssuedTestInvoice(services);
  const expectedInvoiceNo = await getNextInvoiceNo(services);
  await mirrorRetainedState(services);
  const uri = await createPhotoFile(services, { width: 600, height: 400 });
  const { id } = await photoApi.addPhoto(services, {
    jobId: services.ids.jobId,
    role: "extra",
    uri,
  });
  const newFile = await services.database.getValue("SELECT originalFile FROM photos WHERE id = ?", [
    id,
  ]);

  const recovered = await recoverFromDailyCopy();
  expect(await getNextInvoiceNo(recovered)).toBe(expectedInvoiceNo);
  expect((await planApi.getPlanStatus(recovered)).isPro).toBe(true);
  expect(listDatabaseFiles(recovered)).toContain(DATABASE_NAME);

  const restarted = await restartApp(recovered);
  expect(listDatabaseFiles(restarted)).not.toContain(DATABASE_NAME);
  expect(await recoveredPhotoApi.listPhotos(restarted)).toEqual([newFile]);
  expect(await listMediaFiles(restarted)).toEqual([...copiedFiles, newFile].sort());
});

test("a recovery falls back to the earlier copy, and skips invoice numbers that it cannot know", async () => {
  const copiedInvoiceNo = await getNextInvoiceNo(services);
  await dailyBackupApi.runDailyTasks(services);
  advanceDays(services, 1);
  await dailyBackupApi.runDailyTasks(services);
  await services.fileStore.writeBytes(
    (await dailyBackupApi.listDailyCopies(services))[0].uri,
    new Uint8Array(),
  );

  expect(await getNextInvoiceNo(await recoverFromDailyCopy())).toBe(copiedInvoiceNo + 100);
});

test("a restore can be cancelled until it disables Cancel, just before its switch", async () => {
  const bytes = await createBackupBytes(await createTestServices());
  const expectedData = await readBusinessData(services);
  const controller = new AbortController();
  const progress = { signal: controller.signal, disableCancel: () => controller.abort() };

  await expect(restoreBytes(services, bytes, progress)).rejects.toMatchObject({ code: "ABORTED" });
  expect(await readBusinessData(await restartApp(services))).toEqual(expectedData);
});

test("a restore whose files did not reach the disk is reported at the next launch, and can be undone", async () => {
  const expectedData = await readBusinessData(services);
  const source = await createBusinessServices();
  await restoreBytes(services, await createBackupBytes(source));
  await services.fileStore.writeBytes(
    services.mediaStore.getUri((await listMediaFiles(source))[0]),
    new Uint8Array(),
  );

  const deviceServices = await quitApp(services);
  await expect(openTestStorage(deviceServices)).rejects.toMatchObject({
    code: "RESTORE_INCOMPLETE",
  });
  await recoveryApi.undoRestore(deviceServices);
  const { recoveredPhotos, ...previousData } = expectedData;
  expect(
    await readBusinessData(await restartApp(await openTestStorage(deviceServices))),
  ).toMatchObject(previousData);
});

test("a full phone backs up its records alone, and their restore keeps its matching photos", async () => {
  const expectedData = await readBusinessData(services);
  const [damagedFile] = Object.keys(expectedData.media);
  await services.database.runTransaction((transaction) =>
    transaction.run("UPDATE mediaFiles SET byteCount = 9000000"),
  );
  services.fileStore.getFreeBytes = async () => 25_000_000;
  await expect(backupApi.createBackup(services)).rejects.toMatchObject({ code: "LOW_SPACE" });

  const { uri } = await backupApi.createRecordsBackup(services);
  await services.fileStore.writeBytes(services.mediaStore.getUri(damagedFile), Uint8Array.of(1));
  const result = await backupApi.restoreBackup(services, await backupApi.openBackup(services, uri));

  expect(result.missingFileCount).toBe(1);
  expect((await readBusinessData(await restartApp(services))).media).toEqual({
    ...expectedData.media,
    [damagedFile]: "AQ==",
  });
});

test("deleting all data leaves no copy on the phone, and does not touch the backup directory", async () => {
  await backUpToDirectory(services);
  const directoryFiles = listDeviceFiles(services).filter((name) => name.endsWith(".zip"));
  await dailyBackupApi.runDailyTasks(services);
  const { uri } = await backupApi.createBackup(services);
  await backupApi.restoreBackup(services, await backupApi.openBackup(services, uri));
  overwriteDatabase(UPGRADE_COPY_NAME, "rows");

  await backupApi.deleteAllData(services);
  expect(listDeviceFiles(services).filter((name) => name.endsWith(".zip"))).toEqual(directoryFiles);
  expect(listDatabaseFiles(services)).toHaveLength(1);
  expect((await backupApi.getBackupStatus(services)).backupDirectory).toBeNull();
  expect(await profileApi.getProfile(await restartApp(services))).toBeNull();
});

test.each([
  ["starting over keeps", recoveryApi.resetDatabase, (name) => name.endsWith(".jpg")],
  ["deleting all data erases", backupApi.deleteAllData, () => false],
])("%s the photos of a database that does not open", async (label, replaceData, isKept) => {
  const expectedFiles = (await listMediaFiles(services)).filter(isKept);
  const deviceServices = await quitApp(services);
  overwriteDatabase(DATABASE_NAME, "not a database");
  await replaceData(deviceServices);

  const restarted = await restartApp(deviceServices);
  expect((await recoveredPhotoApi.listPhotos(restarted)).sort()).toEqual(expectedFiles);
  expect(await listMediaFiles(restarted)).toEqual(expectedFiles);
});

test("the warning before data is replaced names a trip that is being recorded", async () => {
  defineLocationTask(services);
  await tripRecordingApi.startRecording(services);
  await backupApi.markBackupSaved(services, services.clock.getNow());
  expect(describeDataLoss(await backupApi.getBackupStatus(services))).toBe(
    "The trip you're recording will be erased.",
  );
});

test("the next invoice number outlives Delete all data, for its own business only", async () => {
  const target = await createTestServices({ profile: { name: "Other", nextInvoiceNo: 43 } });
  await target.database.runTransaction((transaction) =>
    transaction.updateRow("businessProfile", 1, { createdAt: 1 }),
  );
  const bytes = await createBackupBytes(target);
  await createIssuedTestInvoice(target);
  await createIssuedTestInvoice(target);
  await backupApi.deleteAllData(target);

  await restoreBytes(target, await createBackupBytes(services));
  expect(await getNextInvoiceNo(target)).toBe(await getNextInvoiceNo(services));
  await restoreBytes(target, bytes);
  expect(await getNextInvoiceNo(target)).toBe(45);
});
