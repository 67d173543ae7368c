import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import {
  createTestRecurrence,
  generateJobsOn,
  listJobDays,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import { toInstant } from "../../../helpers/dates.js";
import clientArchiveApi from "./clientArchiveApi.js";
import jobApi from "../../jobs/api/jobApi.js";

test("archiving a client ends only that client's recurrences and keeps its past jobs", async () => {
  const services = await createTestServices({ isPro: true });
  const { clientId } = await jobApi.getJob(
    services,
    await createTestRecurrence(services, { date: "2027-01-05" }),
  );
  await createTestRecurrence(services, { date: "2027-01-20", rule: "monthly" });
  expect(await clientArchiveApi.countUpcomingBookings(services, clientId)).toEqual({
    recurrenceCount: 1,
    oneOffJobCount: 0,
    feedCount: 0,
  });

  await clientArchiveApi.archiveClientAndEndBookings(services, clientId);
  expect((await clientArchiveApi.countUpcomingBookings(services, clientId)).recurrenceCount).toBe(
    0,
  );
  await generateJobsOn(services, "2027-02-01");
  expect(await listJobDays(services)).toEqual(["01-05", "01-20", "02-20"]);
  expect((await readAllTables(services)).clients.map((row) => row.isArchived)).toEqual([
    true,
    false,
  ]);
});

test("archiving a client cancels only that client's upcoming, unstarted one-off jobs", async () => {
  const services = await createTestServices();
  const clientId = await createTestClient(services);
  const startAt = toInstant("2027-03-01");
  await createTestJob(services, { clientId, startAt, title: "Upcoming" });
  await createTestJob(services, { clientId, startAt: toInstant("2027-01-05"), title: "Past" });
  await createTestJob(services, { startAt, title: "Other client" });
  const startedJobId = await createTestJob(services, { clientId, startAt, title: "Started" });
  await jobApi.startJob(services, startedJobId);
  expect((await clientArchiveApi.countUpcomingBookings(services, clientId)).oneOffJobCount).toBe(1);

  await clientArchiveApi.archiveClientAndEndBookings(services, clientId);
  const { jobs } = await readAllTables(services);
  expect(jobs.filter(({ status }) => status === "cancelled")).toMatchObject([
    { title: "Upcoming" },
  ]);
});

test("archiving a client cancels an occurrence with notes instead of deleting it", async () => {
  const services = await createTestServices();
  await createTestRecurrence(services);
  const { id, clientId } = (await listTestJobs(services))[2];
  await jobApi.updateJobNotes(services, id, "Bring a ladder");
  await clientArchiveApi.archiveClientAndEndBookings(services, clientId);
  expect(await listTestJobs(services)).toMatchObject([{ id, status: "cancelled" }]);
});
