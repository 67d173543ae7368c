// A version 1 payment is a row of one invoice, called a part here. Each part becomes an allocation
// with its stored date, tax and tip, so no day's figures change.

/** SQL for `cents` × `numerator` ÷ `denominator`, rounded half-up. It is 0 for a denominator of 0. */
const buildShareSql = (cents, numerator, denominator) =>
  `coalesce((2 * ${cents} * ${numerator} + ${denominator}) / (2 * ${denominator}), 0)`;

const TAXABLE_LINES_SQL = `(
  SELECT sum((CAST(round((value ->> 'qty') * 1000) AS INTEGER) * (value ->> 'unitPriceCents') + 500) / 1000)
  FROM json_each(linesJson) WHERE taxPct > 0 AND value ->> 'taxable')`;

const buildTaxableSql = (allocatedSql) =>
  buildShareSql("invoiceTaxableCents", `min(${allocatedSql}, billCents)`, "billCents");

// An invoice absorbs its running net paid amount up to its total less the write-offs of its refunds.
const CREATE_PARTS_SQL = `
  CREATE TABLE paymentParts AS
  WITH running AS MATERIALIZED (
    SELECT part.*, part.rowid AS partNo, row_number() OVER history AS sequenceNo,
      sum(part.amountCents) OVER history AS netCents,
      totalCents - sum(part.writeOffCents) OVER history AS limitCents,
      totalCents - invoice.tipCents AS billCents,
      ${buildShareSql(TAXABLE_LINES_SQL, "(subtotalCents - discountCents)", "subtotalCents")}
        AS invoiceTaxableCents
    FROM old_payments AS part CROSS JOIN old_invoices AS invoice ON invoice.id = invoiceId
    WINDOW history AS (
      PARTITION BY invoiceId ORDER BY paidDate, amountCents < 0, part.createdAt, part.rowid)
  ), allocated AS (
    SELECT *, min(netCents, limitCents) AS afterCents,
      min(netCents - amountCents, limitCents + writeOffCents) AS beforeCents
    FROM running
  )
  SELECT *, id AS paymentId, iif(amountCents > 0, 'payment', 'refund') AS kind,
    amountCents - (afterCents - beforeCents) AS creditCents,
    ${buildTaxableSql("afterCents")} - ${buildTaxableSql("beforeCents")} AS taxableCents
  FROM allocated ORDER BY partNo;
  CREATE INDEX paymentPartsByInvoice ON paymentParts (invoiceId);`;

// Moving credit split a payment, and the moved part kept its date, method and note. A part that
// holds credit stays a payment of its own, because a payment shows its credit on one invoice.
const REUNITE_PARTS_SQL = `
  WITH RECURSIVE links AS MATERIALIZED (
    SELECT id, (
      SELECT id FROM paymentParts AS source
      WHERE source.invoiceId = part.sourceInvoiceId AND source.partNo < part.partNo
        AND source.amountCents > 0 AND source.clientId = part.clientId
        AND (source.paidDate, source.method, source.note) IS (part.paidDate, part.method, part.note)
      ORDER BY source.sequenceNo DESC) AS sourceId
    FROM paymentParts AS part WHERE sourceInvoiceId IS NOT NULL AND creditCents = 0
  ), ancestors (id, ancestorId, depth) AS (
    SELECT id, sourceId, 1 FROM links WHERE sourceId IS NOT NULL
    UNION ALL
    SELECT ancestors.id, sourceId, depth + 1 FROM ancestors JOIN links ON links.id = ancestorId
    WHERE sourceId IS NOT NULL
  )
  UPDATE paymentParts SET paymentId = ancestorId
  FROM (SELECT id, ancestorId, max(depth) FROM ancestors GROUP BY id) AS roots
  WHERE roots.id = paymentParts.id;`;

