import { countDaysBetween } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";

const AGE_GROUPS = [
  { label: "Not late", maxDayCount: 0 },
  { label: "1–30 days late", maxDayCount: 30 },
  { label: "31–60 days late", maxDayCount: 60 },
  { label: "61–90 days late", maxDayCount: 90 },
  { label: "Over 90 days late", maxDayCount: Infinity },
];

/** Sums `[{ dueDate, balanceCents }]` into the `[{ label, isLate, balanceCents }]` that are not 0. */
export const sumBalancesByAge = (rows, today) => {
  const findGroup = ({ dueDate }) =>
    AGE_GROUPS.find(({ maxDayCount }) => countDaysBetween(dueDate, today) <= maxDayCount);
  const groups = rows.map(findGroup);
  return AGE_GROUPS.map((group) => ({
    label: group.label,
    isLate: group.maxDayCount > 0,
    balanceCents: sumBy(
      rows.filter((_, index) => groups[index] === group),
      (row) => row.balanceCents,
    ),
  })).filter(({ balanceCents }) => balanceCents > 0);
};
