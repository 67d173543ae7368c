import { toLocalDate } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireClient } from "../../clients/api/clientRows.js";
import contactApi from "../../contact/api/contactApi.js";
import { requireInvoice } from "../../invoices/api/invoiceStore.js";
import { isInvoiceOpen } from "../../invoices/lib/invoiceStatus.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import { MAX_REMINDER_DAY_COUNT } from "../constants.js";
import buildReminderMessage from "../lib/buildReminderMessage.js";
import { reminderDaySchema } from "../lib/reminderDaySchema.js";
import reconcileReminders from "./reconcileReminders.js";

// After one denial, Android reports the permission as still undetermined.
const HAS_REQUESTED_PERMISSION_KEY = "hasRequestedNotificationPermission";

const updateReminderDays = ({ database }, getNextDays) =>
  database.runTransaction(async (transaction) => {
    const { reminderDays } = await readProfile(transaction);
    const days = [...new Set(getNextDays(reminderDays))].sort((first, second) => first - second);
    if (days.length > MAX_REMINDER_DAY_COUNT) {
      throw new AppError(
        "INVALID_INPUT",
        `Day count (${days.length}) exceeds ${MAX_REMINDER_DAY_COUNT}`,
        {
          userMessage: `The limit is ${MAX_REMINDER_DAY_COUNT} reminder days. Turn one off first.`,
          field: "day",
        },
      );
    }
    await updateProfileRow(transaction, { reminderDaysJson: JSON.stringify(days) });
  });

const reminderApi = {
  setRemindersEnabled: ({ database }, isEnabled) =>
    database.runTransaction((transaction) =>
      updateProfileRow(transaction, { isReminderEnabled: Boolean(isEnabled) }),
    ),

  /** `input` is `{ day }`, a count of days after the due date. */
  addReminderDay: (services, input) =>
    updateReminderDays(services, (days) => [...days, parseInput(reminderDaySchema, input).day]),

  removeReminderDay: (services, day) =>
    updateReminderDays(services, (days) => days.filter((other) => other !== day)),

  /** Resolves to the permission status. */
  requestPermission: async (services) => {
    await services.notifications.createChannel();
    await services.keyValueStore.setItem(HAS_REQUESTED_PERMISSION_KEY, true);
    const status = await services.notifications.requestPermission();
    await reconcileReminders(services);
    return status;
  },

  /** Reconciles. Once an invoice has been issued, it first asks for the permission, only once. */
  syncReminders: async (services) => {
    const isRequestDue =
      !(await services.keyValueStore.getItem(HAS_REQUESTED_PERMISSION_KEY)) &&
      (await services.database.getValue(
        `SELECT isReminderEnabled AND EXISTS (SELECT 1 FROM invoices WHERE number IS NOT NULL)
         FROM businessProfile`,
      ));
    await (isRequestDue ? reminderApi.requestPermission(services) : reconcileReminders(services));
  },

  /**
   * Opens the messages app (`channel` "phone") or the mail app ("email") with a reminder for the
   * client. The phone does not report whether it was sent: `lastReminderAt` is when it was opened.
   */
  sendReminder: async (services, invoiceId, channel) => {
    const { clock, database } = services;
    const invoice = await requireInvoice(database, invoiceId);
    if (!isInvoiceOpen(invoice)) {
      throw new AppError("NOTHING_OWED", `Invoice status (${invoice.status}) has no balance due`, {
        userMessage: "Nothing is owed on this invoice.",
      });
    }
    const client = await requireClient(database, invoice.clientId);
    if (!client[channel]) {
      throw new AppError("MISSING_CONTACT", `The client has no value for channel (${channel})`, {
        userMessage: "Add a phone number or email to this client first.",
      });
    }
    const profile = await readProfile(database);
    const now = clock.getNow();
    const message = buildReminderMessage({ invoice, client, profile, today: toLocalDate(now) });
    if (channel === "email") await contactApi.openEmail(services, client.email, message);
    else await contactApi.openTextMessage(services, client.phone, message.body);
    await database.runTransaction((transaction) =>
      transaction.updateRow("invoices", invoiceId, { lastReminderAt: now }),
    );
  },
};

export default reminderApi;