const INSERT_ALLOCATIONS_SQL = `
  INSERT INTO paymentAllocations (paymentId, clientId, invoiceId, kind, date, sequenceNo,
    amountCents, taxCents, tipCents, taxableCents, addedTipCents, writeOffCents, isTipRefund)
  SELECT paymentId, clientId, invoiceId, kind, paidDate, sequenceNo,
    amountCents - creditCents, taxCents, tipCents, taxableCents, addedTipCents, writeOffCents,
    tipCents < 0
  FROM paymentParts
  WHERE amountCents != creditCents OR taxCents OR tipCents OR addedTipCents OR writeOffCents;

  INSERT INTO paymentAllocations (paymentId, clientId, kind, date, sequenceNo, amountCents)
  SELECT paymentId, clientId, kind, paidDate, 0, creditCents FROM paymentParts WHERE creditCents != 0;`;

// An invoice's refunds took its credit oldest first. On the running sums of the credit given and
// the credit refunded, a payment funds a refund by the overlap of their intervals.
const FUND_REFUNDS_SQL = `
  WITH intervals AS MATERIALIZED (
    SELECT *, sum(abs(creditCents)) OVER (PARTITION BY invoiceId, kind ORDER BY sequenceNo) AS endCents
    FROM paymentParts WHERE creditCents != 0
  ), overlaps AS (
    SELECT source.paymentId, source.clientId, refund.id AS refundId, refund.paidDate, refund.sequenceNo,
      min(source.endCents, refund.endCents)
        - max(source.endCents - source.creditCents, refund.endCents + refund.creditCents) AS cents
    FROM intervals AS source JOIN intervals AS refund USING (invoiceId)
    WHERE source.kind = 'payment' AND refund.kind = 'refund' AND cents > 0
  )
  INSERT INTO paymentAllocations (paymentId, clientId, refundId, kind, date, sequenceNo, amountCents)
  SELECT paymentId, clientId, refundId, 'credit', paidDate, sequenceNo, cents FROM overlaps
  UNION ALL SELECT paymentId, clientId, NULL, 'credit', paidDate, 0, -cents FROM overlaps;`;

const INSERT_PAYMENTS_SQL = `
  INSERT INTO payments
    (id, clientId, invoiceId, amountCents, creditCents, method, paidDate, note, createdAt)
  SELECT id, clientId, invoiceId, amountCents, 0, method, paidDate, note, createdAt
  FROM paymentParts WHERE id = paymentId;

  UPDATE payments SET amountCents = amountCents + cents
  FROM (SELECT paymentId, sum(amountCents) AS cents FROM paymentParts WHERE id != paymentId GROUP BY 1)
  WHERE id = paymentId;

  UPDATE payments SET creditCents = cents
  FROM (SELECT paymentId, sum(amountCents) AS cents FROM paymentAllocations
        WHERE invoiceId IS NULL AND refundId IS NULL AND kind != 'refund' GROUP BY 1)
  WHERE id = paymentId;`;

// Version 1 stored no date for a void or a write-off. This is the earliest that it can have had.
const LAST_EVENT_DATE_SQL = `max(issueDate,
  (SELECT coalesce(max(paidDate), '') FROM paymentParts WHERE invoiceId = invoices.id))`;

const UPDATE_INVOICES_SQL = `
  UPDATE invoices SET paidCents = paidCents + balanceCents, balanceCents = 0 WHERE balanceCents < 0;
  UPDATE invoices SET voidDate = ${LAST_EVENT_DATE_SQL} WHERE status = 'void';
  INSERT INTO invoiceWriteOffs (invoiceId, date, amountCents)
  SELECT id, ${LAST_EVENT_DATE_SQL}, balanceWriteOffCents FROM invoices WHERE balanceWriteOffCents > 0;`;

const convertPayments = (transaction) =>
  transaction.executeScript(
    `${CREATE_PARTS_SQL} ${REUNITE_PARTS_SQL} ${INSERT_ALLOCATIONS_SQL} ${FUND_REFUNDS_SQL}
     ${INSERT_PAYMENTS_SQL} ${UPDATE_INVOICES_SQL}
     DROP TABLE paymentParts;`,
  );

export default convertPayments;
