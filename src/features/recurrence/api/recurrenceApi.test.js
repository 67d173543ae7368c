import createNodeServices from "../../../../dev/node/createNodeServices.js";
import { createTestJob, deleteTestJob } from "../../../../dev/testing/jobFixtures.js";
import {
  createTestRecurrence,
  generateJobsOn,
  listJobDays,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { TEST_TIME_ZONE } from "../../../../dev/testing/testData.js";
import {
  createTestDirectory,
  createTestServices,
  openTestStorage,
  readAllTables,
  setIsPro,
} from "../../../../dev/testing/testServices.js";
import { toInstant } from "../../../helpers/dates.js";
import jobApi from "../../jobs/api/jobApi.js";
import { RECURRENCE_TASK_INTERVAL_MINUTES, RECURRENCE_TASK_NAME } from "../constants.js";
import defineRecurrenceTask from "./defineRecurrenceTask.js";
import recurrenceApi from "./recurrenceApi.js";

const listBlockedDays = async (services) =>
  (await recurrenceApi.listBlockedOccurrences(services, "2027-01-01", "2027-12-31")).map(
    ({ occurrenceDate }) => occurrenceDate.slice(5),
  );

describe("generation", () => {
  test("reaches exactly 30 days ahead, and writes nothing until another date is due", async () => {
    const services = await createTestServices();
    await createTestRecurrence(services);
    const tables = await readAllTables(services);
    expect(await listJobDays(services)).toEqual(["01-12", "01-19", "01-26", "02-02"]);
    expect(await generateJobsOn(services, "2027-01-09")).toBe(0);
    expect(await readAllTables(services)).toEqual(tables);
    expect(await generateJobsOn(services, "2027-01-10")).toBe(1);
  });

  test("creates nothing before today or after the end date", async () => {
    const services = await createTestServices();
    await createTestRecurrence(services, { date: "2026-12-01", endDate: "2027-01-19" });
    expect(await listJobDays(services)).toEqual(["12-01", "01-12", "01-19"]);
  });

  test("weekly at 9:00 in Denver from 2027-03-09 is at 9:00 on March 16", async () => {
    setTimeZone("America/Denver");
    const services = await createTestServices();
    await createTestRecurrence(services, { date: "2027-03-09" });
    await generateJobsOn(services, "2027-02-15");
    const instants = (await listTestJobs(services)).map(({ startAt }) =>
      new Date(startAt).toISOString(),
    );
    expect(instants).toEqual(["2027-03-09T16:00:00.000Z", "2027-03-16T15:00:00.000Z"]);
  });

  test.each(["America/New_York", "Pacific/Kiritimati"])(
    "jobs that have not started keep their clock time in %s and back home",
    async (timeZone) => {
      const services = await createTestServices();
      await jobApi.startJob(services, await createTestRecurrence(services));
      const [startedJob, skippedJob] = await listTestJobs(services);
      await jobApi.cancelJob(services, skippedJob.id);
      for (const nextTimeZone of [timeZone, TEST_TIME_ZONE]) {
        setTimeZone(nextTimeZone);
        await generateJobsOn(services, "2027-01-10");
        const [firstJob, ...jobs] = await listTestJobs(services);
        expect(firstJob.startAt).toBe(startedJob.startAt);
        expect(jobs.map(({ start }) => start)).toEqual(
          ["01-19", "01-26", "02-02", "02-09"].map((day) => `${day} 09:00`),
        );
      }
    },
  );

  test("overlapping runs create each job once", async () => {
    const services = await createTestServices();
    await createTestRecurrence(services);
    const counts = await Promise.all([1, 2, 3].map(() => generateJobsOn(services, "2027-01-20")));
    expect(counts).toEqual([2, 0, 0]);
  });

  test("a run that fails midway leaves nothing, and the next run completes it", async () => {
    const services = await createTestServices();
    await createTestRecurrence(services);
    const tables = await readAllTables(services);
    const failingServices = { ...services, crypto: { createId: () => "duplicate" } };
    await expect(generateJobsOn(failingServices, "2027-01-20")).rejects.toMatchObject({
      message: expect.stringContaining("UNIQUE"),
    });
    expect(await readAllTables(services)).toEqual(tables);
    expect(await recurrenceApi.generateJobs(services)).toBe(2);
  });

  test("a deleted job is not generated again, even after the clock moves back", async () => {
    const services = await createTestServices();
    await createTestRecurrence(services);
    await deleteTestJob(services, (await listTestJobs(services))[3].id);
    await generateJobsOn(services, "2026-12-20");
    await generateJobsOn(services, "2027-01-10");
    expect(await listJobDays(services)).toEqual(["01-12", "01-19", "01-26", "02-09"]);
  });

  test("the background task runs without a profile, and generates jobs when some are due", async () => {
    const deviceServices = createNodeServices(createTestDirectory());
    const { backgroundTasks, clock } = deviceServices;
    const onGenerated = jest.fn();
    defineRecurrenceTask(deviceServices, onGenerated);
    await backgroundTasks.registerTask(RECURRENCE_TASK_NAME, RECURRENCE_TASK_INTERVAL_MINUTES);
    await backgroundTasks.runRegisteredTasks();

    const services = await openTestStorage(deviceServices);
    clock.setNow(toInstant("2027-01-07"));
    await createTestRecurrence(services, { rule: "monthly" });
    clock.setNow(toInstant("2027-02-01"));
    await backgroundTasks.runRegisteredTasks();
    expect(await listJobDays(services)).toEqual(["01-12", "02-12"]);
    expect(onGenerated).toHaveBeenLastCalledWith(services);
  });
});

describe("the free job quota", () => {
  // Tuesdays and Fridays from February 2, with 3 of January's jobs left on January 25.
  const createBlockedRecurrence = async () => {
    const services = await createTestServices();
    await createTestRecurrence(services, { date: "2027-02-02" });
    await createTestRecurrence(services, { date: "2027-02-05" });
    for (let index = 0; index < 5; index++)
      await deleteTestJob(services, await createTestJob(services));
    await generateJobsOn(services, "2027-01-25");
    return services;
  };

  test("goes to the earliest dates of all recurrences", async () => {
    const services = await createBlockedRecurrence();
    expect(await listJobDays(services)).toEqual(["02-02", "02-05", "02-09", "02-12", "02-16"]);
    expect(await listBlockedDays(services)).toEqual(["02-19", "02-23"]);
  });

  test("an upgrade creates the blocked jobs", async () => {
    const services = await createBlockedRecurrence();
    await setIsPro(services, true);
    expect(await listBlockedDays(services)).toEqual([]);
    expect(await recurrenceApi.generateJobs(services)).toBe(2);
  });

  test("a new month creates those still ahead, and counts them in that month", async () => {
    const services = await createBlockedRecurrence();
    const createdCount = await generateJobsOn(services, "2027-02-20");
    expect((await listJobDays(services)).slice(4, 7)).toEqual(["02-16", "02-23", "02-26"]);
    const { usageCounters } = await readAllTables(services);
    expect(usageCounters.map((row) => row.jobsCreated)).toEqual([10, createdCount]);
  });

  test("a new recurrence at the quota is rejected and leaves no row", async () => {
    const services = await createBlockedRecurrence();
    const tables = await readAllTables(services);
    await expect(
      createTestRecurrence(services, { clientId: tables.clients[0].id }),
    ).rejects.toMatchObject({ code: "UPGRADE_REQUIRED" });
    expect(await readAllTables(services)).toEqual(tables);
  });
});
