import { addDays, getMaxDate, getMinuteOfDay, toLocalDate } from "../../../helpers/dates.js";
import { toSingleLine } from "../../../helpers/text.js";
import { EMPTY_PRICE } from "../../properties/lib/jobPrice.js";
import { buildBooking, ONE_OFF_FIELDS } from "../../recurrence/lib/bookings.js";
import { computeEndTime, TIME_FIELDS } from "../../recurrence/lib/jobTimes.js";
import { listNextDates } from "../../recurrence/lib/occurrenceDates.js";

export const DEFAULT_START_MINUTE = 9 * 60;
export const DEFAULT_DURATION_MINUTES = 60;
const EARLIEST_START_MINUTE = 7 * 60;
const LATEST_START_MINUTE = 22 * 60;

/** The fields that picking a property fills in, while they are empty. */
export const EMPTY_DETAILS = { title: "", templateId: null, ...EMPTY_PRICE };

/** The fields of a new booking that are only a guess, given the params of its route. */
export const listPrefilledFields = ({ startAt, estimateId }) => [
  "address",
  ...(estimateId ? [] : Object.keys(EMPTY_DETAILS)),
  ...(startAt ? [] : TIME_FIELDS),
];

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

export const getDefaultAddress = ({ client, property }) =>
  toSingleLine(property?.address ?? client?.address);

export const buildNewBooking = ({ now, startAt, client, property }) => {
  const start = startAt
    ? { date: toLocalDate(startAt), startMinute: getMinuteOfDay(startAt) }
    : getDefaultStart(now);
  return {
    clientId: client?.id ?? null,
    propertyId: property?.id ?? null,
    address: getDefaultAddress({ client, property }),
    ...EMPTY_DETAILS,
    ...start,
    ...computeEndTime(start.startMinute, DEFAULT_DURATION_MINUTES),
    ...ONE_OFF_FIELDS,
  };
};

/**
 * "Book again": the same job on `proposedDate` or, if that is null or past, on the next such weekday
 * after both today and the job itself.
 */
export const buildCopiedBooking = (job, now, proposedDate) => {
  const booking = buildBooking(job);
  const fromDate = addDays(getMaxDate(booking.date, toLocalDate(now)), 1);
  const [nextDate] = listNextDates({ rule: "weekly", startDate: booking.date }, fromDate, 1);
  const date = proposedDate >= fromDate ? proposedDate : nextDate;
  return { ...booking, date, address: toSingleLine(job.customAddress) ?? getDefaultAddress(job) };
};
