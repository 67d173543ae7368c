import { JOB_STATUS_CONFIG } from "../jobs/constants.js";
import { PENDING_STATUS_CONFIG } from "../recurrence/constants.js";

export const ENTRY_STATUS_CONFIG = { ...JOB_STATUS_CONFIG, ...PENDING_STATUS_CONFIG };

export const HOUR_HEIGHT = 52;
export const HOUR_LABEL_WIDTH = 38;
export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** A shorter job is drawn this long, which makes its block a 44 px touch target. */
export const MIN_BLOCK_MINUTES = 54;

export const VIEW_OPTIONS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "list", label: "List" },
];
