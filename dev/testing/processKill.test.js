// faultInjection.test.js throws at every operation. Here the process really dies, with its
// connections open and its write-ahead log unmerged, at a few operations of each action.
import { spawnSync } from "node:child_process";
import { cpSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import backupApi from "../../src/features/backup/api/backupApi.js";
import photoApi from "../../src/features/photos/api/photoApi.js";
import createNodeServices from "../node/createNodeServices.js";
import {
  backUpToDirectory,
  createBusinessServices,
  createEmptyServices,
  getDeviceDirectory,
  listDatabaseFiles,
  restoreFromDirectory,
} from "./backupFixtures.js";
import { createSmallPhoto } from "./businessFixtures.js";
import { createHourlyTestJob } from "./closeoutFixtures.js";
import { copyRecordedFormat } from "./formatFixtures.js";
import { createIssuedTestInvoice } from "./invoiceFixtures.js";
import { toTestInstant } from "./jobFixtures.js";
import { createTestDirectory, openTestStorage, readBusinessData } from "./testServices.js";

const runChild = async (initialDirectory, options) => {
  const directory = createTestDirectory();
  cpSync(initialDirectory, directory, { recursive: true });
  const args = JSON.stringify({ ...options, directory, now: toTestInstant("16:00") });
  const { signal, stdout, stderr } = spawnSync(
    process.execPath,
    [path.join(__dirname, "runUntilKilled.js"), args],
    { encoding: "utf8" },
  );
  expect({ signal, stderr }).toEqual({
    signal: "killIndex" in options ? "SIGKILL" : null,
    stderr: "",
  });
  return { stdout, services: await openTestStorage(createNodeServices(directory)) };
};

/**
 * Resolves to the data of a completed run, and the restarted services of each killed one. The kills
 * come at two seeded operations, and on both sides of the last operation named `commitName`.
 */
const runWithKills = async (directory, commitName, options) => {
  const completedRun = await runChild(directory, options);
  const operationNames = JSON.parse(completedRun.stdout);
  const commitIndex = operationNames.lastIndexOf(commitName);
  const seededIndexes = fc.sample(fc.noBias(fc.nat(operationNames.length - 1)), 2);
  const restartedServices = [];
  for (const killIndex of [commitIndex, commitIndex + 1, ...seededIndexes]) {
    restartedServices.push((await runChild(directory, { ...options, killIndex })).services);
  }
  return { completedData: await readBusinessData(completedRun.services), restartedServices };
};

const replacePhoto = async (services) =>
  photoApi.replacePhoto(services, services.ids.photoId, {
    uri: await createSmallPhoto(services, 8),
  });

const closeDevice = async (services) => {
  const initialData = await readBusinessData(services);
  await services.database.close();
  return { initialData, directory: getDeviceDirectory(services) };
};

test.each([
  ["payment", "executeScript"],
  ["closeout", "executeScript"],
  ["restore", "writeBytes"],
])("a killed %s is atomic", async (actionName, commitName) => {
  const services = await createBusinessServices();
  const { uri: backupUri } = await backupApi.createBackup(services);
  const invoiceId = await createIssuedTestInvoice(services);
  const jobId = await createHourlyTestJob(services, { address: "9 Elm St" });
  await replacePhoto(services);
  const { initialData, directory } = await closeDevice(services);

  const { completedData, restartedServices } = await runWithKills(directory, commitName, {
    actionName,
    backupUri,
    invoiceId,
    jobId,
  });
  const [beforeCommit, afterCommit, ...others] = await Promise.all(
    restartedServices.map(readBusinessData),
  );
  expect(completedData).not.toEqual(initialData);
  expect(beforeCommit).toEqual(initialData);
  expect(afterCommit).toEqual(completedData);
  for (const data of others) expect([initialData, completedData]).toContainEqual(data);
  for (const restarted of restartedServices) expect(listDatabaseFiles(restarted)).toHaveLength(1);
});

test("the next launch finishes a killed migration", async () => {
  const { completedData, restartedServices } = await runWithKills(
    copyRecordedFormat("v1"),
    "deleteDatabase",
    { actionName: "migration" },
  );
  for (const restarted of restartedServices) {
    expect(await readBusinessData(restarted)).toEqual(completedData);
    expect(listDatabaseFiles(restarted)).toHaveLength(1);
  }
});

test("a killed backup spoils no earlier one, and the next run completes it", async () => {
  const services = await createBusinessServices();
  const earlierData = await readBusinessData(services);
  await backUpToDirectory(services);
  await replacePhoto(services);
  const { initialData, directory } = await closeDevice(services);
  const readBackedUpData = async (source) => {
    const target = await createEmptyServices();
    await restoreFromDirectory(target, await source.externalStorage.pickDirectory());
    return readBusinessData(target);
  };

  const { restartedServices } = await runWithKills(directory, "copyToDirectory", {
    actionName: "backup",
  });
  for (const restarted of restartedServices) {
    expect([earlierData, initialData]).toContainEqual(await readBackedUpData(restarted));
    await backUpToDirectory(restarted);
    expect(await readBackedUpData(restarted)).toEqual(initialData);
  }
});
