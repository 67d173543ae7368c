import { Platform } from "react-native";
import calendar from "./calendar.js";

jest.mock("expo-modules-core", () => {
  const core = jest.requireActual("expo-modules-core");
  const calendarModule = {};
  return {
    ...core,
    requireNativeModule: (name) =>
      name === "ExpoCalendar" ? calendarModule : core.requireNativeModule(name),
  };
});

const nativeModule = jest.requireMock("expo-modules-core").requireNativeModule("ExpoCalendar");

const EVENT = {
  title: "Wash",
  location: "",
  notes: "Note",
  startAt: 1_799_343_000_000,
  endAt: 1_799_346_600_000,
};
const NATIVE_EVENT = {
  title: "Wash",
  notes: "Note",
  startDate: "2027-01-07T17:30:00.000Z",
  endDate: "2027-01-07T18:30:00.000Z",
};
const NATIVE_CALENDARS = [
  { id: "1", title: "Work", source: { id: "google", name: "Gmail", type: "caldav" } },
  { id: "2", title: "Home", source: { id: "icloud", name: "iCloud", type: "caldav" } },
  { id: "3", title: "Jobs", source: { name: "Doneslip", type: "LOCAL" } },
];

beforeEach(() => {
  nativeModule.getCalendarsAsync = jest.fn(async () => NATIVE_CALENDARS);
});

test("lists only event calendars, and on Android only those of the app's account", async () => {
  const ids = (await calendar.listCalendars()).map(({ id }) => id);
  expect(ids).toEqual(Platform.select({ ios: ["1", "2", "3"], android: ["3"] }));
  expect(nativeModule.getCalendarsAsync).toHaveBeenCalledWith("event");
});

test("creates a calendar with the fields that the platform requires", async () => {
  nativeModule.saveCalendarAsync = jest.fn(async () => "4");
  expect(await calendar.createCalendar("Jobs")).toBe("4");
  expect(nativeModule.saveCalendarAsync).toHaveBeenCalledWith({
    title: "Jobs",
    color: expect.any(Number),
    ...Platform.select({
      ios: { entityType: "event", sourceId: "icloud" },
      android: {
        name: "Doneslip",
        ownerAccount: "Doneslip",
        source: { name: "Doneslip", isLocalAccount: true },
        accessLevel: "owner",
        isVisible: true,
        isSynced: true,
      },
    }),
  });
});

test("sends every field when it creates or updates an event", async () => {
  nativeModule.saveEventAsync = jest.fn(async () => "9");
  await calendar.updateEvent(await calendar.createEvent("3", EVENT), EVENT);
  expect(nativeModule.saveEventAsync.mock.calls.map(([details]) => details)).toMatchObject([
    { ...NATIVE_EVENT, location: "", calendarId: "3" },
    { ...NATIVE_EVENT, location: "", id: "9" },
  ]);
});

test("drops the events of other calendars, which iOS returns for a missing calendar", async () => {
  nativeModule.getEventsAsync = async () => [
    { ...NATIVE_EVENT, id: "8", calendarId: "1" },
    { ...NATIVE_EVENT, id: "9", calendarId: "3" },
  ];
  expect(await calendar.listEvents("3", 0, EVENT.endAt)).toEqual([
    { ...EVENT, id: "9", calendarId: "3" },
  ]);
});

test("reports only the platform's not-found error as a missing event", async () => {
  const code = Platform.select({ ios: "ERR_EVENT_NOT_FOUND", android: "E_EVENT_NOT_FOUND" });
  nativeModule.getEventByIdAsync = () =>
    Promise.reject(Object.assign(new Error("missing"), { code }));
  expect(await calendar.getEvent("9")).toBeNull();
  nativeModule.getEventByIdAsync = () => Promise.reject(new Error("permission denied"));
  await expect(calendar.getEvent("9")).rejects.toThrow("permission denied");
});

test("lists the calendars of every account, with those that Android hides marked", async () => {
  const source = { name: "Subscribed" };
  nativeModule.getCalendarsAsync = async () => [
    { id: "1", title: "Airbnb", source, allowsModifications: false },
    { id: "2", title: "Home", source, allowsModifications: true, isVisible: true, isSynced: false },
  ];
  expect(await calendar.listAllCalendars()).toEqual([
    { id: "1", title: "Airbnb", sourceName: "Subscribed", isReadOnly: true, isHidden: false },
    { id: "2", title: "Home", sourceName: "Subscribed", isReadOnly: false, isHidden: true },
  ]);
});

test("an all-day event ends on the day after its last, as each platform reports it", async () => {
  const [startDate, endDate] = Platform.select({
    ios: [new Date(2027, 0, 8), new Date(2027, 0, 9, 23, 59, 59)],
    android: [new Date("2027-01-08"), new Date("2027-01-10")],
  }).map((date) => date.toISOString());
  nativeModule.getEventsAsync = async () => [
    { id: "9", calendarId: "3", allDay: true, startDate, endDate },
  ];
  expect(await calendar.listDatedEvents("3", 0, EVENT.endAt)).toEqual([
    { id: "9", title: "", startDate: "2027-01-08", endDate: "2027-01-10" },
  ]);
});
