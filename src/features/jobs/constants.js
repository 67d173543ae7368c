import { MS_PER_DAY, MS_PER_MINUTE } from "../../helpers/dates.js";

export const JOB_STATUS_CONFIG = {
  scheduled: { label: "Scheduled", tone: "info" },
  in_progress: { label: "In progress", tone: "warning" },
  completed: { label: "Completed", tone: "success" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

// A job that overlaps a range starts at most this long before it, which bounds the index scan.
export const MAX_JOB_DURATION_DAYS = 30;
export const MAX_JOB_DURATION_MS = MAX_JOB_DURATION_DAYS * MS_PER_DAY;

// Start and Complete closer together than this were tapped afterwards, not on site.
export const MIN_WORK_DURATION_MS = 10 * MS_PER_MINUTE;
