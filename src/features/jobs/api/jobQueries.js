import { getDayBounds } from "../../../helpers/dates.js";
import {
  buildAllTermsCondition,
  buildIndexedTextCondition,
  buildRankedCandidates,
  buildRelatedCondition,
  PAGE_SQL,
  parseSearchTerms,
  toWordStartTerms,
} from "../../../helpers/searchText.js";
import createClientMatcher from "../../clients/api/createClientMatcher.js";
import { MAX_JOB_DURATION_MS } from "../constants.js";
import { isRunningOvernight } from "../lib/featuredJob.js";
import { readChecklistItems } from "./checklistRows.js";
import { JOB_LOCATION_SQL } from "./jobLocation.js";

const UNFINISHED_PREVIEW_COUNT = 2;
// Enough to reach past all of yesterday's open jobs.
const UNFINISHED_SCAN_COUNT = 20;

/** The result column `signedPriceCents`. The unary plus keeps SQLite on the index estimatesByJob. */
export const SIGNED_PRICE_SQL = `(
  SELECT subtotalCents - discountCents FROM estimates
  WHERE jobId = jobs.id AND NOT isChangeOrder AND +estimates.status IN ('accepted', 'converted')
  ORDER BY signedAt DESC) AS signedPriceCents`;

// CROSS JOIN keeps jobs as the outer loop, so its indexes give the order.
const SELECT_JOBS_SQL = `
  SELECT jobs.id, clientId, propertyId, title, startAt, endAt, status, priceCents, templateId,
    hourlyRateCents, recurrenceId, occurrenceDate, timeOffPeriodId, startedAt, isInvoiced,
    ${SIGNED_PRICE_SQL}, clients.name AS clientName,
    clients.phone AS clientPhone, ${JOB_LOCATION_SQL}
  FROM jobs CROSS JOIN clients ON clients.id = jobs.clientId`;

// Its first term is the condition of the partial index openJobs. The parameters bound a day.
const UNFINISHED_SQL = `status IN ('scheduled', 'in_progress')
  AND (endAt <= ? OR (status = 'in_progress' AND startAt >= ?))`;

/**
 * The row with its resolved `address`, plus the typed `customAddress`,
 * `client`, `property` (or null), `propertyName`, `signedPriceCents`,
 * `checklistItems`, `photoCount` and `completePairCount`. Null for a deleted job.
 */
export const getJob = async ({ database }, id) => {
  // Queued together, so no transaction runs between them.
  const [job, location, client, property, checklistItems] = await Promise.all([
    database.getFirst(
      `SELECT jobs.*, photoCount, completePairCount, ${SIGNED_PRICE_SQL} FROM jobs, (
         SELECT COUNT(*) AS photoCount, COUNT(pairId) - COUNT(DISTINCT pairId) AS completePairCount
         FROM photos WHERE jobId = ?
       ) WHERE id = ?`,
      [id, id],
    ),
    database.getFirst(
      `SELECT ${JOB_LOCATION_SQL}, jobs.address AS customAddress FROM jobs WHERE id = ?`,
      [id],
    ),
    database.getFirst("SELECT * FROM clients WHERE id = (SELECT clientId FROM jobs WHERE id = ?)", [
      id,
    ]),
    database.getFirst(
      "SELECT * FROM properties WHERE id = (SELECT propertyId FROM jobs WHERE id = ?)",
      [id],
    ),
    readChecklistItems(database, id),
  ]);
  return job && { ...job, ...location, client, property, checklistItems };
};

/** Jobs of any status that overlap the half-open range, in start order. */
export const listJobsBetween = ({ database }, rangeStart, rangeEnd) =>
  database.getAll(
    `${SELECT_JOBS_SQL} WHERE startAt > ? AND startAt < ? AND endAt > ? ORDER BY startAt, endAt`,
    [rangeStart - MAX_JOB_DURATION_MS, rangeEnd, rangeStart],
  );

// Its parameter is `propertyId ?? clientId`.
const buildOwnerSql = (propertyId) => (propertyId ? "propertyId = ?" : "clientId = ?");

/** Latest first. `propertyId` limits it to one of the client's properties. */
export const listClientJobs = ({ database }, { clientId, propertyId, limit, offset = 0 }) =>
  database.getAll(
    `${SELECT_JOBS_SQL} WHERE ${buildOwnerSql(propertyId)} ORDER BY startAt DESC ${PAGE_SQL}`,
    [propertyId ?? clientId, limit, offset],
  );

