import { createTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import jobApi from "./jobApi.js";

test.each([
  ["00:30", { jobs: [{ status: "in_progress" }], unfinishedJobs: [], unfinishedJobCount: 0 }],
  ["08:00", { jobs: [], unfinishedJobs: [{ status: "in_progress" }], unfinishedJobCount: 1 }],
])("a job that runs past midnight is listed once at %s", async (time, expectedOverview) => {
  const services = await createTestServices();
  await jobApi.startJob(
    services,
    await createTestJob(services, { startAt: toTestInstant("20:00") }),
  );
  services.clock.setNow(toTestInstant(time, "2027-01-08"));

  expect(await jobApi.getDayOverview(services, "2027-01-08")).toMatchObject(expectedOverview);
});
