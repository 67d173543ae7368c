import clientApi from "../../src/features/clients/api/clientApi.js";
import expenseApi from "../../src/features/expenses/api/expenseApi.js";
import cancelledJobApi from "../../src/features/jobBilling/api/cancelledJobApi.js";
import jobApi from "../../src/features/jobs/api/jobApi.js";
import missingTripApi from "../../src/features/missingTrips/api/missingTripApi.js";
import profileApi from "../../src/features/profile/api/profileApi.js";
import quickPaymentApi from "../../src/features/quickPayments/api/quickPaymentApi.js";
import bookingApi from "../../src/features/recurrence/api/bookingApi.js";
import timeEntryApi from "../../src/features/timeEntries/api/timeEntryApi.js";
import { addDays, toLocalDate } from "../../src/helpers/dates.js";

const HOURLY_RATE_CENTS = 6_000;
const CLIENT = {
  name: "Nora Lindqvist",
  phone: "(555) 010-0171",
  address: "52 Juniper Way, Fairview",
};

// The job in progress has no completedAt, so its timer runs.
const insertRoutineTime = ({ database }) =>
  database.runTransaction((transaction) =>
    transaction.run(
      `INSERT INTO timeEntries (id, jobId, startedAt, endedAt)
       SELECT id || '-time', id, startedAt, completedAt FROM jobs WHERE startedAt IS NOT NULL`,
    ),
  );

/** Time on every started job, an hourly job with materials, a cancellation fee and a walk-in sale. */
const addCloseoutSamples = async (services) => {
  const getDate = (daysAgo) => addDays(toLocalDate(services.clock.getNow()), -daysAgo);
  await insertRoutineTime(services);
  await profileApi.updateProfile(services, { hourlyRateCents: HOURLY_RATE_CENTS });
  const clientId = await clientApi.createClient(services, CLIENT);
  const booking = {
    clientId,
    title: "Fence repair",
    hourlyRateCents: HOURLY_RATE_CENTS,
    startMinute: 17 * 60,
    endMinute: 19 * 60,
  };
  const recordPayment = (daysAgo, input) =>
    quickPaymentApi.recordQuickPayment(services, {
      method: "cash",
      paidDate: getDate(daysAgo),
      ...input,
    });

  const cancelledJobId = await bookingApi.createBooking(services, {
    ...booking,
    date: getDate(16),
  });
  await cancelledJobApi.chargeFee(services, cancelledJobId, { feeCents: 4_000 });
  await recordPayment(16, { jobId: cancelledJobId, amountCents: 4_000 });

  const date = getDate(9);
  const jobId = await bookingApi.createBooking(services, { ...booking, date });
  await timeEntryApi.createEntry(services, jobId, { ...booking, date });
  await expenseApi.createExpense(services, {
    jobId,
    date,
    amountCents: 8_640,
    category: "supplies",
    vendor: "Harbor Hardware",
    markupPct: 20,
    description: "Pickets and screws",
  });
  await jobApi.completeJob(services, jobId);
  await missingTripApi.setTripSkipped(services, [jobId], true);
  const [{ dueCents }] = await quickPaymentApi.listTargets(services, { jobId });
  await recordPayment(9, { jobId, amountCents: dueCents, method: "zelle" });

  await recordPayment(5, { amountCents: 8_000, description: "Trash can wash" });
  return { hourlyJobId: jobId };
};

export default addCloseoutSamples;
