import { createAppClient } from "../../dev/testing/clientFixtures.js";
import { createAppJob } from "../../dev/testing/jobFixtures.js";
import { TEST_TRIP } from "../../dev/testing/tripFixtures.js";
import ROUTES from "../../src/routes/routeNames.js";
import launchWithDemoData from "./launchWithDemoData.js";

const PDF_UPLOAD = {
  name: "policy.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.7"),
};

const mileage = {
  arrange: launchWithDemoData,
  listStates: ({ expenseId }) => ({
    notice: [ROUTES.MONEY, { segment: "trips" }],
    "commute-question": [ROUTES.MISSING_TRIPS],
    "missing-trips": [
      ROUTES.MISSING_TRIPS,
      {},
      (app) => app.callApi("missingTripApi.updateSettings", { commutePolicy: "include" }),
    ],
    "missing-trips-menu": [ROUTES.MISSING_TRIPS, {}, "More actions"],
    "trip-offer-dialog": [ROUTES.TODAY, {}, /^Directions/],
    taxes: [ROUTES.TAX_EXPORT],
    "set-aside-sheet": [ROUTES.TAX_EXPORT, {}, "Change"],
    "vehicle-sheet": [ROUTES.TAX_EXPORT, {}, /^Year-end odometer/],
    receipts: [
      ROUTES.EXPENSE_FORM,
      { expenseId },
      "Add another page",
      (app) => app.chooseFiles(PDF_UPLOAD, () => app.tap("Choose a PDF")),
      (app) => app.getButton("View receipt 2").waitFor(),
    ],
  }),
};

const kilometres = {
  arrange: async (app) => {
    await app.launch({ profile: { countryCode: "CA", currency: "CAD" } });
    const name = "Bartholomew Featherstonehaugh-Cholmondeley Property Holdings";
    const clientId = await createAppClient(app, { name });
    await app.callApi("jobApi.completeJob", await createAppJob(app, { clientId }));
    await app.callApi("missingTripApi.updateSettings", { commutePolicy: "include" });
    await app.callApi("tripApi.createTrip", { ...TEST_TRIP, date: "2027-01-02", miles: "3218.7" });
    await app.callApi("tripRecordingApi.startRecording");
    await app.callService("location.driveMiles", 1);
    await app.setTime("2027-01-07T10:00");
    await app.callApi("tripRecordingApi.stopRecording");
  },
  listStates: () => ({
    "missing-trips": [ROUTES.MISSING_TRIPS],
    taxes: [ROUTES.TAX_EXPORT],
    "previous-trip": [ROUTES.TRIP_TRACKER],
  }),
};

export default { mileage, kilometres };
