import { createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { toTestInstant } from "../dev/testing/jobFixtures.js";
import { TEST_DATE } from "../dev/testing/testData.js";
import { expect, test } from "./support/test.js";

const listNotifications = (app) => app.callService("notifications.listScheduledNotifications");

const expectReminderDates = (app, dates) =>
  expect
    .poll(async () => (await listNotifications(app)).map(({ fireAt }) => fireAt))
    .toEqual(dates.map((date) => toTestInstant("09:00", `2027-${date}`)));

const openReminderSettings = async (app) => {
  await app.openTab("More");
  await app.tap(/^Reminders/);
};

test("acceptance 6: an invoice due yesterday is under Overdue and has a reminder scheduled", async ({
  app,
}) => {
  await app.launch();
  await createIssuedAppInvoice(app, { dueDate: "2027-01-06" });
  await app.openTab("Money");
  await app.tap("Overdue 1", "radio");
  await expectReminderDates(app, ["01-09", "01-13", "01-20"]);

  await app.tap(/INV-0001.*Overdue/);
  await app.tap("Record payment");
  await app.tap("Save payment");
  await expectReminderDates(app, []);
});

test("with notifications denied, the overdue badge appears at midnight without a restart", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launch({ time: `${TEST_DATE}T23:30` });
  await app.callService("permissions.setStatus", "notifications", "denied");
  await createIssuedAppInvoice(app, { dueDate: TEST_DATE });
  await app.tap("Money", "tab");
  await expect(app.getButton(/INV-0001.*Issued/)).toBeVisible();

  await page.clock.fastForward("30:00");
  await expect(app.getByRole("tab", "Money, 1 overdue")).toBeVisible();
  await expect(app.getButton(/INV-0001.*Overdue/)).toBeVisible();
  expect(await listNotifications(app)).toEqual([]);

  await openReminderSettings(app);
  await app.tap("Settings");
  await expect.poll(() => app.callService("linking.listOpenedUrls")).toEqual(["app-settings:"]);
  await app.callService("permissions.setStatus", "notifications", "granted");
  await app.callService("appState.setState", "active");
  await expect(app.getText("Notifications are off")).toBeHidden();
  await expectReminderDates(app, ["01-10", "01-14", "01-21"]);
});

test("tapping a reminder opens its invoice, also from a cold start", async ({ app }) => {
  await app.launch();
  await createIssuedAppInvoice(app, { dueDate: "2026-12-28" });
  await createIssuedAppInvoice(app, { dueDate: "2026-12-29" });
  await expectReminderDates(app, ["01-11", "01-12"]);
  const [first, second] = await listNotifications(app);

  await app.callService("notifications.tapNotification", first.id, { isColdStart: true });
  await app.reload();
  await expect(app.getByRole("heading", "INV-0001")).toBeVisible();
  await app.callService("notifications.tapNotification", second.id);
  await expect(app.getByRole("heading", "INV-0002")).toBeVisible();
  await app.tap("Back");
  await app.tap("Back");
  await expect(app.getByRole("tab", "Today")).toBeVisible();
});

test("the settings change the reminder days and turn reminders off", async ({ app }) => {
  await app.launch();
  await createIssuedAppInvoice(app, { dueDate: "2027-01-10" });
  await openReminderSettings(app);
  await app.tap("7 days", "checkbox");
  await app.tap("Add a day");
  await app.fill("Days after the due date", "5");
  await app.tap("Add day");
  await expect(app.getByRole("checkbox", "5 days")).toBeChecked();
  await expectReminderDates(app, ["01-10", "01-13", "01-15", "01-24"]);

  await app.tap("Unpaid invoice reminders", "switch");
  await expectReminderDates(app, []);
});

test("Send reminder opens a text with the number, the balance and how to pay", async ({ app }) => {
  await app.launch();
  await app.callApi("profileApi.updateProfile", { paymentInstructions: "Zelle to 555-0100" });
  await app.navigate("InvoiceDetail", { invoiceId: await createIssuedAppInvoice(app) });
  await app.tap("Send reminder");
  await app.tap(/^Text message/);

  await expect(app.getText("Last reminder: Today, Jan 7")).toBeVisible();
  const [url] = await app.callService("linking.listOpenedUrls");
  expect(decodeURIComponent(url)).toMatch(
    /^sms:5550100142.*INV-0001.*\$200\.00.*Zelle to 555-0100/s,
  );
});
