import { createTestServices } from "../../../../dev/testing/testServices.js";
import { createTestTrip } from "../../../../dev/testing/tripFixtures.js";
import { SUPPLIES_PURPOSE } from "../constants.js";
import { readKnownDistances } from "./knownDistances.js";
import listRecentSuppliers from "./listRecentSuppliers.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
  await createTestTrip(services);
  for (const [date, destination, miles] of [
    ["2027-01-02", "detail depot", 5],
    ["2027-01-03", "Harbor Hardware", 3],
    ["2027-01-04", "Detail Depot", 5.2],
  ]) {
    await createTestTrip(services, { date, destination, miles, purpose: SUPPLIES_PURPOSE });
  }
});

test("a known distance is the latest one in either direction, ignoring case and punctuation", async () => {
  const routes = [
    ["DETAIL DEPOT.", "home"],
    ["Detail Depot", "Harbor Hardware"],
  ];
  expect(await readKnownDistances(services.database, routes)).toEqual([
    { miles: 5.2 },
    { miles: null },
  ]);
});

test("recent suppliers are distinct, newest first, and exclude other purposes", async () => {
  expect(await listRecentSuppliers(services)).toEqual(["Detail Depot", "Harbor Hardware"]);
});
