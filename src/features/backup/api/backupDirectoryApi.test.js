import { readZipFile } from "../../../../dev/node/readZipFile.js";
import {
  advanceDays,
  backUpToDirectory,
  createBusinessServices,
  createEmptyServices,
  openDirectoryBackup,
  restartApp,
  restoreFromDirectory,
} from "../../../../dev/testing/backupFixtures.js";
import { createSmallPhoto } from "../../../../dev/testing/businessFixtures.js";
import { createTestServices, readBusinessData } from "../../../../dev/testing/testServices.js";
import photoApi from "../../photos/api/photoApi.js";
import { describeBackupGaps } from "../lib/backupText.js";
import backupApi from "./backupApi.js";
import backupDirectoryApi from "./backupDirectoryApi.js";
import dailyBackupApi from "./dailyBackupApi.js";

let services;
let directory;
let firstData;

const listBackups = () => backupDirectoryApi.listBackups(services, directory);

const addPhoto = async () =>
  photoApi.addPhoto(services, {
    jobId: services.ids.jobId,
    role: "extra",
    uri: await createSmallPhoto(services, 9),
  });

const readRestoredData = async (index) => {
  const target = await createEmptyServices();
  await restoreFromDirectory(target, directory, index);
  return readBusinessData(target);
};

const editFile = async ({ uri }, editBytes) =>
  services.fileStore.writeBytes(uri, editBytes(await services.fileStore.readBytes(uri)));

beforeEach(async () => {
  services = await createBusinessServices();
  directory = await services.externalStorage.pickDirectory();
  firstData = await readBusinessData(services);
  await backUpToDirectory(services);
});

test("a run adds only the new photos, as an ordinary ZIP, and each dated backup restores", async () => {
  await addPhoto();
  await backUpToDirectory(services);
  await backUpToDirectory(services);

  const { recordsFiles, volumes } = await listBackups();
  expect([recordsFiles.length, volumes.length]).toEqual([3, 2]);
  expect(
    Object.keys(await readZipFile(await services.fileStore.readBytes(volumes[0].uri))),
  ).toHaveLength(2);
  expect(await readRestoredData()).toEqual(await readBusinessData(services));
  expect(await readRestoredData(2)).toEqual(firstData);
});

test("automatic runs resume in the same directory on the day after a restore, with no new volume", async () => {
  const target = await createEmptyServices();
  await restoreFromDirectory(target, directory);
  await dailyBackupApi.runDailyTasks(target);
  expect((await listBackups()).recordsFiles).toHaveLength(1);
  advanceDays(target, 1);
  await dailyBackupApi.runDailyTasks(target);
  const { recordsFiles, volumes } = await listBackups();
  expect([recordsFiles.length, volumes.length]).toEqual([2, 1]);
});

test.each([
  ["full", "drive is full"],
  ["missing", "can't reach"],
])(
  "a %s drive is reported at once, spoils nothing, and is retried",
  async (mode, expectedCause) => {
    await addPhoto();
    advanceDays(services, 1);
    services.externalStorage.setMode(mode);
    await dailyBackupApi.runDailyTasks(services);
    services.externalStorage.setMode("connected");
    expect((await backupApi.getBackupStatus(services)).lastDirectoryRun.failureMessage).toContain(
      expectedCause,
    );
    expect(await readRestoredData()).toEqual(firstData);

    advanceDays(services, 0.1);
    await dailyBackupApi.runDailyTasks(services);
    await dailyBackupApi.runDailyTasks(services);
    expect(
      (await backupApi.getBackupStatus(services)).lastDirectoryRun.failureMessage,
    ).toBeUndefined();
    expect((await listBackups()).files.map(({ isComplete }) => isComplete)).toEqual(
      Array(4).fill(true),
    );
    expect(await readRestoredData()).toEqual(await readBusinessData(services));
  },
);

test.each([
  ["deleted", ({ uri }) => services.fileStore.deleteFile(uri)],
  ["truncated", (volume) => editFile(volume, (bytes) => bytes.subarray(0, 900))],
])("a %s volume is named, blocks no restore, and is written again", async (label, loseVolume) => {
  const [volume] = (await listBackups()).volumes;
  await loseVolume(volume);
  const target = await createEmptyServices();
  const backup = await openDirectoryBackup(target, directory);

  expect(describeBackupGaps(backup)).toEqual([expect.stringContaining(volume.name)]);
  expect((await backupApi.restoreBackup(target, backup)).missingFileCount).toBe(
    Object.keys(firstData.media).length,
  );
  await backUpToDirectory(services);
  expect(await readRestoredData(1)).toEqual(firstData);
});

test("a damaged volume is named, and rejects the restore until it is moved away", async () => {
  const [volume] = (await listBackups()).volumes;
  await editFile(volume, (bytes) => bytes.map((byte, index) => (index === 150 ? ~byte : byte)));
  await expect(readRestoredData()).rejects.toMatchObject({
    userMessage: expect.stringContaining(`“${volume.name}” is damaged. Move it out of the folder`),
  });
  await services.fileStore.deleteFile(volume.uri);
  expect(await readRestoredData()).toEqual({ ...firstData, media: {} });
});

test("another business leaves the directory untouched, and does not adopt it", async () => {
  const expectedListing = await listBackups();
  const other = await createTestServices();
  await other.database.runTransaction((transaction) =>
    transaction.updateRow("businessProfile", 1, { createdAt: 1 }),
  );

  await expect(backupDirectoryApi.createDirectoryBackup(other, directory)).rejects.toMatchObject({
    code: "DIRECTORY_IN_USE",
  });
  expect(await listBackups()).toEqual(expectedListing);
  expect((await backupApi.getBackupStatus(other)).backupDirectory).toBeNull();
});

test("old records are deleted, but not the user's own files", async () => {
  await services.fileStore.writeBytes(
    `${directory.uri}Doneslip%20records%202026-01-01.zip`,
    Uint8Array.of(1),
  );
  for (let dayIndex = 0; dayIndex < 6; dayIndex++) {
    advanceDays(services, 1);
    await backUpToDirectory(services);
  }
  expect((await listBackups()).recordsFiles.map(({ date }) => date.slice(8))).toEqual([
    "13",
    "12",
    "11",
    "10",
    "09",
  ]);
  expect(await services.externalStorage.listFiles(directory.uri)).toHaveLength(7);
});

test("iOS starts no automatic run after a restart", async () => {
  services.deviceState.updateState({ platform: "ios" });
  services = await restartApp(services);
  const { lastDirectoryRun } = await backupApi.getBackupStatus(services);
  advanceDays(services, 1);
  await dailyBackupApi.runDailyTasks(services);
  expect(await backupApi.getBackupStatus(services)).toMatchObject({ lastDirectoryRun });
});
