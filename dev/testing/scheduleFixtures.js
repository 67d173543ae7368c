import jobApi from "../../src/features/jobs/api/jobApi.js";
import propertyApi from "../../src/features/properties/api/propertyApi.js";
import bookingApi from "../../src/features/recurrence/api/bookingApi.js";
import timeOffApi from "../../src/features/timeOff/api/timeOffApi.js";
import { writeStays } from "../../src/features/turnovers/api/stayRows.js";
import { createTestRecurrence } from "./recurrenceFixtures.js";

/** Gives the client a row in every table of the schedule. Resolves to ids. */
export const createScheduleRecords = async (services, clientId) => {
  const { recurrenceId } = await jobApi.getJob(
    services,
    await createTestRecurrence(services, { clientId }),
  );
  await bookingApi.deleteBooking(services, { recurrenceId, occurrenceDate: "2027-06-01" });
  const propertyId = await propertyApi.createProperty(services, {
    clientId,
    name: "Unit 1",
    accessNotes: "Door 4411",
  });
  const timeOffPeriodId = await timeOffApi.createPeriod(services, {
    startDate: "2027-07-05",
    endDate: "2027-07-09",
  });
  // The feed has no calendarId, as after a restore, so that a backup restores to equal rows.
  const now = services.clock.getNow();
  const feed = { id: "feed", propertyId, title: "Airbnb", kindChoicesJson: "{}", createdAt: now };
  const events = [{ feedId: feed.id, checkInDate: "2027-08-01", checkoutDate: "2027-08-04" }];
  await services.database.runTransaction(async (transaction) => {
    await transaction.insertRow("calendarFeeds", feed);
    await writeStays(services, transaction, { propertyId, readings: [{ feed, events }], now });
  });
  return { propertyId, timeOffPeriodId };
};
