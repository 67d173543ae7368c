// SQLite folds only ASCII, so letter case is compared here, over the few prefixes that are in use.

// One index seek for each prefix.
const listUsedPrefixes = async (executor) => {
  const rows = await executor.getAll(
    `WITH RECURSIVE prefixes (prefix) AS (
       SELECT min(numberPrefix) FROM invoices
       UNION ALL SELECT (SELECT min(numberPrefix) FROM invoices WHERE numberPrefix > prefix)
       FROM prefixes WHERE prefix IS NOT NULL
     )
     SELECT prefix FROM prefixes WHERE prefix IS NOT NULL`,
  );
  return rows.map(({ prefix }) => prefix);
};

/** True when an invoice has `number` in any letter case. */
export const readIsNumberUsed = async (executor, number) => {
  const spellings = (await listUsedPrefixes(executor))
    .filter((prefix) => number.toLowerCase().startsWith(prefix.toLowerCase()))
    .map((prefix) => prefix + number.slice(prefix.length));
  const sql = "SELECT 1 FROM invoices WHERE number IN (SELECT value FROM json_each(?))";
  return Boolean(await executor.getValue(sql, [JSON.stringify(spellings)]));
};

/** `{ number, sequenceNo }` of the highest invoice with `invoicePrefix` in any letter case, or null. */
export const readLastNumber = async (executor, invoicePrefix) => {
  const spellings = (await listUsedPrefixes(executor)).filter(
    (prefix) => prefix.toLowerCase() === invoicePrefix.toLowerCase(),
  );
  return executor.getFirst(
    `SELECT number, sequenceNo FROM invoices WHERE numberPrefix IN (SELECT value FROM json_each(?))
     ORDER BY sequenceNo DESC LIMIT 1`,
    [JSON.stringify(spellings)],
  );
};
