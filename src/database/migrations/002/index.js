import replaceSchema from "../replaceSchema.js";
import billing from "./billing.js";
import checklists from "./checklists.js";
import clients from "./clients.js";
import estimates from "./estimates.js";
import expenses from "./expenses.js";
import invoices from "./invoices.js";
import jobs from "./jobs.js";
import media from "./media.js";
import payments from "./payments.js";
import photoUsage from "./photoUsage.js";
import profile from "./profile.js";
import proof from "./proof.js";
import properties from "./properties.js";
import schedule from "./schedule.js";
import searchText from "./searchText.js";
import timeEntries from "./timeEntries.js";
import trips from "./trips.js";
import wordIndexes from "./wordIndexes.js";

const SCHEMA_PARTS = [
  profile,
  clients,
  properties,
  schedule,
  jobs,
  checklists,
  timeEntries,
  estimates,
  // A backup has this order. Restoring file sizes after the photos would sum each job again.
  media,
  proof,
  invoices,
  payments,
  billing,
  trips,
  expenses,
  searchText,
  wordIndexes,
  photoUsage,
];

const migrateToVersion2 = (transaction, reportProgress) =>
  replaceSchema(transaction, SCHEMA_PARTS, reportProgress);

export default migrateToVersion2;
