import { MS_PER_DAY } from "../../../helpers/dates.js";
import { CALENDAR_TITLE } from "../constants.js";
import { isJobEvent } from "../lib/jobEvents.js";

const MS_PER_YEAR = 365 * MS_PER_DAY;
// iOS searches four years at most. The ranges overlap because Android omits an event on a bound.
const SEARCH_RANGE_YEAR_COUNT = 4;
const SEARCH_START_YEAR_OFFSETS = [-14, -11, -8, -5, -2, 1];

/**
 * Resolves to the id of the app's calendar, and creates it when it is missing. The title finds one
 * left by an interrupted run or an earlier installation.
 */
export const ensureCalendar = async ({ calendar }, storedCalendarId) => {
  const calendars = await calendar.listCalendars();
  const existingCalendar =
    calendars.find(({ id }) => id === storedCalendarId) ??
    calendars.find(({ title }) => title === CALENDAR_TITLE);
  return existingCalendar?.id ?? calendar.createCalendar(CALENDAR_TITLE);
};

const listAllEvents = async ({ calendar, clock }, calendarId) => {
  const eventsById = new Map();
  for (const yearOffset of SEARCH_START_YEAR_OFFSETS) {
    const fromInstant = clock.getNow() + yearOffset * MS_PER_YEAR;
    const toInstant = fromInstant + SEARCH_RANGE_YEAR_COUNT * MS_PER_YEAR;
    const events = await calendar.listEvents(calendarId, fromInstant, toInstant);
    events.forEach((event) => eventsById.set(event.id, event));
  }
  return [...eventsById.values()];
};

/** Deletes the calendar, or only the app's events when the user has added events to it. */
export const removeCalendar = async (services, calendarId) => {
  const { calendar } = services;
  if (!(await calendar.listCalendars()).some(({ id }) => id === calendarId)) return;

  await calendar.unhideCalendar(calendarId);
  const events = await listAllEvents(services, calendarId);
  if (events.every(isJobEvent)) await calendar.deleteCalendar(calendarId);
  else for (const { id } of events.filter(isJobEvent)) await calendar.deleteEvent(id);
};
