const buildDatesSql = (table) => `(
  SELECT json_group_array(occurrenceDate) FROM ${table}
  WHERE recurrenceId = recurrences.id AND occurrenceDate >= ?)`;

const SELECT_RECURRENCES_SQL = `
  SELECT id, clientId, endDate,
    (SELECT json_group_object(effectiveDate, json(changesJson)) FROM recurrenceRevisions
     WHERE recurrenceId = recurrences.id) AS revisionsJson,
    ${buildDatesSql("recurrenceExceptions")} AS exceptionDatesJson,
    ${buildDatesSql("jobs")} AS generatedDatesJson
  FROM recurrences`;

const decodeRecurrence = ({ revisionsJson, exceptionDatesJson, generatedDatesJson, ...row }) => {
  const changesByDate = JSON.parse(revisionsJson);
  return {
    ...row,
    revisions: Object.keys(changesByDate)
      .sort()
      .map((effectiveDate) => ({ effectiveDate, changes: changesByDate[effectiveDate] })),
    exceptionDates: JSON.parse(exceptionDatesJson),
    generatedDates: JSON.parse(generatedDatesJson),
  };
};

// Both readers give recurrences as lib/revisions.js describes them. `exceptionDates`, and the
// `generatedDates` that have a job, start at `fromDate`.

export const readActiveRecurrences = async (executor, fromDate) => {
  const rows = await executor.getAll(
    `${SELECT_RECURRENCES_SQL} WHERE endDate IS NULL OR endDate >= ?`,
    [fromDate, fromDate, fromDate],
  );
  return rows.map(decodeRecurrence);
};

export const readRecurrence = async (executor, id, fromDate) => {
  const row = await executor.getFirst(`${SELECT_RECURRENCES_SQL} WHERE id = ?`, [
    fromDate,
    fromDate,
    id,
  ]);
  return row && decodeRecurrence(row);
};

/** The rows that store `recurrence`, by table. */
export const encodeRecurrence = ({ id, clientId, endDate, revisions, exceptionDates }) => ({
  recurrences: [{ id, clientId, endDate }],
  recurrenceRevisions: revisions.map(({ effectiveDate, changes }) => ({
    recurrenceId: id,
    effectiveDate,
    changesJson: JSON.stringify(changes),
  })),
  recurrenceExceptions: [...new Set(exceptionDates)].map((occurrenceDate) => ({
    recurrenceId: id,
    occurrenceDate,
  })),
});

const insertRowsByTable = async (transaction, rowsByTable) => {
  for (const [table, rows] of Object.entries(rowsByTable))
    await transaction.insertRows(table, rows);
};

export const insertRecurrence = (transaction, recurrence) =>
  insertRowsByTable(transaction, encodeRecurrence(recurrence));

/** `fromDate` is the one with which `recurrence` was read. */
export const updateRecurrence = async (transaction, recurrence, fromDate) => {
  const { id, endDate } = recurrence;
  const { recurrences, ...rowsByTable } = encodeRecurrence(recurrence);
  await transaction.updateRow("recurrences", id, { endDate });
  await transaction.run("DELETE FROM recurrenceRevisions WHERE recurrenceId = ?", [id]);
  await transaction.run(
    "DELETE FROM recurrenceExceptions WHERE recurrenceId = ? AND occurrenceDate >= ?",
    [id, fromDate],
  );
  await insertRowsByTable(transaction, rowsByTable);
};
