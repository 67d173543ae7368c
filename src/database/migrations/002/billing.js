const TABLES_BY_SOURCE_TYPE = {
  job: "jobs",
  estimate: "estimates",
  timeEntry: "timeEntries",
  expense: "expenses",
};

const tablesSql = `
  -- The work that each invoice bills, from the sources of its lines. A "job" row is the job's base
  -- charge, whichever source fills it.
  CREATE TABLE billedSources (
    invoiceId TEXT NOT NULL REFERENCES invoices (id) ON DELETE CASCADE,
    sourceType TEXT NOT NULL CHECK (sourceType IN ('job', 'estimate', 'timeEntry', 'expense')),
    sourceId TEXT NOT NULL,
    -- False once the invoice is void.
    isLive INTEGER NOT NULL DEFAULT 1
  ) STRICT;

  -- The user's answer that an estimate is not for a job. A NULL jobId stands for every job.
  CREATE TABLE estimateJobExclusions (
    estimateId TEXT NOT NULL REFERENCES estimates (id) ON DELETE CASCADE,
    jobId TEXT REFERENCES jobs (id) ON DELETE CASCADE,
    UNIQUE (jobId, estimateId)
  ) STRICT;
`;

// isInvoiced copies "has a live row" to the source's own table, where a partial index can use it.
const buildTriggerSql = (name, event, row, isInvoicedSql) => {
  const updates = Object.entries(TABLES_BY_SOURCE_TYPE).map(
    ([sourceType, table]) => `
      UPDATE ${table} SET isInvoiced = ${isInvoicedSql}
      WHERE ${row}.sourceType = '${sourceType}' AND id = ${row}.sourceId
        AND isInvoiced != ${isInvoicedSql};`,
  );
  return `CREATE TRIGGER billedSources_${name} AFTER ${event} ON billedSources WHEN ${row}.isLive
    BEGIN ${updates.join("")} END;`;
};

const indexesSql = `
  CREATE UNIQUE INDEX liveBilledSources ON billedSources (sourceId, sourceType) WHERE isLive;
  CREATE INDEX voidBilledSources ON billedSources (sourceId) WHERE NOT isLive;
  CREATE INDEX billedSourcesByInvoice ON billedSources (invoiceId);
  CREATE INDEX estimateJobExclusionsByEstimate ON estimateJobExclusions (estimateId);
  CREATE INDEX cancelledInvoicedJobs ON jobs (id) WHERE status = 'cancelled' AND isInvoiced = 1;

  ${buildTriggerSql("insert", "INSERT", "NEW", "1")}
  ${buildTriggerSql("update", "UPDATE OF isLive", "OLD", "NEW.isLive")}
  ${buildTriggerSql("delete", "DELETE", "OLD", "0")}
  CREATE TRIGGER billedSources_void AFTER UPDATE OF isLive ON billedSources
    WHEN NOT NEW.isLive AND NEW.sourceType = 'estimate'
    BEGIN UPDATE estimates SET hasVoidInvoice = 1 WHERE id = NEW.sourceId; END;
  CREATE TRIGGER billedSources_rebill AFTER INSERT ON billedSources
    WHEN NEW.isLive AND NEW.sourceType = 'estimate'
    BEGIN UPDATE estimates SET hasVoidInvoice = 0 WHERE id = NEW.sourceId AND hasVoidInvoice; END;
`;

// Version 1 links a whole invoice to its estimate or job. Its first line, and any line with a
// description of the estimate, bills that source. The other lines were added by hand.
const CONVERT_LINES_SQL = `
  UPDATE invoices SET linesJson = (
    SELECT json_group_array(json_patch(line.value, json_object('jobId', NULL, 'source', CASE
      WHEN line.value ->> 'jobId' IS NOT NULL
        THEN json_object('jobId', line.value ->> 'jobId', 'isBaseCharge', json('true'))
      WHEN coalesce(previous.jobId, previous.estimateId) IS NOT NULL AND (line.key = 0
          OR line.value ->> 'description' IN (
            SELECT value ->> 'description' FROM estimates, json_each(estimates.linesJson)
            WHERE estimates.id = previous.estimateId))
        THEN json_object('jobId', previous.jobId, 'estimateId', previous.estimateId,
          'isBaseCharge', json(iif(previous.isExtras, 'false', 'true')))
      END)))
    FROM json_each(previous.linesJson) AS line)
  FROM old_invoices AS previous WHERE previous.id = invoices.id;`;

// Should two live invoices name one source, the first holds it and both stay as they are.
const INSERT_SOURCES_SQL = `
  INSERT INTO billedSources
  SELECT invoiceId, sourceType, sourceId,
    isLive AND row_number() OVER (PARTITION BY sourceId, isLive ORDER BY createdAt) = 1
  FROM (
    SELECT invoiceId, 'job' AS sourceType, link.jobId AS sourceId, status != 'void' AS isLive, createdAt
    FROM old_invoiceJobs AS link CROSS JOIN old_invoices ON id = invoiceId
    WHERE link.jobId IS NOT NULL AND NOT isExtras
    UNION ALL
    SELECT id, 'estimate', estimateId, status != 'void', createdAt
    FROM old_invoices WHERE estimateId IS NOT NULL);`;

// An estimate that was billed as extras, or written after its job was invoiced, adds to the job.
const MARK_CHANGE_ORDERS_SQL = `
  UPDATE estimates SET isChangeOrder = 1 WHERE id IN (
    SELECT estimateId FROM old_invoices WHERE isExtras
    UNION ALL
    SELECT quote.id FROM billedSources
      JOIN old_estimates AS quote ON quote.jobId = sourceId
      JOIN old_invoices AS invoice ON invoice.id = invoiceId
    WHERE isLive AND quote.status != 'converted' AND quote.createdAt > invoice.createdAt);`;

const convertRows = (transaction) =>
  transaction.executeScript(`
    ${CONVERT_LINES_SQL}
    ${INSERT_SOURCES_SQL}
    ${MARK_CHANGE_ORDERS_SQL}
    UPDATE estimates SET isInvoiced = isLive, hasVoidInvoice = NOT isLive
      FROM billedSources WHERE sourceId = estimates.id;`);

export default { tablesSql, convertRows, indexesSql };
