import Big from "big.js";
import { groupBy } from "../../../helpers/arrays.js";
import { MS_PER_MINUTE } from "../../../helpers/dates.js";
import { roundCents } from "../../../helpers/money.js";
import { sumBy } from "../../../helpers/numbers.js";
import { foldText } from "../../../helpers/text.js";
import { MIN_WORK_DURATION_MS } from "../../jobs/constants.js";
import { MINUTES_PER_HOUR } from "../../pricing/lib/computeTotals.js";
import { TIMED_JOB_COUNT } from "../constants.js";
import { HAS_PAYMENT_SQL, readJobProfits, TRACKED_MINUTES_SQL } from "./readJobProfits.js";

// A job that is only partly paid would understate what its hours earn.
const CONDITION_SQL = `status = 'completed' AND ${TRACKED_MINUTES_SQL} >= ${MIN_WORK_DURATION_MS / MS_PER_MINUTE}
  AND ${HAS_PAYMENT_SQL} AND NOT EXISTS (
    SELECT 1 FROM invoiceJobs CROSS JOIN invoices ON invoices.id = invoiceId
    WHERE invoiceJobs.jobId = jobs.id AND balanceCents > 0)`;

const summarizeJobs = (jobs) => {
  const minutes = sumBy(jobs, (job) => job.minutes);
  const profitCents = sumBy(jobs, (job) => job.profitCents);
  const hourlyCents = roundCents(new Big(profitCents).times(MINUTES_PER_HOUR).div(minutes));
  return { jobCount: jobs.length, minutes, hourlyCents };
};

const groupJobs = (jobs, getKey, nameField) =>
  groupBy(jobs, getKey)
    .map(([key, group]) => ({ key, name: group[0][nameField], ...summarizeJobs(group) }))
    .sort((first, second) => second.hourlyCents - first.hourlyCents);

/**
 * Profit per tracked hour of the latest paid jobs since `fromInstant`, as `{ jobCount, minutes,
 * hourlyCents }` and in groups by `titles` and by `clients`, best first. Null without such a job.
 */
const readHourlyEarnings = async (executor, fromInstant) => {
  const jobs = await readJobProfits(executor, {
    conditionSql: CONDITION_SQL,
    fromInstant,
    limit: TIMED_JOB_COUNT,
  });
  if (jobs.length === 0) return null;
  return {
    ...summarizeJobs(jobs),
    titles: groupJobs(jobs, ({ title }) => foldText(title), "title"),
    clients: groupJobs(jobs, ({ clientId }) => clientId, "clientName"),
  };
};

export default readHourlyEarnings;
