export const CALENDAR_TITLE = "Doneslip jobs";

/** The notes of every event. They distinguish the app's events from those that the user adds. */
export const EVENT_NOTES = "Added by Doneslip. To change this job, open it in the app.";

// Each run compares the jobs in this range. Outside it, only changed jobs are synced.
export const SYNC_PAST_DAY_COUNT = 30;
export const SYNC_FUTURE_DAY_COUNT = 730;
