import { createAppClient } from "../dev/testing/clientFixtures.js";
import { createSignedAppEstimate } from "../dev/testing/estimateFixtures.js";
import {
  buildLine,
  buildPaymentInput,
  createIssuedAppInvoice,
} from "../dev/testing/invoiceFixtures.js";
import { createAppJob, toTestInstant } from "../dev/testing/jobFixtures.js";
import addDocumentLine from "./support/addDocumentLine.js";
import { expect, test } from "./support/test.js";

const expectAmountRow = (app, label, amount) =>
  expect(app.getText(label).first().locator("..")).toHaveText(`${label}${amount}`);

const createCompletedJob = async (app, overrides) => {
  const jobId = await createAppJob(app, overrides);
  await app.callApi("jobApi.completeJob", jobId);
  return jobId;
};

const startInvoice = async (app) => {
  await app.openTab("Money");
  await app.tap("New invoice");
  await app.selectOption("Client", /Maple Court Rentals/);
};

const recordPayment = async (app, amount, method) => {
  await app.tap("Record payment");
  await app.fill("Amount", amount);
  await app.tap(method, "radio");
  await app.tap("Save payment");
};

test("acceptance 4: an issued invoice takes the next number", async ({ app }) => {
  await app.launch();
  await createAppClient(app);
  await app.openTab("More");
  await app.tap(/^Invoice settings/);
  await app.fill("Prefix", "INV-");
  await app.fill("Next number", "7");
  await app.fill("Padding", "4");
  await app.tap("Save");

  await startInvoice(app);
  await addDocumentLine(app, { description: "Driveway wash", unitPrice: "200" });
  await app.tap("Save draft");
  await app.tap("Issue");
  await expect(app.getByRole("heading", "INV-0007")).toBeVisible();

  await app.tap("Back");
  await app.openTab("More");
  await app.tap(/^Invoice settings/);
  await expect(app.getField("Next number")).toHaveValue("8");
});

test("acceptance 5: two payments make an invoice partly paid, then paid", async ({ app }) => {
  await app.launch();
  await createIssuedAppInvoice(app);
  await app.openTab("Money");
  await app.tap(/INV-0001/);

  await recordPayment(app, "50", "Cash");
  await expect(app.getText("Partly paid")).toBeVisible();
  await expectAmountRow(app, "Balance", "$150.00");

  await app.tap("Record payment");
  await expect(app.getField("Amount")).toHaveValue("150.00");
  await app.tap("Zelle", "radio");
  await app.tap("Save payment");
  await expectAmountRow(app, "Balance", "$0.00");

  await app.tap("Back");
  await app.tap("Paid 1", "radio");
  await expect(app.getButton(/INV-0001.*\$200\.00 Paid$/)).toBeVisible();
  await expect(app.getText("Nothing overdue · $200.00 received in January")).toBeVisible();
});

test("a completed job is paid in cash in four taps", async ({ app }) => {
  await app.launch();
  const clientId = await createAppClient(app);
  const zellePayment = buildPaymentInput(20_000, { method: "zelle" });
  await app.callApi(
    "paymentApi.recordPayment",
    await createIssuedAppInvoice(app, { clientId }),
    zellePayment,
  );
  await app.navigate("JobDetail", { jobId: await createCompletedJob(app, { clientId }) });

  await app.tap("Create invoice");
  await app.tap("Record payment");
  await app.tap("Cash", "radio");
  await app.tap("Save payment");

  await expect(app.getButton("Cash Jan 7 $225.00")).toBeVisible();
  await app.tap("Back");
  await expect(app.getButton(/INV-0002.*Paid$/)).toBeVisible();
  await expect(app.getButton("View invoice")).toBeVisible();
});

test("a job with no price opens the editor, which totals as the user types", async ({ app }) => {
  await app.launch({ isPro: true });
  await app.navigate("JobDetail", { jobId: await createCompletedJob(app, { priceCents: null }) });
  await app.tap("Create invoice");

  await expect(app.getField("Description")).toHaveValue("Driveway wash (Jan 7, 2027)");
  await app.fill("Unit price", "12.34567");
  await app.tap("Add another");
  await expect(app.getText("Use at most 4 decimal places.")).toBeVisible();
  await app.fill("Unit price", "100");
  await app.tap("Add another");
  await expect(app.getField("Description")).toHaveValue("");
  await app.fill("Description", "Travel");
  await app.fill("Unit price", "25");
  await app.tap("Taxable", "switch");
  await app.tap("Save for reuse");
  await app.tap("Save line");
  await app.tap("Saved items");
  await app.getByRole("dialog", "Saved items").getByText("Travel").click();

  await app.fill("Discount", "10");
  await app.fill("Sales tax", "8.25");
  await expectAmountRow(app, "Total", "$142.43");
  await app.tap("Save draft");
  await app.tap("Edit");
  await app.tap("$", "radio");
  await expectAmountRow(app, "Total", "$147.70");
  await app.pickDateTime("Due date", "2027-01-06");
  await app.tap("Save draft");
  await app.tap("Issue");
  await expect(app.getText("Due Jan 6 · 1 day late")).toBeVisible();
  await expectAmountRow(app, "Balance", "$147.70");
});

