import ROUTES from "../routeNames.js";

export default {
  [ROUTES.TRIP_TRACKER]: {
    getComponent: () => require("../../app/trips/TripTrackerScreen.js").default,
  },
  [ROUTES.TRIP_FORM]: { getComponent: () => require("../../app/trips/TripFormScreen.js").default },
  [ROUTES.MILEAGE_RATES]: {
    getComponent: () => require("../../app/trips/MileageRatesScreen.js").default,
  },
};
