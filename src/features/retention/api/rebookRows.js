import { toLocalDate } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import { LATEST_PROPERTY_SQL } from "../../recurrence/api/upcomingBookings.js";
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

// A recurrence counts as booked, also when its next job is not generated yet.
const buildIsBookedSql = (now) => `
  EXISTS (${createJobHistorySql(now).selectNextJob("1", RULE_JOBS_SQL)}) OR EXISTS (
    SELECT 1 FROM recurrences
    WHERE recurrences.clientId = rules.clientId AND coalesce(endDate >= '${toLocalDate(now)}', 1)
      AND (rules.propertyId IS NULL OR ${LATEST_PROPERTY_SQL} = rules.propertyId))`;

/**
 * The rules that meet `conditionSql`, each with its client, `lastJobId`, `lastJobAt`, `isBooked`
 * and `dueDate`.
 */
export const readRules = async ({ clock }, executor, conditionSql, params) => {
  const { selectLastJobs } = createJobHistorySql(clock.getNow());
  const rules = await executor.getAll(
    `SELECT * FROM (
       SELECT rules.*, clients.name AS clientName, phone, email, properties.name AS propertyName,
         clients.isArchived OR coalesce(properties.isArchived, 0) AS isArchived,
         (${selectLastJobs("id", RULE_JOBS_SQL)}) AS lastJobId,
         (${selectLastJobs("startAt", RULE_JOBS_SQL)}) AS lastJobAt,
         ${buildIsBookedSql(clock.getNow())} AS isBooked
       FROM rebookRules AS rules CROSS JOIN clients ON clients.id = rules.clientId
         LEFT JOIN properties ON properties.id = rules.propertyId
     ) WHERE ${conditionSql}`,
    params,
  );
  return rules.map((rule) => ({ ...rule, dueDate: computeDueDate(rule) }));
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
  const isBooked = await executor.getValue(
    `SELECT ${buildIsBookedSql(services.clock.getNow())} FROM (SELECT ? AS clientId, ? AS propertyId) AS rules`,
    [clientId, owner.propertyId],
  );
  if (isBooked) return null;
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
