import ROUTES from "../routeNames.js";

export default {
  [ROUTES.BUSINESS_PROFILE]: {
    getComponent: () => require("../../app/more/BusinessProfileScreen.js").default,
  },
  [ROUTES.INVOICE_SETTINGS]: {
    getComponent: () => require("../../app/more/InvoiceSettingsScreen.js").default,
  },
};
