import dayjs from "dayjs";
import bookingApi from "../../src/features/recurrence/api/bookingApi.js";
import recurrenceApi from "../../src/features/recurrence/api/recurrenceApi.js";
import { toInstant } from "../../src/helpers/dates.js";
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
export const createTestRecurrence = async (services, overrides = {}) => {
  const clientId = overrides.clientId ?? (await createTestClient(services));
  return bookingApi.createBooking(services, buildBookingInput({ ...overrides, clientId }));
};

/** Every job in start order, with `start` as a local "MM-DD HH:mm". */
export const listTestJobs = async ({ database }) =>
  (await database.getAll("SELECT * FROM jobs ORDER BY startAt")).map((job) => ({
    ...job,
    start: dayjs(job.startAt).format("MM-DD HH:mm"),
  }));

/** The local "MM-DD" of every job, in start order. */
export const listJobDays = async (services) =>
  (await listTestJobs(services)).map(({ start }) => start.slice(0, 5));

/** Saves the form of `target` with `changes`. */
export const editTestBooking = async (services, target, changes, scope) => {
  const { booking } = await bookingApi.getBooking(services, target);
  return bookingApi.updateBooking(services, target, { ...booking, ...changes }, scope);
};

/** Sets the clock to 7:00 on `date` and runs the generation. */
export const generateJobsOn = (services, date) => {
  services.clock.setNow(toInstant(date, 7 * 60));
  return recurrenceApi.generateJobs(services);
};

/** Daylight saving in both hemispheres, at midnight and by 30 minutes, and the extreme offsets. */
export const TIME_ZONES = [
  "America/Denver",
  "America/Santiago",
  "Europe/London",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
