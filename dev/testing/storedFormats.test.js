import { readFileSync } from "node:fs";
import path from "node:path";
import backupApi from "../../src/features/backup/api/backupApi.js";
import { addMissingChecksums } from "../../src/features/backup/api/mediaFiles.js";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import { addDays } from "../../src/helpers/dates.js";
import createNodeServices from "../node/createNodeServices.js";
import { copyRecordedFormat, restoreRecordedBackup } from "./formatFixtures.js";
import { toTestInstant } from "./jobFixtures.js";
import {
  listUpcomingEntries,
  readVisibleFigures,
  UPCOMING_DAY_COUNT,
} from "./readVisibleFigures.js";
import { generateJobsOn } from "./recurrenceFixtures.js";
import { TEST_DATE } from "./testData.js";
import { openTestStorage, readBusinessData, setIsPro } from "./testServices.js";

const RELEASED_VERSIONS = [1, 2];

const openRecordedDatabase = (directory) => openTestStorage(createNodeServices(directory));

const readSchema = ({ database }) =>
  database.getAll("SELECT name, sql FROM sqlite_schema ORDER BY name");

test.each(RELEASED_VERSIONS)(
  "the database and the backup of version %i migrate without data loss",
  async (version) => {
    const directory = copyRecordedFormat(`v${version}`);
    const migratedServices = await openRecordedDatabase(directory);
    const restoredServices = await restoreRecordedBackup(directory);

    await addMissingChecksums(migratedServices, () => {});
    const data = await readBusinessData(migratedServices);
    expect(await readBusinessData(restoredServices)).toEqual(data);
    expect(Object.keys(data.media)).toHaveLength(9);
    expect(await backupApi.countRecords(migratedServices)).toEqual({
      clients: 1,
      jobs: 5,
      photos: 2,
      estimates: 1,
      invoices: 2,
      payments: 1,
      trips: 1,
      expenses: 1,
    });
    expect(await invoiceApi.getInvoice(migratedServices, data.invoices[0].id)).toMatchObject({
      number: "INV-0001",
      totalCents: 21_995,
      balanceCents: 16_995,
    });
    expect(await readSchema(migratedServices)).toEqual(await readSchema(restoredServices));
  },
);

describe.each(
  RELEASED_VERSIONS.flatMap((version) => [
    [version, "an upgrade", openRecordedDatabase],
    [version, "a restore", restoreRecordedBackup],
  ]),
)("the random business of version %i, after %s", (version, name, openServices) => {
  let services;
  let expectedFigures;
  beforeEach(async () => {
    const directory = copyRecordedFormat(`v${version}-random`);
    expectedFigures = JSON.parse(readFileSync(path.join(directory, "expected.json"))).figures;
    services = await openServices(directory);
    services.clock.setNow(toTestInstant("16:00"));
    await setIsPro(services, true);
  });

  test("shows every figure that it showed then", async () => {
    expect(await readVisibleFigures(services)).toEqual(expectedFigures);
  });

  test("generates exactly the occurrences that it planned then", async () => {
    for (let dayCount = 0; dayCount < UPCOMING_DAY_COUNT; dayCount += 20) {
      await generateJobsOn(services, addDays(TEST_DATE, dayCount));
    }
    expect(await listUpcomingEntries(services)).toEqual(expectedFigures.upcomingEntries);
  });
});
