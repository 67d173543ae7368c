import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { TEST_DATE } from "../../../../dev/testing/testData.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { MS_PER_DAY, MS_PER_HOUR } from "../../../helpers/dates.js";
import { MAX_JOB_DURATION_MS } from "../constants.js";
import jobApi from "./jobApi.js";

const MIDNIGHT = toTestInstant("00:00");

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const listTitles = (jobs) => jobs.map((job) => job.title);
const createJob = (title, startAt, overrides) =>
  createTestJob(services, { title, startAt, ...overrides });

test("getJob counts a pair as complete only with both of its photos", async () => {
  const jobId = await createTestJob(services);
  const rows = [
    ["first", "before"],
    ["first", "after"],
    ["second", "before"],
    ["third", "after"],
    [null, "extra"],
  ].map(([pairId, role], sortIndex) => ({
    id: `photo${sortIndex}`,
    jobId,
    pairId,
    role,
    originalFile: `${sortIndex}.jpg`,
    thumbnailFile: `${sortIndex}-thumbnail.jpg`,
    width: 4,
    height: 3,
    takenAt: MIDNIGHT,
    sortIndex,
  }));
  await services.database.runTransaction((transaction) => transaction.insertRows("photos", rows));

  expect(await jobApi.getJob(services, jobId)).toMatchObject({
    photoCount: 5,
    completePairCount: 1,
  });
});

test("getDayOverview separates the day's jobs, unfinished jobs and the next job", async () => {
  await createJob("afternoon", toTestInstant("15:00"));
  await createJob("longest", MIDNIGHT + 1 - MAX_JOB_DURATION_MS, { endAt: MIDNIGHT + 1 });
  await jobApi.startJob(services, await createJob("overnight", MIDNIGHT - MS_PER_HOUR));
  await jobApi.startJob(
    services,
    await createJob("yesterday", MIDNIGHT - MS_PER_HOUR, { endAt: MIDNIGHT }),
  );
  await jobApi.cancelJob(services, await createJob("cancelled", MIDNIGHT + MS_PER_DAY));
  await createJob("next", MIDNIGHT + 2 * MS_PER_DAY);
  await createJob("never started", MIDNIGHT - MS_PER_DAY);
  await createJob("oldest", MIDNIGHT - 400 * MS_PER_DAY);
  await jobApi.cancelJob(services, await createJob("past cancelled", MIDNIGHT - MS_PER_DAY));

  const { jobs, unfinishedJobs, unfinishedJobCount, nextJob } = await jobApi.getDayOverview(
    services,
    TEST_DATE,
  );

  expect(listTitles(jobs)).toEqual(["longest", "overnight", "afternoon"]);
  expect(listTitles(unfinishedJobs)).toEqual(["yesterday", "never started"]);
  expect(unfinishedJobCount).toBe(3);
  expect(nextJob).toMatchObject({ title: "next", clientName: "Maple Court Rentals" });
});

test("listNearestJobs orders by distance from now, and filters by text and client", async () => {
  const clientId = await createTestClient(services, { name: "Zoë Café" });
  await createJob("Old patio", MIDNIGHT - 90 * MS_PER_DAY, { clientId });
  await createJob("Next week", MIDNIGHT + 7 * MS_PER_DAY, { clientId });
  await createJob("Patio yesterday", MIDNIGHT - MS_PER_DAY);
  await createJob("Tomorrow", MIDNIGHT + MS_PER_DAY);
  const findTitles = async (filter) =>
    listTitles(await jobApi.listNearestJobs(services, { limit: 3, ...filter }));

  expect(await findTitles()).toEqual(["Tomorrow", "Patio yesterday", "Next week"]);
  expect(await findTitles({ query: "zoe PATIO" })).toEqual(["Old patio"]);
  expect(await findTitles({ clientId })).toEqual(["Next week", "Old patio"]);
});

test("a full page of nearest jobs holds only jobs that match every term", async () => {
  await createJob("Patio seal", MIDNIGHT + MS_PER_DAY);
  await createJob("Patio wash", MIDNIGHT + 2 * MS_PER_DAY);
  const jobs = await jobApi.listNearestJobs(services, { query: "patio wash", limit: 1 });
  expect(listTitles(jobs)).toEqual(["Patio wash"]);
});

test("Today and the job screen read only bounded index ranges and partial indexes", async () => {
  const planSteps = [];
  const explainQuery = async (sql, params) => {
    const rows = await services.database.getAll(`EXPLAIN QUERY PLAN ${sql}`, params);
    planSteps.push(...rows.map((row) => row.detail));
    return [];
  };
  const explainServices = {
    database: { getAll: explainQuery, getFirst: explainQuery, getValue: explainQuery },
  };

  await jobApi.getDayOverview(explainServices, TEST_DATE);
  await jobApi.getJob(explainServices, "id");

  expect(planSteps.filter((step) => /^SCAN [a-z]/.test(step))).toEqual([
    expect.stringContaining("INDEX openJobs"),
    expect.stringContaining("INDEX openJobs"),
  ]);
});
