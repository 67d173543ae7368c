import ROUTES from "../routeNames.js";

export default {
  [ROUTES.BACKUP]: { getComponent: () => require("../../app/more/BackupScreen.js").default },
  [ROUTES.PLAN]: { getComponent: () => require("../../app/more/PlanScreen.js").default },
};
