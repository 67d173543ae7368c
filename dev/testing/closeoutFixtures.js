import closeoutApi from "../../src/features/closeout/api/closeoutApi.js";
import { planCloseout } from "../../src/features/closeout/lib/planCloseout.js";
import timeEntryApi from "../../src/features/timeEntries/api/timeEntryApi.js";
import { addDays } from "../../src/helpers/dates.js";
import { createAppClient } from "./clientFixtures.js";
import { createTestExpense, TEST_EXPENSE } from "./expenseFixtures.js";
import {
  buildJobInput,
  createAppJob,
  createCompletedTestJob,
  toTestInstant,
} from "./jobFixtures.js";
import { TEST_DATE } from "./testData.js";

/** $60.00 an hour. */
export const HOURLY_JOB = { title: "Fence repair", priceCents: null, hourlyRateCents: 6_000 };

/** Bills $254.88. */
export const MATERIALS = {
  ...TEST_EXPENSE,
  amountCents: 21_240,
  markupPct: 20,
  description: "Pickets and screws",
};

/** Adds `minutes` from `startMinute` on the day before TEST_DATE. Resolves to the entry's id. */
export const createTestTimeEntry = (services, jobId, minutes, startMinute = 9 * 60) =>
  timeEntryApi.createEntry(services, jobId, {
    date: addDays(TEST_DATE, -1),
    startMinute,
    endMinute: startMinute + minutes,
  });

export const readTestPlan = async (services, jobId, values) =>
  planCloseout(await closeoutApi.getCloseout(services, jobId), values);

/** Saves the sheet of a completed job with `values`. Resolves to the invoices' ids. */
export const saveTestCloseout = async (services, jobId, values) => {
  const { dueCents } = await readTestPlan(services, jobId, values);
  return closeoutApi.saveCloseout(services, jobId, { ...values, dueCents });
};

/** The input with which Save runs every one of its steps for createHourlyTestJob. */
export const FULL_CLOSEOUT = {
  dueCents: 45_488,
  method: "card",
  feeCents: 300,
  checks: { drive: true, rebook: true },
  distances: { drive: 6.2 },
  commutePolicy: "include",
};

/** Resolves to the id of a completed job with 3 h 20 min and materials: $454.88. */
export const createHourlyTestJob = async (services, overrides) => {
  const jobId = await createCompletedTestJob(services, { ...HOURLY_JOB, ...overrides });
  await createTestTimeEntry(services, jobId, 200);
  await createTestExpense(services, { ...MATERIALS, jobId });
  return jobId;
};

/**
 * Launches the app with an hourly job that has run for 3 h 20 min, and has materials, a note
 * and a drive of known distance.
 */
export const launchWithHourlyJob = async (app, client) => {
  const address = "1 Depot Rd";
  await app.launch({ profile: { address, phone: "555-010-0199" } });
  const clientId = await createAppClient(app, client);
  const jobId = await createAppJob(app, {
    ...HOURLY_JOB,
    clientId,
    startAt: toTestInstant("09:00"),
  });
  await app.callApi("tripApi.createTrip", {
    date: "2027-01-04",
    miles: 6.2,
    purpose: "Estimate",
    origin: address,
    destination: buildJobInput().address,
  });
  await app.setTime(`${TEST_DATE}T09:00`);
  await app.callApi("jobApi.startJob", jobId);
  await app.callApi("jobApi.updateJobNotes", jobId, "Replaced nine pickets and the gate latch.");
  const expenseId = await app.callApi("expenseApi.createExpense", { ...MATERIALS, jobId });
  await app.setTime(`${TEST_DATE}T12:20`);
  return { clientId, jobId, expenseId };
};
