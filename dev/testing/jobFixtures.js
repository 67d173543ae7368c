import checklistApi from "../../src/features/jobs/api/checklistApi.js";
import jobApi from "../../src/features/jobs/api/jobApi.js";
import { insertJob } from "../../src/features/jobs/api/jobRows.js";
import bookingApi from "../../src/features/recurrence/api/bookingApi.js";
import { toLocalTimes } from "../../src/features/recurrence/lib/jobTimes.js";
import { MS_PER_HOUR } from "../../src/helpers/dates.js";
import { createAppClient, createTestClient } from "./clientFixtures.js";
import { TEST_DATE } from "./testData.js";

/** The instant of `time`, "HH:mm", on a winter date in TEST_TIME_ZONE, whatever Node's own zone. */
export const toTestInstant = (time, date = TEST_DATE) => Date.parse(`${date}T${time}:00-08:00`);

/** Values for insertJob: 90 minutes from 13:30 on TEST_DATE, with no checklist. */
export const buildJobInput = ({ startAt = toTestInstant("13:30"), ...overrides } = {}) => ({
  title: "Driveway wash",
  address: "418 Maple Ct",
  startAt,
  endAt: startAt + 1.5 * MS_PER_HOUR,
  priceCents: 22_500,
  ...overrides,
});

/** Resolves to the new job's id. Without `overrides.clientId` it creates a client too. */
export const createTestJob = async (services, overrides = {}) => {
  const clientId = overrides.clientId ?? (await createTestClient(services));
  return services.database.runTransaction((transaction) =>
    insertJob(services, transaction, buildJobInput({ ...overrides, clientId })),
  );
};

/** Like createTestJob, then checks every item and completes the job. */
export const createCompletedTestJob = async (services, overrides) => {
  const jobId = await createTestJob(services, overrides);
  const { checklistItems } = await jobApi.getJob(services, jobId);
  for (const { id } of checklistItems) await checklistApi.setItemDone(services, id, true);
  await jobApi.completeJob(services, jobId);
  return jobId;
};

/** Deletes the job as its menu does. */
export const deleteTestJob = (services, jobId) => bookingApi.deleteBooking(services, { jobId });

/** createTestJob through the AppDriver of an end-to-end test. */
export const createAppJob = async (app, overrides = {}) => {
  const clientId = overrides.clientId ?? (await createAppClient(app));
  const input = buildJobInput({ ...overrides, clientId });
  return app.callApi("bookingApi.createBooking", { ...input, ...toLocalTimes(input) });
};
