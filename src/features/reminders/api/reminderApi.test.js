import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createSignedTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import {
  createIssuedTestInvoice,
  createTestInvoice,
  recordTestPayment,
} from "../../../../dev/testing/invoiceFixtures.js";
import { toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import estimateBillingApi from "../../jobBilling/api/estimateBillingApi.js";
import profileApi from "../../profile/api/profileApi.js";
import reminderApi from "./reminderApi.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test("requests the permission once, at the first issued invoice", async () => {
  // What Android reports after one denial.
  const requestSpy = jest
    .spyOn(services.notifications, "requestPermission")
    .mockResolvedValue("undetermined");
  const invoiceId = await createTestInvoice(services);
  await reminderApi.syncReminders(services);
  expect(requestSpy).not.toHaveBeenCalled();

  await invoiceApi.issueInvoice(services, invoiceId);
  await reminderApi.syncReminders(services);
  await reminderApi.syncReminders(services);
  expect(requestSpy).toHaveBeenCalledTimes(1);
});

test("does not request the permission while reminders are disabled", async () => {
  await reminderApi.setRemindersEnabled(services, false);
  await createIssuedTestInvoice(services);
  await reminderApi.syncReminders(services);
  expect(services.permissions.getStatus("notifications")).toBe("undetermined");
});

describe("reminder days", () => {
  const addDay = (day) => reminderApi.addReminderDay(services, { day });

  test("stay sorted and unique", async () => {
    for (const day of ["30", 1, 7]) await addDay(day);
    await reminderApi.removeReminderDay(services, 3);
    expect((await profileApi.getProfile(services)).reminderDays).toEqual([1, 7, 14, 30]);
  });

  test.each(["", "0", "-3", "1.5", "abc", 366])("reject %j", async (day) => {
    await expect(addDay(day)).rejects.toMatchObject({ field: "day" });
  });

  test("are limited to 10", async () => {
    for (let day = 21; day <= 27; day++) await addDay(day);
    await expect(addDay(28)).rejects.toMatchObject({
      userMessage: expect.stringContaining("limit is 10"),
    });
  });
});

describe("sendReminder", () => {
  const getLastReminderAt = async (id) =>
    (await invoiceApi.getInvoice(services, id)).lastReminderAt;

  test.each([
    ["phone", "sms:5550100142"],
    ["email", "mailto:office@maplecourt.example"],
  ])("by %s names the number, the balance and how to pay", async (channel, expectedRecipient) => {
    const paymentLink = "https://pay.example/b?x=1&y=2";
    await profileApi.updateProfile(services, {
      paymentInstructions: "Zelle & checks #1",
      paymentLink,
    });
    const invoiceId = await createIssuedTestInvoice(services, { dueDate: "2027-01-02" });
    await recordTestPayment(services, invoiceId, 5000);
    await reminderApi.sendReminder(services, invoiceId, channel);

    const url = new URL(services.linking.listOpenedUrls()[0]);
    expect(url.protocol + url.pathname).toBe(expectedRecipient);
    for (const text of ["INV-0001 was due on Jan 2", "$150.00", "Zelle & checks #1", paymentLink]) {
      expect(url.searchParams.get("body")).toContain(text);
    }
    expect(await getLastReminderAt(invoiceId)).toEqual(expect.any(Number));
  });

  test("records nothing when no app opens", async () => {
    const invoiceId = await createIssuedTestInvoice(services);
    jest.spyOn(services.linking, "openUrl").mockRejectedValue(new Error("No activity found"));
    await expect(reminderApi.sendReminder(services, invoiceId, "email")).rejects.toMatchObject({
      code: "NO_URL_HANDLER",
    });
    expect(await getLastReminderAt(invoiceId)).toBeNull();
  });

  test.each([
    ["NOTHING_OWED", createTestInvoice],
    ["MISSING_CONTACT", createIssuedTestInvoice],
  ])("fails with %s", async (code, createInvoice) => {
    const clientId = await createTestClient(services, { phone: null });
    const invoiceId = await createInvoice(services, { clientId });
    await expect(reminderApi.sendReminder(services, invoiceId, "phone")).rejects.toMatchObject({
      code,
    });
    expect(services.linking.listOpenedUrls()).toEqual([]);
  });
});

test("a reminder names every overdue invoice, and asks for nothing that credit covers", async () => {
  const openSpy = jest.spyOn(services.linking, "openUrl");
  const clientId = await createTestClient(services);
  const ids = [];
  for (const dueDate of ["2027-01-02", "2027-01-04", "2027-01-20", "2027-01-21"]) {
    ids.push(await createIssuedTestInvoice(services, { clientId, dueDate }));
  }
  await recordTestPayment(services, ids[3], 25_000, { overpayment: "credit" });
  await reminderApi.sendReminder(services, ids[1], "phone");
  expect(decodeURIComponent(openSpy.mock.calls[0][0])).toContain(
    "INV-0001: $200.00, due Jan 2\nINV-0002: $200.00, due Jan 4\nThe balance, after your $50.00 credit, is $350.00.",
  );
  expect((await invoiceApi.getInvoice(services, ids[0])).lastReminderAt).not.toBeNull();

  await recordTestPayment(services, ids[3], 35_000, { overpayment: "credit" });
  await expect(reminderApi.sendReminder(services, ids[1], "phone")).rejects.toMatchObject({
    code: "NOTHING_OWED",
  });
});

test("a reminder asks for the unpaid deposit until the rest is due", async () => {
  const estimateId = await createSignedTestEstimate(services, { depositValue: 30 });
  const invoiceId = await estimateBillingApi.convertEstimate(services, estimateId);
  const sendReminder = async () => {
    await reminderApi.sendReminder(services, invoiceId, "phone");
    return decodeURIComponent(services.linking.listOpenedUrls().at(-1));
  };

  await recordTestPayment(services, invoiceId, 2_000);
  expect(await sendReminder()).toContain(
    "the deposit on invoice INV-0001 is due today. The amount due is $100.00.",
  );
  services.clock.setNow(toTestInstant("09:00", "2027-01-22"));
  expect(await sendReminder()).toContain(
    "that invoice INV-0001 was due on Jan 21. The balance is $380.00.",
  );
});