/** Open jobs that ended before `date`, and those of later days that are in progress. Latest first. */
export const listUnfinishedJobs = ({ database }, { date, limit, offset = 0 }) =>
  database.getAll(`${SELECT_JOBS_SQL} WHERE ${UNFINISHED_SQL} ORDER BY startAt DESC ${PAGE_SQL}`, [
    ...getDayBounds(date),
    limit,
    offset,
  ]);

/**
 * `{ sql, params }` from WHERE to OFFSET: a page of the jobs that match `query`, nearest to `instant`
 * first, with matches at the start of a word before the others. Each term must match the job, its
 * client or its property.
 */
export const buildNearestJobsClauses = (
  instant,
  { clientId, propertyId, query = "", limit, offset = 0, clientMatcher },
) => {
  const listConditions = (term) => [
    buildIndexedTextCondition("jobs", term),
    clientMatcher.buildCondition(term),
    buildRelatedCondition("propertyId", "SELECT id FROM properties", term),
  ];
  const terms = parseSearchTerms(query);
  const condition = buildAllTermsCondition(terms, listConditions);
  const rank = buildAllTermsCondition(toWordStartTerms(terms), listConditions);
  const [laterJobs, earlierJobs] = [
    [">=", "ASC"],
    ["<", "DESC"],
  ].map(([operator, direction]) =>
    buildRankedCandidates(
      ({ sql, params }) => ({
        sql: `SELECT rowid FROM jobs
          WHERE startAt ${operator} ? AND ${sql} ${clientId ? `AND ${buildOwnerSql(propertyId)}` : ""}
          ORDER BY startAt ${direction}, rowid`,
        params: [instant, ...params, ...(clientId ? [propertyId ?? clientId] : [])],
      }),
      { condition, rank, rowCount: offset + limit },
    ),
  );
  return {
    sql: `WHERE jobs.rowid IN (${laterJobs.sql} UNION ALL ${earlierJobs.sql})
      ORDER BY (SELECT NOT ${rank.sql} FROM jobs AS ranked WHERE ranked.rowid = jobs.rowid),
        abs(startAt - ?), jobs.rowid ${PAGE_SQL}`,
    params: [...laterJobs.params, ...earlierJobs.params, ...rank.params, instant, limit, offset],
  };
};

/** The jobs that start nearest to now, nearest first. `query` matches title, address and client. */
export const listNearestJobs = ({ database, clock }, options) => {
  const clientMatcher = createClientMatcher();
  const { sql, params } = buildNearestJobsClauses(clock.getNow(), { ...options, clientMatcher });
  return database.getAll(
    ...clientMatcher.buildStatement({ sql: `${SELECT_JOBS_SQL} ${sql}`, params }),
  );
};

export const countClientJobs = ({ database }, clientId, propertyId) =>
  database.getValue(`SELECT COUNT(*) FROM jobs WHERE ${buildOwnerSql(propertyId)}`, [
    propertyId ?? clientId,
  ]);

/**
 * What Today shows for `date`: its `jobs`, the first `unfinishedJobs` and their full
 * `unfinishedJobCount`, and the `nextJob` scheduled after it (or null).
 */
export const getDayOverview = async (services, date) => {
  const [dayStart, dayEnd] = getDayBounds(date);
  const [jobs, unfinishedJobs, unfinishedJobCount, nextJob] = await Promise.all([
    listJobsBetween(services, dayStart, dayEnd),
    listUnfinishedJobs(services, { date, limit: UNFINISHED_SCAN_COUNT }),
    services.database.getValue(`SELECT COUNT(*) FROM jobs WHERE ${UNFINISHED_SQL}`, [
      dayStart,
      dayEnd,
    ]),
    services.database.getFirst(
      `${SELECT_JOBS_SQL} WHERE startAt >= ? AND status = 'scheduled' ORDER BY startAt LIMIT 1`,
      [dayEnd],
    ),
  ]);
  const overnightJobs = unfinishedJobs.filter((job) =>
    isRunningOvernight(job, dayStart, services.clock.getNow()),
  );
  return {
    jobs: [...overnightJobs.toReversed(), ...jobs],
    unfinishedJobs: unfinishedJobs
      .filter((job) => !overnightJobs.includes(job))
      .slice(0, UNFINISHED_PREVIEW_COUNT),
    unfinishedJobCount: unfinishedJobCount - overnightJobs.length,
    nextJob,
  };
};
