import ROUTES from "../routeNames.js";

export default {
  [ROUTES.CLIENTS]: { getComponent: () => require("../../app/clients/ClientsScreen.js").default },
  [ROUTES.CLIENT_DETAIL]: {
    getComponent: () => require("../../app/clients/ClientDetailScreen.js").default,
  },
  [ROUTES.CLIENT_FORM]: {
    getComponent: () => require("../../app/clients/ClientFormScreen.js").default,
  },
  [ROUTES.CLIENT_IMPORT]: {
    getComponent: () => require("../../app/clients/ClientImportScreen.js").default,
  },
};
