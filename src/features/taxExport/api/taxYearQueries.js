import { getYearRange } from "../../../helpers/dates.js";
import { RECEIPT_COUNT_SQL, RECEIPT_FILES_JSON_SQL } from "../../expenses/api/expenseSql.js";
import { readProfile } from "../../profile/api/profileRows.js";
import {
  RATE_PERIODS_SQL,
  TOTAL_MILES_SQL,
  VALUE_CENTS_SQL,
} from "../../trips/api/tripValueSql.js";
import { readVehicleYear } from "../../vehicle/api/vehicleApi.js";
import { computeTaxSummary } from "../lib/computeTaxSummary.js";
import { INVOICE_TOTALS_SQL, PAYMENT_GROUPS_SQL, PAYMENT_RECORDS_SQL } from "./incomeQueries.js";

const DATE_COLUMNS = {
  invoices: "issueDate",
  incomeEvents: "date",
  expenses: "date",
  trips: "date",
};

/** Each year with an issued invoice, a payment, an expense or a trip. */
export const readRecordedYears = async (executor) => {
  const previousDatesSql = Object.entries(DATE_COLUMNS).map(
    ([table, column]) =>
      `(SELECT coalesce(max(${column}), '') FROM ${table} WHERE ${column} < year)`,
  );
  // One index seek for each table and year. The start value "A" sorts after every date.
  const rows = await executor.getAll(
    `WITH RECURSIVE years (year) AS (
       VALUES ('A')
       UNION ALL SELECT substr(max(${previousDatesSql}), 1, 4) FROM years WHERE year != ''
     )
     SELECT year FROM years WHERE year NOT IN ('A', '')`,
  );
  return rows.map(({ year }) => Number(year));
};

const MONTH_SQL = "CAST(substr(date, 6, 2) AS INTEGER) AS month";

const EXPENSE_GROUPS_SQL = `
  SELECT ${MONTH_SQL}, category, count(*) AS expenseCount, sum(${RECEIPT_COUNT_SQL}) AS receiptCount,
    sum(amountCents) AS amountCents, sum(deductibleCents) AS deductibleCents
  FROM expenses WHERE date BETWEEN ? AND ? GROUP BY month, category`;

// A year has a rate on every date or on none. With none, it is one period whose rate is NULL.
const YEAR_PERIODS_SQL = `
  WITH bounds (firstYearDate, lastYearDate) AS (VALUES (?, ?)),
    periods AS MATERIALIZED (
      SELECT coalesce(effectiveDate, firstYearDate) AS fromDate,
        coalesce(lastDate, lastYearDate) AS toDate, ratePerMile, isPrefilled
      FROM bounds
      LEFT JOIN ${RATE_PERIODS_SQL} ON effectiveDate BETWEEN firstYearDate AND lastYearDate
    )`;

const TRIP_GROUPS_SQL = `${YEAR_PERIODS_SQL}
  SELECT periods.*, ${MONTH_SQL}, count(*) AS tripCount, ${TOTAL_MILES_SQL} AS miles,
    total(${VALUE_CENTS_SQL}) AS valueCents
  FROM periods CROSS JOIN trips ON date BETWEEN fromDate AND toDate
  GROUP BY fromDate, month ORDER BY fromDate, month`;

/** The result of computeTaxSummary, with `invoiceCount`. */
export const readTaxSummary = async (executor, year) => {
  const dateRange = getYearRange(year);
  return {
    ...(await executor.getFirst(INVOICE_TOTALS_SQL, dateRange)),
    ...computeTaxSummary({
      year,
      profile: await readProfile(executor),
      vehicle: await readVehicleYear(executor, year),
      paymentGroups: await executor.getAll(PAYMENT_GROUPS_SQL, dateRange),
      expenseGroups: await executor.getAll(EXPENSE_GROUPS_SQL, dateRange),
      tripGroups: await executor.getAll(TRIP_GROUPS_SQL, dateRange),
    }),
  };
};

// The name as it was at issue, which is the one on the invoice's PDF.
const INVOICE_CLIENT_SQL = "partiesJson ->> '$.client.name' AS clientName";
const JOB_COLUMNS_SQL = "jobs.title AS jobTitle, clients.name AS clientName";
const JOB_JOINS_SQL = `
  LEFT JOIN jobs ON jobs.id = jobId LEFT JOIN clients ON clients.id = jobs.clientId`;

// A draft has no issueDate.
const RECORD_QUERIES = {
  invoices: `
    SELECT number, issueDate, dueDate, ${INVOICE_CLIENT_SQL}, status, subtotalCents, discountCents,
      taxPct, taxCents, tipCents, totalCents, paidCents, writeOffCents, balanceWriteOffCents,
      balanceCents, isTaxIncluded, linesJson,
      (SELECT creditCents FROM invoiceListItems AS item WHERE item.id = invoices.id) AS creditCents
    FROM invoices WHERE issueDate BETWEEN ? AND ? ORDER BY issueDate, issuedAt, sequenceNo`,
  payments: PAYMENT_RECORDS_SQL,
  expenses: `
    SELECT date, vendor, category, amountCents, deductiblePct, deductibleCents,
      ${RECEIPT_FILES_JSON_SQL} AS receiptFilesJson, ${JOB_COLUMNS_SQL}
    FROM expenses ${JOB_JOINS_SQL} WHERE date BETWEEN ? AND ? ORDER BY date, expenses.createdAt`,
  trips: `${YEAR_PERIODS_SQL}
    SELECT date, origin, destination, purpose, miles, ratePerMile, source,
      ${VALUE_CENTS_SQL} AS valueCents, ${JOB_COLUMNS_SQL}
    FROM periods CROSS JOIN trips ON date BETWEEN fromDate AND toDate ${JOB_JOINS_SQL}
    ORDER BY date, trips.createdAt`,
};

/** `{ invoices, payments, expenses, trips }` of `year`, each oldest first. */
export const readTaxRecords = async (executor, year) => {
  const records = {};
  for (const [table, sql] of Object.entries(RECORD_QUERIES)) {
    records[table] = await executor.getAll(sql, getYearRange(year));
  }
  return records;
};
