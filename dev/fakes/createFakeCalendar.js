import { MS_PER_DAY, toInstant } from "../../src/helpers/dates.js";
import decodeEventDates from "../../src/services/decodeEventDates.js";

const MAX_SEARCH_RANGE_MS = 4 * 365 * MS_PER_DAY;
const INITIAL_STATE = { nextId: 2, calendars: [{ id: "1", title: "Personal" }], events: [] };

// The instants that each platform reports for a stay, an all-day event that ends on `endDate`.
const ALL_DAY_ENCODERS = {
  ios: ({ startDate, endDate }) => ({
    startAt: toInstant(startDate),
    endAt: toInstant(endDate) - 1000,
  }),
  android: ({ startDate, endDate }) => ({
    startAt: Date.parse(startDate),
    endAt: Date.parse(endDate),
  }),
};

/** Wherever iOS and Android differ, it has the stricter behavior. */
const createFakeCalendar = ({ deviceState, permissions }) => {
  const getState = () => deviceState.getState().calendar ?? INITIAL_STATE;
  const updateState = (changes) =>
    deviceState.updateState({ calendar: { ...getState(), ...changes } });
  const hasPermission = () => permissions.getStatus("calendar") === "granted";

  const findRecord = (collection, id) => getState()[collection].find((record) => record.id === id);
  const requireRecord = (collection, id) => {
    if (!findRecord(collection, id)) throw new Error(`id (${id}) is not in ${collection}`);
  };
  const insertRecord = (collection, values) => {
    const { nextId, [collection]: records } = getState();
    const id = String(nextId);
    updateState({ nextId: nextId + 1, [collection]: [...records, { ...values, id }] });
    return id;
  };
  const updateRecord = (collection, id, changes) => {
    requireRecord(collection, id);
    const applyChanges = (record) => (record.id === id ? { ...record, ...changes } : record);
    updateState({ [collection]: getState()[collection].map(applyChanges) });
  };
  const deleteRecord = (collection, id) => {
    requireRecord(collection, id);
    updateState({ [collection]: getState()[collection].filter((record) => record.id !== id) });
  };

  const validateEvent = ({ title, location, notes, startAt, endAt }) => {
    const event = { title, location, notes, startAt, endAt };
    if ([title, location, notes].some((text) => typeof text !== "string") || !(startAt <= endAt)) {
      throw new Error(`event (${JSON.stringify(event)}) is invalid`);
    }
    // EventKit stores whole seconds.
    return { ...event, startAt: startAt - (startAt % 1000), endAt: endAt - (endAt % 1000) };
  };

  const deleteEvent = (eventId) => deleteRecord("events", eventId);
  const deleteCalendar = (calendarId) => {
    deleteRecord("calendars", calendarId);
    updateState({ events: getState().events.filter((event) => event.calendarId !== calendarId) });
  };

  const getAllDayPlatform = () => getState().allDayPlatform ?? "android";
  const listEvents = (calendarId, minStartAt, maxInstant) => {
    if (findRecord("calendars", calendarId)?.isHidden) return [];
    const maxEndAt = Math.min(maxInstant, minStartAt + MAX_SEARCH_RANGE_MS);
    return getState()
      .events.filter((event) => event.calendarId === calendarId)
      .map((event) =>
        event.isAllDay ? { ...event, ...ALL_DAY_ENCODERS[getAllDayPlatform()](event) } : event,
      )
      .filter(({ startAt, endAt }) => startAt >= minStartAt && endAt <= maxEndAt);
  };

  const protectedMethods = {
    listAllCalendars: () =>
      getState().calendars.map((calendar) => ({
        sourceName: calendar.isReadOnly ? "Subscribed" : "On this phone",
        isReadOnly: false,
        isHidden: false,
        ...calendar,
      })),
    listCalendars: () => getState().calendars.map(({ id, title }) => ({ id, title })),
    createCalendar: (title) => insertRecord("calendars", { title }),
    unhideCalendar: (calendarId) => updateRecord("calendars", calendarId, { isHidden: false }),
    deleteCalendar,
    listEvents,
    listDatedEvents: (...args) =>
      listEvents(...args).map(({ id, title, ...event }) => ({
        id,
        title,
        ...decodeEventDates(event, getAllDayPlatform()),
      })),
    getEvent: (eventId) => findRecord("events", eventId) ?? null,
    createEvent: (calendarId, event) => {
      requireRecord("calendars", calendarId);
      return insertRecord("events", { ...validateEvent(event), calendarId });
    },
    updateEvent: (eventId, event) => updateRecord("events", eventId, validateEvent(event)),
    deleteEvent,
  };

  const addPermissionCheck = ([name, method]) => [
    name,
    async (...args) => {
      if (!hasPermission()) throw new Error(`calendar.${name} requires the calendar permission`);
      return method(...args);
    },
  ];

  return {
    hasPermission: async () => hasPermission(),
    requestPermission: async () => permissions.requestPermission("calendar"),
    ...Object.fromEntries(Object.entries(protectedMethods).map(addPermissionCheck)),

    // What the user sees and does in the phone's calendar app.
    getState,
    deleteEventAsUser: deleteEvent,
    deleteCalendarAsUser: deleteCalendar,
    hideCalendarAsUser: (calendarId) => updateRecord("calendars", calendarId, { isHidden: true }),
    subscribeAsUser: (title) => insertRecord("calendars", { title, isReadOnly: true }),

    // What a host's platform does to a subscribed calendar. A stay is `{ title, startDate, endDate }`.
    addStayAsHost: (calendarId, stay) =>
      insertRecord("events", { ...stay, calendarId, isAllDay: true }),
    updateStayAsHost: (eventId, changes) => updateRecord("events", eventId, changes),
    setAllDayPlatform: (allDayPlatform) => updateState({ allDayPlatform }),
  };
};

export default createFakeCalendar;
