export const BACKUP_FORMAT = "doneslip-backup";
export const DATA_ENTRY_NAME = "data.json";
export const MEDIA_ENTRY_PREFIX = "media/";
export const BACKUP_PROMPT_DAYS = 7;
/** More than the two ZIP headers of one entry. */
export const ENTRY_OVERHEAD_BYTES = 400;

/** The tables that a backup leaves out, each with its reason. It holds all of every other. */
export const EXCLUDED_TABLES = {
  entitlement: "The store account holds the purchase.",
  calendarEvents: "On another phone, these ids could match unrelated events.",
  invoiceStatusCounts: "Triggers rebuild it as the invoices are restored.",
  searchWords: "Triggers rebuild it as the records are restored.",
  clientLookupWords: "Triggers rebuild it as the clients are restored.",
  jobPhotoUsage: "Triggers rebuild it as the photos are restored.",
  tripRecording: "It is the state of this phone's location updates.",
  storageState: "It describes this database file.",
  unusedMediaDirectories: "It names directories on this phone.",
  pendingShots: "It names camera files on this phone.",
  mediaCleanupQueue: "It names files on this phone.",
  unverifiedMediaFiles: "It names files on this phone.",
  backupVolumes: "It is rebuilt from the volumes themselves.",
  retainedNumberings: "It is the history of this phone.",
};

/** The tables whose row counts the user sees, with the singular noun for a row. */
export const COUNTED_TABLES = {
  clients: "client",
  jobs: "job",
  photos: "photo",
  estimates: "estimate",
  invoices: "invoice",
  payments: "payment",
  trips: "trip",
  expenses: "expense",
};
