import { toLocalDateTime } from "../../../helpers/dates.js";
import { AppError, requireRecord } from "../../../helpers/errors.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { toSingleLine } from "../../../helpers/text.js";
import { parseInput } from "../../../helpers/validation.js";
import { consumeMonthlyQuota } from "../../plan/api/quotas.js";
import { readTemplate } from "../../templates/api/templateRows.js";
import { jobSchema } from "../lib/jobSchema.js";
import { appendChecklistItems, replaceTemplateItems } from "./checklistRows.js";
import { readCustomAddress, readDefaultAddress } from "./jobLocation.js";

export const requireJob = async (executor, id) =>
  requireRecord(await executor.getFirst("SELECT * FROM jobs WHERE id = ?", [id]), "job", id);

export const hasJobStarted = ({ status, startedAt }) =>
  Boolean(startedAt) || status === "in_progress" || status === "completed";

/** The address columns and `searchText` of `job`, which replaces `previousJob`. */
export const readAddressColumns = async (executor, job, previousJob) => {
  const customAddress = await readCustomAddress(executor, job, previousJob);
  const hasSameDefault =
    job.clientId === previousJob?.clientId && job.propertyId === previousJob.propertyId;
  // A started job that is given today's default address takes it.
  const keepsStartedAddress = hasSameDefault && job.address === customAddress;
  const startedAddress = hasJobStarted(job)
    ? (keepsStartedAddress && job.startedAddress) || (await readDefaultAddress(executor, job))
    : null;
  const address = customAddress === toSingleLine(startedAddress) ? null : customAddress;
  return {
    address,
    startedAddress,
    searchText: buildSearchText(job.title, address ?? startedAddress),
  };
};

const parseJobColumns = async (executor, values, previousJob) => {
  const columns = parseInput(jobSchema, values);
  const { startAt, endAt } = columns;
  const hasNewTimes = startAt !== previousJob?.startAt || endAt !== previousJob.endAt;
  return {
    ...columns,
    ...(hasNewTimes && {
      localStartTime: toLocalDateTime(startAt),
      localEndTime: toLocalDateTime(endAt),
    }),
    ...(await readAddressColumns(executor, { ...previousJob, ...columns }, previousJob)),
  };
};

// A deleted template gives no items rather than an error, so that generation continues.
export const readInitialItems = async (executor, { checklistItems, templateId }) =>
  checklistItems ?? (await readTemplate(executor, templateId))?.items ?? [];

// A document names its client, so it would contradict a job that moved to another client.
const requireNoClientDocuments = async (executor, job) => {
  const { hasEstimate, hasSignOff } = await executor.getFirst(
    `SELECT EXISTS (SELECT 1 FROM estimates WHERE jobId = ? AND status != 'declined') AS hasEstimate,
       EXISTS (SELECT 1 FROM jobSignOffs WHERE jobId = ?) AS hasSignOff`,
    [job.id, job.id],
  );
  const documentName =
    (job.isInvoiced && "an invoice") ||
    (hasEstimate && "an estimate") ||
    (hasSignOff && "a sign-off");
  if (!documentName) return;
  throw new AppError("CLIENT_LOCKED", `clientId is immutable: job ${job.id} has ${documentName}`, {
    userMessage: `This job has ${documentName}, so its client can't be changed.`,
    field: "clientId",
  });
};

/**
 * Validates `values` with jobSchema, consumes the job quota and resolves to the new id. `values`
 * may also hold `recurrenceId`, `occurrenceDate`, and `checklistItems` to use instead of the
 * template's. With `isSkipped`, the job is cancelled and consumes the quota only when restored.
 */
export const insertJob = async (services, transaction, values, { isSkipped } = {}) => {
  const columns = await parseJobColumns(transaction, values);
  if (!isSkipped) await consumeMonthlyQuota(services, transaction, "jobs");
  const jobId = services.crypto.createId();
  await transaction.insertRow("jobs", {
    id: jobId,
    ...columns,
    recurrenceId: values.recurrenceId,
    occurrenceDate: values.occurrenceDate,
    ...(isSkipped && { status: "cancelled", isQuotaDeferred: true }),
    createdAt: services.clock.getNow(),
  });
  const items = await readInitialItems(transaction, values);
  await appendChecklistItems(services, transaction, { jobId, items });
  return jobId;
};

/**
 * `values` holds any of jobSchema's fields; the others keep their values. A changed `templateId`, or
 * `values.checklistItems`, replaces the untouched checklist items. Resolves to the previous row.
 */
export const updateJobRow = async (services, transaction, id, values) => {
  const job = await requireJob(transaction, id);
  const columns = await parseJobColumns(transaction, { ...job, ...values }, job);
  if (columns.clientId !== job.clientId) await requireNoClientDocuments(transaction, job);
  await transaction.updateRow("jobs", id, columns);
  if (columns.templateId !== job.templateId || values.checklistItems) {
    await replaceTemplateItems(
      services,
      transaction,
      id,
      await readInitialItems(transaction, values),
    );
  }
  return job;
};
