// Android omits an event that crosses a bound, so the range starts before even a long stay.
export const FEED_PAST_DAY_COUNT = 366;
export const FEED_FUTURE_DAY_COUNT = 730;

/** How long after its checkout a stay can still be extended, and its job found. */
export const STAY_HISTORY_DAY_COUNT = 30;

/** How long a new or moved stay is flagged. */
export const RECENT_CHANGE_HOUR_COUNT = 48;

/** In order of priority. Each key is a field of a stay that turnoverApi lists. */
export const TURNOVER_FLAGS = {
  isMissing: { label: "Stay gone", tone: "danger" },
  isSameDay: { label: "Same day", tone: "warning" },
  isMoved: { label: "Stay moved", tone: "violet" },
  isNew: { label: "New stay", tone: "info" },
};

/** Why a feed cannot be read. None of them changes a job. */
export const FEED_PROBLEMS = {
  denied: "Calendar access is off, so new stays aren't added. Your jobs are unchanged.",
  missing: "It's no longer on this phone, so new stays aren't added. Your jobs are unchanged.",
  hidden:
    "It's hidden or not synced in your calendar app. Turn it on there. Your jobs are unchanged.",
  unlinked: "A restore turns calendars off. Choose it again to get new stays.",
};

export const SUBSCRIPTION_STEPS = {
  ios: "In the Calendar app, tap Calendars, Add Calendar, then Add Subscription Calendar, and paste the link.",
  android:
    "In a browser, open calendar.google.com as a desktop site. Beside Other calendars tap +, then From URL, and paste the link. Then turn on its Sync in the Google Calendar app's settings.",
};
