import ROUTES from "../routeNames.js";

export default {
  [ROUTES.ESTIMATE_DETAIL]: {
    getComponent: () => require("../../app/estimates/EstimateDetailScreen.js").default,
  },
  [ROUTES.ESTIMATE_EDITOR]: {
    getComponent: () => require("../../app/estimates/EstimateEditorScreen.js").default,
  },
  [ROUTES.ESTIMATE_LIST]: {
    getComponent: () => require("../../app/estimates/EstimateListScreen.js").default,
  },
};
