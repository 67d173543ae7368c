import { setImmediate } from "node:timers/promises";
import createNodeServices from "../../../../dev/node/createNodeServices.js";
import { writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import { deleteTestJob } from "../../../../dev/testing/jobFixtures.js";
import {
  createTestRecurrence,
  editTestBooking,
  generateJobsOn,
  listJobDays,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import {
  createTestDirectory,
  createTestServices,
  openTestStorage,
} from "../../../../dev/testing/testServices.js";
import { toInstant } from "../../../helpers/dates.js";
import backupApi from "../../backup/api/backupApi.js";
import planApi from "../../plan/api/planApi.js";

// SQLite's busy handler waits on a native thread on a phone, but would block Node's only thread.
const createRetryingSqlite = (sqlite, onBusy) => ({
  openConnection: async (databaseName) => {
    const connection = await sqlite.openConnection(databaseName);
    const executeScript = async (sql) => {
      await connection.executeScript("PRAGMA busy_timeout = 0");
      return connection.executeScript(sql).catch(async (error) => {
        if (error.code !== "SQLITE_BUSY") throw error;
        onBusy();
        await setImmediate();
        return executeScript(sql);
      });
    };
    return { ...connection, executeScript };
  },
});

test("overlapping runs on two connections create and count each job once", async () => {
  const deviceServices = createNodeServices(createTestDirectory());
  const onBusy = jest.fn();
  const sqlite = createRetryingSqlite(deviceServices.sqlite, onBusy);
  const appServices = await openTestStorage({ ...deviceServices, sqlite });
  const taskServices = await openTestStorage({ ...deviceServices, sqlite });
  deviceServices.clock.setNow(toInstant("2027-01-07"));
  await createTestRecurrence(appServices);

  const counts = await Promise.all(
    [appServices, taskServices].map((services) => generateJobsOn(services, "2027-01-20")),
  );

  expect(onBusy).toHaveBeenCalled();
  expect(counts.sort()).toEqual([0, 2]);
  expect(await listJobDays(taskServices)).toEqual([
    "01-12",
    "01-19",
    "01-26",
    "02-02",
    "02-09",
    "02-16",
  ]);
  expect((await planApi.getPlanStatus(appServices)).usage.jobs).toBe(6);
});

describe("after a restore", () => {
  // Tuesdays from January 12, with the 19th deleted and February 2 moved to February 3.
  const createRecurrenceBackup = async (services) => {
    await createTestRecurrence(services);
    const jobs = await listTestJobs(services);
    await deleteTestJob(services, jobs[1].id);
    await editTestBooking(services, { jobId: jobs[3].id }, { date: "2027-02-03" });
    return services.fileStore.readBytes((await backupApi.createBackup(services)).uri);
  };

  const restoreBytes = async (services, bytes) => {
    const uri = await writePickedFile(services, bytes);
    await backupApi.restoreBackup(services, await backupApi.openBackup(services, uri));
  };

  test("a new installation continues the recurrence from today, without the dates in between", async () => {
    const bytes = await createRecurrenceBackup(await createTestServices());
    const services = await createTestServices({ profile: null });
    const onCommit = jest.fn();
    services.database.subscribeToCommits(onCommit);

    await restoreBytes(services, bytes);
    // useRecurrenceGeneration runs after a commit that names this table.
    expect(onCommit.mock.calls.some(([tables]) => tables.has("recurrences"))).toBe(true);
    await generateJobsOn(services, "2027-03-01");

    expect((await listJobDays(services)).join(" ")).toBe(
      "01-12 01-26 02-03 03-02 03-09 03-16 03-23 03-30",
    );
  });

  test("the same installation generates again only the jobs that the backup lacks", async () => {
    const services = await createTestServices();
    const bytes = await createRecurrenceBackup(services);
    await generateJobsOn(services, "2027-01-18");

    await restoreBytes(services, bytes);

    expect(await generateJobsOn(services, "2027-01-18")).toBe(2);
    expect(await listJobDays(services)).toEqual(["01-12", "01-26", "02-03", "02-09", "02-16"]);
  });
});
