import ROUTES from "../../src/routes/routeNames.js";
import launchWithDemoData from "./launchWithDemoData.js";

const mileage = {
  arrange: launchWithDemoData,
  listStates: () => ({
    notice: [ROUTES.MONEY, { segment: "trips" }],
    "commute-question": [ROUTES.MISSING_TRIPS],
    "missing-trips": [
      ROUTES.MISSING_TRIPS,
      {},
      (app) => app.callApi("missingTripApi.updateSettings", { commutePolicy: "include" }),
    ],
    "missing-trips-menu": [ROUTES.MISSING_TRIPS, {}, "More actions"],
  }),
};

export default { mileage };
