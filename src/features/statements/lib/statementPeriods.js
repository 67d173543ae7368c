import dayjs from "dayjs";
import { getMinDate, getYear, getYearRange, toLocalDate } from "../../../helpers/dates.js";

export const DEFAULT_PERIOD = "recent";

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
  const lastMonthDate = toLocalDate(dayjs(today).subtract(1, "month").startOf("month"));
  return { fromDate: getMinDate(lastMonthDate, ...openInvoices.map(({ issueDate }) => issueDate)) };
};
