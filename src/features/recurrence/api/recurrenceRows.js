// A job dated after lastGeneratedUntil, as when an end date is extended again, excludes its date.
const SELECT_RECURRENCES_SQL = `
  SELECT *, (
    SELECT json_group_array(occurrenceDate) FROM jobs
    WHERE recurrenceId = recurrences.id AND occurrenceDate > lastGeneratedUntil
  ) AS generatedDatesJson
  FROM recurrences`;

const decodeRecurrence = ({
  clientId,
  jobTemplateJson,
  excludedDatesJson,
  generatedDatesJson,
  ...columns
}) => ({
  ...columns,
  jobTemplate: { ...JSON.parse(jobTemplateJson), clientId },
  excludedDates: [...JSON.parse(excludedDatesJson), ...JSON.parse(generatedDatesJson)],
});

/** The row of `recurrence`, as buildRecurrence or a reader of this file returns it. */
export const encodeRecurrence = ({
  jobTemplate: { clientId, ...jobTemplate },
  excludedDates,
  ...columns
}) => ({
  ...columns,
  clientId,
  jobTemplateJson: JSON.stringify(jobTemplate),
  excludedDatesJson: JSON.stringify([...new Set(excludedDates)]),
});

const readRecurrences = async (executor, clauseSql, params) =>
  (await executor.getAll(`${SELECT_RECURRENCES_SQL} ${clauseSql}`, params)).map(decodeRecurrence);

export const readActiveRecurrences = (executor, date) =>
  readRecurrences(executor, "WHERE endDate IS NULL OR endDate >= ?", [date]);

/** Every recurrence of the recurrence set that includes `recurrenceId`, with the latest last. */
export const readLinkedRecurrences = (executor, recurrenceId) =>
  readRecurrences(
    executor,
    `WHERE id = (SELECT COALESCE(successorId, id) FROM recurrences WHERE id = ?)
       OR successorId = (SELECT COALESCE(successorId, id) FROM recurrences WHERE id = ?)
     ORDER BY successorId IS NULL, startDate`,
    [recurrenceId, recurrenceId],
  );

export const excludeOccurrence = (transaction, { recurrenceId, occurrenceDate }) =>
  transaction.run(
    "UPDATE recurrences SET excludedDatesJson = json_insert(excludedDatesJson, '$[#]', ?) WHERE id = ?",
    [occurrenceDate, recurrenceId],
  );
