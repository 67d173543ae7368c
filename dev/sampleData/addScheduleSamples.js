import propertyApi from "../../src/features/properties/api/propertyApi.js";
import timeOffApi from "../../src/features/timeOff/api/timeOffApi.js";
import calendarFeedApi from "../../src/features/turnovers/api/calendarFeedApi.js";
import { addDays, toLocalDate } from "../../src/helpers/dates.js";

const HOST_NAME = "Maple Court Rentals";
const CALENDAR_TITLE = "Airbnb: Unit 1";
const TURNOVER = {
  defaultTitle: "Turnover",
  defaultStartMinute: 11 * 60,
  defaultEndMinute: 12 * 60,
};

const PROPERTIES = [
  {
    name: "Unit 1",
    accessNotes: "Door code 2580. Linens are in the hall closet.",
    ...TURNOVER,
    defaultPriceCents: 9_500,
  },
  {
    name: "Unit 2",
    accessNotes: "Lockbox 7713, by the side gate.",
    ...TURNOVER,
    defaultPriceCents: 14_000,
  },
  {
    name: "Guest van",
    kind: "vehicle",
    plate: "ABC 123",
    defaultTitle: "Van wash",
    defaultPriceCents: 6_000,
  },
];

// Each entry is `[title, days until check-in, days until checkout]`.
const STAYS = [
  ["Reserved", -2, 1],
  ["Reserved", 1, 5],
  ["Airbnb (Not available)", 6, 9],
  ["Reserved", 10, 13],
  ["Reserved", 32, 36],
];
const TIME_OFF_DAY_OFFSETS = [18, 22];

/** Gives the fake phone the host's calendar, and access to it. Returns its id. */
export const subscribeToSampleCalendar = ({ calendar, permissions }, today) => {
  const previousCalendar = calendar
    .getState()
    .calendars.find(({ title }) => title === CALENDAR_TITLE);
  if (previousCalendar) calendar.deleteCalendarAsUser(previousCalendar.id);
  const calendarId = calendar.subscribeAsUser(CALENDAR_TITLE);
  for (const [title, ...dayOffsets] of STAYS) {
    const [startDate, endDate] = dayOffsets.map((dayOffset) => addDays(today, dayOffset));
    calendar.addStayAsHost(calendarId, { title, startDate, endDate });
  }
  permissions.setStatus("calendar", "granted");
  return calendarId;
};

/** Resolves to the feed's id. Each earlier job of the property gets a stay too. */
const followSampleCalendar = async (services, propertyId, today) => {
  const calendarId = subscribeToSampleCalendar(services, today);
  const feedId = await calendarFeedApi.followCalendar(services, { propertyId, calendarId });
  await services.database.runTransaction((transaction) =>
    transaction.run(
      `INSERT INTO stays (id, propertyId, feedId, checkInDate, checkoutDate, jobId, isPending, createdAt)
       SELECT 'stay-' || id, propertyId, ?, date(localStartTime, '-2 days'), date(localStartTime), id, 0, createdAt
       FROM jobs WHERE propertyId = ? AND status = 'completed'`,
      [feedId, propertyId],
    ),
  );
  return feedId;
};

/** Gives one client properties and a host's calendar, and adds time off. Resolves to ids by name. */
const addScheduleSamples = async (services) => {
  const { database, clock } = services;
  const today = toLocalDate(clock.getNow());
  const clientId = await database.getValue("SELECT id FROM clients WHERE name = ?", [HOST_NAME]);
  const ids = [];
  for (const values of PROPERTIES)
    ids.push(await propertyApi.createProperty(services, { ...values, clientId }));
  const [propertyId, secondPropertyId, vehicleId] = ids;
  await database.runTransaction((transaction) =>
    transaction.run(
      "UPDATE jobs SET propertyId = iif(status = 'completed' AND rowid % 2, ?, ?) WHERE clientId = ?",
      [propertyId, secondPropertyId, clientId],
    ),
  );
  const [startDate, endDate] = TIME_OFF_DAY_OFFSETS.map((dayOffset) => addDays(today, dayOffset));
  return {
    hostClientId: clientId,
    propertyId,
    secondPropertyId,
    vehicleId,
    feedId: await followSampleCalendar(services, propertyId, today),
    timeOffPeriodId: await timeOffApi.createPeriod(services, { startDate, endDate }),
  };
};

export default addScheduleSamples;
