import {
  createTestJob,
  deleteTestJob,
  toTestInstant,
} from "../../../../dev/testing/jobFixtures.js";
import {
  generateJobsOn,
  listJobDays,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import {
  createTestServices,
  readAllTables,
  setIsPro,
} from "../../../../dev/testing/testServices.js";
import { createTestRental } from "../../../../dev/testing/turnoverFixtures.js";
import { addDays } from "../../../helpers/dates.js";
import backupApi from "../../backup/api/backupApi.js";
import recurrenceApi from "../../recurrence/api/recurrenceApi.js";
import timeOffApi from "../../timeOff/api/timeOffApi.js";
import calendarFeedApi from "./calendarFeedApi.js";
import turnoverApi from "./turnoverApi.js";

let services;
let calendar;
let calendarId;
let clientId;
let propertyId;
let addStay;
let followCalendar;
beforeEach(async () => {
  services = await createTestServices();
  ({ calendar } = services);
  ({ calendarId, clientId, propertyId, addStay, followCalendar } =
    await createTestRental(services));
});

const syncFeeds = () => calendarFeedApi.syncFeeds(services);

describe.each(["ios", "android"])("with the all-day events of %s", (platform) => {
  test.each([
    "Pacific/Pago_Pago",
    "America/Los_Angeles",
    "UTC",
    "Europe/Berlin",
    "Pacific/Kiritimati",
  ])("each checkout day gets one job in %s", async (timeZone) => {
    setTimeZone(timeZone);
    calendar.setAllDayPlatform(platform);
    addStay("01-05", "01-10");
    addStay("01-10", "01-11");
    addStay("01-11", "01-14", "Airbnb (Not available)");
    await followCalendar();

    expect(await listTestJobs(services)).toMatchObject([
      { start: "01-10 10:00", title: "Turnover", priceCents: 9_500, propertyId },
      { start: "01-11 10:00" },
    ]);
    const stays = await turnoverApi.listStays(services, "2027-01-07", "2027-01-31");
    expect(stays.map(({ isSameDay }) => isSameDay)).toEqual([true, false]);
  });
});

test("keeps the chosen kinds for later events, and stores no guest's name", async () => {
  addStay("01-08", "01-10", "Reserved - Ana Lima");
  await followCalendar({
    kinds: [
      { kind: "Blocked", isStay: true },
      { kind: "Bo Lima", isStay: false },
    ],
  });
  addStay("01-12", "01-14", "Blocked");
  addStay("01-15", "01-17", "Bo Lima");
  await syncFeeds();
  expect(await listJobDays(services)).toEqual(["01-10", "01-14"]);
  expect(JSON.stringify(await readAllTables(services))).not.toMatch(/lima/i);
});

test("a checkout that two calendars show, or that the user has booked, gets one job", async () => {
  const mirrorId = calendar.subscribeAsUser("Booking.com");
  addStay("01-08", "01-10");
  addStay("01-08", "01-10", "CLOSED - Not available", mirrorId);
  const eventId = addStay("01-12", "01-14");
  await createTestJob(services, {
    clientId,
    propertyId,
    startAt: toTestInstant("15:00", "2027-01-14"),
  });
  await followCalendar();
  await followCalendar({ calendarId: mirrorId });
  calendar.updateStayAsHost(eventId, { endDate: "2027-01-15" });
  await syncFeeds();
  expect(await listTestJobs(services)).toMatchObject([
    { start: "01-10 10:00" },
    { start: "01-15 15:00" },
  ]);
});

test.each([
  ["denied", () => services.permissions.setStatus("calendar", "denied")],
  ["missing", () => calendar.deleteCalendarAsUser(calendarId)],
  ["hidden", () => calendar.hideCalendarAsUser(calendarId)],
  [null, (eventId) => calendar.deleteEventAsUser(eventId)],
])(
  "a feed without events changes nothing, and has the problem %s",
  async (problem, injectFault) => {
    const eventId = addStay("01-08", "01-10");
    await followCalendar();
    const tables = await readAllTables(services);
    injectFault(eventId);
    await syncFeeds();
    expect(await readAllTables(services)).toEqual(tables);
    expect(await calendarFeedApi.listFeeds(services, propertyId)).toMatchObject([{ problem }]);
  },
);

test("a deleted turnover does not return, nor does one double after a restore", async () => {
  addStay("01-08", "01-10");
  addStay("01-12", "01-14");
  const feedId = await followCalendar();
  await deleteTestJob(services, (await listTestJobs(services))[0].id);
  const { uri } = await backupApi.createBackup(services);
  await backupApi.restoreBackup(services, await backupApi.openBackup(services, uri));
  expect(await calendarFeedApi.listFeeds(services)).toMatchObject([{ problem: "unlinked" }]);

  await followCalendar({ feedId });
  const onCommit = jest.fn();
  services.database.subscribeToCommits(onCommit);
  await syncFeeds();
  expect(onCommit).not.toHaveBeenCalled();
  expect(await listJobDays(services)).toEqual(["01-14"]);
});

test("turnovers past the free quota are blocked, and later ones wait until they are due", async () => {
  for (let index = 0; index < 11; index++) {
    addStay(...[index, index + 1].map((offset) => addDays("2027-01-08", offset).slice(5)));
  }
  addStay("02-10", "02-12");
  await followCalendar();
  expect(
    await recurrenceApi.listPendingOccurrences(services, "2027-01-01", "2027-12-31"),
  ).toMatchObject([
    { occurrenceDate: "2027-01-19", status: "blocked", propertyName: "Unit 1" },
    { occurrenceDate: "2027-02-12", status: "planned" },
  ]);
  await setIsPro(services, true);
  expect(await generateJobsOn(services, "2027-01-15")).toBe(2);
});

test("a checkout that arrives in time off, or moves into it, is listed there", async () => {
  const eventId = addStay("01-08", "01-10");
  await followCalendar();
  const id = await timeOffApi.createPeriod(services, {
    startDate: "2027-01-11",
    endDate: "2027-01-15",
  });
  calendar.updateStayAsHost(eventId, { endDate: "2027-01-11" });
  addStay("01-12", "01-14");
  await syncFeeds();
  expect((await timeOffApi.getPeriod(services, id)).entries).toHaveLength(2);
  expect(await listTestJobs(services)).toMatchObject([{ status: "cancelled" }]);

  await timeOffApi.deletePeriod(services, id);
  expect(await listTestJobs(services)).toMatchObject(Array(2).fill({ status: "scheduled" }));
});
