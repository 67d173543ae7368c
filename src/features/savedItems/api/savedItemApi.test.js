import {
  createTestServices,
  readAllTables,
  setIsPro,
} from "../../../../dev/testing/testServices.js";
import savedItemApi from "./savedItemApi.js";

const ITEM = { description: "Gutter cleaning", unitPriceCents: 8500, taxable: false };

let services;
beforeEach(async () => {
  services = await createTestServices({ isPro: true });
});

const listDescriptions = async (options) =>
  (await savedItemApi.listSavedItems(services, options)).map(({ description }) => description);

test("creates, updates, picks and deletes an item", async () => {
  const id = await savedItemApi.createSavedItem(services, ITEM);
  await savedItemApi.updateSavedItem(services, id, { ...ITEM, unitPriceCents: "$1,090.5" });
  expect(await savedItemApi.pickSavedItem(services, id)).toEqual({
    ...ITEM,
    qty: 1,
    unitPriceCents: 109050,
  });
  await savedItemApi.deleteSavedItem(services, id);
  await expect(savedItemApi.pickSavedItem(services, id)).rejects.toMatchObject({
    code: "NOT_FOUND",
  });
});

test("stores an identical item once, and the same description at another price separately", async () => {
  const id = await savedItemApi.createSavedItem(services, ITEM);
  expect(await savedItemApi.createSavedItem(services, { ...ITEM, qty: 3 })).toBe(id);
  await savedItemApi.createSavedItem(services, { ...ITEM, unitPriceCents: 9500 });
  expect(await savedItemApi.countSavedItems(services, "roof")).toEqual({
    itemCount: 2,
    matchCount: 0,
  });
});

test("sorts, searches and pages without regard to case or accents", async () => {
  for (const description of ["window", "Façade wash", "deck WASH"]) {
    await savedItemApi.createSavedItem(services, { ...ITEM, description });
  }
  expect(await listDescriptions()).toEqual(["deck WASH", "Façade wash", "window"]);
  expect(await listDescriptions({ query: "wash facade" })).toEqual(["Façade wash"]);
  expect(await listDescriptions({ limit: 2, offset: 2 })).toEqual(["window"]);
});

test.each([
  [{ description: " " }, "description"],
  [{ description: "x".repeat(2001) }, "description"],
  [{ unitPriceCents: "-5" }, "unitPriceCents"],
  [{ unitPriceCents: 1_000_000_000 }, "unitPriceCents"],
])("rejects invalid input at its field (%#)", async (changes, field) => {
  await expect(
    savedItemApi.createSavedItem(services, { ...ITEM, ...changes }),
  ).rejects.toMatchObject({ field });
});

test("after Pro ends, items stay listed and every other method is rejected", async () => {
  const id = await savedItemApi.createSavedItem(services, ITEM);
  await setIsPro(services, false);
  const expectedTables = await readAllTables(services);

  for (const callMethod of [
    () => savedItemApi.createSavedItem(services, { ...ITEM, description: "Roof" }),
    () => savedItemApi.updateSavedItem(services, id, { ...ITEM, description: "Roof" }),
    () => savedItemApi.deleteSavedItem(services, id),
    () => savedItemApi.pickSavedItem(services, id),
  ]) {
    await expect(callMethod()).rejects.toMatchObject({
      code: "UPGRADE_REQUIRED",
      details: { reason: "savedItems" },
    });
  }
  expect(await readAllTables(services)).toEqual(expectedTables);
  expect(await savedItemApi.listSavedItems(services)).toEqual([{ id, ...ITEM }]);
});
