import CLIENTS_SQL from "./clients.js";
import ESTIMATES_SQL from "./estimates.js";
import EXPENSES_SQL from "./expenses.js";
import INVOICES_SQL from "./invoices.js";
import JOBS_SQL from "./jobs.js";
import MEDIA_SQL from "./media.js";
import PHOTOS_SQL from "./photos.js";
import PLAN_SQL from "./plan.js";
import PROFILE_SQL from "./profile.js";
import SCHEDULE_SQL from "./schedule.js";
import SEARCH_SQL from "./search.js";
import TRIPS_SQL from "./trips.js";

const SCRIPTS = [
  PLAN_SQL,
  PROFILE_SQL,
  CLIENTS_SQL,
  JOBS_SQL,
  SCHEDULE_SQL,
  PHOTOS_SQL,
  INVOICES_SQL,
  ESTIMATES_SQL,
  SEARCH_SQL,
  TRIPS_SQL,
  EXPENSES_SQL,
  MEDIA_SQL,
];

const createInitialSchema = (transaction) => transaction.executeScript(SCRIPTS.join("\n"));

export default createInitialSchema;
