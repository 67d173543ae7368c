import { restoreJobAndInvoice } from "../../jobBilling/api/depositDueDates.js";
import { applyJobTransition } from "../../jobs/api/jobStatusRows.js";

/** The periods that end on or after `fromDate`, earliest first. */
export const readTimeOffPeriods = (executor, fromDate) =>
  executor.getAll("SELECT * FROM timeOffPeriods WHERE endDate >= ? ORDER BY endDate", [fromDate]);

/** Cancels the job for the time off `timeOffPeriodId`, or with null restores it. */
export const setJobTimeOff = async (services, transaction, jobId, timeOffPeriodId) => {
  if (timeOffPeriodId) await applyJobTransition(services, transaction, jobId, "cancel");
  else await restoreJobAndInvoice(services, transaction, jobId);
  await transaction.updateRow("jobs", jobId, { timeOffPeriodId });
};
