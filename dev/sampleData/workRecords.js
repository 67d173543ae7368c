// `day` is the context of one generated day; see insertSampleRows.js.
import polyline from "@mapbox/polyline";
import { buildClientColumns } from "../../src/features/clients/api/clientRows.js";
import { computeDeduction } from "../../src/features/expenses/lib/computeDeduction.js";
import { MS_PER_DAY, MS_PER_MINUTE, toInstant, toLocalDateTime } from "../../src/helpers/dates.js";
import { buildSearchText } from "../../src/helpers/searchText.js";
import {
  BUSINESS,
  CHECKLIST_ITEMS,
  EXPENSE_TYPES,
  FIRST_NAMES,
  JOB_NOTES,
  LAST_NAMES,
  STREETS,
  TEMPLATE,
} from "./catalog.js";
import { getPhotoColumns, SIGNATURE_FILE } from "./images/sampleMedia.js";

const ROUTE_ORIGIN = [33.15, -96.63];
const DEGREES_PER_MILE = 1 / 64;
const POINTS_PER_ROUTE_LEG = 8;

export const addClient = ({ addRow, createId, startAt }, values) =>
  addRow("clients", { id: createId(), ...buildClientColumns(values), createdAt: startAt });

export const addRandomClient = (day) => {
  const { getInteger, pickItem, getBoolean } = day.random;
  const name = `${pickItem(FIRST_NAMES)} ${pickItem(LAST_NAMES)}`;
  return addClient(day, {
    name,
    phone: `(555) 01${getInteger(1, 9)}-${getInteger(1000, 9999)}`,
    email: `${buildSearchText(name).replaceAll(" ", "")}${getInteger(1, 99)}@example.com`,
    address: `${getInteger(10, 2999)} ${pickItem(STREETS)}, Fairview`,
    notes: getBoolean(0.3) ? `Gate code ${getInteger(1000, 9999)}` : null,
  });
};

export const addJob = (day, { client, jobType, startMinute, status, ...options }) => {
  const { addRow, createId, date, random } = day;
  const isCompleted = status === "completed";
  const hasStarted = isCompleted || status === "in_progress";
  const { itemCount = TEMPLATE.items.length, doneCount = isCompleted ? itemCount : 0 } = options;
  const startAt = toInstant(date, startMinute);
  const endAt = startAt + jobType.durationMinutes * MS_PER_MINUTE;
  const job = addRow("jobs", {
    id: createId(),
    clientId: client.id,
    title: jobType.title,
    startedAddress: hasStarted ? client.address : null,
    startAt,
    endAt,
    localStartTime: toLocalDateTime(startAt),
    localEndTime: toLocalDateTime(endAt),
    status,
    priceCents: jobType.priceCents,
    templateId: day.templateId,
    recurrenceId: options.recurrenceId,
    occurrenceDate: options.recurrenceId && date,
    notes: isCompleted ? random.pickItem(JOB_NOTES) : null,
    startedAt: hasStarted ? startAt : null,
    completedAt: isCompleted ? endAt : null,
    isInvoiced: false,
    searchText: buildSearchText(jobType.title, client.address),
    createdAt: Math.min(day.now, startAt - MS_PER_DAY),
  });
  CHECKLIST_ITEMS.slice(0, itemCount).forEach((item, sortIndex) => {
    const isDone = sortIndex < doneCount;
    addRow("checklistItems", { id: createId(), jobId: job.id, ...item, isDone, sortIndex });
  });
  return job;
};

/** Returns the before photo. */
export const addPhotoPair = (
  { addRow, createId },
  job,
  { sceneName, sortIndex = 0, hasMarkup },
) => {
  const pairId = createId();
  const addPhoto = (role, takenAt) =>
    addRow("photos", {
      id: createId(),
      jobId: job.id,
      estimateId: null,
      pairId,
      role,
      ...getPhotoColumns(sceneName, role, hasMarkup && role === "before"),
      takenAt,
      sortIndex,
    });
  return [addPhoto("before", job.startAt), addPhoto("after", job.endAt)][0];
};

export const addEstimatePhoto = ({ addRow, createId, date }, estimateId, sceneName) =>
  addRow("photos", {
    id: createId(),
    jobId: null,
    estimateId,
    pairId: null,
    role: "extra",
    ...getPhotoColumns(sceneName, "before", true),
    takenAt: toInstant(date, 9 * 60),
    sortIndex: 0,
  });

export const addSignOff = ({ addRow }, job, client) =>
  addRow("jobSignOffs", {
    jobId: job.id,
    signatureFile: SIGNATURE_FILE,
    signerName: client.contactName ?? client.name,
    signedAt: job.endAt,
    // insertProofRecords fills it in.
    contentJson: "{}",
  });

// Alternating north-south and east-west legs with slight bends, as on a street grid.
const buildRoutePolyline = ({ getFraction, getInteger, pickItem }, miles) => {
  const legCount = getInteger(5, 12);
  const directions = [pickItem([-1, 1]), pickItem([-1, 1])];
  const point = [...ROUTE_ORIGIN];
  const route = [[...point]];
  for (let legIndex = 0; legIndex < legCount; legIndex++) {
    const axis = legIndex % 2;
    const legDegrees = ((0.3 + 1.4 * getFraction()) * miles * DEGREES_PER_MILE) / legCount;
    const stepDegrees = legDegrees / POINTS_PER_ROUTE_LEG;
    const curvature = getFraction() - 0.5;
    for (let pointIndex = 0; pointIndex < POINTS_PER_ROUTE_LEG; pointIndex++) {
      point[axis] += directions[axis] * stepDegrees;
      point[1 - axis] += curvature * stepDegrees * Math.sin(pointIndex / 2);
      route.push([...point]);
    }
  }
  return polyline.encode(route);
};

/** Without `job`, it is a trip for supplies. */
export const addTrip = ({ addRow, createId, date, random, now }, job) => {
  const miles = random.getInteger(18, 190) / 10;
  const endedAt = job?.startAt ?? toInstant(date, random.getInteger(7 * 60, 8 * 60));
  return addRow("trips", {
    id: createId(),
    jobId: job?.id,
    date,
    miles,
    source: "gps",
    startedAt: endedAt - Math.round(miles * 2 + 3) * MS_PER_MINUTE,
    endedAt,
    createdAt: Math.min(now, endedAt),
    origin: BUSINESS.address,
    destination: job?.startedAddress ?? "ProWash Supply",
    purpose: job?.title ?? "Supply run",
    routePolyline: buildRoutePolyline(random, miles),
  });
};

export const addExpense = (
  { addRow, createId, date, random, startAt },
  { receiptFile, ...values },
) => {
  const [category, vendor, minCents, maxCents] = random.pickItem(EXPENSE_TYPES);
  const expense = {
    category,
    vendor,
    amountCents: random.getInteger(minCents, maxCents),
    ...values,
  };
  const id = createId();
  if (receiptFile) addRow("expenseReceipts", { expenseId: id, sortIndex: 0, receiptFile });
  return addRow("expenses", {
    id,
    date,
    recurrenceId: null,
    searchText: buildSearchText(expense.vendor),
    ...expense,
    jobId: ["supplies", "parking"].includes(expense.category) ? expense.jobId : null,
    ...computeDeduction(expense),
    createdAt: startAt,
  });
};
