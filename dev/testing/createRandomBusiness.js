import fc from "fast-check";
import clientApi from "../../src/features/clients/api/clientApi.js";
import estimateApi from "../../src/features/estimates/api/estimateApi.js";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import estimateBillingApi from "../../src/features/jobBilling/api/estimateBillingApi.js";
import jobBillingApi from "../../src/features/jobBilling/api/jobBillingApi.js";
import jobApi from "../../src/features/jobs/api/jobApi.js";
import planApi from "../../src/features/plan/api/planApi.js";
import profileApi from "../../src/features/profile/api/profileApi.js";
import bookingApi from "../../src/features/recurrence/api/bookingApi.js";
import scheduleApi from "../../src/features/schedule/api/scheduleApi.js";
import { addDays, MS_PER_DAY, toInstant, toLocalDate } from "../../src/helpers/dates.js";
import { AppError } from "../../src/helpers/errors.js";
import createRandom from "../sampleData/createRandom.js";
import { createTestClient } from "./clientFixtures.js";
import { createSignedTestEstimate, createTestEstimate } from "./estimateFixtures.js";
import { createTestExpense } from "./expenseFixtures.js";
import {
  buildLine,
  buildPaymentInput,
  createIssuedTestInvoice,
  recordTestRefund,
} from "./invoiceFixtures.js";
import { MONEY_ACTIONS, moneyStepArbitrary } from "./moneyActions.js";
import { createTestRecurrence, editTestBooking, generateJobsOn } from "./recurrenceFixtures.js";
import { TEST_DATE, TEST_PROFILE } from "./testData.js";
import { createTestTrip } from "./tripFixtures.js";

const DAY_COUNT = 70;
const DAILY_MONEY_STEP_COUNT = 12;
const RECENT_ROW_COUNT = 12;
const CLIENT_NAMES = ["Lakeview Stays", "Elm Street Café", "Northside Bakery", "Harbor Lofts"];
const PATTERNS = [
  { rule: "weekly" },
  { rule: "nweekly", interval: 2 },
  { rule: "nweekly", interval: 3 },
  { rule: "monthly" },
];

const pickRecentId = async ({ services, random }, tableSql) => {
  const rows = await services.database.getAll(
    `SELECT id FROM ${tableSql} ORDER BY rowid DESC LIMIT ${RECENT_ROW_COUNT}`,
  );
  return random.pickItem(rows)?.id ?? "missing";
};

const pickUpcomingEntry = async ({ services, random }) => {
  const now = services.clock.getNow();
  const entry = random.pickItem(
    await scheduleApi.listEntries(services, now, now + 75 * MS_PER_DAY),
  );
  const { id, recurrenceId, occurrenceDate, status, startAt } = entry;
  const target = status === "planned" ? { recurrenceId, occurrenceDate } : { jobId: id };
  return { ...entry, target, date: toLocalDate(startAt) };
};

const defineEdit = (scope, buildChanges) => async (context) => {
  const { target, date } = await pickUpcomingEntry(context);
  return editTestBooking(context.services, target, buildChanges(context.random, date), scope);
};

const shiftDate = (random, date) => addDays(date, random.pickItem([-2, -1, 1, 2, 4]));
const pickPrice = (random) => random.pickItem([9_500, 12_000, 13_333, 16_000]);

// By name: [daily probability, runAction(context)].
const WORK_ACTIONS = {
  moveOccurrence: [
    0.3,
    defineEdit("single", (random, date) => ({ date: shiftDate(random, date) })),
  ],
  repriceOccurrence: [0.1, defineEdit("single", (random) => ({ priceCents: pickPrice(random) }))],
  repriceRecurrence: [0.15, defineEdit("future", (random) => ({ priceCents: pickPrice(random) }))],
  retimeRecurrence: [0.05, defineEdit("future", () => ({ startMinute: 810, endMinute: 900 }))],
  relocateRecurrence: [0.05, defineEdit("future", () => ({ address: "7 Quay St, Unit 2" }))],
  changePattern: [
    0.2,
    defineEdit("future", (random, date) => ({
      ...random.pickItem(PATTERNS),
      date: shiftDate(random, date),
    })),
  ],
  changeEndDate: [
    0.08,
    defineEdit("future", (random, date) => ({
      endDate: random.pickItem([null, addDays(date, 120)]),
    })),
  ],
  deleteOccurrence: [
    0.25,
    async (context) =>
      bookingApi.deleteBooking(context.services, (await pickUpcomingEntry(context)).target),
  ],
  cancelJob: [
    0.5,
    async (context) => jobApi.cancelJob(context.services, (await pickUpcomingEntry(context)).id),
  ],
  signEstimate: [
    0.25,
    async (context) => {
      const { services, random } = context;
      const { clientId, target } = await pickUpcomingEntry(context);
      const depositValue = random.pickItem([0, 30]);
      const id = await createSignedTestEstimate(services, {
        clientId,
        jobId: target.jobId,
        depositValue,
        taxPct: random.pickItem([0, 8.25]),
      });
      const paidDate = toLocalDate(services.clock.getNow());
      if (depositValue > 0) {
        await estimateBillingApi.recordDeposit(
          services,
          id,
          buildPaymentInput(12_000, { paidDate }),
        );
      }
    },
  ],
  voidUnpaidInvoice: [
    0.2,
    async (context) =>
      invoiceApi.voidInvoice(
        context.services,
        await pickRecentId(
          context,
          "invoices WHERE status IN ('issued', 'paid') AND paidCents = 0",
        ),
      ),
  ],
  billClientJobs: [
    0.08,
    async (context) => {
      const clientId = await pickRecentId(context, "clients");
      const jobs = await jobBillingApi.listBillableJobs(context.services, clientId);
      return jobBillingApi.invoiceJobs(
        context.services,
        jobs.map(({ id }) => id),
      );
    },
  ],
  refundAndVoidInvoice: [
    0.06,
    async (context) => {
      const { services } = context;
      const id = await pickRecentId(context, "invoices WHERE paidCents > 0");
      const { paidCents, creditCents } = await invoiceApi.getInvoice(services, id);
      await recordTestRefund(services, id, paidCents + creditCents, {
        paidDate: toLocalDate(services.clock.getNow()),
      });
      await invoiceApi.voidInvoice(services, id);
    },
  ],
  logCosts: [
    0.15,
    async ({ services }) => {
      const date = toLocalDate(services.clock.getNow());
      await createTestTrip(services, { date, miles: 12.3 });
      await createTestExpense(services, { date, deductiblePct: 75 });
    },
  ],
};

