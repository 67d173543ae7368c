import ROUTES from "../routeNames.js";

export default {
  [ROUTES.BUSINESS_PROFILE]: {
    getComponent: () => require("../../app/more/BusinessProfileScreen.js").default,
  },
  [ROUTES.INVOICE_SETTINGS]: {
    getComponent: () => require("../../app/more/InvoiceSettingsScreen.js").default,
  },
  [ROUTES.SAVED_ITEMS]: {
    getComponent: () => require("../../app/more/SavedItemsScreen.js").default,
  },
  [ROUTES.REMINDER_SETTINGS]: {
    getComponent: () => require("../../app/more/ReminderSettingsScreen.js").default,
  },
  [ROUTES.BACKUP]: { getComponent: () => require("../../app/more/BackupScreen.js").default },
  [ROUTES.PLAN]: { getComponent: () => require("../../app/more/PlanScreen.js").default },
};
