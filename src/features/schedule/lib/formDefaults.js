import { addDays, getMaxDate, getMinuteOfDay, toLocalDate } from "../../../helpers/dates.js";
import { buildBooking } from "../../recurrence/lib/bookings.js";
import { computeEndTime } from "../../recurrence/lib/jobTimes.js";
import { listNextDates } from "../../recurrence/lib/occurrenceDates.js";

export const DEFAULT_START_MINUTE = 9 * 60;
export const DEFAULT_DURATION_MINUTES = 60;
const EARLIEST_START_MINUTE = 7 * 60;
const LATEST_START_MINUTE = 22 * 60;

/** The next full hour, or the next morning during the night. */
const getDefaultStart = (now) => {
  const today = toLocalDate(now);
  const nextHourMinute = (Math.floor(getMinuteOfDay(now) / 60) + 1) * 60;
  if (nextHourMinute > LATEST_START_MINUTE) {
    return { date: addDays(today, 1), startMinute: DEFAULT_START_MINUTE };
  }
  const isNight = nextHourMinute < EARLIEST_START_MINUTE;
  return { date: today, startMinute: isNight ? DEFAULT_START_MINUTE : nextHourMinute };
};

export const buildNewBooking = ({ now, startAt, client }) => {
  const start = startAt
    ? { date: toLocalDate(startAt), startMinute: getMinuteOfDay(startAt) }
    : getDefaultStart(now);
  return {
    clientId: client?.id ?? null,
    title: "",
    address: client?.address ?? null,
    templateId: null,
    priceCents: null,
    ...start,
    ...computeEndTime(start.startMinute, DEFAULT_DURATION_MINUTES),
    rule: null,
    interval: 1,
    monthDay: null,
    endDate: null,
  };
};

/** "Book again": the same job on the next such weekday after both today and the job itself. */
export const buildCopiedBooking = (job, now) => {
  const booking = buildBooking(job);
  const fromDate = addDays(getMaxDate(booking.date, toLocalDate(now)), 1);
  const [date] = listNextDates({ rule: "weekly", startDate: booking.date }, fromDate, 1);
  return { ...booking, date };
};
