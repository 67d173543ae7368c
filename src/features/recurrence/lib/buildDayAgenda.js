/**
 * Combines the `jobs` and `nextJob` of jobApi.getDayOverview with the blocked `occurrences` from
 * `today` on, in start order. `nextEntry` is the first job or occurrence after `today`.
 */
const buildDayAgenda = ({ jobs, nextJob }, occurrences, today) => {
  const blockedOccurrences = occurrences.filter(({ occurrenceDate }) => occurrenceDate === today);
  const nextOccurrence = occurrences[blockedOccurrences.length];
  const isNextBlocked = nextOccurrence?.startAt < (nextJob?.startAt ?? Infinity);
  return {
    blockedOccurrences,
    isEmpty: jobs.length + blockedOccurrences.length === 0,
    hasWork: blockedOccurrences.length > 0 || jobs.some((job) => job.status !== "cancelled"),
    isNextBlocked,
    nextEntry: isNextBlocked ? nextOccurrence : nextJob,
  };
};

export default buildDayAgenda;
