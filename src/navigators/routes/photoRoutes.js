import ROUTES from "../routeNames.js";

// iOS's swipe to go back would take over drawing and paging.
const CANVAS_OPTIONS = { gestureEnabled: false, animation: "fade" };

export default {
  [ROUTES.JOB_PHOTOS]: {
    getComponent: () => require("../../app/photos/JobPhotosScreen.js").default,
  },
  [ROUTES.PHOTO_PAIR]: {
    getComponent: () => require("../../app/photos/PhotoPairScreen.js").default,
  },
  [ROUTES.PHOTO_VIEWER]: {
    getComponent: () => require("../../app/photos/PhotoViewerScreen.js").default,
    options: CANVAS_OPTIONS,
  },
  [ROUTES.PHOTO_MARKUP]: {
    getComponent: () => require("../../app/photos/PhotoMarkupScreen.js").default,
    options: CANVAS_OPTIONS,
  },
};
