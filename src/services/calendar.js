import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";
import lightTheme from "../assets/theme/lightTheme.js";
import decodeEventDates from "./decodeEventDates.js";

const ANDROID_ACCOUNT_NAME = "Doneslip";
const ANDROID_CALENDAR_DETAILS = {
  name: ANDROID_ACCOUNT_NAME,
  ownerAccount: ANDROID_ACCOUNT_NAME,
  source: { name: ANDROID_ACCOUNT_NAME, isLocalAccount: true },
  accessLevel: Calendar.CalendarAccessLevel.OWNER,
  isVisible: true,
  isSynced: true,
};
const EVENT_NOT_FOUND_CODES = { ios: "ERR_EVENT_NOT_FOUND", android: "E_EVENT_NOT_FOUND" };

// Without the entity type, iOS also requires access to Reminders.
const listCalendars = () => Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);

// iOS hides the local source while iCloud calendars are on, and the default source can be an
// account, such as Google, that rejects new calendars.
const getIosCalendarDetails = async () => {
  const sources = (await listCalendars()).map(({ source }) => source);
  const source =
    sources.find(({ type }) => type === Calendar.SourceType.LOCAL) ??
    sources.find(({ name }) => name === "iCloud");
  return { entityType: Calendar.EntityTypes.EVENT, sourceId: source?.id };
};

// An empty string clears the location; Android ignores null.
const encodeEvent = ({ title, location, notes, startAt, endAt }) => ({
  title,
  location,
  notes,
  startDate: new Date(startAt),
  endDate: new Date(endAt),
  availability: Calendar.Availability.BUSY,
});

const decodeEvent = (event) => ({
  id: event.id,
  calendarId: event.calendarId,
  title: event.title,
  location: event.location ?? "",
  notes: event.notes ?? "",
  startAt: Date.parse(event.startDate),
  endAt: Date.parse(event.endDate),
});

// iOS searches at most four years, and every calendar when `calendarId` is missing. Android omits
// events that cross a bound, and all events of a calendar that the user has hidden.
const listEvents = async (calendarId, fromInstant, toInstant) =>
  (await Calendar.getEventsAsync([calendarId], new Date(fromInstant), new Date(toInstant))).filter(
    (event) => event.calendarId === calendarId,
  );

const decodeDatedEvent = (event) => ({
  id: event.id,
  title: event.title ?? "",
  ...decodeEventDates({ ...decodeEvent(event), isAllDay: event.allDay }, Platform.OS),
});

/** An event is `{ id, calendarId, title, location, notes, startAt, endAt }`. */
const calendar = {
  hasPermission: async () => (await Calendar.getCalendarPermissionsAsync()).granted,
  requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,

  /**
   * Resolves to `[{ id, title }]`. Android reuses the id of a deleted calendar, so there the list
   * holds only the calendars of the app's own account.
   */
  listCalendars: async () =>
    (await listCalendars())
      .filter(({ source }) => Platform.OS === "ios" || source.name === ANDROID_ACCOUNT_NAME)
      .map(({ id, title }) => ({ id, title })),

  /** Resolves to `[{ id, title, sourceName, isReadOnly, isHidden }]`, of every account. */
  listAllCalendars: async () =>
    (await listCalendars()).map(
      ({ id, title, source, allowsModifications, isVisible, isSynced }) => ({
        id,
        title: title ?? source.name,
        sourceName: source.name,
        isReadOnly: !allowsModifications,
        // Only Android has these two.
        isHidden: isVisible === false || isSynced === false,
      }),
    ),

  /** Resolves to the id. */
  createCalendar: async (title) =>
    Calendar.createCalendarAsync({
      title,
      color: lightTheme.colors.brand,
      ...(Platform.OS === "ios" ? await getIosCalendarDetails() : ANDROID_CALENDAR_DETAILS),
    }),

  /** Makes listEvents see the events of a calendar that the user has hidden. */
  unhideCalendar: async (calendarId) => {
    if (Platform.OS === "android")
      await Calendar.updateCalendarAsync(calendarId, { isVisible: true });
  },

  /** Also deletes its events. Rejects for a missing calendar. */
  deleteCalendar: (calendarId) => Calendar.deleteCalendarAsync(calendarId),

  listEvents: async (...args) => (await listEvents(...args)).map(decodeEvent),

  /** Like listEvents, as `{ id, title, startDate, endDate }`: see decodeEventDates. */
  listDatedEvents: async (...args) => (await listEvents(...args)).map(decodeDatedEvent),

  /** Resolves to null for a missing event. */
  getEvent: async (eventId) => {
    try {
      return decodeEvent(await Calendar.getEventAsync(eventId));
    } catch (error) {
      if (error.code === EVENT_NOT_FOUND_CODES[Platform.OS]) return null;
      throw error;
    }
  },

  /** Resolves to the id. */
  createEvent: (calendarId, event) => Calendar.createEventAsync(calendarId, encodeEvent(event)),
  /** For a missing event, iOS rejects and Android does nothing. */
  updateEvent: (eventId, event) => Calendar.updateEventAsync(eventId, encodeEvent(event)),
  /** For a missing event, Android rejects and iOS does nothing. */
  deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),
};

export default calendar;
