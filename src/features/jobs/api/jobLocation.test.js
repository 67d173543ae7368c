import { createTestClient, TEST_CLIENT } from "../../../../dev/testing/clientFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import {
  createTestRecurrence,
  editTestBooking,
  generateJobsOn,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import propertyApi from "../../properties/api/propertyApi.js";
import jobApi from "./jobApi.js";

let services;
let clientId;
beforeEach(async () => {
  services = await createTestServices({ isPro: true });
  clientId = await createTestClient(services);
});

const createJob = (values) =>
  createTestJob(services, { clientId, address: TEST_CLIENT.address, ...values });
const readAddress = async (jobId) => (await jobApi.getJob(services, jobId)).address;
const setClientAddress = (address) => clientApi.updateClient(services, clientId, { address });

test.each([
  ["scheduled", [], "9 New Road"],
  ["skipped", ["cancelJob"], "9 New Road"],
  ["started by mistake", ["startJob", "restoreJob"], "9 New Road"],
  ["started", ["startJob"], TEST_CLIENT.address],
  ["completed without a start", ["completeJob"], TEST_CLIENT.address],
])("the address of a job that is %s, after its client moves", async (name, methods, expected) => {
  const jobId = await createJob();
  for (const method of methods) await jobApi[method](services, jobId);
  await setClientAddress("9 New Road");
  expect(await readAddress(jobId)).toBe(expected);
});

test("a new client address reaches later occurrences, but not a typed address", async () => {
  await createTestRecurrence(services, { clientId, title: "Rental", address: "Unit 4B" });
  await createTestRecurrence(services, { clientId, title: "Home", address: TEST_CLIENT.address });
  await setClientAddress("9 New Road");
  await generateJobsOn(services, "2027-01-11");

  const jobs = await jobApi.listClientJobs(services, { clientId, limit: 30 });
  const listAddresses = (title) =>
    jobs.filter((job) => job.title === title).map((job) => job.address);
  expect(listAddresses("Home")).toEqual(Array(5).fill("9 New Road"));
  expect(listAddresses("Rental")).toEqual(Array(5).fill("Unit 4B"));
});

test("a job is at its property's current address, and a vehicle's job at the client's", async () => {
  const createProperty = (values) => propertyApi.createProperty(services, { clientId, ...values });
  const propertyId = await createProperty({ name: "Unit 1", accessNotes: "Door 4411" });
  const vehicleId = await createProperty({ kind: "vehicle", name: "Van", plate: "ABC 123" });
  const jobId = await createJob({ propertyId });
  await propertyApi.updateProperty(services, propertyId, { address: "1 Lake Rd" });

  expect(await jobApi.getJob(services, jobId)).toMatchObject({
    address: "1 Lake Rd",
    propertyName: "Unit 1",
    property: { accessNotes: "Door 4411" },
  });
  const vehicleJobId = await createJob({ propertyId: vehicleId, address: null });
  expect(await readAddress(vehicleJobId)).toBe(TEST_CLIENT.address);
  await expect(createTestJob(services, { propertyId })).rejects.toMatchObject({
    code: "NOT_FOUND",
  });
});

test("a job that changes its client takes the new client's address", async () => {
  await setClientAddress("1 Main St, Apt 1204\nSan Antonio");
  const jobId = await createJob({ address: "1 Main St, Apt 1204, San Antonio" });
  const otherClientId = await createTestClient(services, { name: "Bo", address: "5 Far Ln" });
  await editTestBooking(services, { jobId }, { clientId: otherClientId });
  expect(await readAddress(jobId)).toBe("5 Far Ln");
});
