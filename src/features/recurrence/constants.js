export const GENERATION_DAY_COUNT = 30;
export const MAX_BOOKING_DATE_COUNT = 100;
export const MAX_WEEK_INTERVAL = 52;
export const MAX_MONTH_INTERVAL = 24;
/** How many next dates a preview computes, and so checks for overlaps. */
export const PREVIEW_DATE_COUNT = 12;

export const RECURRENCE_TASK_NAME = "generate-recurring-jobs";
export const RECURRENCE_TASK_INTERVAL_MINUTES = 12 * 60;

export const SCOPE_LABELS = { single: "This visit", future: "This and future visits" };

/** The statuses of an occurrence that has no job yet. */
export const PENDING_STATUS_CONFIG = {
  blocked: { label: "Locked", tone: "neutral" },
  planned: { label: "Planned", tone: "info" },
};
