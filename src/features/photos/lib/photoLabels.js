import { PHOTO_ROLE_LABELS } from "../constants.js";

/** "Before photo" */
export const getPhotoName = ({ role }) => `${PHOTO_ROLE_LABELS[role]} photo`;
