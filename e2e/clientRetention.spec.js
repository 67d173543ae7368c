import { createAppClient, TEST_CLIENT } from "../dev/testing/clientFixtures.js";
import { createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { TEST_DATE } from "../dev/testing/testData.js";
import { expect, test } from "./support/test.js";

let clientId;
test.beforeEach(async ({ app }) => {
  await app.launch();
  clientId = await createAppClient(app);
});

test("a client who is due again is texted, put off and booked", async ({ app }) => {
  await createAppJob(app, { clientId });
  await app.tap("Clients");
  await app.tap(/Maple Court Rentals.*Next: Today/);
  await app.tap(/^Remind me to book again/);
  await app.tap("Save");
  await expect(app.getButton(/^Book again after 3 months/)).toBeVisible();
  await app.tap(/Driveway wash/);
  await app.chooseMenuAction("Book again");
  await expect(app.getButton(/^Date:.*Apr 7/)).toBeVisible();

  await app.reload();
  await app.setTime("2027-04-07T09:00");
  await app.tap(/^1 client is due again/);
  await app.tap(`Text: ${TEST_CLIENT.name}`);
  await expect(app.getText(/Asked Apr 7/)).toBeVisible();
  await app.tap(`Later: ${TEST_CLIENT.name}`);
  await app.tap("In 1 week");
  await expect(app.getText("No one is due")).toBeVisible();

  await app.setTime("2027-04-14T09:00");
  await app.tap(`Book: ${TEST_CLIENT.name}`);
  await app.tap("Save job");
  await app.tap("Back");
  await expect(app.getText("No one is due")).toBeVisible();
});

test("a paid invoice offers a review request once the profile has a link", async ({ app }) => {
  const invoiceId = await createIssuedAppInvoice(app, { clientId });
  const { totalCents: amountCents } = await app.callApi("invoiceApi.getInvoice", invoiceId);
  const payment = { amountCents, method: "cash", paidDate: TEST_DATE };
  await app.callApi("paymentApi.recordPayment", invoiceId, payment);
  await app.navigate("InvoiceDetail", { invoiceId });
  await expect(app.getByRole("heading", "INV-0001")).toBeVisible();
  await expect(app.getButton(/^Ask for a review/)).toBeHidden();

  await app.callApi("profileApi.updateProfile", { reviewLink: "https://example.com/review" });
  await app.tap(/^Ask for a review/);
  await app.tap(/^Text message/);
  await expect(app.getText("Last asked: Today, Jan 7")).toBeVisible();
});
