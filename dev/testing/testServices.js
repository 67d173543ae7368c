import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { openStorage } from "../../src/database/openStorage.js";
import { listBackupTables } from "../../src/features/backup/api/tablePages.js";
import { getIsCorrupt, validateRecords } from "../../src/features/backup/api/validateRecords.js";
import planApi from "../../src/features/plan/api/planApi.js";
import profileApi from "../../src/features/profile/api/profileApi.js";
import { toInstant } from "../../src/helpers/dates.js";
import createNodeServices from "../node/createNodeServices.js";
import expectDerivedTables from "./expectDerivedTables.js";
import { TEST_DATE, TEST_PROFILE } from "./testData.js";

const cleanupCallbacks = [];

afterEach(async () => {
  while (cleanupCallbacks.length > 0) await cleanupCallbacks.pop()();
});

export const createTestDirectory = () => {
  const directory = mkdtempSync(path.join(tmpdir(), "doneslip-"));
  cleanupCallbacks.push(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
};

// A row that the app writes and a backup rejects would tell the user that their data is damaged.
const validateAndClose = async ({ database }) => {
  const isOpen = await database.getValue("SELECT 1").catch(() => false);
  if (isOpen && !getIsCorrupt({ database })) {
    await validateRecords(database);
    await expectDerivedTables(database);
  }
  await database.close();
};

/** Like openStorage. After the test, it validates the rows and closes the database. */
export const openTestStorage = async (deviceServices) => {
  const services = await openStorage(deviceServices);
  cleanupCallbacks.push(() => validateAndClose(services));
  return services;
};

export const setIsPro = (services, isPro) => {
  services.billing.setPlan(isPro ? "lifetime" : "free");
  return planApi.refreshEntitlement(services);
};

/** Services on a new database at 09:00 on TEST_DATE. `profile: null` skips onboarding. */
export const createTestServices = async ({ profile = {}, isPro = false } = {}) => {
  const services = await openTestStorage(createNodeServices(createTestDirectory()));
  services.clock.setNow(toInstant(TEST_DATE, 9 * 60));
  if (profile) await profileApi.createProfile(services, { ...TEST_PROFILE, ...profile });
  if (isPro) await setIsPro(services, true);
  return services;
};

/** Every row by table name, to assert that a rejected action changed nothing. */
export const readAllTables = async ({ database }) => {
  const tables = await database.getAll(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT LIKE 'sqlite%'
       AND name NOT IN ('mediaCleanupQueue', 'clientLookupWords')`,
  );
  const rowsByTable = {};
  for (const { name } of tables) rowsByTable[name] = await database.getAll(`SELECT * FROM ${name}`);
  return rowsByTable;
};

/** The names in the media directory after its cleanup has run. */
export const listMediaFiles = async ({ mediaStore, fileStore }) => {
  await mediaStore.deleteUnreferencedFiles();
  return (await fileStore.listDirectory(mediaStore.getUri(""))).sort();
};

/** Every backed-up row, and the content of every media file. */
export const readBusinessData = async (services) => {
  const media = {};
  for (const fileName of await listMediaFiles(services)) {
    media[fileName] = await services.fileStore.readBase64(services.mediaStore.getUri(fileName));
  }
  const rowsByTable = await readAllTables(services);
  // A backup has no generated column.
  rowsByTable.estimates = rowsByTable.estimates.map(({ status, ...row }) => row);
  const tables = await listBackupTables(services.database);
  return { ...Object.fromEntries(tables.map((table) => [table, rowsByTable[table]])), media };
};
