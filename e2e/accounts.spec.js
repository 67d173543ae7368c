import { createAppClient } from "../dev/testing/clientFixtures.js";
import {
  buildLine,
  buildPaymentInput,
  createIssuedAppInvoice,
} from "../dev/testing/invoiceFixtures.js";
import sharePdf from "./support/sharePdf.js";
import { expect, test } from "./support/test.js";

const openAccount = async (app, amounts) => {
  await app.launch();
  const clientId = await createAppClient(app);
  const invoiceIds = [];
  for (const cents of amounts) {
    const input = { clientId, lines: [buildLine(cents)], issueDate: "2026-12-10" };
    invoiceIds.push(await createIssuedAppInvoice(app, input));
  }
  await app.navigate("ClientDetail", { clientId });
  return { clientId, invoiceIds };
};

const expectOwed = (app, amount) =>
  expect(app.getText("Owes you").locator("..")).toContainText(amount);

test("tap budget: one check pays six invoices, and its return reopens them", async ({ app }) => {
  await openAccount(app, [9500, 14_000, 9500, 16_000, 14_000, 10_000]);
  await expectOwed(app, "$730.00");

  const tapCount = await app.countTaps(async () => {
    await app.tap("Record payment");
    await app.tap("Check", "radio");
    await app.tap("Save payment");
  });
  expect(tapCount).toBeLessThanOrEqual(3);
  await expectOwed(app, "$0.00");

  await app.tap("Send statement");
  await app.tap(/^Payment Jan 7 · Check · 6 invoices/);
  await expect(app.getButton(/^INV-000\d Jan 7/)).toHaveCount(6);
  await app.tap("Mark as returned");
  await app.pickDateTime("Date returned", "2027-01-08");
  await app.tap("Save return");
  await expect(app.getText("Pick today or an earlier day.")).toBeVisible();
  await app.setTime("2027-01-08T09:00");
  await app.tap("Save return");
  await expect(app.getText("Returned on January 8, 2027")).toBeVisible();

  await app.tap("Back");
  await app.tap("Send PDF");
  const { text } = await sharePdf(app);
  expect(text).toMatch(
    /Returned payment · Check · INV-0001.*0006\s+Jan 8, 2027\s+\$730\.00\s+\$730\.00/,
  );
});

test("a payment's parts can be unticked and changed, and one edit covers them all", async ({
  app,
}) => {
  await openAccount(app, [10_000, 10_000, 10_000]);
  await app.tap("Record payment");
  await app.tap(/^INV-0001/, "checkbox");
  await expect(app.getField("Amount")).toHaveValue("200.00");
  await app.fill("Amount", "140");
  await app.tap("Part for INV-0002: $100.00");
  await app.fill("Part for INV-0002", "120");
  await app.tap("Save payment");
  await expect(app.getText("Only $100.00 is owed.")).toBeVisible();
  await app.fill("Part for INV-0002", "60");
  await app.tap("Date, fee or note");
  await app.fill("Processing fee", "4.20");
  await app.tap("Save payment");
  await expectOwed(app, "$160.00");

  await app.tap(/^INV-0003.*\$100\.00 total \$20\.00/);
  await app.tap("Cash Jan 7 · Part of one $140.00 payment $80.00");
  await expect(app.getText("$4.20")).toBeVisible();
  await app.tap("Edit payment");
  await app.fill("Amount", "240");
  await app.tap(/^INV-0001/, "checkbox");
  await app.tap("Save payment");
  await expect(app.getButton("INV-0001 Jan 7 $100.00")).toBeVisible();
  await expect(app.getButton("INV-0002 Jan 7 $60.00")).toBeVisible();
});

test("backdating into an exported year asks first, and the tax screen says what changed", async ({
  app,
}) => {
  await openAccount(app, [10_000]);
  await app.callApi("taxExportApi.createArchive", 2026);
  await app.tap("Record payment");
  await app.tap("Date, fee or note");
  await app.pickDateTime("Date", "2026-12-20");
  await app.tap("Save payment");
  await app.tap("Change 2026");

  await app.navigate("TaxExport", { year: 2026 });
  await expect(app.getText("2026 has changed since you exported it on Jan 7")).toBeVisible();
  await expect(app.getText(/Gross receipts, Q4: \$0\.00, now \$100\.00/)).toBeVisible();
});

test("a reminder offers the credit that covers its invoice", async ({ app }) => {
  const { invoiceIds } = await openAccount(app, [10_000, 10_000]);
  await app.callApi(
    "paymentApi.recordPayment",
    invoiceIds[0],
    buildPaymentInput(20_000, { overpayment: "credit" }),
  );
  await app.tap(/^INV-0002/);
  await app.tap("Send reminder");
  await app.tap("Use the credit");
  await expect(app.getButton("Share receipt")).toBeVisible();
});

test("a duplicate takes an issue date, and a total of 0.00 asks before it is issued", async ({
  app,
}) => {
  await openAccount(app, [0]);
  await app.tap(/^INV-0001/);
  await app.chooseMenuAction("Duplicate invoice");
  await app.tap("Edit");
  await app.pickDateTime("Issue date", "2027-01-04");
  await app.tap("Save draft");
  await app.tap("Issue");
  await expect(app.getText("Issue an invoice for $0.00?")).toBeVisible();
  await app.tap("Issue anyway");
  await expect(app.getText("Issued Jan 4")).toBeVisible();
});
