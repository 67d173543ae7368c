import propertyApi from "../../src/features/properties/api/propertyApi.js";
import calendarFeedApi from "../../src/features/turnovers/api/calendarFeedApi.js";
import { createTestClient } from "./clientFixtures.js";

/** Creates a property and a subscribed calendar that it does not follow yet. A day is "MM-DD" in 2027. */
export const createTestRental = async (services) => {
  const { calendar } = services;
  await calendar.requestPermission();
  const calendarId = calendar.subscribeAsUser("Airbnb");
  const clientId = await createTestClient(services);
  const propertyId = await propertyApi.createProperty(services, {
    clientId,
    name: "Unit 1",
    defaultPriceCents: 9_500,
    defaultStartMinute: 10 * 60,
  });
  return {
    calendarId,
    clientId,
    propertyId,
    addStay: (checkInDay, checkoutDay, title = "Reserved", id = calendarId) =>
      calendar.addStayAsHost(id, {
        title,
        startDate: `2027-${checkInDay}`,
        endDate: `2027-${checkoutDay}`,
      }),
    followCalendar: (values) =>
      calendarFeedApi.followCalendar(services, { propertyId, calendarId, ...values }),
  };
};
