import { buildWorkbook, getClientFilePath } from "../dev/testing/clientFileFixtures.js";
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

test("a workbook's sheet can be chosen, and a column that is left out is kept in one tap", async ({
  app,
}) => {
  const workbook = await buildWorkbook({
    Homes: [
      ["Name", "Phone"],
      ["Ana", 5550100101],
    ],
    Offices: [
      ["Name", "Phone", "Rate"],
      ["Bo", 5550100102, 120],
    ],
  });
  await chooseFile(app, buildFile(workbook));
  await app.tap("Offices", "radio");
  await app.tap("Keep Rate in the notes");
  await expect(app.getText(/Rate: 120/)).toBeVisible();
  await app.tap("Add 1 client");
  await expect(app.getText("Added 1 client")).toBeVisible();
  expect(await app.callApi("clientApi.listClients")).toMatchObject([
    { name: "Bo", phone: "5550100102", notes: "Rate: 120" },
  ]);
});

test("a damaged workbook gets a message that names the cause", async ({ app }) => {
  await chooseFile(app, buildFile("PK\x03\x04"));
  await expect(app.getText(/workbook is damaged/)).toBeVisible();
  await app.tap("OK");
  await expect(app.getButton("Choose file")).toBeEnabled();
});
