import { createTestServices } from "../../dev/testing/testServices.js";

test("overlapping reads keep their order around transactions, and see no uncommitted row", async () => {
  const { database } = await createTestServices();
  await database.runTransaction((transaction) =>
    transaction.executeScript("CREATE TABLE items (id)"),
  );
  const countRows = () =>
    Promise.all(Array.from({ length: 20 }, () => database.getValue("SELECT count(*) FROM items")));
  const insertRow = (transaction) => transaction.insertRow("items", { id: 1 });
  const insertAndFail = async (transaction) => {
    await insertRow(transaction);
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error("Rolled back");
  };

  const results = await Promise.all([
    countRows(),
    database.runTransaction(insertRow),
    countRows(),
    database.runTransaction(insertAndFail).catch(({ message }) => message),
    countRows(),
  ]);
  const [zeros, ones] = [0, 1].map((count) => Array(20).fill(count));
  expect(results).toEqual([zeros, undefined, ones, "Rolled back", ones]);
});
