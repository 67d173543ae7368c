// Records a small database and backup of the current schema version in dev/testing/formats.
// Run it once after adding a migration: node dev/scripts/recordStoredFormat.js
import { cpSync, mkdirSync, rmSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { SCHEMA_VERSION } from "../../src/database/migrateDatabase.js";
import { openStorage } from "../../src/database/openStorage.js";
import backupApi from "../../src/features/backup/api/backupApi.js";
import createNodeServices from "../node/createNodeServices.js";
import { createTestBusiness } from "../testing/businessFixtures.js";
import { toTestInstant } from "../testing/jobFixtures.js";
import { TEST_TIME_ZONE } from "../testing/testData.js";

process.env.TZ = TEST_TIME_ZONE;
const directory = fileURLToPath(new URL(`../testing/formats/v${SCHEMA_VERSION}`, import.meta.url));
mkdirSync(path.dirname(directory), { recursive: true });
// Throws when the directory exists: the record of a released version never changes.
mkdirSync(directory);

const services = await openStorage(createNodeServices(directory));
services.clock.setNow(toTestInstant("16:00"));
await createTestBusiness(services);
await services.mediaStore.deleteUnreferencedFiles();
const { uri } = await backupApi.createBackup(services);
await services.database.close();

cpSync(fileURLToPath(uri), path.join(directory, "backup.zip"));
rmSync(fileURLToPath(services.fileStore.cacheDirectoryUri), { recursive: true });
