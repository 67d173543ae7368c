import { cpSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { SCHEMA_VERSION } from "../../src/database/migrateDatabase.js";
import backupApi from "../../src/features/backup/api/backupApi.js";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import createNodeServices from "../node/createNodeServices.js";
import {
  createTestDirectory,
  createTestServices,
  openTestStorage,
  readBusinessData,
} from "./testServices.js";

const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (value, index) => index + 1);

const readSchema = ({ database }) =>
  database.getAll("SELECT name, sql FROM sqlite_schema ORDER BY name");

test.each(VERSIONS)("the database and the backup of version %i open whole", async (version) => {
  const directory = createTestDirectory();
  cpSync(path.join(__dirname, "formats", `v${version}`), directory, { recursive: true });
  const updatedPhone = await openTestStorage(createNodeServices(directory));
  const newPhone = await createTestServices({ profile: null });
  const backupUri = pathToFileURL(path.join(directory, "backup.zip")).href;
  await backupApi.restoreBackup(newPhone, await backupApi.openBackup(newPhone, backupUri));

  const data = await readBusinessData(updatedPhone);
  expect(await readBusinessData(newPhone)).toEqual(data);
  expect(Object.keys(data.media)).toHaveLength(9);
  expect(await backupApi.countRecords(updatedPhone)).toEqual({
    clients: 1,
    jobs: 5,
    photos: 2,
    estimates: 1,
    invoices: 2,
    payments: 1,
    trips: 1,
    expenses: 1,
  });
  expect(await invoiceApi.getInvoice(updatedPhone, data.invoices[0].id)).toMatchObject({
    number: "INV-0001",
    totalCents: 21_995,
    balanceCents: 16_995,
  });
  // Differs when a released migration was edited instead of followed by a new one.
  expect(await readSchema(updatedPhone)).toEqual(await readSchema(newPhone));
});
