import dayjs from "dayjs";
import fc from "fast-check";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  createIssuedTestInvoice,
  createTestInvoice,
  recordTestPayment,
} from "../../../../dev/testing/invoiceFixtures.js";
import { TEST_DATE } from "../../../../dev/testing/testData.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { addDays, toInstant } from "../../../helpers/dates.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import { updateProfileRow } from "../../profile/api/profileRows.js";
import reconcileReminders from "./reconcileReminders.js";
import reminderApi from "./reminderApi.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
  services.permissions.setStatus("notifications", "granted");
});

const listReconciledNotifications = async () => {
  await reconcileReminders(services);
  return services.notifications.listScheduledNotifications();
};
const listReconciledTimes = async () =>
  (await listReconciledNotifications()).map(({ fireAt }) => dayjs(fireAt).format("MM-DD H:mm"));

test("schedules 9:00 on the due date and each reminder day, across daylight saving", async () => {
  await createTestInvoice(services);
  const invoiceId = await createIssuedTestInvoice(services, { dueDate: "2027-03-10" });
  expect(await listReconciledTimes()).toEqual([
    "03-10 9:00",
    "03-13 9:00",
    "03-17 9:00",
    "03-24 9:00",
  ]);
  const [first, second] = await listReconciledNotifications();
  expect(first).toMatchObject({
    title: "Invoice INV-0001 is due today",
    body: "Maple Court Rentals owes $200.00. Tap to follow up.",
    data: { invoiceId },
  });
  expect(second.title).toBe("Invoice INV-0001 is 3 days overdue");
});

test.each([
  [8 * 60 + 30, "01-07 9:00"],
  [9 * 60, "01-10 9:00"],
])("at minute %d of the due date, the first reminder is %s", async (minuteOfDay, expectedTime) => {
  services.clock.setNow(toInstant(TEST_DATE, minuteOfDay));
  await createIssuedTestInvoice(services, { dueDate: TEST_DATE });
  expect((await listReconciledTimes())[0]).toBe(expectedTime);
});

test("with 100 open invoices, the nearest 60 reminders are scheduled at any time", async () => {
  const clientId = await createTestClient(services);
  const dueDates = fc
    .sample(fc.integer({ min: -20, max: 60 }), 100)
    .map((dayCount) => addDays(TEST_DATE, dayCount));
  for (const dueDate of dueDates) await createIssuedTestInvoice(services, { clientId, dueDate });
  const allInstants = dueDates
    .flatMap((dueDate) => [0, 3, 7, 14].map((day) => toInstant(addDays(dueDate, day), 9 * 60)))
    .sort((first, second) => first - second);

  await fc.assert(
    fc.asyncProperty(fc.nat(80), fc.nat(23), async (dayCount, hour) => {
      const now = toInstant(addDays(TEST_DATE, dayCount), hour * 60);
      services.clock.setNow(now);
      const instants = (await listReconciledNotifications()).map(({ fireAt }) => fireAt);
      expect(instants).toEqual(allInstants.filter((instant) => instant > now).slice(0, 60));
    }),
    { numRuns: 25, examples: [[0, 9]] },
  );
});

test("a payment updates the amount, and the last one removes scheduled and delivered reminders", async () => {
  const invoiceId = await createIssuedTestInvoice(services);
  await reconcileReminders(services);
  services.clock.setNow(toInstant("2027-01-22"));
  await recordTestPayment(services, invoiceId, 5000);
  expect((await listReconciledNotifications())[0].body).toContain("$150.00");
  expect(await services.notifications.listDeliveredNotifications()).toHaveLength(1);

  await recordTestPayment(services, invoiceId, 15_000);
  expect(await listReconciledNotifications()).toEqual([]);
  expect(await services.notifications.listDeliveredNotifications()).toEqual([]);
});

test.each([
  ["a write-off", (invoiceId) => invoiceApi.writeOffBalance(services, invoiceId)],
  ["voiding", (invoiceId) => invoiceApi.voidInvoice(services, invoiceId)],
  ["disabling reminders", () => reminderApi.setRemindersEnabled(services, false)],
  ["denying the permission", () => services.permissions.setStatus("notifications", "denied")],
  [
    "deleting all data",
    async () => {
      services = { ...services, database: (await createTestServices({ profile: null })).database };
    },
  ],
])("%s cancels the reminders", async (_, changeState) => {
  const invoiceId = await createIssuedTestInvoice(services);
  expect(await listReconciledNotifications()).toHaveLength(4);
  await changeState(invoiceId);
  expect(await listReconciledNotifications()).toEqual([]);
});

test("a change of time zone moves reminders to 9:00 there", async () => {
  await createIssuedTestInvoice(services);
  const expectedTimes = await listReconciledTimes();
  setTimeZone("Europe/London");
  expect(await listReconciledTimes()).toEqual(expectedTimes);
  expect((await listReconciledNotifications())[0].fireAt).toBe(Date.parse("2027-01-21T09:00Z"));
});

test("unchanged reminders are scheduled again only on a new launch", async () => {
  await createIssuedTestInvoice(services);
  await reconcileReminders(services);
  const scheduleSpy = jest.spyOn(services.notifications, "scheduleNotification");
  await reconcileReminders(services);
  expect(scheduleSpy).not.toHaveBeenCalled();
  await reconcileReminders({ ...services, notifications: { ...services.notifications } });
  expect(scheduleSpy).toHaveBeenCalledTimes(4);
});

test("with the app lock on, a reminder names neither the client nor the amount", async () => {
  await createIssuedTestInvoice(services);
  await reconcileReminders(services);
  await services.database.runTransaction((transaction) =>
    updateProfileRow(transaction, { isLockEnabled: true }),
  );
  expect(JSON.stringify(await listReconciledNotifications())).not.toMatch(/Maple|\$/);
});

test("a notification deducts the client's credit, and ends when credit covers what they owe", async () => {
  const clientId = await createTestClient(services);
  const paidId = await createIssuedTestInvoice(services, { clientId });
  await createIssuedTestInvoice(services, { clientId });
  await recordTestPayment(services, paidId, 25_000, { overpayment: "credit" });
  expect((await listReconciledNotifications())[0].body).toContain("owes $150.00");
  await recordTestPayment(services, paidId, 15_000, { overpayment: "credit" });
  expect(await listReconciledNotifications()).toEqual([]);
});
