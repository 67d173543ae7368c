import { formatShortDate, formatTime } from "../../../helpers/dates.js";
import { PHOTO_ROLE_LABELS } from "../constants.js";

/** "Before photo" */
export const getPhotoName = ({ role }) => `${PHOTO_ROLE_LABELS[role]} photo`;

/** "Jan 7, 9:05 AM" */
export const formatTakenAt = ({ takenAt }, today) =>
  `${formatShortDate(takenAt, today)}, ${formatTime(takenAt)}`;
