import ROUTES from "../routeNames.js";

export default {
  [ROUTES.JOB_DETAIL]: { getComponent: () => require("../../app/jobs/JobDetailScreen.js").default },
  [ROUTES.JOB_LIST]: { getComponent: () => require("../../app/jobs/JobListScreen.js").default },
  [ROUTES.TEMPLATES]: { getComponent: () => require("../../app/jobs/TemplatesScreen.js").default },
  [ROUTES.TEMPLATE_EDITOR]: {
    getComponent: () => require("../../app/jobs/TemplateEditorScreen.js").default,
  },
};
