import backupApi from "../../src/features/backup/api/backupApi.js";
import { annotationsSchema } from "../../src/features/markup/lib/annotationSchema.js";
import { readIsPro } from "../../src/features/plan/api/quotas.js";
import { insertDueJobs } from "../../src/features/recurrence/api/generateJobs.js";
import { VALUED_TRIPS_SQL } from "../../src/features/trips/api/tripValueSql.js";
import { expectConsistentTables } from "../testing/moneyAssertions.js";
import {
  createTestServices,
  listMediaFiles,
  readAllTables,
  readBusinessData,
} from "../testing/testServices.js";
import { DATA_SETS, getDailyCount } from "./dataSets.js";
import sampleDataApi from "./sampleDataApi.js";

const LOAD_TIMEOUT_MS = 60_000;

const listStatuses = (rows) => [...new Set(rows.map(({ status }) => status))].sort().join(" ");

test.each(["demo", "month"])(
  "the %s data set keeps the stored invariants, survives a restore and can be erased",
  async (size) => {
    const services = await createTestServices();
    const { database } = services;
    const { markedPhotoId } = await sampleDataApi.loadSampleData(services, { size, seed: 3 });

    const tables = await readAllTables(services);
    expectConsistentTables(tables);
    expect(listStatuses(tables.jobs)).toBe("cancelled completed in_progress scheduled");
    expect(listStatuses(tables.invoices)).toBe("draft issued paid partly_paid void");
    expect(listStatuses(tables.estimates)).toBe("accepted converted declined draft sent");
    expect(tables.businessProfile[0]).toMatchObject({
      nextInvoiceNo: Math.max(...tables.invoices.map(({ sequenceNo }) => sequenceNo)) + 1,
      nextEstimateNo: tables.estimates.length + 1,
    });
    expect(
      await database.getAll(`SELECT id FROM ${VALUED_TRIPS_SQL} WHERE valueCents IS NULL`),
    ).toEqual([]);
    const { annotationsJson } = tables.photos.find(({ id }) => id === markedPhotoId);
    expect(annotationsSchema.safeParse(JSON.parse(annotationsJson)).error).toBeUndefined();
    expect(
      await database.runTransaction((transaction) => insertDueJobs(services, transaction)),
    ).toBe(0);
    const references = await database.getAll("SELECT fileName FROM referencedMediaFiles");
    expect(await listMediaFiles(services)).toEqual(
      references.map(({ fileName }) => fileName).sort(),
    );

    const expectedData = await readBusinessData(services);
    // A restore clears calendar ids.
    expectedData.calendarFeeds[0].calendarId = null;
    const { uri } = await backupApi.createBackup(services);
    await backupApi.restoreBackup(services, await backupApi.openBackup(services, uri));
    expect(await readBusinessData(services)).toEqual(expectedData);

    await sampleDataApi.eraseAllData(services);
    expect(await readAllTables(services)).toMatchObject({ jobs: [], usageCounters: [] });
    expect(await readIsPro(services, database)).toBe(false);
  },
  LOAD_TIMEOUT_MS,
);

test("the daily counts of ten years add up to the data set's totals", () => {
  const { tenYears } = DATA_SETS;
  for (const [recordType, expectedCount] of Object.entries(tenYears.counts)) {
    let count = 0;
    for (let daysAgo = 1; daysAgo <= tenYears.dayCount; daysAgo++) {
      count += getDailyCount(tenYears, recordType, daysAgo);
    }
    expect(count).toBe(expectedCount);
  }
});
