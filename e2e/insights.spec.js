import { createAppClient, TEST_CLIENT } from "../dev/testing/clientFixtures.js";
import { TEST_EXPENSE } from "../dev/testing/expenseFixtures.js";
import { buildPaymentInput, createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { TEST_TRIP } from "../dev/testing/tripFixtures.js";
import { expect, test } from "./support/test.js";

test("the first payment fills Insights, whose rows open their records", async ({ app }) => {
  await app.launch();
  const clientId = await createAppClient(app);
  const jobId = await createAppJob(app, { clientId });
  await createIssuedAppInvoice(app, { clientId, jobId, taxPct: 8 });
  await app.callApi("expenseApi.createExpense", { ...TEST_EXPENSE, jobId });
  await app.openTab("Insights");
  await expect(app.getText("No payments yet")).toBeVisible();

  await app.tap("Go to invoices");
  await app.tap(/INV-0001/);
  await app.tap("Record payment");
  await app.tap("Save payment");
  await app.tap("Back");
  await app.openTab("Insights");

  await expect(app.getText("January so far: $200.00")).toBeVisible();
  await app.tap("Maple Court Rentals $200.00");
  await expect(app.getText(TEST_CLIENT.email)).toBeVisible();
  await app.tap("Back");
  await app.tap("See all");
  await app.tap(/^Driveway wash \$157\.50 .*\$200\.00 earned · \$42\.50 costs$/);
  await expect(app.getButton(new RegExp(`^${TEST_EXPENSE.vendor}`))).toBeVisible();
  await app.callApi("tripApi.createTrip", { ...TEST_TRIP, jobId, date: "2026-12-01", miles: 10 });
  await expect(app.getText("$50.10")).toBeVisible();
});

test("a tap or a drag on the chart shows that month's revenue", async ({ app, page }) => {
  await app.launch();
  const invoiceId = await createIssuedAppInvoice(app);
  const payment = buildPaymentInput(20_000, { paidDate: "2026-03-10" });
  const refund = buildPaymentInput(5_000, { paidDate: "2026-10-02" });
  await app.callApi("paymentApi.recordPayment", invoiceId, payment);
  await app.callApi("paymentApi.recordRefund", invoiceId, refund);
  await app.openTab("Insights");

  for (const description of ["March 2026: $200.00", "April 2026: $0.00"]) {
    await app.tap(description, "img");
    await expect(app.getText(description)).toBeVisible();
  }
  const { x, y, width, height } = await app.getByRole("img", /^October/).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 6 });
  await page.mouse.up();
  await expect(app.getText("October 2026: −$50.00")).toBeVisible();
});
