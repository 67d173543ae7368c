import { confirmAction } from "../../../components/index.js";
import { getPhotoName } from "../../photos/index.js";
import { isBlur } from "../lib/annotationGeometry.js";

const hasBlur = ({ annotationsJson }) => (JSON.parse(annotationsJson) ?? []).some(isBlur);

/**
 * Resolves to whether a complete pair may be shared. It asks when only one photo has a blur,
 * because both usually show the same plate.
 */
const confirmUnevenBlur = async ({ before, after }) =>
  hasBlur(before) === hasBlur(after) ||
  confirmAction({
    title: `The ${getPhotoName(hasBlur(before) ? after : before)} isn't blurred`,
    message: "What you blurred in the other photo may still show in this one.",
    confirmLabel: "Share anyway",
    cancelLabel: "Go back",
  });

export default confirmUnevenBlur;
