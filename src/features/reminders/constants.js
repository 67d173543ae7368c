export const REMINDER_MINUTE_OF_DAY = 9 * 60;

// iOS keeps 64 pending notifications for each app.
export const MAX_SCHEDULED_REMINDER_COUNT = 60;

// A reminder day is a count of days after the due date.
export const MAX_REMINDER_DAY = 365;
export const MAX_REMINDER_DAY_COUNT = 10;
export const SUGGESTED_REMINDER_DAYS = [1, 3, 7, 14, 21, 30, 60];
