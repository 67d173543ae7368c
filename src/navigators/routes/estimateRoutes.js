import ROUTES from "../routeNames.js";

// On iOS, a rightward stroke would otherwise be the swipe that goes back.
const SIGNATURE_OPTIONS = { gestureEnabled: false, animation: "slide_from_bottom" };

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
  [ROUTES.ESTIMATE_SIGNATURE]: {
    getComponent: () => require("../../app/estimates/EstimateSignatureScreen.js").default,
    options: SIGNATURE_OPTIONS,
  },
  [ROUTES.JOB_SIGN_OFF]: {
    getComponent: () => require("../../app/estimates/JobSignOffScreen.js").default,
    options: SIGNATURE_OPTIONS,
  },
  [ROUTES.SAVED_ITEMS]: {
    getComponent: () => require("../../app/estimates/SavedItemsScreen.js").default,
  },
  [ROUTES.REMINDER_SETTINGS]: {
    getComponent: () => require("../../app/estimates/ReminderSettingsScreen.js").default,
  },
};
