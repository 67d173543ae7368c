import { getDayBounds, getMinuteOfDay, MINUTES_PER_DAY } from "../../../helpers/dates.js";
import { MIN_BLOCK_MINUTES } from "../constants.js";

/** The `entries` that overlap `date`. One that ends at midnight is not on the next day. */
export const filterEntriesByDate = (entries, date) => {
  const [dayStart, dayEnd] = getDayBounds(date);
  return entries.filter(({ startAt, endAt }) => startAt < dayEnd && endAt > dayStart);
};

// Wall-clock minutes, so a block lines up with the hour labels on a daylight saving day too.
const clipToDate = (entry, date) => {
  const [dayStart, dayEnd] = getDayBounds(date);
  const start = entry.startAt < dayStart ? 0 : getMinuteOfDay(entry.startAt);
  const end = entry.endAt >= dayEnd ? MINUTES_PER_DAY : getMinuteOfDay(entry.endAt);
  const startMinute = Math.min(start, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  return { entry, startMinute, endMinute: Math.max(end, startMinute + MIN_BLOCK_MINUTES) };
};

/**
 * Returns `[{ entry, startMinute, endMinute, columnIndex, columnCount }]`. Blocks that overlap,
 * directly or through others, form a cluster that shares the day's width.
 */
export const layoutDay = (entries, date) => {
  const blocks = filterEntriesByDate(entries, date)
    .map((entry) => clipToDate(entry, date))
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute || second.endMinute - first.endMinute,
    );

  const clusters = [];
  for (const block of blocks) {
    const isFree = (column) => column.at(-1).endMinute <= block.startMinute;
    if (clusters.length === 0 || clusters.at(-1).every(isFree)) clusters.push([]);
    const columns = clusters.at(-1);
    const freeColumn = columns.find(isFree);
    if (freeColumn) freeColumn.push(block);
    else columns.push([block]);
  }

  return clusters.flatMap((columns) =>
    columns.flatMap((column, columnIndex) =>
      column.map((block) => ({ ...block, columnIndex, columnCount: columns.length })),
    ),
  );
};
