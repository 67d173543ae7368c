import { createTestClient, TEST_CLIENT } from "../../../../dev/testing/clientFixtures.js";
import {
  createTestRecurrence,
  generateJobsOn,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import clientAddressApi from "./clientAddressApi.js";

test("a new address reaches upcoming and later jobs, but not past ones or another site", async () => {
  const services = await createTestServices({ isPro: true });
  const clientId = await createTestClient(services);
  await createTestRecurrence(services, { clientId, title: "Rental", address: "Unit 4B" });
  expect(await clientAddressApi.getIsAddressBooked(services, clientId)).toBe(false);
  await createTestRecurrence(services, {
    clientId,
    title: "Home",
    address: TEST_CLIENT.address,
    date: "2027-01-06",
  });
  expect(await clientAddressApi.getIsAddressBooked(services, clientId)).toBe(true);

  await clientAddressApi.updateClientAndBookings(services, clientId, { address: "9 New Road" });
  await generateJobsOn(services, "2027-01-11");

  const jobs = await listTestJobs(services);
  const listAddresses = (title) =>
    jobs.filter((job) => job.title === title).map((job) => job.address);
  expect(listAddresses("Home")).toEqual([TEST_CLIENT.address, ...Array(5).fill("9 New Road")]);
  expect(listAddresses("Rental")).toEqual(Array(5).fill("Unit 4B"));
});
