import { createAppClient } from "../../dev/testing/clientFixtures.js";
import ROUTES from "../../src/routes/routeNames.js";
import launchWithDemoData from "./launchWithDemoData.js";

const LONG_NAME = "The Wolfeschlegelsteinhausen Lakeside Guest Cottage, Annex B";

const openListView = (app) => app.tap("List", "tab");

const planning = {
  arrange: launchWithDemoData,
  listStates: ({ propertyId, feedId, scheduledJobId: jobId, ...ids }) => ({
    list: [ROUTES.SCHEDULE, {}, openListView],
    "day-sheet": [ROUTES.SCHEDULE, {}, "Thursday, January 7", /^Move or skip day/],
    "time-off-sheet": [ROUTES.SCHEDULE, {}, "Add time off"],
    "time-off": [ROUTES.TIME_OFF, { timeOffPeriodId: ids.timeOffPeriodId }],
    "move-sheet": [ROUTES.JOB_DETAIL, { jobId }, "More actions", "Move"],
    "text-menu": [ROUTES.JOB_DETAIL, { jobId }, /^Text /],
    texts: [ROUTES.MESSAGE_TEMPLATES],
    host: [ROUTES.CLIENT_DETAIL, { clientId: ids.hostClientId }],
    property: [ROUTES.PROPERTY_DETAIL, { propertyId }],
    vehicle: [ROUTES.PROPERTY_DETAIL, { propertyId: ids.vehicleId }],
    "property-form": [ROUTES.PROPERTY_FORM, { propertyId }],
    "property-sheet": [ROUTES.JOB_FORM, { propertyId }, /^Property:/],
    "new-property-sheet": [ROUTES.JOB_FORM, { propertyId }, /^Property:/, "Add property"],
    "calendar-chooser": [ROUTES.CALENDAR_FEED, { propertyId: ids.secondPropertyId }],
    "calendar-preview": [ROUTES.CALENDAR_FEED, { propertyId, feedId }],
    "add-visits": [
      ROUTES.MULTI_DATE_JOB_FORM,
      { propertyId },
      (app) => app.tap(/January 16/, "checkbox"),
    ],
    "weekly-form": [
      ROUTES.JOB_FORM,
      { propertyId },
      (app) => app.tap("Every few weeks", "radio"),
      (app) => app.tap("Monday", "checkbox"),
    ],
    "monthly-form": [ROUTES.JOB_FORM, { propertyId }, (app) => app.tap("Monthly", "radio")],
    "scope-dialog": [
      ROUTES.JOB_FORM,
      { jobId: ids.completedJobId },
      (app) => app.tap("Monthly", "radio"),
      "Save job",
    ],
    "clients-sheet": [
      ROUTES.SCHEDULE,
      {},
      "Thursday, January 7",
      /^Move or skip day/,
      "Move 2 jobs",
    ],
  }),
};

const longProperty = {
  arrange: async (app) => {
    await app.launch();
    const clientId = await createAppClient(app, { name: LONG_NAME });
    const propertyId = await app.callApi("propertyApi.createProperty", {
      clientId,
      name: LONG_NAME,
    });
    await app.callService("calendar.requestPermission");
    const calendarId = await app.callService("calendar.subscribeAsUser", LONG_NAME);
    const addStay = (startDate, endDate) =>
      app.callService("calendar.addStayAsHost", calendarId, {
        title: "Reserved",
        startDate,
        endDate,
      });
    const eventId = await addStay("2027-01-06", "2027-01-09");
    await addStay("2027-01-09", "2027-01-12");
    await app.callApi("calendarFeedApi.followCalendar", { propertyId, calendarId });
    await app.callService("calendar.deleteEventAsUser", eventId);
    await app.callApi("calendarFeedApi.syncFeeds");
    await app.callService("permissions.setStatus", "calendar", "denied");
    return { propertyId };
  },
  listStates: ({ propertyId }) => ({
    today: [ROUTES.TODAY],
    list: [ROUTES.SCHEDULE, {}, openListView],
    property: [ROUTES.PROPERTY_DETAIL, { propertyId }],
    "missing-stay-dialog": [ROUTES.PROPERTY_DETAIL, { propertyId }, /1 stay gone/],
    "calendar-denied": [ROUTES.PROPERTY_DETAIL, { propertyId }, /Can't read/],
  }),
};

export default { planning, longProperty };
