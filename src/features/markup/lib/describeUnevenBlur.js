import { getPhotoName } from "../../photos/lib/photoLabels.js";
import { isBlur } from "./annotationGeometry.js";
import parseAnnotations from "./parseAnnotations.js";

const hasBlur = (photo) => parseAnnotations(photo).some(isBlur);

/**
 * `{ title, message }` that names the unblurred photo of each pair with a blur in only one photo, or
 * null. Both photos of a pair usually show the same license plate.
 */
const describeUnevenBlur = (pairs) => {
  const photoNames = pairs.flatMap(({ before, after }, index) => {
    if (!before || !after || hasBlur(before) === hasBlur(after)) return [];
    const photoName = getPhotoName(hasBlur(before) ? after : before);
    return pairs.length > 1 ? `${photoName} of pair ${index + 1}` : photoName;
  });
  if (photoNames.length === 0) return null;
  return photoNames.length === 1
    ? {
        title: `The ${photoNames[0]} isn't blurred`,
        message: "What you blurred in the other photo may still show in this one.",
      }
    : {
        title: `${photoNames.length} photos aren't blurred`,
        message: `What you blurred may still show in:\n${photoNames.join("\n")}`,
      };
};

export default describeUnevenBlur;
