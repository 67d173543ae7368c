import {
  editTestBooking,
  listJobDays,
  listTestJobs,
} from "../../../../dev/testing/recurrenceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import { createTestRental } from "../../../../dev/testing/turnoverFixtures.js";
import { toInstant } from "../../../helpers/dates.js";
import clientArchiveApi from "../../clientLifecycle/api/clientArchiveApi.js";
import clientApi from "../../clients/api/clientApi.js";
import cancelledJobApi from "../../jobBilling/api/cancelledJobApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import propertyApi from "../../properties/api/propertyApi.js";
import bookingApi from "../../recurrence/api/bookingApi.js";
import recurrenceApi from "../../recurrence/api/recurrenceApi.js";
import rebookApi from "../../retention/api/rebookApi.js";
import calendarFeedApi from "./calendarFeedApi.js";
import turnoverApi from "./turnoverApi.js";

let services;
let calendar;
let clientId;
let propertyId;
let addStay;
let followCalendar;
beforeEach(async () => {
  services = await createTestServices();
  ({ calendar } = services);
  ({ clientId, propertyId, addStay, followCalendar } = await createTestRental(services));
});

const syncFeeds = () => calendarFeedApi.syncFeeds(services);

test("a moved stay moves its job, also when its event has a new id", async () => {
  const eventIds = [addStay("01-08", "01-10"), addStay("01-12", "01-14")];
  await followCalendar();
  const [firstJob, secondJob] = await listTestJobs(services);
  calendar.updateStayAsHost(eventIds[0], { startDate: "2027-01-20", endDate: "2027-01-22" });
  calendar.deleteEventAsUser(eventIds[1]);
  addStay("01-12", "01-16");
  await syncFeeds();
  expect(await listTestJobs(services)).toMatchObject([
    { id: secondJob.id, start: "01-16 10:00" },
    { id: firstJob.id, start: "01-22 10:00" },
  ]);
});

test.each(["startJob", "cancelJob"])(
  "a stay that is extended after %s on its checkout day gets a second job",
  async (methodName) => {
    const eventId = addStay("01-04", "01-07");
    await followCalendar();
    await jobApi[methodName](services, (await listTestJobs(services))[0].id);
    calendar.updateStayAsHost(eventId, { endDate: "2027-01-09" });
    await syncFeeds();
    await syncFeeds();
    expect(await listTestJobs(services)).toMatchObject([
      { start: "01-07 10:00" },
      { start: "01-09 10:00", status: "scheduled" },
    ]);
  },
);

test.each([
  [0, [{ start: "01-12 10:00", status: "cancelled" }]],
  [
    4_000,
    [
      { start: "01-10 10:00", cancellationFeeCents: 4_000 },
      { start: "01-12 10:00", status: "scheduled" },
    ],
  ],
])(
  "a skipped job follows its stay only without a fee (feeCents: %i)",
  async (feeCents, expectedJobs) => {
    const eventId = addStay("01-08", "01-10");
    await followCalendar();
    await cancelledJobApi.chargeFee(services, (await listTestJobs(services))[0].id, { feeCents });
    calendar.updateStayAsHost(eventId, { endDate: "2027-01-12" });
    await syncFeeds();
    expect(await listTestJobs(services)).toMatchObject(expectedJobs);
  },
);

describe("a turnover that is reassigned to another property", () => {
  let eventId;
  let jobId;
  beforeEach(async () => {
    eventId = addStay("01-08", "01-10");
    addStay("03-01", "03-03");
    await followCalendar();
    [{ id: jobId }] = await listTestJobs(services);
  });
  const reassignJob = async () => {
    const otherId = await propertyApi.createProperty(services, { clientId, name: "Unit 2" });
    const { booking } = await bookingApi.getBooking(services, { jobId });
    await bookingApi.updateBooking(services, { jobId }, { ...booking, propertyId: otherId });
  };

  test("leaves its stay, which gets a new job", async () => {
    await reassignJob();
    expect(await listJobDays(services)).toEqual(["01-10", "01-10"]);
    calendar.updateStayAsHost(eventId, { endDate: "2027-01-12" });
    await syncFeeds();
    expect(await listTestJobs(services)).toMatchObject([
      { id: jobId, start: "01-10 10:00" },
      { propertyId, start: "01-12 10:00" },
    ]);
  });

  test("resolves its missing stay", async () => {
    calendar.deleteEventAsUser(eventId);
    await syncFeeds();
    await reassignJob();
    await syncFeeds();
    expect(await turnoverApi.listMissingStays(services)).toEqual([]);
    expect(await listTestJobs(services)).toMatchObject([{ id: jobId, status: "scheduled" }]);
  });
});

