import { AppError } from "../../../helpers/errors.js";

const NUMBER_PREFIX = "EST-";
const NUMBER_PADDING = 4;

const UNSIGNED_MESSAGE = "The client hasn't signed this estimate yet.";
const STATUS_MESSAGES = {
  draft: UNSIGNED_MESSAGE,
  sent: UNSIGNED_MESSAGE,
  accepted: "This estimate is already signed.",
  declined: "This estimate was declined. Reopen it first.",
  converted: "This estimate is already an invoice.",
};

export const formatEstimateNumber = (sequenceNo) =>
  NUMBER_PREFIX + String(sequenceNo).padStart(NUMBER_PADDING, "0");

/** Also true for an estimate that the client declined after signing. */
export const isEstimateSigned = ({ signedAt }) => signedAt !== null;

export const canScheduleJob = ({ status, jobId, jobStatus }) =>
  ["accepted", "converted"].includes(status) && (jobId === null || jobStatus === "cancelled");

export const assertEstimateStatus = ({ status }, allowedStatuses) => {
  if (allowedStatuses.includes(status)) return;
  const message = `Estimate status (${status}) must be one of: ${allowedStatuses.join(", ")}`;
  throw new AppError("INVALID_STATUS", message, { userMessage: STATUS_MESSAGES[status] });
};

export const assertNotSigned = (estimate) => {
  if (!isEstimateSigned(estimate)) return;
  throw new AppError("ESTIMATE_SIGNED", `Estimate "${estimate.id}" is signed and immutable`, {
    userMessage: "A signed estimate can't be changed or deleted. Duplicate it to quote again.",
  });
};

export const assertSameClient = (job, clientId) => {
  if (job.clientId === clientId) return;
  const message = `Estimate clientId (${clientId}) differs from the job's (${job.clientId})`;
  throw new AppError("CLIENT_MISMATCH", message, {
    userMessage: "The job and its estimate must be for the same client.",
    field: "clientId",
  });
};
