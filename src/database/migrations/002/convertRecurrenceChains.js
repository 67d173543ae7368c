import { addDays, getMaxDate, getMinDate, toLocalDate } from "../../../helpers/dates.js";

// Version 1 stored a series as a chain of rows, each with a pattern, a job template and a date
// range. A chain becomes one recurrence for each of its clients, with one revision for each row.

const groupRows = (rows, getKey) => {
  const groups = new Map(rows.map((row) => [getKey(row), []]));
  for (const row of rows) groups.get(getKey(row)).push(row);
  return groups;
};

const getNextDate = ({ rule, interval, monthDay }, date) => {
  if (rule !== "monthly") return addDays(date, rule === "weekly" ? 7 : 7 * interval);
  const [year, month] = date.split("-").map(Number);
  const instant = Math.min(Date.UTC(year, month, monthDay), Date.UTC(year, month + 1, 0));
  return new Date(instant).toISOString().slice(0, 10);
};

/** The dates of `row` that version 1 would not generate. The last row keeps those past its end. */
const listConsumedDates = (row, jobs, isLastRow) => {
  const excludedDates = new Set([
    ...JSON.parse(row.excludedDatesJson),
    ...jobs.filter((job) => job.recurrenceId === row.id).map((job) => job.occurrenceDate),
  ]);
  const toDate = getMinDate(
    getMaxDate(row.lastGeneratedUntil, ...excludedDates),
    isLastRow ? "2100-01-01" : row.endDate,
  );
  const dates = [];
  for (let date = row.startDate; date <= toDate; date = getNextDate(row, date)) {
    const isGenerated = date <= getMinDate(row.lastGeneratedUntil, row.endDate);
    if (isGenerated || excludedDates.has(date)) dates.push(date);
  }
  return dates;
};

const buildRevisionValues = (row) => {
  const { address, checklistItems, ...jobTemplate } = JSON.parse(row.jobTemplateJson);
  const { rule, interval, weekday, monthDay, startDate } = row;
  const weekdays = rule === "monthly" ? [] : [weekday];
  return {
    ...jobTemplate,
    propertyId: null,
    address: address === row.clientAddress ? null : address,
    checklistItems: checklistItems ?? JSON.parse(row.templateItemsJson),
    pattern: { rule, interval, weekdays, weekOfMonth: null, monthDay, startDate },
  };
};

const buildRevisionRows = (recurrenceId, rows) =>
  rows.map((row, index) => {
    const previousRow = rows[index - 1];
    const previousValues = previousRow ? buildRevisionValues(previousRow) : {};
    const changes = Object.entries(buildRevisionValues(row)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(previousValues[field]),
    );
    return {
      recurrenceId,
      effectiveDate: getMinDate(
        row.startDate,
        previousRow?.endDate && addDays(previousRow.endDate, 1),
      ),
      changesJson: JSON.stringify(Object.fromEntries(changes)),
    };
  });

// A change of pattern moved a job but left its occurrenceDate, so its own date is tried first.
const OCCURRENCE_DATE_SELECTORS = [
  (job) => job.date === job.occurrenceDate && job.date,
  (job) => job.date,
  (job) => job.occurrenceDate,
];

const convertChain = (chainRows, jobs) => {
  const datedRows = chainRows.filter((row) => row.endDate === null || row.endDate >= row.startDate);
  const rows = datedRows.length > 0 ? datedRows : chainRows.slice(-1);
  const recurrences = [];
  const recurrenceRevisions = [];
  const exceptionsByDate = new Map();
  for (const clientRows of groupRows(rows, (row) => row.clientId).values()) {
    const { id, clientId, endDate } = clientRows.at(-1);
    recurrences.push({ id, clientId, endDate });
    recurrenceRevisions.push(...buildRevisionRows(id, clientRows));
    for (const date of clientRows.flatMap((row) =>
      listConsumedDates(row, jobs, row === rows.at(-1)),
    )) {
      exceptionsByDate.set(date, { recurrenceId: id, occurrenceDate: date });
    }
  }

  const linksByJobId = new Map();
  for (const selectDate of OCCURRENCE_DATE_SELECTORS) {
    for (const job of jobs) {
      const link = exceptionsByDate.get(selectDate(job));
      if (!link || linksByJobId.has(job.id)) continue;
      linksByJobId.set(job.id, link);
      exceptionsByDate.delete(link.occurrenceDate);
    }
  }
  const jobLinks = jobs.flatMap((job) => {
    const { recurrenceId = rows.at(-1).id, occurrenceDate = null } = linksByJobId.get(job.id) ?? {};
    const isUnchanged = recurrenceId === job.recurrenceId && occurrenceDate === job.occurrenceDate;
    return isUnchanged ? [] : [[job.id, recurrenceId, occurrenceDate]];
  });
  const recurrenceExceptions = [...exceptionsByDate.values()];
  return { recurrences, recurrenceRevisions, recurrenceExceptions, jobLinks };
};

const convertRecurrenceChains = async (transaction) => {
  const rows = await transaction.getAll(
    `SELECT *, (SELECT address FROM old_clients WHERE id = clientId) AS clientAddress,
       (SELECT itemsJson FROM old_checklistTemplates WHERE id = jobTemplateJson ->> 'templateId')
         AS templateItemsJson
     FROM old_recurrences ORDER BY startDate, id`,
  );
  const jobs = await transaction.getAll(
    `SELECT id, recurrenceId, occurrenceDate, startAt FROM old_jobs
     WHERE recurrenceId IS NOT NULL ORDER BY startAt, id`,
  );
  const jobsByRowId = groupRows(
    jobs.map((job) => ({ ...job, date: toLocalDate(job.startAt) })),
    (job) => job.recurrenceId,
  );
  const chains = [...groupRows(rows, (row) => row.successorId ?? row.id).values()].map(
    (chainRows) =>
      convertChain(
        chainRows,
        chainRows.flatMap((row) => jobsByRowId.get(row.id) ?? []),
      ),
  );

  for (const table of ["recurrences", "recurrenceRevisions", "recurrenceExceptions"]) {
    await transaction.insertRows(
      table,
      chains.flatMap((chain) => chain[table]),
    );
  }
  // The dates are cleared first, because UNIQUE is checked for each row and jobs can swap them.
  const linksJson = JSON.stringify(chains.flatMap((chain) => chain.jobLinks));
  for (const dateSql of ["NULL", "links.value ->> 2"]) {
    await transaction.run(
      `UPDATE jobs SET recurrenceId = links.value ->> 1, occurrenceDate = ${dateSql}
       FROM json_each(?) AS links WHERE jobs.id = links.value ->> 0`,
      [linksJson],
    );
  }
};

export default convertRecurrenceChains;
