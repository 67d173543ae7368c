import ROUTES from "../routeNames.js";

export default {
  [ROUTES.SEARCH]: { getComponent: () => require("../../app/search/SearchScreen.js").default },
};
