import { AppError } from "../../../helpers/errors.js";
import { joinDetails } from "../../../helpers/text.js";
import { computePortionCents, computeTotals } from "../../pricing/lib/computeTotals.js";
import { getDocumentTerms } from "../../pricing/lib/documentTexts.js";
import { hasOptions, listChosenLines, selectOptions } from "../../pricing/lib/lineOptions.js";
import { splitDescription } from "../../savedItems/lib/describeItem.js";

const NUMBER_PREFIX = "EST-";
const NUMBER_PADDING = 4;
// Two lines of text above the signature pad, on a 320 px screen.
const MAX_PAD_SCOPE_LENGTH = 60;

const UNSIGNED_MESSAGE = "The client hasn't signed this estimate yet.";
const STATUS_MESSAGES = {
  draft: UNSIGNED_MESSAGE,
  sent: UNSIGNED_MESSAGE,
  accepted: "This estimate is already signed.",
  declined: "This estimate was declined. Reopen it first.",
  converted: "This estimate is already an invoice.",
  superseded: "A later signed estimate replaced this one.",
};

/** Waiting for the client's answer. */
export const OPEN_STATUSES = ["draft", "sent"];
/** Signed, and still in force. */
export const AGREED_STATUSES = ["accepted", "converted"];

export const formatEstimateNumber = (sequenceNo) =>
  NUMBER_PREFIX + String(sequenceNo).padStart(NUMBER_PADDING, "0");

/** Also true for an estimate that the client declined after signing. */
export const isEstimateSigned = ({ signedAt }) => signedAt !== null;

export const canScheduleJob = ({ status, isChangeOrder, jobId, jobStatus }) =>
  AGREED_STATUSES.includes(status) &&
  !isChangeOrder &&
  (jobId === null || jobStatus === "cancelled");

/** Accepted, or converted to an invoice that is now void. */
export const isEstimateUnbilled = ({ status, isInvoiced }) =>
  AGREED_STATUSES.includes(status) && !isInvoiced;

export const canRevise = (estimate) => isEstimateSigned(estimate) && !estimate.isSuperseded;

export const isEstimateExpired = ({ status, validUntilDate }, today) =>
  OPEN_STATUSES.includes(status) && validUntilDate !== null && validUntilDate < today;

export const getEstimateKindLabel = ({ isChangeOrder, revisedEstimateId }) => {
  if (isChangeOrder) return "Change order";
  return revisedEstimateId ? "Revised estimate" : "Estimate";
};

/** Until it is signed, an estimate with options has no final total. */
export const getTotalLabel = (estimate) =>
  !isEstimateSigned(estimate) &&
  hasOptions(estimate.lines) &&
  !estimate.lines.some((line) => line.isSelected)
    ? "Total from"
    : "Total";

/** The totals and the deposit of the lines that count. */
export const computeEstimateTotals = (estimate) => {
  const totals = computeTotals({ ...estimate, lines: listChosenLines(estimate.lines) });
  const { depositType, depositValue } = estimate;
  return {
    ...totals,
    depositCents: computePortionCents(totals.totalCents, depositType, depositValue),
  };
};

/** `estimate` with only the options at `selectedIndexes` selected, and the totals of those. */
export const applySelection = (estimate, selectedIndexes) => {
  const nextEstimate = { ...estimate, lines: selectOptions(estimate.lines, selectedIndexes) };
  return { ...nextEstimate, ...computeEstimateTotals(nextEstimate) };
};

/** The earlier total, the difference and the new total of a revision or change order, or []. */
export const listPriceChangeRows = ({ earlierTotalCents, replacedTotalCents, totalCents }) => {
  if (earlierTotalCents === null) return [];
  const differenceCents = totalCents - replacedTotalCents;
  return [
    { label: "Earlier total", amountCents: earlierTotalCents },
    { label: "Difference", amountCents: differenceCents },
    { label: "New total", amountCents: earlierTotalCents + differenceCents },
  ];
};

/** The titles of the lines that count, on one line. */
export const describeScope = ({ lines }) =>
  joinDetails(...listChosenLines(lines).map((line) => splitDescription(line.description).title));

/** A plain estimate goes straight to the signature pad, which has room for its scope. */
export const needsReview = (estimate) =>
  hasOptions(estimate.lines) ||
  estimate.lines.some((line) => line.description.includes("\n")) ||
  (estimate.lines.length > 1 && describeScope(estimate).length > MAX_PAD_SCOPE_LENGTH) ||
  estimate.hasPhotos ||
  getDocumentTerms(estimate) !== null ||
  estimate.earlierTotalCents !== null;

/** The reason why `lines` can't be signed with their selection, or null. */
export const getSelectionError = (lines) => {
  const choices = lines.filter((line) => line.optionType === "choice");
  if (choices.length > 0 && choices.filter((line) => line.isSelected).length !== 1) {
    return "Choose one of the options.";
  }
  return listChosenLines(lines).length === 0 ? "Tick at least one item." : null;
};

export const assertEstimateStatus = ({ status }, allowedStatuses) => {
  if (allowedStatuses.includes(status)) return;
  const message = `Estimate status (${status}) must be one of: ${allowedStatuses.join(", ")}`;
  throw new AppError("INVALID_STATUS", message, { userMessage: STATUS_MESSAGES[status] });
};

export const assertNotSigned = (estimate) => {
  if (!isEstimateSigned(estimate)) return;
  throw new AppError("ESTIMATE_SIGNED", `Estimate "${estimate.id}" is signed and immutable`, {
    userMessage: "A signed estimate can't be changed or deleted. Revise it to quote again.",
  });
};

export const assertRevisable = (estimate) => {
  if (canRevise(estimate)) return;
  throw new AppError("INVALID_STATUS", `Estimate "${estimate.id}" is unsigned or superseded`, {
    userMessage: estimate.isSuperseded ? STATUS_MESSAGES.superseded : UNSIGNED_MESSAGE,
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

/** What signing asks for. `replacedPaidCents`, paid on the invoice that it replaces, counts. */
export const listDepositDueRows = ({ depositCents, replacedPaidCents }) =>
  [
    { label: "Already paid", amountCents: replacedPaidCents },
    { label: "Deposit, due now", amountCents: depositCents - replacedPaidCents },
  ].filter(({ amountCents }) => amountCents > 0);

/** Once there is an invoice, that asks for the deposit or already holds it. */
export const isDepositRequested = ({ depositCents, status, replacedInvoiceNumber }) =>
  depositCents > 0 && [...OPEN_STATUSES, "accepted"].includes(status) && !replacedInvoiceNumber;
