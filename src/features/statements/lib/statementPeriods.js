import dayjs from "dayjs";
import {
  getMaxDate,
  getMinDate,
  getYear,
  getYearRange,
  toLocalDate,
} from "../../../helpers/dates.js";

export const DEFAULT_PERIOD = "recent";
const MAX_RECENT_MONTH_COUNT = 3;

/** The options of FilterChips. */
export const listPeriodOptions = (today) => [
  { value: DEFAULT_PERIOD, label: "Recent" },
  { value: "thisYear", label: String(getYear(today)) },
  { value: "lastYear", label: String(getYear(today) - 1) },
  { value: "all", label: "All" },
];

/** `{ fromDate?, toDate? }`. The default starts with last month, or with an older open invoice. */
export const getPeriodRange = (period, today, openInvoices) => {
  if (period === "all") return {};
  if (period === "thisYear") return { fromDate: getYearRange(getYear(today))[0] };
  if (period === "lastYear") {
    const [fromDate, toDate] = getYearRange(getYear(today) - 1);
    return { fromDate, toDate };
  }
  const getMonthStart = (monthsAgo) =>
    toLocalDate(dayjs(today).subtract(monthsAgo, "month").startOf("month"));
  const firstDate = getMinDate(getMonthStart(1), ...openInvoices.map(({ issueDate }) => issueDate));
  return { fromDate: getMaxDate(firstDate, getMonthStart(MAX_RECENT_MONTH_COUNT)) };
};
