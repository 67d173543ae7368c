import { getYearRange } from "../../../helpers/dates.js";
import { RECEIPT_COUNT_SQL, RECEIPT_FILES_JSON_SQL } from "../../expenses/api/expenseSql.js";
import { readProfile } from "../../profile/api/profileRows.js";
import {
  RATE_PERIODS_SQL,
  TOTAL_MILES_SQL,
  VALUE_CENTS_SQL,
} from "../../trips/api/tripValueSql.js";
import { readVehicleYear } from "../../vehicle/api/vehicleApi.js";
import { computeTaxSummary, summarizeMethods } from "../lib/computeTaxSummary.js";
import {
  INCOME_BY_METHOD_SQL,
  INVOICE_TOTALS_SQL,
  MONTH_SQL,
  MONTHLY_INCOME_SQL,
  PAYMENT_COUNT_SQL,
  PAYMENT_RECORDS_SQL,
} from "./incomeQueries.js";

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

// One index range for each month of each period, where GROUP BY would sort the trips.
const MONTH_TRIPS_SQL = `trips WHERE date
  BETWEEN max(fromDate, printf('%.4s-%02d-01', fromDate, value))
  AND min(toDate, printf('%.4s-%02d-31', fromDate, value))`;

const TRIP_GROUPS_SQL = `${YEAR_PERIODS_SQL}
  SELECT periods.*, value AS month, (SELECT count(*) FROM ${MONTH_TRIPS_SQL}) AS tripCount,
    (SELECT ${TOTAL_MILES_SQL} FROM ${MONTH_TRIPS_SQL}) AS miles,
    (SELECT total(${VALUE_CENTS_SQL}) FROM ${MONTH_TRIPS_SQL}) AS valueCents
  FROM periods CROSS JOIN json_each('[1,2,3,4,5,6,7,8,9,10,11,12]')
  WHERE (SELECT 1 FROM ${MONTH_TRIPS_SQL}) ORDER BY fromDate, month`;

/** The result of computeTaxSummary, with `invoiceCount`. */
export const readTaxSummary = async (executor, year) => {
  const dateRange = getYearRange(year);
  const [invoiceTotals, profile, vehicle, paymentCount, paymentGroups, expenseGroups, tripGroups] =
    await Promise.all([
      executor.getFirst(INVOICE_TOTALS_SQL, dateRange),
      readProfile(executor),
      readVehicleYear(executor, year),
      executor.getValue(PAYMENT_COUNT_SQL, dateRange),
      executor.getAll(MONTHLY_INCOME_SQL, dateRange),
      executor.getAll(EXPENSE_GROUPS_SQL, dateRange),
      executor.getAll(TRIP_GROUPS_SQL, dateRange),
    ]);
  const sums = { paymentCount, paymentGroups, expenseGroups, tripGroups };
  return { ...invoiceTotals, ...computeTaxSummary({ year, profile, vehicle, ...sums }) };
};

export const readIncomeByMethod = async (executor, year) =>
  summarizeMethods(await executor.getAll(INCOME_BY_METHOD_SQL, getYearRange(year)));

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
