import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { gunzipSync } from "node:zlib";
import backupApi from "../../src/features/backup/api/backupApi.js";
import { createTestDirectory, createTestServices } from "./testServices.js";

/** Copies and decompresses `formats/<recordName>`. Returns the directory for createNodeServices. */
export const copyRecordedFormat = (recordName) => {
  const directory = createTestDirectory();
  cpSync(path.join(__dirname, "formats", recordName), directory, { recursive: true });
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith(".gz"))) {
    const bytes = gunzipSync(readFileSync(path.join(directory, fileName)));
    writeFileSync(path.join(directory, path.basename(fileName, ".gz")), bytes);
  }
  return directory;
};

/** Resolves to new services that hold the backup of a copyRecordedFormat `directory`. */
export const restoreRecordedBackup = async (directory) => {
  const services = await createTestServices({ profile: null });
  const backupUri = pathToFileURL(path.join(directory, "backup.zip")).href;
  await backupApi.restoreBackup(services, await backupApi.openBackup(services, backupUri));
  return services;
};