// States that random steps rarely reach.
const createEdgeCases = async (context, clientIds) => {
  const { services } = context;
  const [clientId] = clientIds;
  await profileApi.updateProfile(services, { invoicePrefix: "JOB-", nextInvoiceNo: 1 });
  await createIssuedTestInvoice(services, { clientId });
  await createTestRecurrence(services, { clientId, rule: "monthly", date: "2027-01-31" });

  const jobId = await createTestRecurrence(services, { clientId, rule: null, title: "Deck" });
  const signEstimate = (cents) =>
    createSignedTestEstimate(services, { clientId, jobId, lines: [buildLine(cents)] });
  const issueAndVoid = async (invoiceId) => {
    await invoiceApi.issueInvoice(services, invoiceId);
    await invoiceApi.voidInvoice(services, invoiceId);
  };
  await issueAndVoid(
    await estimateBillingApi.convertEstimate(services, await signEstimate(50_000)),
  );
  const replacedId = await signEstimate(80_000);
  await issueAndVoid(await estimateBillingApi.convertEstimate(services, replacedId));
  await estimateBillingApi.convertEstimate(services, replacedId);
  await estimateBillingApi.convertEstimate(services, await signEstimate(35_000));
  await estimateApi.declineEstimate(services, await signEstimate(9_000));
  await createIssuedTestInvoice(services, { clientId, jobId, isExtras: true });
  await createSignedTestEstimate(services, { clientId });
  await createTestEstimate(services, { clientId });

  await bookingApi.deleteBooking(services, {
    jobId: await pickRecentId(context, "jobs WHERE isInvoiced AND status = 'completed'"),
  });
  await clientApi.updateClient(services, clientIds[1], { address: "90 Ridge Rd" });
  await clientApi.setClientArchived(services, clientIds[2], true);
};

/**
 * Runs DAY_COUNT days of random actions that end on TEST_DATE, on services with no profile.
 * Resolves to the count of accepted actions by name.
 */
const createRandomBusiness = async (services, seed) => {
  const context = { services, random: createRandom(seed, 0) };
  const actionCounts = {};
  const runCountedAction = async (name, runAction) => {
    try {
      await runAction(context);
      actionCounts[name] = (actionCounts[name] ?? 0) + 1;
    } catch (error) {
      if (!(error instanceof AppError && error.userMessage)) throw error;
    }
  };

  const firstDate = addDays(TEST_DATE, 1 - DAY_COUNT);
  services.clock.setNow(toInstant(firstDate));
  await profileApi.createProfile(services, TEST_PROFILE);
  await planApi.purchasePlan(services, "lifetime");
  const clientIds = [];
  for (const [index, name] of CLIENT_NAMES.entries()) {
    const address = `${index + 10} Shore Rd`;
    const clientId = await createTestClient(services, { name, address });
    clientIds.push(clientId);
    const booking = { clientId, address, date: addDays(firstDate, index) };
    await createTestRecurrence(services, booking);
    await createTestRecurrence(services, { ...booking, ...PATTERNS[index], title: "Windows" });
  }

  const steps = fc.sample(moneyStepArbitrary, {
    seed,
    numRuns: DAY_COUNT * DAILY_MONEY_STEP_COUNT,
  });
  for (let dayOffset = 1 - DAY_COUNT; dayOffset <= 0; dayOffset++) {
    await generateJobsOn(services, addDays(TEST_DATE, dayOffset));
    const pastJobs = await services.database.getAll(
      "SELECT id FROM jobs WHERE status = 'scheduled' AND endAt < ?",
      [services.clock.getNow()],
    );
    for (const { id } of pastJobs) await jobApi.completeJob(services, id);

    for (const [name, [probability, runAction]] of Object.entries(WORK_ACTIONS)) {
      if (context.random.getBoolean(probability)) await runCountedAction(name, runAction);
    }
    for (const { name, input } of steps.splice(0, DAILY_MONEY_STEP_COUNT)) {
      const { table, runAction } = MONEY_ACTIONS[name];
      const id = await pickRecentId(context, table);
      const dateField = ["paidDate", "returnedDate"].find((field) => input?.[field]);
      const datedInput = dateField
        ? { ...input, [dateField]: addDays(input[dateField], dayOffset) }
        : input;
      await runCountedAction(name, () => runAction(services, id, datedInput));
    }
  }
  await createEdgeCases(context, clientIds);
  return actionCounts;
};

export default createRandomBusiness;
