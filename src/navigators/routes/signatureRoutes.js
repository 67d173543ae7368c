import ROUTES from "../routeNames.js";

// On iOS, a rightward stroke would otherwise be the swipe that goes back.
const SIGNATURE_OPTIONS = { gestureEnabled: false, animation: "slide_from_bottom" };

export default {
  [ROUTES.ESTIMATE_SIGNATURE]: {
    getComponent: () => require("../../app/estimates/EstimateSignatureScreen.js").default,
    options: SIGNATURE_OPTIONS,
  },
  [ROUTES.JOB_SIGN_OFF]: {
    getComponent: () => require("../../app/jobs/JobSignOffScreen.js").default,
    options: SIGNATURE_OPTIONS,
  },
};
