import createInitialSchema from "./001/index.js";
import migrateToVersion2 from "./002/index.js";

// The migration at index N takes `PRAGMA user_version` from N to N + 1. Append only.
const MIGRATIONS = [createInitialSchema, migrateToVersion2];

export default MIGRATIONS;
