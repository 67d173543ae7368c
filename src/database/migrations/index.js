import createInitialSchema from "./001/index.js";

// The migration at index N takes `PRAGMA user_version` from N to N + 1. Append only.
const MIGRATIONS = [createInitialSchema];

export default MIGRATIONS;
