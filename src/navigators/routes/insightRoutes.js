import ROUTES from "../routeNames.js";

export default {
  [ROUTES.JOB_PROFITS]: {
    getComponent: () => require("../../app/insights/JobProfitsScreen.js").default,
  },
  [ROUTES.TAX_EXPORT]: {
    getComponent: () => require("../../app/insights/TaxExportScreen.js").default,
  },
};
