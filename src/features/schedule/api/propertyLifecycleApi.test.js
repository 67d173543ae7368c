import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import {
  createTestRecurrence,
  editTestBooking,
  generateJobsOn,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import jobApi from "../../jobs/api/jobApi.js";
import propertyApi from "../../properties/api/propertyApi.js";
import propertyLifecycleApi from "./propertyLifecycleApi.js";

let services;
let clientId;
let propertyId;
beforeEach(async () => {
  services = await createTestServices({ isPro: true });
  clientId = await createTestClient(services);
  propertyId = await propertyApi.createProperty(services, { clientId, name: "Unit 1" });
});

test("archiving stops only the property's bookings, and lists it last", async () => {
  for (const name of ["Unit 10", "Unit 2"])
    await propertyApi.createProperty(services, { clientId, name });
  await createTestRecurrence(services, { clientId, propertyId });
  await createTestJob(services, { clientId, propertyId });
  await createTestRecurrence(services, { clientId, rule: "monthly" });

  await propertyLifecycleApi.setPropertyArchived(services, propertyId, true, {
    stopsBookings: true,
  });
  await generateJobsOn(services, "2027-01-20");

  expect(await listTestJobs(services)).toMatchObject([
    { propertyId, status: "cancelled" },
    ...Array(2).fill({ propertyId: null, status: "scheduled" }),
  ]);
  const names = (await propertyApi.listProperties(services, clientId)).map(({ name }) => name);
  expect(names).toEqual(["Unit 2", "Unit 10", "Unit 1"]);
});

test("rejects deleting a property that only planned occurrences use", async () => {
  await createTestRecurrence(services, { clientId });
  const [{ recurrenceId }] = await listTestJobs(services);
  const setProperty = (id) =>
    editTestBooking(
      services,
      { recurrenceId, occurrenceDate: "2027-03-02" },
      { propertyId: id },
      "future",
    );
  await setProperty(propertyId);
  await expect(propertyLifecycleApi.deleteProperty(services, propertyId)).rejects.toMatchObject({
    code: "PROPERTY_HAS_JOBS",
  });

  await setProperty(null);
  await propertyLifecycleApi.deleteProperty(services, propertyId);
  expect(await propertyApi.getProperty(services, propertyId)).toBeNull();
});

test("a new usual price and start reach upcoming jobs, which keep their other values", async () => {
  await jobApi.startJob(services, await createTestJob(services, { clientId, propertyId }));
  await createTestJob(services, { clientId, propertyId });
  const changes = { defaultPriceCents: 9_500, defaultStartMinute: 15 * 60 };
  const countOutdatedJobs = (values) =>
    propertyLifecycleApi.countOutdatedJobs(services, propertyId, values);
  expect(await countOutdatedJobs({ accessNotes: "Door 4411" })).toBe(0);
  expect(await countOutdatedJobs(changes)).toBe(1);

  await propertyLifecycleApi.updatePropertyAndJobs(services, propertyId, changes);
  expect(await listTestJobs(services)).toMatchObject([
    { start: "01-07 13:30", priceCents: 22_500 },
    {
      start: "01-07 15:00",
      localEndTime: "2027-01-07T16:30",
      priceCents: 9_500,
      title: "Driveway wash",
    },
  ]);
});

test("a job with its own price keeps it when the usual price changes", async () => {
  await propertyApi.updateProperty(services, propertyId, { defaultPriceCents: 9_500 });
  for (const priceCents of [9_500, 40_000])
    await createTestJob(services, { clientId, propertyId, priceCents });
  const changes = { defaultPriceCents: 11_000 };
  expect(await propertyLifecycleApi.countOutdatedJobs(services, propertyId, changes)).toBe(1);
  await propertyLifecycleApi.updatePropertyAndJobs(services, propertyId, changes);
  expect(await listTestJobs(services)).toMatchObject([
    { priceCents: 11_000 },
    { priceCents: 40_000 },
  ]);
});

test("removing a usual value changes no job", async () => {
  const values = { defaultTitle: "Driveway wash", defaultPriceCents: 22_500 };
  await propertyApi.updateProperty(services, propertyId, values);
  await createTestJob(services, { clientId, propertyId });
  const changes = { defaultTitle: "", defaultPriceCents: "" };
  expect(await propertyLifecycleApi.countOutdatedJobs(services, propertyId, changes)).toBe(0);
});

test("a usual hourly rate replaces the flat price of upcoming jobs", async () => {
  await propertyApi.updateProperty(services, propertyId, { defaultPriceCents: 22_500 });
  await createTestJob(services, { clientId, propertyId });
  const changes = { defaultPriceCents: null, defaultHourlyRateCents: 6_000 };
  await propertyLifecycleApi.updatePropertyAndJobs(services, propertyId, changes);
  expect(await listTestJobs(services)).toMatchObject([
    { priceCents: null, hourlyRateCents: 6_000 },
  ]);
});
