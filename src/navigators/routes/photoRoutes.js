import ROUTES from "../routeNames.js";

export default {
  [ROUTES.PHOTO_PAIR]: {
    getComponent: () => require("../../app/photos/PhotoPairScreen.js").default,
  },
  [ROUTES.PHOTO_VIEWER]: {
    getComponent: () => require("../../app/photos/PhotoViewerScreen.js").default,
  },
  [ROUTES.PHOTO_MARKUP]: {
    getComponent: () => require("../../app/photos/PhotoMarkupScreen.js").default,
  },
};
