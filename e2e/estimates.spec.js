import { createAppClient, TEST_CLIENT } from "../dev/testing/clientFixtures.js";
import { createAppEstimate, createSignedAppEstimate } from "../dev/testing/estimateFixtures.js";
import { createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { drawSignature } from "../dev/testing/signatureFixtures.js";
import addDocumentLine from "./support/addDocumentLine.js";
import { expect, test } from "./support/test.js";

const signEstimate = async (app) => {
  await app.tap("Get signature");
  await drawSignature(app);
  await app.tap("Accept");
  await app.tap("Done");
};

test("acceptance 3: a $97.20 estimate is signed and converted into an invoice with its lines", async ({
  app,
}) => {
  await app.launch();
  await createAppClient(app);
  await app.openTab("Money");
  await app.openTab("Estimates");
  await app.tap("New estimate");
  await app.openPicker("Client");
  await app.getText(TEST_CLIENT.name).click();
  await addDocumentLine(app, { description: "Front windows", unitPrice: "50" });
  await addDocumentLine(app, { description: "Back windows", unitPrice: "50" });
  await app.fill("Discount", "10");
  await app.fill("Sales tax", "8");
  await expect(app.getText("$97.20").last()).toBeVisible();
  await app.tap("Save estimate");

  await signEstimate(app);
  await expect(app.getText(`Signed by ${TEST_CLIENT.name}`)).toBeVisible();
  await expect(app.getButton("Edit")).toBeHidden();
  await app.getButton("Convert to invoice").dblclick();

  await expect(app.getText("Draft invoice")).toBeVisible();
  await expect(app.getText(/^(Front|Back) windows$/)).toHaveCount(2);
  expect(await app.queryRows("SELECT status, totalCents FROM invoices")).toEqual([
    { status: "draft", totalCents: 9720 },
  ]);
  await app.reload();
  await app.openTab("Money");
  await app.openTab("Estimates");
  await app.tap("Converted 1", "radio");
  await expect(app.getButton(/EST-0001.*\$97\.20.*Converted/)).toBeVisible();
});

test("the signature pad needs a stroke and a name, and has no other navigation", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.navigate("EstimateDetail", { estimateId: await createAppEstimate(app) });
  await app.tap("Get signature");
  await expect(app.getText("$400.00")).toHaveCount(1);
  await expect(page.getByRole("button")).toHaveText([/.*/, "Clear", "Accept"]);

  await drawSignature(app);
  await app.tap("Clear");
  await app.fill("Your name", "");
  await app.tap("Accept");
  await expect(app.getText("Enter your name.")).toBeVisible();
  await expect(app.getText("Sign in the box with your finger.")).toBeVisible();

  await app.fill("Your name", "Dana Whitfield");
  await drawSignature(app);
  await app.getButton("Accept").dblclick();
  await expect(page.getByRole("button")).toHaveText(["Done"]);
  await app.tap("Done");
  await expect(app.getByRole("img", "Signature of Dana Whitfield").locator("path")).toBeVisible();
});

test("a recorded deposit issues the invoice, which falls due after the job scheduled later", async ({
  app,
}) => {
  await app.launch();
  await app.navigate("EstimateDetail", { estimateId: await createAppEstimate(app) });
  await app.tap("Edit");
  await app.fill("Deposit", "125");
  await app.tap("Save estimate");
  await expect(app.getText("The limit is 100.")).toBeVisible();
  await app.fill("Deposit", "25");
  await app.tap("Save estimate");
  await signEstimate(app);

  await app.tap("Record deposit");
  await expect(app.getField("Amount")).toHaveValue("100.00");
  await app.tap("Zelle", "radio");
  await app.tap("Save deposit");
  await expect(app.getButton(/INV-0001.*\$300\.00 left to pay/)).toBeVisible();

  await app.tap("Schedule job");
  await app.pickDateTime("Date", "2027-03-01");
  await app.tap("Save job");
  await expect
    .poll(() =>
      app.queryRows(
        "SELECT invoices.status, dueDate, title FROM invoices JOIN jobs ON jobs.id = jobId",
      ),
    )
    .toEqual([{ status: "partly_paid", dueDate: "2027-03-15", title: "Driveway wash" }]);
});

