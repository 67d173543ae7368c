// The random records of each day, at the density of the data set.
import { addEstimate, addInvoice, buildLine } from "./billingRecords.js";
import { ADD_ON_LINES, JOB_TYPES } from "./catalog.js";
import { getDailyCount } from "./dataSets.js";
import { WEEKLY_JOB } from "./featuredRecords.js";
import { RECEIPT_EXPENSE } from "./images/artwork.js";
import { RECEIPT_FILE } from "./images/sampleMedia.js";
import {
  addExpense,
  addJob,
  addPhotoPair,
  addRandomClient,
  addSignOff,
  addTrip,
} from "./workRecords.js";

const SLOT_MINUTES = 120;
const SLOT_COUNT = 5;
const COLLECTION_DAY_COUNT = 18;
const PROBABILITIES = {
  addOn: 0.4,
  estimate: 0.2,
  signOff: 0.1,
  tip: 0.15,
  voidInvoice: 0.005,
  recentUnpaid: 0.2,
  neverPaid: 0.002,
  twoPayments: 0.215,
  receipt: 0.1,
};

const pickPaidFractions = ({ random, daysAgo }) => {
  const { recentUnpaid, neverPaid, twoPayments } = PROBABILITIES;
  if (random.getBoolean(daysAgo <= COLLECTION_DAY_COUNT ? recentUnpaid : neverPaid)) return [];
  return random.getBoolean(twoPayments) ? [0.5, 1] : [1];
};

const addCompletionRecords = (day, job, { client, jobType }) => {
  const { getBoolean, getInteger, pickItem } = day.random;
  for (let sortIndex = 0; sortIndex < day.dataSet.photoPairCount; sortIndex++) {
    addPhotoPair(day, job, { sceneName: jobType.sceneName, sortIndex });
  }
  if (getBoolean(PROBABILITIES.signOff)) addSignOff(day, job, client);
  addTrip(day, job);

  const lines = [
    buildLine(job),
    ...(getBoolean(PROBABILITIES.addOn) ? [pickItem(ADD_ON_LINES)] : []),
  ];
  const document = { client, job, lines };
  if (getBoolean(PROBABILITIES.voidInvoice)) addInvoice(day, { ...document, status: "void" });
  addInvoice(day, {
    ...document,
    status: "issued",
    estimateId: getBoolean(PROBABILITIES.estimate)
      ? addEstimate(day, { ...document, status: "converted" }).id
      : null,
    tipCents: getBoolean(PROBABILITIES.tip) ? getInteger(1, 4) * 500 : 0,
    paidFractions: pickPaidFractions(day),
  });
};

const pickJobValues = ({ random, clients, featuredClients }, slotIndex) => {
  const jobType = random.pickItem(Object.values(JOB_TYPES));
  // Recent clients book most often.
  const client = clients.at(-1 - Math.floor(random.getFraction() ** 2 * clients.length));
  const featuredClient = random.pickItem(Object.values(featuredClients));
  return {
    client: random.getBoolean(0.15) ? featuredClient : (client ?? featuredClient),
    jobType: { ...jobType, priceCents: jobType.priceCents + random.getInteger(-4, 4) * 500 },
    startMinute: WEEKLY_JOB.startMinute + slotIndex * SLOT_MINUTES,
  };
};

const addJobs = (day) => {
  const { daysAgo, dataSet, random, recurrenceId, featuredClients } = day;
  const hasOccurrence = daysAgo % 7 === 0;
  const jobCount = Math.max(0, getDailyCount(dataSet, "jobs", daysAgo) - Number(hasOccurrence));
  const firstSlotIndex = random.getInteger(Number(hasOccurrence), SLOT_COUNT - jobCount);
  const jobValues = Array.from({ length: jobCount }, (_, index) =>
    pickJobValues(day, firstSlotIndex + index),
  );
  // The app generates the future occurrences itself.
  if (hasOccurrence && daysAgo > 0) {
    jobValues.unshift({ ...WEEKLY_JOB, client: featuredClients.lofts, recurrenceId });
  }
  return jobValues.map((values) => {
    const status = daysAgo > 0 ? "completed" : "scheduled";
    const itemCount = random.pickItem(dataSet.checklistItemCounts);
    const job = addJob(day, { ...values, status, itemCount });
    if (daysAgo > 0) addCompletionRecords(day, job, values);
    return job;
  });
};

/** A past day gets records of every type, and a future day only scheduled jobs. */
export const addRoutineRecords = (day) => {
  const { dataSet, daysAgo, random } = day;
  const addRecords = (recordType, addRecord) => {
    const count = daysAgo > 0 ? getDailyCount(dataSet, recordType, daysAgo) : 0;
    for (let index = 0; index < count; index++) addRecord();
  };
  addRecords("clients", () => day.clients.push(addRandomClient(day)));
  const jobs = addJobs(day);
  addRecords("supplyTrips", () => addTrip(day));
  addRecords("expenses", () =>
    addExpense(day, {
      jobId: random.pickItem(jobs)?.id,
      ...(random.getBoolean(PROBABILITIES.receipt) && {
        ...RECEIPT_EXPENSE,
        receiptFile: RECEIPT_FILE,
      }),
    }),
  );
};
