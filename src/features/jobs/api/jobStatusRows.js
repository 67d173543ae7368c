import { AppError } from "../../../helpers/errors.js";
import { consumeMonthlyQuota } from "../../plan/api/quotas.js";
import { JOB_STATUS_CONFIG } from "../constants.js";
import { describeMissingItems, listMissingItems } from "../lib/completionGate.js";
import { readChecklistItems } from "./checklistRows.js";
import { readAddressColumns, requireJob } from "./jobRows.js";
import { discardTimer, startTimer, stopTimer } from "./timerRows.js";

const MAX_NAMED_ITEM_COUNT = 5;

const TRANSITIONS = {
  start: {
    from: ["scheduled"],
    to: "in_progress",
    setColumn: "startedAt",
    updateTimer: startTimer,
  },
  complete: { from: ["scheduled", "in_progress"], to: "completed", setColumn: "completedAt" },
  reopen: { from: ["completed"], to: "in_progress", clearedColumn: "completedAt" },
  cancel: { from: ["scheduled", "in_progress", "cancelled"], to: "cancelled" },
  restore: {
    from: ["cancelled", "in_progress"],
    to: "scheduled",
    clearedColumn: "startedAt",
    updateTimer: discardTimer,
  },
};

const requireNoMissingItems = async (executor, jobId) => {
  const missingItems = listMissingItems(await readChecklistItems(executor, jobId));
  if (missingItems.length === 0) return;
  throw new AppError(
    "CHECKLIST_INCOMPLETE",
    `Job ${jobId} has ${missingItems.length} unchecked required items`,
    { userMessage: describeMissingItems(missingItems, MAX_NAMED_ITEM_COUNT) },
  );
};

/**
 * Sets or, with null, removes the fee of a cancelled `job`. An invoiced fee cannot be removed: it
 * is the job's base charge, so the job could never bill its own price.
 */
export const writeCancellationFee = async (transaction, job, cancellationFeeCents) => {
  if (!cancellationFeeCents && job.isInvoiced) {
    throw new AppError("FEE_INVOICED", `cancellationFeeCents of job ${job.id} is invoiced`, {
      userMessage: "Its cancellation fee is on an invoice. Void or delete that first.",
    });
  }
  await transaction.updateRow("jobs", job.id, { cancellationFeeCents, isInvoiceSkipped: false });
};

/** `transitionName` is a key of TRANSITIONS. Repeating a transition changes nothing. */
export const applyJobTransition = async (services, transaction, id, transitionName) => {
  const {
    from,
    to,
    setColumn,
    clearedColumn,
    updateTimer = stopTimer,
  } = TRANSITIONS[transitionName];
  const job = await requireJob(transaction, id);
  const { status } = job;
  // Cancelling a job that time off has cancelled keeps it cancelled without that time off.
  if (status === to && !job.timeOffPeriodId) return;
  if (!from.includes(status)) {
    throw new AppError("INVALID_STATUS", `Cannot ${transitionName} a job with status ${status}`, {
      userMessage: `You can't ${transitionName} a job that is ${JOB_STATUS_CONFIG[status].label.toLowerCase()}.`,
    });
  }
  if (to === "completed") await requireNoMissingItems(transaction, id);
  if (job.isQuotaDeferred && to !== status) {
    await consumeMonthlyQuota(services, transaction, "jobs");
    await transaction.updateRow("jobs", id, { isQuotaDeferred: false });
  }
  if (job.cancellationFeeCents) await writeCancellationFee(transaction, job, null);
  await updateTimer(services, transaction, id);

  const changes = {
    status: to,
    timeOffPeriodId: null,
    ...(setColumn && { [setColumn]: services.clock.getNow() }),
    ...(clearedColumn && { [clearedColumn]: null }),
  };
  const addressColumns = await readAddressColumns(transaction, { ...job, ...changes }, job);
  await transaction.updateRow("jobs", id, { ...changes, ...addressColumns });
};
