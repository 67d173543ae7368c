// Each statement takes the first and the last date of a year.

/** Tips are left out, because a later payment can add one. */
export const INVOICE_TOTALS_SQL = `
  SELECT count(*) AS invoiceCount, coalesce(sum(totalCents - tipCents), 0) AS billedCents
  FROM invoices WHERE issueDate BETWEEN ? AND ?`;

/** The result column `month` of a row with a `date`. January is 1. */
export const MONTH_SQL = "CAST(substr(date, 6, 2) AS INTEGER) AS month";

const INCOME_SUMS_SQL = `
  sum(iif(kind = 'payment', event.amountCents, 0)) AS receivedCents,
  sum(iif(kind = 'refund', event.amountCents, 0)) AS refundCents,
  sum(iif(kind = 'return', event.amountCents, 0)) AS returnedCents,
  sum(taxCents) AS taxCents, sum(tipCents) AS tipCents, sum(taxableCents) AS taxableCents`;

/** The inner groups are in the order of the index allocationsByDate, so only they are sorted. */
export const MONTHLY_INCOME_SQL = `
  SELECT ${MONTH_SQL}, ${INCOME_SUMS_SQL} FROM (
    SELECT date, kind, sum(amountCents) AS amountCents, sum(taxCents) AS taxCents,
      sum(tipCents) AS tipCents, sum(taxableCents) AS taxableCents
    FROM incomeEvents WHERE date BETWEEN ? AND ? GROUP BY date, kind
  ) AS event GROUP BY month`;

/** The count of the events that moved money: payments, refunds and returned payments. */
export const PAYMENT_COUNT_SQL = `
  SELECT (SELECT count(*) FROM payments WHERE paidDate BETWEEN fromDate AND toDate)
    + (SELECT count(*) FROM payments WHERE returnedDate BETWEEN fromDate AND toDate) AS paymentCount
  FROM (SELECT ? AS fromDate, ? AS toDate)`;

export const INCOME_BY_METHOD_SQL = `
  SELECT method, ${INCOME_SUMS_SQL},
    count(DISTINCT kind || paymentId) FILTER (WHERE kind NOT IN ('credit', 'void')) AS paymentCount
  FROM incomeEvents AS event CROSS JOIN payments ON id = paymentId
  WHERE date BETWEEN ? AND ? GROUP BY method HAVING paymentCount > 0`;

/** The rows of payments.csv. The client's name is the one on the invoice, where there is one. */
export const PAYMENT_RECORDS_SQL = `
  SELECT date, kind, method, paidDate, note, payments.amountCents AS paymentCents,
    coalesce(group_concat(paid.number, ', ' ORDER BY paid.issuedAt, paid.sequenceNo), own.number)
      AS number,
    coalesce(min(paid.partiesJson ->> '$.client.name'), own.partiesJson ->> '$.client.name',
      (SELECT name FROM clients WHERE id = payments.clientId)) AS clientName,
    sum(event.amountCents) AS amountCents, sum(iif(paid.id IS NULL, 0, event.amountCents)) AS allocatedCents,
    sum(event.taxCents) AS taxCents, sum(event.tipCents) AS tipCents, sum(taxableCents) AS taxableCents
  FROM incomeEvents AS event CROSS JOIN payments ON payments.id = paymentId
    LEFT JOIN invoices AS paid ON paid.id = event.invoiceId
    LEFT JOIN invoices AS own ON own.id = payments.invoiceId
  WHERE date BETWEEN ? AND ? GROUP BY date, paymentId, kind
  HAVING sum(event.amountCents) != 0 OR count(paid.id) > 0
  ORDER BY date, payments.createdAt, payments.rowid, max(event.sequenceNo)`;
