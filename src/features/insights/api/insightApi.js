import dayjs from "dayjs";
import { toInstant } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import { MONTH_COUNT, RECENT_JOB_COUNT, TOP_CLIENT_COUNT } from "../constants.js";
import readHourlyEarnings from "./readHourlyEarnings.js";
import { HAS_COST_SQL, HAS_PAYMENT_SQL, readJobProfits } from "./readJobProfits.js";

/** "YYYY-MM" keys, oldest first, that end with the month of `instant`. */
const listMonthKeys = (instant) =>
  Array.from({ length: MONTH_COUNT }, (_, index) =>
    dayjs(instant)
      .subtract(MONTH_COUNT - 1 - index, "month")
      .format("YYYY-MM"),
  );

// One index range for each month, where GROUP BY would sort the payments.
const readMonths = (executor, monthKeys) =>
  executor.getAll(
    `SELECT value AS monthKey,
       (SELECT coalesce(sum(revenueCents), 0) FROM incomeEvents
        WHERE date BETWEEN value || '-01' AND value || '-31') AS revenueCents
     FROM json_each(?)`,
    [JSON.stringify(monthKeys)],
  );

const readTopClients = (executor, fromDate, toDate) =>
  executor.getAll(
    `SELECT id, name, revenueCents
     FROM (SELECT clientId, sum(revenueCents) AS revenueCents FROM incomeEvents
           WHERE date BETWEEN ? AND ? GROUP BY +clientId HAVING sum(revenueCents) > 0
           ORDER BY 2 DESC, clientId LIMIT ${TOP_CLIENT_COUNT})
     CROSS JOIN clients ON id = clientId ORDER BY revenueCents DESC, sortName`,
    [fromDate, toDate],
  );

// The newest jobs usually have a trip and no payment yet, so paid ones take precedence.
const readRecentJobs = async (executor, fromInstant) => {
  const paidJobs = await readJobProfits(executor, {
    conditionSql: HAS_PAYMENT_SQL,
    fromInstant,
    limit: RECENT_JOB_COUNT,
  });
  if (paidJobs.length === RECENT_JOB_COUNT) return paidJobs;
  const unpaidJobs = await readJobProfits(executor, {
    conditionSql: `${HAS_COST_SQL} AND NOT ${HAS_PAYMENT_SQL}`,
    fromInstant,
    limit: RECENT_JOB_COUNT - paidJobs.length,
  });
  return [...paidJobs, ...unpaidJobs];
};

/** Revenue is payments by payment date, tips included, less refunds and sales tax. */
const insightApi = {
  /** The running month and the 11 before it. `hasPayments` covers all dates. */
  getOverview: async ({ database, clock }) => {
    const monthKeys = listMonthKeys(clock.getNow());
    const fromDate = `${monthKeys[0]}-01`;
    const [{ hasPayments }, months, topClients, recentJobs] = await Promise.all([
      database.getFirst("SELECT EXISTS (SELECT 1 FROM payments) AS hasPayments"),
      readMonths(database, monthKeys),
      readTopClients(database, fromDate, `${monthKeys.at(-1)}-31`),
      readRecentJobs(database, toInstant(fromDate)),
    ]);
    const revenueCents = sumBy(months, (month) => month.revenueCents);
    return { hasPayments, revenueCents, months, topClients, recentJobs };
  },

  getHourlyEarnings: ({ database, clock }) =>
    readHourlyEarnings(database, toInstant(`${listMonthKeys(clock.getNow())[0]}-01`)),

  /** Every job with a payment, an expense or a trip, newest first. */
  listJobProfits: ({ database }, { limit, offset }) =>
    readJobProfits(database, {
      conditionSql: `${HAS_PAYMENT_SQL} OR ${HAS_COST_SQL}`,
      limit,
      offset,
    }),
};

export default insightApi;
