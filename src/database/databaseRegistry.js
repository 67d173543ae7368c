// The registry is a directory of marker files named `<sequenceNo>_<databaseName>`. The highest
// sequenceNo is the active database, and 0 is one that is still being built. Creating a file is
// atomic, and needs no readable database.
import { getRegistryUri, getStagingUri } from "./storagePaths.js";

/** The active database until the first restore. */
export const DATABASE_NAME = "doneslip.db";

const ENTRY_PATTERN = /^(\d+)_(.+\.db)$/;

const switchedFileStores = new WeakSet();

const getEntryUri = (services, { sequenceNo, databaseName }) =>
  `${getRegistryUri(services)}${sequenceNo}_${databaseName}`;

const writeEntry = async (services, entry) => {
  const { fileStore } = services;
  await fileStore.createDirectory(getRegistryUri(services));
  await fileStore.writeBytes(getEntryUri(services, entry), Uint8Array.of(0));
};

/** Resolves to `{ active, previous, inactiveEntries }`. `previous` is the last verified database. */
export const readRegistry = async (services) => {
  const entries = (await services.fileStore.listDirectory(getRegistryUri(services)))
    .map((fileName) => ENTRY_PATTERN.exec(fileName))
    .filter(Boolean)
    .map(([, sequenceText, databaseName]) => ({ sequenceNo: Number(sequenceText), databaseName }))
    .sort((first, second) => second.sequenceNo - first.sequenceNo);
  const [active = { sequenceNo: 1, databaseName: DATABASE_NAME }, ...inactiveEntries] = entries;
  const previous = inactiveEntries.findLast(
    ({ sequenceNo, databaseName }) => sequenceNo > 0 && databaseName !== active.databaseName,
  );
  return { active, previous, inactiveEntries };
};

/** Resolves to the name for a new database. The next launch deletes it unless it was activated. */
export const registerDatabase = async (services) => {
  const databaseName = `doneslip-${services.crypto.createId()}.db`;
  await writeEntry(services, (await readRegistry(services)).active);
  await writeEntry(services, { sequenceNo: 0, databaseName });
  return databaseName;
};

export const activateDatabase = async (services, databaseName) => {
  const entry = { sequenceNo: (await readRegistry(services)).active.sequenceNo + 1, databaseName };
  try {
    await writeEntry(services, entry);
  } catch (error) {
    await services.fileStore.deleteFile(getEntryUri(services, entry));
    throw error;
  }
  switchedFileStores.add(services.fileStore);
};

/** Whether this launch has activated a database. Only a later launch may verify it. */
export const getHasSwitched = ({ fileStore }) => switchedFileStores.has(fileStore);

export const deleteInactiveDatabases = async (services, { keepsPrevious }) => {
  const { fileStore, sqlite } = services;
  const { active, previous, inactiveEntries } = await readRegistry(services);
  const keptEntries = [active, keepsPrevious && previous].filter(Boolean);
  for (const entry of inactiveEntries.filter((other) => !keptEntries.includes(other))) {
    if (keptEntries.every(({ databaseName }) => databaseName !== entry.databaseName)) {
      await sqlite.deleteDatabase(entry.databaseName);
      await fileStore.deleteDirectory(getStagingUri(services, entry.databaseName));
    }
    await fileStore.deleteFile(getEntryUri(services, entry));
  }
};
