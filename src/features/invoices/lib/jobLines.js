import dayjs from "dayjs";
import { MAX_NAME_LENGTH } from "../../../helpers/limits.js";
import { computeLineCents } from "../../pricing/lib/computeTotals.js";

// Counts UTF-16 units, as the schema does, and never leaves half of a surrogate pair.
const truncateText = (text, maxLength) =>
  text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, "")}…`;

/** The dated line that bills `job`. `hasAddress` adds its street, to tell properties apart. */
export const buildJobLine = (job, { hasAddress = false } = {}) => {
  const street = hasAddress ? job.address?.split(/[,\n]/)[0].trim() : null;
  const title = street ? `${job.title}, ${street}` : job.title;
  const dateSuffix = ` (${dayjs(job.startAt).format("MMM D, YYYY")})`;
  return {
    description: truncateText(title, MAX_NAME_LENGTH - dateSuffix.length) + dateSuffix,
    qty: 1,
    unitPriceCents: job.priceCents ?? 0,
    taxable: true,
  };
};

/** A Map of line amounts by job id. A line with no job of its own belongs to the invoice's job. */
export const sumLineCentsByJob = (invoice) => {
  const centsByJobId = new Map(invoice.jobId ? [[invoice.jobId, 0]] : []);
  for (const line of invoice.lines) {
    const jobId = line.jobId ?? invoice.jobId;
    if (jobId) centsByJobId.set(jobId, (centsByJobId.get(jobId) ?? 0) + computeLineCents(line));
  }
  return centsByJobId;
};
