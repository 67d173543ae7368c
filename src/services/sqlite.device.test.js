import "../../dev/testing/device/nativeModules.js";
import createNodeSqlite from "../../dev/node/createNodeSqlite.js";
import { createTestDirectory } from "../../dev/testing/testServices.js";
import sqlite from "./sqlite.js";

describe.each([
  ["device", () => sqlite],
  ["Node", () => createNodeSqlite(createTestDirectory())],
])("the %s adapter", (adapterName, createAdapter) => {
  let connection;

  beforeEach(async () => {
    connection = await createAdapter().openConnection("test.db");
    await connection.executeScript("CREATE TABLE items (id INTEGER PRIMARY KEY, value)");
  });
  afterEach(() => connection.close());

  test("returns every row in order, with the values that were bound", async () => {
    const values = ["Café 𠮷 '007'", Number.MAX_SAFE_INTEGER, 0.585, null];
    for (const value of values)
      await connection.run("INSERT INTO items (value) VALUES (?)", [value]);
    expect(await connection.getAll("SELECT value FROM items ORDER BY id", [])).toEqual(
      values.map((value) => ({ value })),
    );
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