test("a declined estimate is duplicated under a new number, and the copy is deleted", async ({
  app,
}) => {
  await app.launch();
  await app.navigate("EstimateDetail", { estimateId: await createAppEstimate(app) });
  await app.chooseMenuAction("Mark as sent");
  await expect(app.getText("Sent")).toBeVisible();
  await app.chooseMenuAction("Mark as declined");
  await expect(app.getText("Declined")).toBeVisible();

  await app.tap("Duplicate");
  await app.fill("Discount", "10");
  await app.tap("Save estimate");
  await expect(app.getByRole("heading", "EST-0002")).toBeVisible();
  await expect(app.getText("$360.00").first()).toBeVisible();

  await app.chooseMenuAction("Delete estimate");
  await app.tap("Delete");
  await app.tap("Reopen estimate");
  await expect(app.getButton("Get signature")).toBeVisible();
  expect(await app.queryRows("SELECT number, totalCents FROM estimates")).toEqual([
    { number: "EST-0001", totalCents: 40_000 },
  ]);
});

test("an invoiced job's change order is billed on its own invoice, and again after a void", async ({
  app,
}) => {
  await app.launch();
  const clientId = await createAppClient(app);
  const jobId = await createAppJob(app, { clientId });
  await createIssuedAppInvoice(app, { clientId, jobId });
  const estimateId = await createSignedAppEstimate(app, { clientId, jobId });
  await app.navigate("EstimateDetail", { estimateId });
  await app.tap("Convert to invoice");
  await app.tap("Issue");
  await expect(app.getByRole("heading", "INV-0002")).toBeVisible();

  const { invoiceId } = await app.callApi("estimateApi.getEstimate", estimateId);
  await app.callApi("invoiceApi.voidInvoice", invoiceId);
  await app.tap("Back");
  await expect(app.getText(/^INV-0002 was voided/)).toBeVisible();
  await app.tap("Invoice again");
  await expect(app.getText("Draft invoice")).toBeVisible();
});

test("an estimate with no job keeps its line order and tax rate, and links to a job added later", async ({
  app,
}) => {
  await app.launch();
  const clientId = await createAppClient(app);
  await app.tap("Estimate");
  await app.selectOption("Client", TEST_CLIENT.name);
  await addDocumentLine(app, { description: "Boards", unitPrice: "100" });
  await addDocumentLine(app, { description: "Labor", unitPrice: "65" });
  await app.tap(/^Labor/);
  await app.fill("Quantity", "2");
  await app.tap("Move up");
  await expect(app.getText("Line 1 of 2")).toBeVisible();
  await app.tap("Save line");
  await expect(app.getButton(/^(Labor|Boards)/)).toHaveText([/Labor.*\$130\.00/, /Boards/]);
  await app.fill("Sales tax", "8.25");
  await app.tap("Use 8.25% from now on");
  await app.fill("Deposit", "30");
  await app.tap("Save estimate");
  await signEstimate(app);
  await app.tap("Record deposit");
  await app.tap("Save deposit");
  await expect(app.getButton("View invoice")).toBeVisible();
  expect(await app.callApi("profileApi.getProfile")).toMatchObject({ defaultTaxPct: 8.25 });

  await app.callApi("profileApi.updateProfile", { defaultTaxPct: 5 });
  await app.navigate("JobDetail", { jobId: await createAppJob(app, { clientId }) });
  await app.tap("Link EST-0001");
  await app.tap(/^INV-0001.*Partly paid/);
  await app.chooseMenuAction(/^Invoice extras/);
  await expect(app.getField("Sales tax")).toHaveValue("8.25");
});