test("a property with a planned turnover is not due again", async () => {
  addStay("03-01", "03-03");
  await followCalendar();
  await rebookApi.setInterval(services, { clientId, propertyId }, { interval: 1, unit: "week" });
  services.clock.setNow(toInstant("2027-01-20"));
  expect(await rebookApi.listDueRules(services)).toEqual([]);
});

test.each([
  [true, "scheduled"],
  [false, "cancelled"],
])(
  "only a future stay that disappears is put to the user (keepsJob: %s)",
  async (keepsJob, status) => {
    const eventIds = [addStay("01-05", "01-08"), addStay("01-12", "01-14")];
    addStay("03-01", "03-03");
    await followCalendar();
    services.clock.setNow(toInstant("2027-01-08", 9 * 60));
    eventIds.forEach(calendar.deleteEventAsUser);
    const { jobs } = await readAllTables(services);
    await syncFeeds();
    expect((await readAllTables(services)).jobs).toEqual(jobs);
    const stays = await turnoverApi.listMissingStays(services);
    expect(stays).toMatchObject([{ checkoutDate: "2027-01-14" }]);

    await turnoverApi.resolveMissingStay(services, stays[0].id, { keepsJob });
    await syncFeeds();
    expect(await turnoverApi.listMissingStays(services)).toEqual([]);
    expect(await listTestJobs(services)).toMatchObject([{ status: "scheduled" }, { status }]);
  },
);

describe("after a calendar is unfollowed", () => {
  let feedId, eventId, jobIds;
  beforeEach(async () => {
    addStay("01-08", "01-10");
    addStay("01-12", "01-14");
    addStay("01-16", "01-18");
    eventId = addStay("01-20", "01-22");
    addStay("03-01", "03-03");
    feedId = await followCalendar();
    jobIds = (await listTestJobs(services)).map(({ id }) => id);
  });
  const listPendingOccurrences = () =>
    recurrenceApi.listPendingOccurrences(services, "2027-01-07", "2027-12-31");

  test("following it again repeats no moved, skipped or deleted turnover", async () => {
    await editTestBooking(services, { jobId: jobIds[0] }, { date: "2027-01-11" });
    await jobApi.cancelJob(services, jobIds[1]);
    await bookingApi.deleteBooking(services, { jobId: jobIds[2] });
    await calendarFeedApi.unfollowCalendar(services, feedId);
    expect(await listPendingOccurrences()).toEqual([]);

    calendar.updateStayAsHost(eventId, { endDate: "2027-01-24" });
    await followCalendar();
    expect(await listTestJobs(services)).toMatchObject([
      { id: jobIds[0], start: "01-11 10:00" },
      { id: jobIds[1], status: "cancelled" },
      { id: jobIds[3], start: "01-24 10:00" },
    ]);
    expect(await listPendingOccurrences()).toMatchObject([{ occurrenceDate: "2027-03-03" }]);
  });

  test("a turnover that leaves its property is not replaced", async () => {
    await calendarFeedApi.unfollowCalendar(services, feedId);
    await editTestBooking(services, { jobId: jobIds[0] }, { propertyId: null });
    expect(await listTestJobs(services)).toHaveLength(4);
  });

  test("following it again replaces the turnovers that archiving cancelled", async () => {
    await calendarFeedApi.unfollowCalendar(services, feedId);
    await clientArchiveApi.archiveClientAndEndBookings(services, clientId);
    await clientApi.setClientArchived(services, clientId, false);
    await followCalendar();
    const jobs = await listTestJobs(services);
    expect(jobs.filter(({ status }) => status === "scheduled")).toHaveLength(4);
  });
});
