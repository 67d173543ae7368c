/** SQL for the name of the invoice, not void, that bills a time entry or an expense; else NULL. */
const buildInvoiceNameSql = (sourceIdSql) => `(
  SELECT coalesce(number, 'a draft invoice') FROM billedSources
  CROSS JOIN invoices ON invoices.id = invoiceId WHERE sourceId = ${sourceIdSql} AND isLive)`;

export default buildInvoiceNameSql;
