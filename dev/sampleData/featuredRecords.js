// The records that every data set has: today's jobs, and a document in each status.
import { encodeRecurrence } from "../../src/features/recurrence/api/recurrenceRows.js";
import { buildRecurrence } from "../../src/features/recurrence/lib/bookings.js";
import { bookingSchema } from "../../src/features/recurrence/lib/bookingSchema.js";
import { addDays } from "../../src/helpers/dates.js";
import { buildSearchText } from "../../src/helpers/searchText.js";
import { addEstimate, addInvoice, buildLine } from "./billingRecords.js";
import { ADD_ON_LINES, JOB_TYPES, TEMPLATE } from "./catalog.js";
import { CHANGE_ORDER_LINES, OPTION_LINES } from "./estimateOptions.js";
import { RECEIPT_EXPENSE } from "./images/artwork.js";
import { RECEIPT_FILE } from "./images/sampleMedia.js";
import {
  addClient,
  addEstimatePhoto,
  addExpense,
  addJob,
  addPhotoPair,
  addSignOff,
  addTrip,
} from "./workRecords.js";

export const WEEKLY_JOB = { jobType: JOB_TYPES.walkway, startMinute: 8 * 60 };
const BILLED_JOB_START_MINUTE = 18 * 60;

const CLIENTS = {
  lofts: [
    "Harbor View Lofts",
    "Dana Whitfield",
    "90 Harbor View Dr",
    "Tap is behind the mailroom.",
  ],
  rentals: ["Maple Court Rentals", "Marcus Bell", "418 Maple Ct", "Gate code 4471. Friendly dog."],
  bakery: ["Northside Bakery", "Nora Jensen", "12 North Main St", "Come after the lunch rush."],
  dental: ["Lakeside Dental", "Priya Raman", "75 Shore Rd"],
  cafe: ["Elm Street Cafe", "Luis Ortega", "203 Elm St"],
};

// Each entry is `[daysAgo, clientKey, jobTypeKey, values]`, under the name of its id in the result.
const INVOICES = {
  overdueInvoiceId: [26, "bakery", "deck", { status: "issued" }],
  voidInvoiceId: [12, "cafe", "storefront", { status: "void" }],
  paidInvoiceId: [9, "rentals", "house", { status: "issued", paidFractions: [0.5, 1] }],
  partlyPaidInvoiceId: [5, "lofts", "house", { status: "issued", paidFractions: [0.4] }],
  issuedInvoiceId: [3, "dental", "walkway", { status: "issued", hasChangeOrder: true }],
  draftInvoiceId: [1, "cafe", "storefront", { status: "draft" }],
};
const ESTIMATES = {
  firstEstimateId: [28, "lofts", "house", { status: "declined" }],
  unansweredEstimateId: [22, "lofts", "driveway", { status: "sent" }],
  declinedEstimateId: [16, "lofts", "deck", { status: "declined" }],
  sentEstimateId: [4, "lofts", "gutters", { status: "sent" }],
  acceptedEstimateId: [2, "dental", "house", { status: "accepted" }],
  draftEstimateId: [1, "rentals", "deck", { status: "draft" }],
  optionsEstimateId: [
    8,
    "cafe",
    "driveway",
    { status: "sent", lines: OPTION_LINES, depositValue: 25 },
  ],
};
const JOBS = {
  cancelledJobId: [2, "dental", "gutters", { status: "cancelled", startMinute: 18 * 60 }],
  scheduledJobId: [0, "bakery", "storefront", { status: "scheduled", startMinute: 13.5 * 60 }],
  lastJobId: [0, "dental", "deck", { status: "scheduled", startMinute: 16 * 60 }],
};

/** Returns the clients by key. */
export const addFeaturedClients = (day) =>
  Object.fromEntries(
    Object.entries(CLIENTS).map(([key, [name, contactName, street, notes]], index) => {
      const phone = `(555) 010-01${index + 5}0`;
      const email = `office@${buildSearchText(name).replaceAll(" ", "")}.example`;
      const client = addClient(day, { name, phone, email, address: `${street}, Fairview`, notes });
      return [key, { ...client, contactName }];
    }),
  );

/** A recurrence with an occurrence today, and on every seventh day back to `day`. */
export const addWeeklyRecurrence = ({ addRow, createId, date, daysAgo, templateId }, client) => {
  const { jobType, startMinute } = WEEKLY_JOB;
  const booking = bookingSchema.parse({
    ...jobType,
    clientId: client.id,
    templateId,
    date: addDays(date, daysAgo % 7),
    startMinute,
    endMinute: startMinute + jobType.durationMinutes,
    rule: "weekly",
  });
  const recurrence = buildRecurrence(createId(), { ...booking, checklistItems: TEMPLATE.items });
  for (const [table, rows] of Object.entries(encodeRecurrence(recurrence))) {
    rows.forEach((row) => addRow(table, row));
  }
  return recurrence;
};

const addStartedJobs = (day) => {
  const {
    featuredClients: { lofts, rentals },
    recurrenceId,
  } = day;
  const completedJob = addJob(day, {
    ...WEEKLY_JOB,
    client: lofts,
    status: "completed",
    recurrenceId,
  });
  addPhotoPair(day, completedJob, { sceneName: "storefront" });
  addPhotoPair(day, completedJob, { sceneName: "siding", sortIndex: 1 });
  addSignOff(day, completedJob, lofts);
  addTrip(day, completedJob);

  const startedJob = addJob(day, {
    client: rentals,
    jobType: JOB_TYPES.driveway,
    startMinute: 10.5 * 60,
    status: "in_progress",
    itemCount: 4,
    doneCount: 3,
  });
  const photo = addPhotoPair(day, startedJob, { sceneName: "driveway", hasMarkup: true });
  const expense = { ...RECEIPT_EXPENSE, jobId: startedJob.id, receiptFile: RECEIPT_FILE };
  return {
    completedJobId: completedJob.id,
    startedJobId: startedJob.id,
    markedPhotoId: photo.id,
    pairId: photo.pairId,
    tripId: addTrip(day, startedJob).id,
    expenseId: addExpense(day, expense).id,
  };
};

const addBilledJob = (day, values) => {
  const job = addJob(day, { ...values, startMinute: BILLED_JOB_START_MINUTE, status: "completed" });
  addPhotoPair(day, job, values.jobType);
  addTrip(day, job);
  if (values.hasChangeOrder) {
    addEstimate(day, {
      ...values,
      job,
      lines: CHANGE_ORDER_LINES,
      status: "sent",
      isChangeOrder: true,
    });
  }
  return addInvoice(day, { ...values, job });
};

/** Adds the featured records that fall on `day`. Returns their ids by name. */
export const addFeaturedRecords = (day) => {
  const ids = day.daysAgo === 0 ? addStartedJobs(day) : {};
  const addRecords = (definitions, addRecord) => {
    Object.entries(definitions).forEach(([idName, definition], index) => {
      const [daysAgo, clientKey, jobTypeKey, values] = definition;
      if (daysAgo !== day.daysAgo) return;
      const jobType = JOB_TYPES[jobTypeKey];
      const lines = [buildLine(jobType), ADD_ON_LINES[index % ADD_ON_LINES.length]];
      const client = day.featuredClients[clientKey];
      ids[idName] = addRecord(day, { client, jobType, lines, ...values }).id;
    });
  };
  addRecords(INVOICES, addBilledJob);
  addRecords(ESTIMATES, addEstimate);
  if (ids.optionsEstimateId) addEstimatePhoto(day, ids.optionsEstimateId, "driveway");
  addRecords(JOBS, addJob);
  return ids;
};
