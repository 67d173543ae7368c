import ROUTES from "../routeNames.js";

export default {
  [ROUTES.DOCUMENT_PREVIEW]: {
    getComponent: () => require("../../app/documents/DocumentPreviewScreen.js").default,
  },
  [ROUTES.PDF_THEME_SETTINGS]: {
    getComponent: () => require("../../app/documents/PdfThemeSettingsScreen.js").default,
  },
};
