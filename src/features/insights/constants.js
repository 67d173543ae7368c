export const MONTH_COUNT = 12;
export const TOP_CLIENT_COUNT = 5;
export const RECENT_JOB_COUNT = 5;

export const NO_JOB_PROFITS_MESSAGE =
  "Create invoices from your jobs, and link expenses and trips to them, to see what each job earns.";

/** Earnings per hour come from this many of the latest jobs, which bounds their query. */
export const TIMED_JOB_COUNT = 100;
