import { cpSync, existsSync, readdirSync } from "node:fs";
import path from "node:path";
import createNodeServices from "../../dev/node/createNodeServices.js";
import { createTestBusiness } from "../../dev/testing/businessFixtures.js";
import { copyRecordedFormat } from "../../dev/testing/formatFixtures.js";
import interceptMethods from "../../dev/testing/interceptMethods.js";
import {
  createTestDirectory,
  createTestServices,
  openTestStorage,
  readAllTables,
  readBusinessData,
} from "../../dev/testing/testServices.js";
import replaceAllData from "../features/backup/api/replaceAllData.js";
import createDatabase from "./createDatabase.js";
import { DATABASE_NAME } from "./databaseRegistry.js";
import {
  buildDatabase,
  getSchemaVersion,
  migrateDatabase,
  SCHEMA_VERSION,
} from "./migrateDatabase.js";
import MIGRATIONS from "./migrations/index.js";
import { openStorage, subscribeToUpgradeProgress } from "./openStorage.js";
import { UPGRADE_COPY_NAME } from "./upgradeDatabase.js";

const runWithDatabase = async (directory, databaseName, callback) => {
  const database = createDatabase(
    await createNodeServices(directory).sqlite.openConnection(databaseName),
  );
  return callback(database).finally(database.close);
};

const readDatabaseFile = (directory, databaseName = DATABASE_NAME) =>
  runWithDatabase(directory, databaseName, async (database) => ({
    schemaVersion: await getSchemaVersion(database),
    schema: await database.getAll("SELECT name, sql FROM sqlite_schema ORDER BY name"),
    tables: await readAllTables({ database }),
  }));

const hasUpgradeCopy = (directory) => existsSync(path.join(directory, UPGRADE_COPY_NAME));

/** Opens and closes the storage. `beforeOperation` precedes each SQLite call. */
const launchApp = async (directory, beforeOperation = () => {}) => {
  const deviceServices = createNodeServices(directory);
  deviceServices.sqlite = interceptMethods(deviceServices.sqlite, beforeOperation);
  await (await openStorage(deviceServices)).database.close();
};

describe("a migration that rebuilds jobs and clients", () => {
  // SQLite's standard procedure: create, copy, drop and rename.
  const rebuildParentTables = async (transaction) => {
    for (const table of ["jobs", "clients"]) {
      const sql = await transaction.getValue("SELECT sql FROM sqlite_schema WHERE name = ?", [
        table,
      ]);
      await transaction.executeScript(`
        ${sql.replace(table, "rebuilt")}; INSERT INTO rebuilt SELECT * FROM ${table};
        DROP TABLE ${table}; PRAGMA legacy_alter_table = ON;
        ALTER TABLE rebuilt RENAME TO ${table}; PRAGMA legacy_alter_table = OFF;`);
    }
  };
  const migrations = [...MIGRATIONS, rebuildParentTables];

  const restoreRows = (services, { media, ...data }) => {
    const buildRows = (transaction) => {
      const insertRows = async () => {
        for (const table of Object.keys(data)) await transaction.insertRows(table, data[table]);
      };
      return buildDatabase(transaction, SCHEMA_VERSION, insertRows, migrations);
    };
    return replaceAllData(services, {
      fillStorage: ({ database }) => database.runSchemaTransaction(buildRows),
    });
  };

  test.each([
    ["an upgrade", ({ database }) => migrateDatabase(database, migrations)],
    ["a restore", restoreRows],
  ])("loses no row and no media file in %s", async (name, runMigration) => {
    const services = await createTestServices({ profile: null });
    await createTestBusiness(services);
    const expectedData = await readBusinessData(services);

    await runMigration(services, expectedData);
    expect(await getSchemaVersion(services.database)).toBe(SCHEMA_VERSION + 1);
    expect(await readBusinessData(services)).toEqual(expectedData);
    expect(await services.database.getValue("PRAGMA foreign_keys")).toBe(1);
  });
});