test("a job is billed from its signed estimate, also after a void", async ({ app }) => {
  await app.launch();
  const clientId = await createAppClient(app);
  const jobId = await createCompletedJob(app, { clientId });
  await createSignedAppEstimate(app, { clientId, jobId });
  await app.navigate("JobDetail", { jobId });

  await app.tap("Create invoice");
  await expectAmountRow(app, "Balance", "$400.00");
  await app.tap("Issue");
  await expect(app.getByRole("heading", "INV-0001")).toBeVisible();
  await app.chooseMenuAction("Void invoice");
  await app.tap("Void");
  await app.tap("Back");

  await app.tap("Create invoice");
  await expectAmountRow(app, "Balance", "$400.00");
  await app.chooseMenuAction("Delete draft");
  await app.tap("Delete");
  await expect(app.getButton(/EST-0001.*Accepted$/)).toBeVisible();
});

test("an overpayment becomes credit, which is applied and then refunded", async ({ app }) => {
  await app.launch();
  const clientId = await createAppClient(app);
  const invoiceId = await createIssuedAppInvoice(app, { clientId });
  await createIssuedAppInvoice(app, { clientId, lines: [buildLine(3000)] });
  await app.navigate("InvoiceDetail", { invoiceId });

  await recordPayment(app, "250", "Check");
  await app.tap("Go back");
  await expect(app.getField("Amount")).toHaveValue("250");
  await app.tap("Save payment");
  await app.tap("Keep as credit");
  await expectAmountRow(app, "Credit", "$50.00");

  await app.tap("Apply credit");
  await app.tap(/^INV-0002/);
  await expectAmountRow(app, "Credit", "$20.00");

  await app.chooseMenuAction("Record refund");
  await app.fill("Amount", "45");
  await app.tap("Save refund");
  await expectAmountRow(app, "Refunded, not owed", "$25.00");
  await expectAmountRow(app, "Balance", "$0.00");

  await app.tap("Check Jan 7 · Part of one $250.00 payment $220.00");
  await app.tap("INV-0002 Jan 7 · Credit used $30.00");
  await expect(app.getButton(/^Credit used.*From one \$250\.00 payment.*\$30\.00$/)).toBeVisible();
});

test("a check with a tip is corrected, then deleted", async ({ app }) => {
  await app.launch();
  await app.navigate("InvoiceDetail", { invoiceId: await createIssuedAppInvoice(app) });
  await recordPayment(app, "120", "Check");

  await app.tap(/^Check Jan 7/);
  await app.tap("Edit payment");
  await app.fill("Amount", "220");
  await app.tap("Save payment");
  await app.tap("Add as tip");
  await app.tap("Back");
  await expectAmountRow(app, "Tip", "$20.00");

  await app.tap(/^Check Jan 7/);
  await app.chooseMenuAction(/^Delete payment/);
  await app.tap("Delete");
  await expectAmountRow(app, "Balance", "$200.00");
  await expect(app.getText("Issued")).toBeVisible();
});

test("the rest of an overdue invoice is written off, and the write-off is undone", async ({
  app,
}) => {
  await app.launch();
  const invoiceId = await createIssuedAppInvoice(app, { dueDate: "2027-01-01" });
  await app.callApi("paymentApi.recordPayment", invoiceId, buildPaymentInput(5000));
  await app.openTab("Money");
  await app.tap(/INV-0001.*Overdue$/);

  await app.chooseMenuAction(/^Write off balance/);
  await expect(app.getText("Write off $150.00?")).toBeVisible();
  await app.tap("Write off");
  await expectAmountRow(app, "Balance", "$0.00");
  await expect(app.getText("$150.00").locator("..")).toHaveText("Written off$150.00");

  await app.tap("Back");
  await app.tap(/INV-0001 · \$50\.00 paid.*Written off$/);
  await app.chooseMenuAction(/^Undo write-off/);
  await expectAmountRow(app, "Balance", "$150.00");
  await expect(app.getButton(/^Send reminder/)).toBeVisible();
});

test("one invoice bills a month of jobs, and voiding it frees them", async ({ app }) => {
  await app.launch();
  const clientId = await createAppClient(app);
  for (const date of ["2026-12-22", "2026-12-29", "2027-01-05"]) {
    await createCompletedJob(app, { clientId, startAt: toTestInstant("09:00", date) });
  }
  await app.navigate("ClientDetail", { clientId });

  await app.tap("Invoice 3 completed visits");
  await app.tap(/Jan 5/, "checkbox");
  await app.tap("Create invoice");
  await expect(app.getText("Driveway wash (Dec 22, 2026)")).toBeVisible();
  await app.tap("Issue");
  await app.tap("Back");
  await expectAmountRow(app, "Owes you", "$450.001 invoice");
  await expect(app.getButton("Invoice 1 completed visit")).toBeVisible();

  await app.tap(/^INV-0001/);
  await app.chooseMenuAction("Void invoice");
  await app.tap("Void");
  await app.tap("Back");
  await expect(app.getButton("Invoice 3 completed visits")).toBeVisible();
  await expectAmountRow(app, "Owes you", "$0.00No open invoice");
});

test("a new invoice offers the client's completed jobs, and asks only about typed lines", async ({
  app,
}) => {
  await app.launch();
  await createCompletedJob(app);
  await startInvoice(app);
  await app.tap("Invoice 1 completed visit");
  await expect(app.getByRole("heading", "Invoice visits")).toBeVisible();
  await app.tap("Back");

  await startInvoice(app);
  await addDocumentLine(app, { description: "Sealant", unitPrice: "40" });
  await app.tap("Invoice 1 completed visit");
  await expect(app.getButton("Discard")).toBeVisible();
});
