import { createAppClient, TEST_CLIENT } from "../dev/testing/clientFixtures.js";
import { createSignedAppEstimate } from "../dev/testing/estimateFixtures.js";
import {
  buildLine,
  buildPaymentInput,
  createIssuedAppInvoice,
} from "../dev/testing/invoiceFixtures.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { drawSignature } from "../dev/testing/signatureFixtures.js";
import addDocumentLine from "./support/addDocumentLine.js";
import { addGeneratedPhoto } from "./support/photoFixtures.js";
import { expect, test } from "./support/test.js";

const continueAndSign = async (app) => {
  await app.tap("Continue to sign");
  await drawSignature(app);
  await app.tap("Accept");
  await app.tap("Done");
};

const createDepositEstimate = async (app, links) => {
  const estimateId = await createSignedAppEstimate(app, {
    ...links,
    lines: [buildLine(100_000)],
    depositValue: 30,
  });
  await app.callApi("estimateBillingApi.recordDeposit", estimateId, buildPaymentInput(30_000));
  return estimateId;
};

const readInvoices = (app) =>
  app.queryRows("SELECT status, totalCents, balanceCents FROM invoices ORDER BY rowid");

test("a client picks options while watching the total, and the photos go to the job", async ({
  app,
}) => {
  await app.launch({ profile: { defaultTerms: "Move cars first." } });
  await app.navigate("EstimateEditor", { clientId: await createAppClient(app) });
  await app.tap("Add line");
  await app.fill("Description", "Wash\nDriveway and front path");
  await app.fill("Unit price", "180");
  await app.tap("Choice", "radio");
  await app.tap("Add another");
  await app.fill("Description", "Wash and seal");
  await app.fill("Unit price", "0.175");
  await app.fill("Quantity", "2,400");
  await app.tap("sq ft", "checkbox");
  await app.tap("Add another");
  await app.fill("Description", "Gutters");
  await app.fill("Unit price", "60");
  await app.fill("Quantity", "1:30");
  await app.tap("Add-on", "radio");
  await app.tap("Save line");
  await app.tap("Save estimate");
  await expect(app.getText("Total from")).toBeVisible();
  const [{ id: estimateId }] = await app.queryRows("SELECT id FROM estimates");
  await addGeneratedPhoto(app, { estimateId, role: "extra" });

  await app.tap("Get signature");
  await expect(app.getText("Move cars first.")).toBeVisible();
  await app.tap(/Wash and seal/, "radio");
  await app.tap(/Gutters/, "checkbox");
  await expect(app.getText("$510.00")).toBeVisible();
  await continueAndSign(app);

  await app.tap("Schedule job");
  await app.tap("Save job");
  await expect(app.getText("Agreed")).toBeVisible();
  expect(
    await app.queryRows("SELECT title, role FROM photos JOIN jobs ON jobs.id = jobId"),
  ).toEqual([{ title: "Wash and seal", role: "before" }]);
});

test("a revision takes over the deposit, and a change order is billed on top", async ({ app }) => {
  await app.launch();
  const clientId = await createAppClient(app);
  const jobId = await createAppJob(app, { clientId });
  await app.navigate("EstimateDetail", {
    estimateId: await createDepositEstimate(app, { clientId, jobId }),
  });
  await app.chooseMenuAction("Duplicate");
  await app.tap("Same work: revise it");
  await addDocumentLine(app, { description: "Patio", unitPrice: "200" });
  await app.tap("Save estimate");
  await app.tap("Get signature");
  await expect(app.getText("Difference").locator("..")).toContainText("$200.00");
  await continueAndSign(app);
  await expect(app.getButton(/INV-0002.*\$900\.00 left to pay/)).toBeVisible();
  await app.tap("View invoice");
  await app.tap("Record payment");
  await expect(app.getField("Amount")).toHaveValue("60.00");
  await app.tap("Cancel");

  await app.callApi("jobApi.completeJob", jobId);
  await app.navigate("JobDetail", { jobId });
  await app.tap("Change order");
  await addDocumentLine(app, { description: "Oil stain", unitPrice: "350" });
  await app.tap("Save change order");
  await app.tap("Get signature");
  await expect(app.getText("New total").locator("..")).toContainText("$1,550.00");
  await continueAndSign(app);
  await app.tap("Back");
  await app.tap("Create invoice");
  await expect(app.getText("Draft invoice")).toBeVisible();
  expect(await readInvoices(app)).toMatchObject([
    { status: "void" },
    { balanceCents: 90_000 },
    { totalCents: 35_000 },
  ]);
});

test("Invoice visits asks about a signed estimate with no job, and bills the work once", async ({
  app,
}) => {
  await app.launch();
  const clientId = await createAppClient(app);
  await app.callApi(
    "jobApi.completeJob",
    await createAppJob(app, { clientId, priceCents: 100_000 }),
  );
  await createDepositEstimate(app, { clientId });
  await app.navigate("JobBilling", { clientId });
  await app.tap("Create invoice");
  await app.tap(/^Yes, the same work/);
  await expect(app.getByRole("heading", "INV-0001")).toBeVisible();
  expect(await readInvoices(app)).toMatchObject([{ balanceCents: 70_000 }]);
});

test("cancelling a job with a deposit asks about its invoice, and a refund voids it", async ({
  app,
}) => {
  await app.launch();
  const clientId = await createAppClient(app);
  const jobId = await createAppJob(app, { clientId });
  await createDepositEstimate(app, { clientId, jobId });
  await app.navigate("JobDetail", { jobId });
  await app.chooseMenuAction("Cancel job");
  await app.tap("Cancel job");
  await app.tap(/^Leave it as it is/);
  await app.tap("Back");
  await app.tap(/^1 cancelled job is still billed/);
  await app.tap(/^Refund the deposit/);
  await app.tap(/^Save\b/);
  await expect.poll(() => readInvoices(app)).toMatchObject([{ status: "void" }]);
});

test("a tax-exempt client's new invoice has no tax, and an edit takes their corrected name", async ({
  app,
}) => {
  await app.launch({ profile: { defaultTaxPct: 8 } });
  const clientId = await createAppClient(app, { name: "Dana Witfield" });
  const invoiceId = await createIssuedAppInvoice(app, { clientId });
  await app.navigate("ClientForm", { clientId });
  await app.fill("Name", TEST_CLIENT.name);
  await app.fill("Invoices due in", "30");
  await app.tap(/^Tax-exempt/, "switch");
  await app.tap("Save client");

  await app.navigate("InvoiceDetail", { invoiceId });
  await app.tap("Edit");
  await expect(app.getByRole("switch", /^Use the current details/)).toBeChecked();
  await app.tap("Save invoice");
  await expect(app.getText(TEST_CLIENT.name)).toBeVisible();

  await app.navigate("InvoiceEditor", {});
  await app.selectOption("Client", TEST_CLIENT.name);
  await expect(app.getField("Sales tax")).toHaveValue("");
  await expect(app.getButton("Due date: 30 days after it's issued")).toBeVisible();
});
