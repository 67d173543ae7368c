import { cpSync } from "node:fs";
import { openStorage } from "../../src/database/openStorage.js";
import backupApi from "../../src/features/backup/api/backupApi.js";
import { listMediaFiles } from "../../src/features/backup/api/mediaFiles.js";
import closeoutApi from "../../src/features/closeout/api/closeoutApi.js";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import markupApi from "../../src/features/markup/api/markupApi.js";
import photoApi from "../../src/features/photos/api/photoApi.js";
import createNodeServices from "../node/createNodeServices.js";
import { listDatabaseFiles } from "./backupFixtures.js";
import { BLUR_ANNOTATIONS, createSmallPhoto, createTestBusiness } from "./businessFixtures.js";
import { createHourlyTestJob, FULL_CLOSEOUT } from "./closeoutFixtures.js";
import interceptMethods from "./interceptMethods.js";
import { recordTestPayment } from "./invoiceFixtures.js";
import { deleteTestJob, toTestInstant } from "./jobFixtures.js";
import { createTestDirectory, readBusinessData } from "./testServices.js";

const ACTIONS = {
  restore: async (services, { backupUri }) =>
    backupApi.restoreBackup(services, await backupApi.openBackup(services, backupUri)),
  "photo import": (services, { jobId, imageUri }) =>
    photoApi.addPhoto(services, { jobId, role: "extra", uri: imageUri }),
  "markup save": (services, { photoId, imageUri }) =>
    markupApi.saveMarkup(services, photoId, {
      annotations: BLUR_ANNOTATIONS,
      flattenedUri: imageUri,
    }),
  issuing: (services, { draftInvoiceId }) => invoiceApi.issueInvoice(services, draftInvoiceId),
  payment: (services, { invoiceId }) =>
    recordTestPayment(services, invoiceId, 90_000, { overpayment: "tip" }),
  closeout: (services, { hourlyJobId }) =>
    closeoutApi.saveCloseout(services, hourlyJobId, FULL_CLOSEOUT),
  "job deletion": (services, { jobId }) => deleteTestJob(services, jobId),
};

// "failure" rejects one operation. "kill" also rejects every later one, so no recovery code has
// any effect, and the connection then closes with its transaction open.
const IS_FAULTY = {
  failure: (operationIndex, faultIndex) => operationIndex === faultIndex,
  kill: (operationIndex, faultIndex) => operationIndex >= faultIndex,
};

// With a fixed clock and sequential ids, every run of an action produces the same data.
const launchApp = (directory, idPrefix, beforeOperation = () => {}) => {
  const deviceServices = createNodeServices(directory);
  let idCount = 0;
  deviceServices.crypto.createId = () => `${idPrefix}-${idCount++}`;
  deviceServices.clock.getNow = () => toTestInstant("16:00");
  for (const name of ["sqlite", "fileStore", "imageProcessor"]) {
    deviceServices[name] = interceptMethods(deviceServices[name], beforeOperation);
  }
  return openStorage(deviceServices);
};

const createInitialState = async () => {
  const directory = createTestDirectory();
  const services = await launchApp(directory, "initial");
  const ids = await createTestBusiness(services);
  const { uri: backupUri } = await backupApi.createBackup(services);
  await photoApi.replacePhoto(services, ids.photoId, { uri: await createSmallPhoto(services, 8) });
  const hourlyJobId = await createHourlyTestJob(services, { address: "9 Elm St" });
  const context = { ...ids, backupUri, hourlyJobId, imageUri: await createSmallPhoto(services, 9) };
  const data = await readBusinessData(services);
  await services.database.close();
  return { directory, context, data };
};

const runAndRestart = async (initialState, runAction, isFaulty) => {
  const directory = createTestDirectory();
  cpSync(initialState.directory, directory, { recursive: true });
  let operationCount = null;
  const services = await launchApp(directory, "action", (name) => {
    if (operationCount !== null && isFaulty(operationCount++))
      throw new Error(`Injected fault in ${name}`);
  });

  operationCount = 0;
  const [{ status }] = await Promise.allSettled([runAction(services, initialState.context)]);
  await services.mediaStore.deleteUnreferencedFiles().catch(() => {});
  await services.database.close();

  const restarted = await launchApp(directory, "restart");
  const data = await readBusinessData(restarted);
  const referencedFiles = (await listMediaFiles(restarted.database)).map(
    ({ fileName }) => fileName,
  );
  const directories = await restarted.fileStore.listDirectory(
    restarted.fileStore.documentDirectoryUri,
  );
  await restarted.database.close();
  return {
    status,
    operationCount,
    data,
    referencedFiles,
    directories,
    databases: listDatabaseFiles(restarted),
  };
};

describe.each(Object.keys(IS_FAULTY))("a %s at each database and file operation", (mode) => {
  test.each(Object.keys(ACTIONS))("%s is atomic", async (actionName) => {
    const initialState = await createInitialState();
    const completedRun = await runAndRestart(initialState, ACTIONS[actionName], () => false);
    expect(completedRun.status).toBe("fulfilled");
    expect(completedRun.data).not.toEqual(initialState.data);

    for (let faultIndex = 0; faultIndex < completedRun.operationCount; faultIndex++) {
      const run = await runAndRestart(initialState, ACTIONS[actionName], (index) =>
        IS_FAULTY[mode](index, faultIndex),
      );
      // The reported outcome is also true: a rejected action changed nothing.
      const expectedData = run.status === "fulfilled" ? completedRun.data : initialState.data;
      expect({ faultIndex, ...run.data }).toEqual({ faultIndex, ...expectedData });
      expect(run.referencedFiles.sort()).toEqual(Object.keys(run.data.media));
      expect(run.directories.filter((name) => name !== "database-registry")).toEqual(["media"]);
      expect(run.databases).toHaveLength(1);
    }
  });
});
