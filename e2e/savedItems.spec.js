import { expect, test } from "./support/test.js";

const ITEM = { description: "Gutter cleaning", unitPriceCents: 8500 };

const openSavedItems = async (app) => {
  await app.openTab("More");
  await app.tap("Saved line items");
};

test("an item is saved and edited in More, then picked in both editors", async ({ app }) => {
  await app.launch({ isPro: true });
  await openSavedItems(app);
  await app.tap("Add saved item");
  await app.fill("Description", ITEM.description);
  await app.fill("Unit price", "80");
  await app.tap("Save item");
  await app.tap(/^Gutter cleaning/);
  await app.fill("Unit price", "85");
  await app.tap("Save item");
  await expect(app.getText("$85.00")).toBeVisible();

  for (const routeName of ["EstimateEditor", "InvoiceEditor"]) {
    await app.navigate(routeName);
    await app.tap("Saved items");
    await app.tap(/^Gutter cleaning/);
    await expect(app.getText("1 × $85.00")).toBeVisible();
  }
});

test("the picker pages, searches and creates an item", async ({ app }) => {
  await app.launch({ isPro: true });
  for (let index = 10; index <= 40; index++) {
    await app.callApi("savedItemApi.createSavedItem", { ...ITEM, description: `Part ${index}` });
  }
  await app.navigate("EstimateEditor");
  await app.tap("Saved items");
  await app.tap("Show more");
  await expect(app.getButton(/^Part/)).toHaveCount(31);

  await app.fill("Search saved items", "facade");
  await expect(app.getText("Nothing matches that search.")).toBeVisible();
  await app.tap("Add saved item");
  await app.fill("Description", "Façade wash");
  await app.fill("Unit price", "310");
  await app.tap("Save item");
  await app.tap(/^Façade wash/);
  await expect(app.getText("1 × $310.00")).toBeVisible();
});

test("after Pro ends, items stay listed, and editing or picking one offers the upgrade", async ({
  app,
}) => {
  await app.launch({ isPro: true });
  await app.callApi("savedItemApi.createSavedItem", ITEM);
  await app.setIsPro(false);
  const upgradeReason = app.getText("Saved line items come with Pro.");

  await openSavedItems(app);
  await app.tap(/^Gutter cleaning/);
  await expect(upgradeReason).toBeVisible();
  await app.tap("Close");
  await expect(upgradeReason).toBeHidden();
  await expect(app.getField("Description")).toBeHidden();

  await app.navigate("EstimateEditor");
  await app.tap("Saved items");
  await app.tap(/^Gutter cleaning/);
  await expect(upgradeReason).toBeVisible();
});

test("a line is saved for reuse as soon as the upgrade that it needed is bought", async ({
  app,
}) => {
  await app.launch();
  await app.navigate("EstimateEditor");
  await app.tap("Add line");
  await app.fill("Description", ITEM.description);
  await app.fill("Unit price", "85");
  await app.tap("Save for reuse");
  await app.tap("Start 14-day free trial");
  await expect.poll(() => app.callApi("savedItemApi.listSavedItems")).toMatchObject([ITEM]);
});
