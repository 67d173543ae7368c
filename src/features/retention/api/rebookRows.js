import { toLocalDate } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import createNextStartFinder from "../../recurrence/api/createNextStartFinder.js";
import {
  computeDueDate,
  DEFAULT_INTERVAL,
  inferInterval,
  rebookIntervalSchema,
} from "../lib/rebookIntervals.js";
import createJobHistorySql from "./createJobHistorySql.js";

// `owner` is `{ clientId }`, or `{ clientId, propertyId }` for one of the client's properties.

const RECENT_JOB_COUNT = 12;
const OWNER_SQL = "clientId = ? AND propertyId IS ?";
const RULE_JOBS_SQL = `history.clientId = rules.clientId
  AND (rules.propertyId IS NULL OR history.propertyId = rules.propertyId)`;

// `canHaveOccurrences` is a necessary condition, so that most reads need no pending occurrences.
const buildBookingColumnsSql = (now) => `
  (${createJobHistorySql(now).selectNextJob("startAt", RULE_JOBS_SQL)}) AS nextJobAt,
  EXISTS (
    SELECT 1 FROM recurrences
    WHERE recurrences.clientId = rules.clientId AND coalesce(endDate >= '${toLocalDate(now)}', 1)
    UNION ALL SELECT 1 FROM properties JOIN calendarFeeds ON calendarFeeds.propertyId = properties.id
    WHERE properties.clientId = rules.clientId
  ) AS canHaveOccurrences`;

/** `owners` have the columns of buildBookingColumnsSql. Their `nextJobAt` then counts pending occurrences too. */
const includePendingOccurrences = async (services, executor, owners) => {
  if (!owners.some(({ canHaveOccurrences }) => canHaveOccurrences)) return owners;
  const findNextStartAt = await createNextStartFinder(services, executor);
  return owners.map((owner) => ({ ...owner, nextJobAt: findNextStartAt(owner) }));
};

/** The owners that `ownersSql` selects, each with the `nextJobAt` of its next job or pending occurrence. */
export const readNextJobTimes = async (services, executor, ownersSql, params) => {
  const sql = `SELECT *, ${buildBookingColumnsSql(services.clock.getNow())} FROM (${ownersSql}) AS rules`;
  return includePendingOccurrences(services, executor, await executor.getAll(sql, params));
};

/**
 * The rules that meet `conditionSql`, each with its client, `lastJobId`, `lastJobAt`, `nextJobAt`
 * and `dueDate`.
 */
export const readRules = async (services, executor, conditionSql, params) => {
  const now = services.clock.getNow();
  const { selectLastJobs } = createJobHistorySql(now);
  const rules = await executor.getAll(
    `SELECT * FROM (
       SELECT rules.*, clients.name AS clientName, phone, email, properties.name AS propertyName,
         clients.isArchived OR coalesce(properties.isArchived, 0) AS isArchived,
         (${selectLastJobs("id", RULE_JOBS_SQL)}) AS lastJobId,
         (${selectLastJobs("startAt", RULE_JOBS_SQL)}) AS lastJobAt,
         ${buildBookingColumnsSql(now)}
       FROM rebookRules AS rules CROSS JOIN clients ON clients.id = rules.clientId
         LEFT JOIN properties ON properties.id = rules.propertyId
     ) WHERE ${conditionSql}`,
    params,
  );
  return (await includePendingOccurrences(services, executor, rules)).map((rule) => ({
    ...rule,
    dueDate: computeDueDate(rule),
  }));
};

export const readRule = async (services, executor, { clientId, propertyId }) =>
  (await readRules(services, executor, OWNER_SQL, [clientId, propertyId]))[0] ?? null;

/** The distinct dates of the owner's last jobs, latest first. */
export const readRecentJobDates = async ({ clock }, executor, { clientId, propertyId }) => {
  const ownerSql = propertyId ? "propertyId = ?" : "clientId = ?";
  const jobs = await executor.getAll(
    createJobHistorySql(clock.getNow()).selectLastJobs("startAt", ownerSql, RECENT_JOB_COUNT),
    [propertyId ?? clientId],
  );
  return [...new Set(jobs.map(({ startAt }) => toLocalDate(startAt)))];
};

/**
 * Resolves to `{ interval, unit }`, or null: that of the property's rule, else of the client's,
 * else the usual gap between the owner's jobs.
 */
export const readUsualInterval = async (services, executor, owner) =>
  (await executor.getFirst(
    `SELECT interval, unit FROM rebookRules
     WHERE clientId = ? AND (propertyId = ? OR propertyId IS NULL) ORDER BY propertyId IS NULL`,
    [owner.clientId, owner.propertyId],
  )) ?? inferInterval(await readRecentJobDates(services, executor, owner));

/**
 * The reminder to offer after a job: `{ owner, hasRule, interval }`, or null when a next job is booked.
 * A client's rule also covers its properties that have none.
 */
export const readRebookOffer = async (services, executor, { clientId, propertyId }) => {
  const rule =
    (await readRule(services, executor, { clientId, propertyId })) ??
    (await readRule(services, executor, { clientId }));
  const owner = { clientId, propertyId: rule ? rule.propertyId : propertyId };
  const [{ nextJobAt }] = await readNextJobTimes(
    services,
    executor,
    "SELECT ? AS clientId, ? AS propertyId",
    [clientId, owner.propertyId],
  );
  if (nextJobAt) return null;
  const interval = (await readUsualInterval(services, executor, owner)) ?? DEFAULT_INTERVAL;
  return { owner, hasRule: Boolean(rule), interval };
};

export const buildRuleRow = ({ clock, crypto }, { clientId, propertyId }, input) => ({
  id: crypto.createId(),
  clientId,
  propertyId,
  ...parseInput(rebookIntervalSchema, input),
  updatedAt: clock.getNow(),
});

/** Replaces the owner's rule. `input` is `{ interval, unit }`, or null for none. */
export const writeRebookInterval = async (services, transaction, owner, input) => {
  await transaction.run(`DELETE FROM rebookRules WHERE ${OWNER_SQL}`, [
    owner.clientId,
    owner.propertyId,
  ]);
  if (input) await transaction.insertRow("rebookRules", buildRuleRow(services, owner, input));
};
