import { readdirSync } from "node:fs";
import { fileURLToPath } from "node:url";
import JSZip from "jszip";
import backupApi from "../../src/features/backup/api/backupApi.js";
import backupDirectoryApi from "../../src/features/backup/api/backupDirectoryApi.js";
import { MS_PER_DAY } from "../../src/helpers/dates.js";
import createNodeServices from "../node/createNodeServices.js";
import { readZipFile } from "../node/readZipFile.js";
import { createTestBusiness } from "./businessFixtures.js";
import { createTestServices, openTestStorage } from "./testServices.js";

export const createEmptyServices = () => createTestServices({ profile: null });

/** Services that hold createTestBusiness, whose result is their `ids`. */
export const createBusinessServices = async () => {
  const services = await createEmptyServices();
  return Object.assign(services, { ids: await createTestBusiness(services) });
};

/** The `directory` of createNodeServices. */
export const getDeviceDirectory = ({ fileStore }) =>
  fileURLToPath(new URL("..", fileStore.cacheDirectoryUri));

/** The name of every file of the device, in any directory. */
export const listDeviceFiles = (services) =>
  readdirSync(getDeviceDirectory(services), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

export const listDatabaseFiles = (services) =>
  readdirSync(getDeviceDirectory(services)).filter((name) => name.endsWith(".db"));

/** Closes the database. Resolves to the device services of the next launch. */
export const quitApp = async (services) => {
  await services.database?.close();
  return createNodeServices(getDeviceDirectory(services), services.deviceState);
};

export const restartApp = async (services) => openTestStorage(await quitApp(services));

export const advanceDays = ({ clock }, dayCount) =>
  clock.setNow(clock.getNow() + dayCount * MS_PER_DAY);

export const createBackupBytes = async (services) =>
  services.fileStore.readBytes((await backupApi.createBackup(services)).uri);

export const restoreBytes = async (services, bytes, progress) => {
  const uri = `${services.fileStore.cacheDirectoryUri}picked.zip`;
  await services.fileStore.writeBytes(uri, bytes);
  return backupApi.restoreBackup(services, await backupApi.openBackup(services, uri), progress);
};

export const zipFiles = (files, renameEntry = (name) => name) => {
  const archive = new JSZip();
  for (const [name, content] of Object.entries(files)) archive.file(renameEntry(name), content);
  return archive.generateAsync({ type: "uint8array", compression: "DEFLATE", streamFiles: true });
};

export const editFiles = async (bytes, applyEdit) => {
  const files = await readZipFile(bytes);
  applyEdit(files);
  return zipFiles(files);
};

export const editData = (bytes, applyEdit) =>
  editFiles(bytes, (files) => {
    const data = JSON.parse(files["data.json"]);
    applyEdit(data);
    files["data.json"] = JSON.stringify(data, null, 2);
  });

export const editCell = (bytes, table, column, value) =>
  editData(bytes, ({ pages }) => {
    const page = pages.find((candidate) => candidate.table === table);
    if (!page.columns.includes(column)) throw new Error(`${table} has no column ${column}`);
    page.rows[0][page.columns.indexOf(column)] = value;
  });

export const backUpToDirectory = async (services) =>
  backupDirectoryApi.createDirectoryBackup(
    services,
    await services.externalStorage.pickDirectory(),
  );

/** Opens the records file at `index`, where 0 is the newest. */
export const openDirectoryBackup = async (services, directory, index = 0) => {
  const { recordsFiles, volumes } = await backupDirectoryApi.listBackups(services, directory);
  return { ...(await backupApi.openBackup(services, recordsFiles[index].uri)), directory, volumes };
};

export const restoreFromDirectory = async (services, directory, index) =>
  backupApi.restoreBackup(services, await openDirectoryBackup(services, directory, index));
