import { createTestClient, TEST_CLIENT } from "../../../../dev/testing/clientFixtures.js";
import {
  createTestJob,
  deleteTestJob,
  toTestInstant,
} from "../../../../dev/testing/jobFixtures.js";
import { editTestBooking } from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { CALENDAR_TITLE } from "../constants.js";
import calendarSyncApi, { deleteDeviceCalendar } from "./calendarSyncApi.js";

const JOB_EVENT_TITLE = "Driveway wash · Maple Court Rentals";
const USER_EVENT = {
  title: "Dentist",
  location: "",
  notes: "",
  startAt: toTestInstant("08:00"),
  endAt: toTestInstant("09:00"),
};

let services;
let clientId;
let jobId;

beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services, { notes: "Gate code" });
  jobId = await createTestJob(services, { clientId, startAt: toTestInstant("13:30") + 123 });
});

const listEvents = () => services.calendar.getState().events;
const listTitles = (collection) =>
  services.calendar.getState()[collection].map(({ title }) => title);
const syncCalendar = () => calendarSyncApi.syncCalendar(services);

/** Resolves to the id of the app's calendar. */
const enableSync = async () => {
  await calendarSyncApi.enableSync(services);
  await syncCalendar();
  return (await readProfile(services.database)).calendarId;
};

const disableSync = () => calendarSyncApi.disableSync(services).then(syncCalendar);

test("stays off, with an error, when the calendar rejects events", async () => {
  const calendar = {
    ...services.calendar,
    createEvent: () => Promise.reject(new Error("read-only")),
  };
  await expect(calendarSyncApi.enableSync({ ...services, calendar })).rejects.toMatchObject({
    code: "CALENDAR_REJECTED",
  });
  await syncCalendar();
  expect(await readProfile(services.database)).toMatchObject({
    isCalendarSyncEnabled: false,
    calendarId: null,
  });
  expect(listTitles("calendars")).not.toContain(CALENDAR_TITLE);
});

test("is off by default, and stays off when permission is denied", async () => {
  await syncCalendar();
  expect(services.permissions.getStatus("calendar")).toBe("undetermined");
  services.permissions.setStatus("calendar", "denied");
  expect(await calendarSyncApi.enableSync(services)).toBe(false);
  expect((await readProfile(services.database)).isCalendarSyncEnabled).toBe(false);
});

test("an event follows its job and client, and has the notes of neither", async () => {
  await jobApi.updateJobNotes(services, jobId, "Key under the mat");
  const calendarId = await enableSync();
  const [{ id }] = listEvents();
  expect(listEvents()).toMatchObject([
    { calendarId, title: JOB_EVENT_TITLE, location: "418 Maple Ct" },
  ]);
  expect(JSON.stringify(listEvents())).not.toMatch(/Gate code|Key under/);

  await editTestBooking(services, { jobId }, { address: null, startMinute: 12 * 60 });
  await clientApi.updateClient(services, clientId, { ...TEST_CLIENT, name: "Ana" });
  await syncCalendar();
  expect(listEvents()).toMatchObject([
    {
      id,
      title: "Driveway wash · Ana",
      location: TEST_CLIENT.address,
      startAt: toTestInstant("12:00"),
    },
  ]);

  await jobApi.cancelJob(services, jobId);
  await syncCalendar();
  expect(listEvents()).toEqual([]);
});

test("a run with no difference writes nothing", async () => {
  await enableSync();
  const calendarState = services.calendar.getState();
  const runTransaction = jest.spyOn(services.database, "runTransaction");
  await syncCalendar();
  expect(services.calendar.getState()).toBe(calendarState);
  expect(runTransaction).not.toHaveBeenCalled();
});

test("old jobs cost no calendar call until they change, even through a cascade", async () => {
  await createTestJob(services, { startAt: toTestInstant("09:00", "2026-11-20") });
  await enableSync();
  services.clock.setNow(toTestInstant("09:00", "2028-01-07"));
  const getEvent = jest.spyOn(services.calendar, "getEvent");
  await syncCalendar();
  expect(getEvent).not.toHaveBeenCalled();
  expect(listEvents()).toHaveLength(1);

  await clientApi.deleteClient(services, clientId);
  await syncCalendar();
  expect(listEvents()).toEqual([]);
  expect((await readAllTables(services)).calendarEvents).toEqual([]);
});

test.each([
  ["the user deletes the event", () => services.calendar.deleteEventAsUser(listEvents()[0].id)],
  ["the user deletes the calendar", (id) => services.calendar.deleteCalendarAsUser(id)],
  ["the user hides the calendar", (id) => services.calendar.hideCalendarAsUser(id)],
  ["the user edits the event", () => services.calendar.updateEvent(listEvents()[0].id, USER_EVENT)],
  [
    "a run is killed before it links the event",
    () =>
      services.database.runTransaction((transaction) =>
        transaction.run("DELETE FROM calendarEvents"),
      ),
  ],
])("overlapping runs leave exactly one event after %s", async (_, injectCalendarFault) => {
  await injectCalendarFault(await enableSync());
  await Promise.all([syncCalendar(), syncCalendar()]);
  expect(listTitles("events")).toEqual([JOB_EVENT_TITLE]);
  expect(listTitles("calendars")).toEqual(["Personal", CALENDAR_TITLE]);
});

test("pauses without permission and resumes when it is granted", async () => {
  await enableSync();
  services.permissions.setStatus("calendar", "denied");
  await deleteTestJob(services, jobId);
  await syncCalendar();
  expect(listEvents()).toHaveLength(1);
  services.permissions.setStatus("calendar", "granted");
  await syncCalendar();
  expect(listEvents()).toEqual([]);
});

test("a stored id that names an event of another calendar is not followed", async () => {
  await enableSync();
  const eventId = await services.calendar.createEvent("1", USER_EVENT);
  await services.database.runTransaction((transaction) =>
    transaction.run("UPDATE calendarEvents SET eventId = ?", [eventId]),
  );
  await syncCalendar();
  expect(listTitles("events")).toEqual([JOB_EVENT_TITLE, "Dentist"]);
});

describe.each([
  ["disableSync", disableSync],
  ["deleteDeviceCalendar", (calendarId) => deleteDeviceCalendar(services, calendarId)],
])("%s", (_, removeEvents) => {
  test("deletes the app's calendar, and can be repeated", async () => {
    const calendarId = await enableSync();
    await removeEvents(calendarId);
    await removeEvents(calendarId);
    expect(listEvents()).toEqual([]);
    expect(listTitles("calendars")).toEqual(["Personal"]);
  });

  test("keeps an event that the user added to the app's calendar, even while it is hidden", async () => {
    const calendarId = await enableSync();
    await services.calendar.createEvent(calendarId, USER_EVENT);
    services.calendar.hideCalendarAsUser(calendarId);
    await removeEvents(calendarId);
    expect(listTitles("events")).toEqual(["Dentist"]);
  });
});
