import bookingApi from "../../src/features/recurrence/api/bookingApi.js";
import { createTestClient } from "./clientFixtures.js";

/** Input for bookingApi: every Tuesday from 9:00 to 11:00, from the week after TEST_DATE. */
export const buildBookingInput = (overrides) => ({
  title: "Turnover clean",
  address: "12 Harbor View",
  priceCents: 14_000,
  date: "2027-01-12",
  startMinute: 9 * 60,
  endMinute: 11 * 60,
  rule: "weekly",
  ...overrides,
});

/** Resolves to the id of the first job. Without `overrides.clientId` it creates a client too. */
export const createTestSeries = async (services, overrides = {}) => {
  const clientId = overrides.clientId ?? (await createTestClient(services));
  return bookingApi.createBooking(services, buildBookingInput({ ...overrides, clientId }));
};
