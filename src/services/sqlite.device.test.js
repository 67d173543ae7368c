import { readdirSync, writeFileSync } from "node:fs";
import nativeModules from "../../dev/testing/device/nativeModules.js";
import createNodeSqlite from "../../dev/node/createNodeSqlite.js";
import { createTestDirectory } from "../../dev/testing/testServices.js";
import sqlite from "./sqlite.js";

describe.each([
  ["device", () => sqlite],
  ["Node", () => createNodeSqlite(createTestDirectory())],
])("the %s adapter", (adapterName, createAdapter) => {
  let adapter;
  let connection;

  beforeEach(async () => {
    adapter = createAdapter();
    connection = await adapter.openConnection("test.db");
    await connection.executeScript("CREATE TABLE items (id INTEGER PRIMARY KEY, value)");
  });
  afterEach(async () => {
    await connection.close();
    await adapter.deleteDatabase("test.db");
  });

  const readCopy = async (sql) => {
    const copy = await adapter.openConnection("copy.db");
    return copy.getAll(sql, []).finally(copy.close);
  };

  test("copies the committed rows while a transaction is open, and deletes the copy", async () => {
    await connection.executeScript(`PRAGMA journal_mode = WAL; INSERT INTO items (id) VALUES (1);
      BEGIN IMMEDIATE; INSERT INTO items (id) VALUES (2)`);
    await adapter.copyDatabase("test.db", "copy.db");
    expect(await readCopy("SELECT id FROM items")).toEqual([{ id: 1 }]);

    await adapter.deleteDatabase("copy.db");
    await adapter.deleteDatabase("copy.db");
    expect(await readCopy("SELECT name FROM sqlite_schema")).toEqual([]);
  });

  test("a second connection keeps its snapshot while the first one commits", async () => {
    await connection.executeScript("PRAGMA journal_mode = WAL");
    const snapshot = await adapter.openConnection("test.db");
    await snapshot.executeScript("BEGIN; SELECT * FROM items");
    await connection.run("INSERT INTO items (id) VALUES (1)", []);
    expect(await snapshot.getAll("SELECT id FROM items", []).finally(snapshot.close)).toEqual([]);
  });

  test("returns every row in order, with the values that were bound", async () => {
    const values = ["Café 𠮷 '007'", Number.MAX_SAFE_INTEGER, 0.585, null];
    for (const value of values)
      await connection.run("INSERT INTO items (value) VALUES (?)", [value]);
    expect(await connection.getAll("SELECT value FROM items ORDER BY id", [])).toEqual(
      values.map((value) => ({ value })),
    );
  });

  test("overlapping calls of one statement each return their own rows", async () => {
    await connection.run("INSERT INTO items (id) VALUES (1), (2), (3)", []);
    const listIds = async (minId) =>
      (await connection.getAll("SELECT id FROM items WHERE id >= ?", [minId])).map(({ id }) => id);
    await listIds(1);
    expect(await Promise.all([1, 2, 3].map(listIds))).toEqual([[1, 2, 3], [2, 3], [3]]);
  });

  test("binds only the bytes that a subarray covers", async () => {
    const bytes = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
    const [{ value }] = await connection.getAll("SELECT ? AS id, ? AS value", [1, bytes]);
    expect([...value]).toEqual([2, 3]);
  });

  test("counts changed rows, and returns no row for an empty result", async () => {
    expect(await connection.run("INSERT INTO items (id) VALUES (?), (?)", [1, 2])).toBe(2);
    expect(await connection.run("DELETE FROM items WHERE id = ?", [3])).toBe(0);
    expect(await connection.getAll("SELECT * FROM items WHERE id = ?", [3])).toEqual([]);
  });

  test("rejects a constraint violation with SQLite's message", async () => {
    await expect(
      connection.run("INSERT INTO items (id) VALUES (1), (1)", []),
    ).rejects.toMatchObject({
      message: expect.stringContaining("UNIQUE constraint failed"),
    });
  });
});

test("the device adapter deletes a database with its log, but not while it is open", async () => {
  const directory = nativeModules.ExpoSQLite.defaultDatabaseDirectory;
  const connection = await sqlite.openConnection("old.db");
  await expect(sqlite.deleteDatabase("old.db")).rejects.toThrow("currently open");
  await connection.close();
  writeFileSync(`${directory}/old.db-wal`, "rows");

  await sqlite.deleteDatabase("old.db");
  expect(readdirSync(directory).filter((name) => name.startsWith("old"))).toEqual([]);
});
