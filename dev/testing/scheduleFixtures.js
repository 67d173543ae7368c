import jobApi from "../../src/features/jobs/api/jobApi.js";
import propertyApi from "../../src/features/properties/api/propertyApi.js";
import bookingApi from "../../src/features/recurrence/api/bookingApi.js";
import { createTestRecurrence } from "./recurrenceFixtures.js";

/** Gives the client a row in every table of the schedule. Resolves to ids. */
export const createScheduleRecords = async (services, clientId) => {
  const { recurrenceId } = await jobApi.getJob(
    services,
    await createTestRecurrence(services, { clientId }),
  );
  await bookingApi.deleteBooking(services, { recurrenceId, occurrenceDate: "2027-06-01" });
  const propertyId = await propertyApi.createProperty(services, { clientId, name: "Unit 1" });
  const createdAt = services.clock.getNow();
  const rowsByTable = {
    timeOffPeriods: { id: "july", startDate: "2027-07-05", endDate: "2027-07-09", createdAt },
    calendarFeeds: { id: "feed", propertyId, title: "Airbnb", kindChoicesJson: "{}", createdAt },
    stays: {
      id: "stay",
      propertyId,
      feedId: "feed",
      checkInDate: "2027-08-01",
      checkoutDate: "2027-08-04",
      createdAt,
    },
  };
  await services.database.runTransaction(async (transaction) => {
    for (const [table, row] of Object.entries(rowsByTable)) await transaction.insertRow(table, row);
  });
  return { propertyId };
};
