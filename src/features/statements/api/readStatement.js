import { sumBy } from "../../../helpers/numbers.js";
import { readClient } from "../../clients/api/clientRows.js";
import { readClientAccount, readOpenInvoices } from "../../invoices/api/balanceQueries.js";
import { sumBalancesByAge } from "../../invoices/lib/aging.js";
import { getPeriodRange } from "../lib/statementPeriods.js";

// Each term gives `amountCents` as the change of what the client owes. A tip that a payment added is
// an event of that payment's date, so it is not part of the invoice's own amount. A void sorts by its
// invoice's issuedAt, before any replacement, so that no balance counts the same work twice.
const EVENTS_SQL = `
  WITH request (client, fromDate) AS (VALUES (?, ?)),
  money AS MATERIALIZED (
    SELECT date, kind, paymentId, method, payments.createdAt, payments.rowid AS rowNo,
      max(allocation.sequenceNo) AS sequenceNo,
      group_concat(number, ', ' ORDER BY issuedAt, invoices.sequenceNo) AS number,
      count(number) AS invoiceCount, sum(allocation.amountCents) AS cashCents,
      sum(iif(number IS NULL, 0, allocation.amountCents)) AS allocatedCents,
      min(number) FILTER (WHERE addedTipCents) AS tipNumber,
      sum(addedTipCents) AS tipCents, sum(allocation.writeOffCents) AS writeOffCents
    FROM request CROSS JOIN paymentAllocations AS allocation CROSS JOIN payments ON payments.id = paymentId
      LEFT JOIN invoices ON invoices.id = allocation.invoiceId
    WHERE allocation.clientId = client AND date >= fromDate GROUP BY date, paymentId, kind
  ),
  charges (date, rank, kind, invoiceId, number, issuedAt, sequenceNo, amountCents) AS (
    SELECT issueDate, 0, 'invoice', id, number, issuedAt, sequenceNo, totalCents
      - (SELECT coalesce(sum(addedTipCents), 0) FROM paymentAllocations WHERE invoiceId = invoices.id)
    FROM request CROSS JOIN invoices INDEXED BY invoicesByIssueDate
    WHERE clientId = client AND issueDate >= fromDate
    UNION ALL SELECT date, 2, 'writeOff', id, number, issuedAt, sequenceNo, -amountCents
    FROM request CROSS JOIN invoiceWriteOffs CROSS JOIN invoices ON id = invoiceId
    WHERE clientId = client AND date >= fromDate
    UNION ALL SELECT voidDate, 0, 'voidInvoice', id, number, issuedAt, sequenceNo, writeOffCents - totalCents
    FROM request CROSS JOIN invoices WHERE clientId = client AND voidDate >= fromDate
  )
  SELECT date, rank, issuedAt AS createdAt, 0 AS rowNo, sequenceNo, kind = 'voidInvoice' AS partNo,
    kind, amountCents, invoiceId, NULL AS paymentId, NULL AS method, number, 1 AS invoiceCount,
    0 AS allocatedCents
  FROM charges
  UNION ALL
  SELECT date, 1, createdAt, rowNo, sequenceNo, key, coalesce(value, kind),
    CASE value WHEN 'tip' THEN tipCents WHEN 'refundWriteOff' THEN -writeOffCents ELSE -cashCents END AS cents,
    NULL, paymentId, method, iif(value = 'tip', tipNumber, number),
    iif(value = 'tip', 1, invoiceCount), allocatedCents
  FROM money CROSS JOIN json_each('["tip", null, "refundWriteOff"]')
  WHERE cents != 0 OR (value IS NULL AND kind = 'credit' AND allocatedCents > 0)
  ORDER BY date, rank, createdAt, rowNo, sequenceNo, partNo`;

/**
 * A client's statement for `period` (see statementPeriods.js), or null when the client is deleted.
 * Each of `events` has the `balanceCents` after it. `account` and `openInvoices` are as of today.
 */
const readStatement = async (executor, { clientId, period, today }) => {
  const client = await readClient(executor, clientId);
  if (!client) return null;
  const account = await readClientAccount(executor, clientId, today);
  const openInvoices = await readOpenInvoices(executor, clientId);
  const { fromDate, toDate } = getPeriodRange(period, today, openInvoices);
  const laterEvents = await executor.getAll(EVENTS_SQL, [clientId, fromDate ?? ""]);

  // Counting back from today's balance reads no earlier history.
  const openingCents = account.balanceCents - sumBy(laterEvents, (event) => event.amountCents);
  let balanceCents = openingCents;
  const events = laterEvents
    .filter(({ date }) => !toDate || date <= toDate)
    .map((event, id) => ({
      ...event,
      id: String(id),
      balanceCents: (balanceCents += event.amountCents),
    }));
  return {
    client,
    account,
    openInvoices,
    ageGroups: sumBalancesByAge(openInvoices, today),
    today,
    fromDate: fromDate ?? events[0]?.date ?? today,
    toDate: toDate ?? today,
    openingCents,
    events,
    closingCents: balanceCents,
  };
};

export default readStatement;
