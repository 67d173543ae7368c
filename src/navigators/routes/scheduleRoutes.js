import ROUTES from "../routeNames.js";

export default {
  [ROUTES.JOB_FORM]: { getComponent: () => require("../../app/schedule/JobFormScreen.js").default },
};
