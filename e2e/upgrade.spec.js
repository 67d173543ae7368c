import { readFileSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { formatMoney } from "../src/helpers/money.js";
import { expect, test } from "./support/test.js";

const readRecordedFile = (fileName) =>
  gunzipSync(
    readFileSync(new URL(`../dev/testing/formats/v1-random/${fileName}.gz`, import.meta.url)),
  );

// Playwright passes a Uint8Array to the page, but not a Buffer.
const readRows = (database, table) =>
  database
    .prepare(`SELECT * FROM ${table}`)
    .raw()
    .all()
    .map((values) =>
      values.map((value) => (Buffer.isBuffer(value) ? Uint8Array.from(value) : value)),
    );

/** The schema objects of the recorded database. Tables come first, each with its rows. */
const readRecordedObjects = (databasePath) => {
  writeFileSync(databasePath, readRecordedFile("doneslip.db"));
  const database = new Database(databasePath);
  const objects = database
    .prepare("SELECT * FROM sqlite_schema WHERE sql NOT NULL ORDER BY type != 'table', rowid")
    .all()
    .map(({ type, name, sql }) => ({
      name,
      sql,
      rows: type === "table" ? readRows(database, name) : [],
    }));
  database.close();
  return objects;
};

// Runs in the page.
const installVersion1 = async (objects) => {
  const { deviceServices, getServices } = window.doneslip;
  const { database } = await getServices();
  // The transaction never ends, so the running app cannot query the old schema.
  await new Promise((resolve) => {
    database.runTransaction(async (transaction) => {
      await transaction.executeScript("ROLLBACK");
      resolve();
      await new Promise(() => {});
    });
  });
  const connection = await deviceServices.sqlite.openConnection("version1.db");
  await connection.executeScript("BEGIN");
  for (const { name, sql, rows } of objects) {
    await connection.executeScript(sql);
    for (const values of rows) {
      await connection.run(`INSERT INTO ${name} VALUES (${values.map(() => "?")})`, values);
    }
  }
  await connection.executeScript("PRAGMA user_version = 1; COMMIT");
  await connection.close();
  await deviceServices.sqlite.copyDatabase("version1.db", "doneslip.db");
  await deviceServices.sqlite.deleteDatabase("version1.db");
};

test("a version 1 database upgrades behind a progress screen", async ({ app, page }, testInfo) => {
  const { receivables } = JSON.parse(readRecordedFile("expected.json")).figures;
  await app.launch({ profile: null });
  await app.waitUntilIdle();
  await page.evaluate(installVersion1, readRecordedObjects(testInfo.outputPath("doneslip.db")));

  // A small upgrade can end between two polls of a locator.
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.progressLabel ??= document.querySelector("[role=progressbar]")?.ariaLabel;
    }).observe(document, { childList: true, subtree: true });
  });
  await app.reload();
  expect(await page.evaluate(() => window.progressLabel)).toBe("Updating your records");
  await app.openTab("Money");
  await expect(app.getText(formatMoney(receivables.owedCents, "USD"))).toBeVisible();
});
