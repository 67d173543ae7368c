import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import createNodeServices from "../../dev/node/createNodeServices.js";
import {
  createTestDirectory,
  createTestServices,
  readAllTables,
} from "../../dev/testing/testServices.js";
import createDatabase from "./createDatabase.js";
import { DATABASE_NAME } from "./databaseRegistry.js";
import { buildDatabase, migrateDatabase, SCHEMA_VERSION } from "./migrateDatabase.js";
import MIGRATIONS from "./migrations/index.js";
import { openStorage } from "./openStorage.js";

const insertCounter = (transaction, monthKey) =>
  transaction.insertRow("usageCounters", { monthKey });
const renameMonthKey = (transaction) =>
  transaction.executeScript("ALTER TABLE usageCounters RENAME monthKey TO month");

test("a file that is not a database is left untouched", async () => {
  const directory = createTestDirectory();
  const content = "not a database".repeat(100);
  writeFileSync(path.join(directory, DATABASE_NAME), content);

  await expect(openStorage(createNodeServices(directory))).rejects.toMatchObject({
    code: "SQLITE_NOTADB",
  });
  expect(readFileSync(path.join(directory, DATABASE_NAME), "utf8")).toBe(content);
});

test("a failed migration undoes the ones before it", async () => {
  const services = await createTestServices();
  const expectedTables = await readAllTables(services);
  const migrations = [...MIGRATIONS, renameMonthKey, () => Promise.reject(new Error("failed"))];

  await expect(migrateDatabase(services.database, migrations)).rejects.toThrow("failed");
  expect(await readAllTables(services)).toEqual(expectedTables);
  expect(await services.database.getValue("PRAGMA user_version")).toBe(SCHEMA_VERSION);
});

test("a database from a newer version is rejected", async () => {
  const { database } = await createTestServices();
  await migrateDatabase(database, [...MIGRATIONS, renameMonthKey]);
  await expect(migrateDatabase(database)).rejects.toMatchObject({ code: "NEWER_SCHEMA" });
});

test("buildDatabase takes rows of an older version through the later migrations", async () => {
  const { sqlite } = createNodeServices(createTestDirectory());
  const database = createDatabase(await sqlite.openConnection(DATABASE_NAME));
  const migrations = [...MIGRATIONS, renameMonthKey];

  await database.runSchemaTransaction((transaction) =>
    buildDatabase(
      transaction,
      SCHEMA_VERSION,
      () => insertCounter(transaction, "2026-12"),
      migrations,
    ),
  );
  expect(await database.getValue("SELECT month FROM usageCounters")).toBe("2026-12");
  expect(await database.getValue("PRAGMA user_version")).toBe(SCHEMA_VERSION + 1);
  await database.close();
});

test("concurrent calls see only committed rows, and a failure does not affect the next", async () => {
  const { database } = await createTestServices();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  const results = await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await insertCounter(transaction, "2027-01");
      await insertCounter(transaction, "2027-01");
    }),
    database.getValue("SELECT COUNT(*) FROM usageCounters"),
    database.runTransaction((transaction) => insertCounter(transaction, "2027-02")),
  ]);

  expect(results).toMatchObject([{ status: "rejected" }, { value: 0 }, { status: "fulfilled" }]);
  expect(listener.mock.calls).toEqual([[new Set(["usageCounters"])]]);
});

test("foreign keys are enforced, and each has an index", async () => {
  const { database } = await createTestServices();
  const unindexedKeys = await database.getAll(
    `SELECT tables.name, keys."from" FROM sqlite_schema tables, pragma_foreign_key_list(tables.name) keys
     WHERE tables.type = 'table' AND NOT EXISTS (
       SELECT 1 FROM pragma_index_list(tables.name) indexes, pragma_index_info(indexes.name) columns
       WHERE columns.seqno = 0 AND columns.name = keys."from")`,
  );
  expect(unindexedKeys).toEqual([]);
  expect(await database.getValue("PRAGMA foreign_keys")).toBe(1);
});
