import tripApi from "../../src/features/trips/api/tripApi.js";
import { TEST_DATE } from "./testData.js";

export const TEST_TRIP = {
  date: TEST_DATE,
  origin: "Home",
  destination: "418 Maple Ct",
  miles: 12,
  purpose: "Driveway wash",
};

/** Resolves to the new trip's id. */
export const createTestTrip = (services, overrides) =>
  tripApi.createTrip(services, { ...TEST_TRIP, ...overrides });