test("a migration that leaves a row without its parent is rolled back", async () => {
  const services = await openTestStorage(createNodeServices(copyRecordedFormat("v1")));
  const expectedTables = await readAllTables(services);
  const deleteJobs = (transaction) => transaction.run("DELETE FROM jobs");

  await expect(
    migrateDatabase(services.database, [...MIGRATIONS, deleteJobs]),
  ).rejects.toMatchObject({ code: "FOREIGN_KEY_VIOLATION" });
  expect(await readAllTables(services)).toEqual(expectedTables);
  expect(await services.database.getValue("PRAGMA foreign_keys")).toBe(1);
});

test("the migration of version 1 still creates the recorded schema", async () => {
  const directory = createTestDirectory();
  await runWithDatabase(directory, DATABASE_NAME, (database) =>
    migrateDatabase(database, MIGRATIONS.slice(0, 1)),
  );
  const { schema } = await readDatabaseFile(copyRecordedFormat("v1"));
  expect((await readDatabaseFile(directory)).schema).toEqual(schema);
});

test("only an upgrade reports progress, which rises from 0 to 1", async () => {
  const fractions = [];
  const unsubscribe = subscribeToUpgradeProgress((fraction) => fractions.push(fraction));
  await launchApp(createTestDirectory());
  expect(fractions).toEqual([]);

  await launchApp(copyRecordedFormat("v1"));
  unsubscribe();
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test("an upgrade that stops at any operation keeps version 1, and the next launch finishes it", async () => {
  const completedDirectory = copyRecordedFormat("v1");
  const version1 = await readDatabaseFile(completedDirectory);
  const operationNames = [];
  await launchApp(completedDirectory, (name) => operationNames.push(name));
  const upgraded = await readDatabaseFile(completedDirectory);

  for (const faultIndex of operationNames.keys()) {
    const directory = copyRecordedFormat("v1");
    let operationIndex = 0;
    const injectFault = () => {
      if (operationIndex++ >= faultIndex) throw new Error("Injected fault");
    };
    await expect(launchApp(directory, injectFault)).rejects.toThrow("Injected fault");

    const database = await readDatabaseFile(directory);
    const isVerified = faultIndex > operationNames.indexOf("deleteDatabase");
    const keptVersion1 =
      database.schemaVersion === 1
        ? database
        : !isVerified && (await readDatabaseFile(directory, UPGRADE_COPY_NAME));
    expect(keptVersion1).toEqual(!isVerified && version1);

    await launchApp(directory);
    expect(await readDatabaseFile(directory)).toEqual(upgraded);
    expect(hasUpgradeCopy(directory)).toBe(false);
  }
});

test("an upgraded database that fails its check is replaced by the copy of version 1", async () => {
  const directory = copyRecordedFormat("v1");
  const version1 = await readDatabaseFile(directory);
  const failDeletion = (name) => {
    if (name === "deleteDatabase") throw new Error("Injected fault");
  };
  await expect(launchApp(directory, failDeletion)).rejects.toThrow("Injected fault");
  await runWithDatabase(directory, DATABASE_NAME, (database) =>
    database.runTransaction((transaction) =>
      transaction.executeScript(
        "PRAGMA ignore_check_constraints = ON; UPDATE jobs SET status = '?'",
      ),
    ),
  );

  await expect(launchApp(directory)).rejects.toMatchObject({ code: "UPGRADE_CORRUPT" });
  expect(await readDatabaseFile(directory)).toEqual(version1);
});

test("an upgrade keeps the media directory of a version 1 restore, and deletes the one it replaced", async () => {
  const directory = copyRecordedFormat("v1");
  const documentDirectory = path.join(directory, "documents");
  cpSync(`${documentDirectory}/media`, `${documentDirectory}/media-2`, { recursive: true });
  await runWithDatabase(directory, DATABASE_NAME, (database) =>
    database.runTransaction((transaction) =>
      transaction.executeScript(
        "UPDATE storageState SET mediaDirectory = 'media-2'; INSERT INTO unusedMediaDirectories VALUES ('media')",
      ),
    ),
  );

  const { media } = await readBusinessData(await openTestStorage(createNodeServices(directory)));
  expect(Object.keys(media)).toHaveLength(9);
  expect(readdirSync(documentDirectory)).toEqual(["media-2"]);
});
