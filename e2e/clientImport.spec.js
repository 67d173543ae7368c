import { getClientFilePath } from "../dev/testing/clientFileFixtures.js";
import { expect, test } from "./support/test.js";

const buildFile = (content) => ({
  name: "list.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(content),
});
const chooseFile = (app, file) => app.chooseFiles(file, () => app.tap("Choose file"));

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.navigate("Clients");
  await app.tap("Import clients");
});

test("imports a CSV, and the same people in a vCard add nothing", async ({ app }) => {
  await chooseFile(app, getClientFilePath("jobber.csv"));
  await app.tap("Add 2 clients");
  await expect(app.getButton(/Zoë Example.*07601/)).toBeVisible();

  await app.tap("Import");
  await chooseFile(app, getClientFilePath("iphone.vcf"));
  await expect(app.getText("Duplicate: already a client")).toHaveCount(2);
  await expect(app.getButton("Nothing to add")).toBeDisabled();
});

test("the preview corrects a column, deselects a row and explains a skipped one", async ({
  app,
}) => {
  await chooseFile(
    app,
    buildFile("Name;Cell;Spot\nAna;555-010-0101;Rose Cottage\nBo;555-010-0102;\n;555-010-0103;"),
  );
  await app.tap(/^Bo/, "checkbox");
  await app.tap("Skipped 1", "tab");
  await expect(app.getText("Row 4")).toBeVisible();
  await expect(app.getText("It has no name.")).toBeVisible();
  await app.tap("Columns", "tab");
  await app.selectOption("Spot", "Address or street");
  await expect(app.getButton("Spot: Address or street")).toBeVisible();
  await app.tap("Add 1 client");

  await expect(app.getText("Added 1 client")).toBeVisible();
  expect(await app.callApi("clientApi.listClients")).toMatchObject([
    { name: "Ana", address: "Rose Cottage" },
  ]);
});

test("an Excel workbook gets the steps to save it as CSV", async ({ app }) => {
  await chooseFile(app, buildFile("PK\x03\x04"));
  await expect(app.getText(/Excel.*CSV UTF-8/)).toBeVisible();
  await app.tap("OK");
  await expect(app.getButton("Choose file")).toBeEnabled();
});
