import { PHOTO_ROLE_LABELS } from "../constants.js";

/** "Before photo" */
export const getPhotoName = ({ role, estimateId }) =>
  `${estimateId ? "Estimate" : PHOTO_ROLE_LABELS[role]} photo`;

/** "Before photo 2, marked up, Oil stain" */
export const describePhoto = (photo, number) =>
  [`${getPhotoName(photo)} ${number}`, photo.markedFile && "marked up", photo.caption]
    .filter(Boolean)
    .join(", ");
