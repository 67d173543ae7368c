import { formatCount } from "../../../helpers/text.js";
import { PAIR_ROLES, PHOTO_ROLE_LABELS } from "../constants.js";

/** "Before photo" */
export const getPhotoName = ({ role, estimateId, problemId }) =>
  `${(estimateId && "Estimate") || (problemId && "Problem") || PHOTO_ROLE_LABELS[role]} photo`;

/** "3 Befores, 1 After", or the count alone when no photo has a pair. */
export const describePhotoCounts = (photos) =>
  PAIR_ROLES.flatMap((role) => {
    const photoCount = photos.filter((photo) => photo.role === role).length;
    return photoCount > 0 ? formatCount(photoCount, PHOTO_ROLE_LABELS[role]) : [];
  }).join(", ") || photos.length;

/** "Before photo 2, marked up, Oil stain" */
export const describePhoto = (photo, number) =>
  [`${getPhotoName(photo)} ${number}`, photo.markedFile && "marked up", photo.caption]
    .filter(Boolean)
    .join(", ");
