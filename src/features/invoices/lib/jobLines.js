import { z } from "zod";
import { computeLineCents } from "../../pricing/lib/computeTotals.js";

/** An invoice line's `source` names the work that it bills. A line added by hand has none. */
export const SOURCE_FIELDS = {
  source: z
    .object({
      jobId: z.string().nullish(),
      estimateId: z.string().optional(),
      timeEntryIds: z.array(z.string()).optional(),
      expenseIds: z.array(z.string()).optional(),
      isBaseCharge: z.boolean(),
      isFee: z.boolean().optional(),
    })
    .optional(),
};

/** A line with no source belongs to the invoice's job. */
export const getLineJobId = (invoice, line) => (line.source ? line.source.jobId : invoice.jobId);

/** A Map of sourceType by sourceId: the invoice's rows of billedSources. */
export const listBilledSources = ({ lines }) => {
  const typesById = new Map();
  for (const { source } of lines) {
    if (source?.isBaseCharge && source.jobId) typesById.set(source.jobId, "job");
    if (source?.estimateId) typesById.set(source.estimateId, "estimate");
    for (const id of source?.timeEntryIds ?? []) typesById.set(id, "timeEntry");
    for (const id of source?.expenseIds ?? []) typesById.set(id, "expense");
  }
  return typesById;
};

/** The sourceIds of one line, or of one work item. */
export const listLineSourceIds = (line) => [...listBilledSources({ lines: [line] }).keys()];

/** A Map of line amounts by job id. */
export const sumLineCentsByJob = (invoice) => {
  const centsByJobId = new Map(invoice.jobId ? [[invoice.jobId, 0]] : []);
  for (const line of invoice.lines) {
    const jobId = getLineJobId(invoice, line);
    if (jobId) centsByJobId.set(jobId, (centsByJobId.get(jobId) ?? 0) + computeLineCents(line));
  }
  return centsByJobId;
};

/** On an invoice that is written by hand for a job, the first line is the job's base charge. */
export const markBaseCharge = ({ jobId, isExtras, lines }) =>
  jobId && !isExtras && !lines.some((line) => line.source)
    ? [{ ...lines[0], source: { jobId, isBaseCharge: true } }, ...lines.slice(1)]
    : lines;
