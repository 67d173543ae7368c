import { toLocalDate } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { sumBy } from "../../../helpers/numbers.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireClient } from "../../clients/api/clientRows.js";
import contactApi from "../../contact/api/contactApi.js";
import { readClientAccount, readOpenInvoices } from "../../invoices/api/balanceQueries.js";
import { readDepositDueCents } from "../../invoices/api/invoiceJobRows.js";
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

// A reminder names its invoice and the client's other overdue ones, and deducts their credit.
// While a deposit is due, it asks only for that.
const readReminder = async (executor, invoiceId, today) => {
  const invoice = await requireInvoice(executor, invoiceId);
  const { clientId } = invoice;
  const { creditCents } = await readClientAccount(executor, clientId, today);
  const depositDueCents = await readDepositDueCents(executor, invoice, today);
  const deposit = depositDueCents > 0 && {
    balanceCents: depositDueCents,
    dueDate: today,
    isDeposit: true,
  };
  const invoices = (await readOpenInvoices(executor, clientId))
    .filter(({ id, dueDate }) => id === invoiceId || dueDate < today)
    .map((row) => (row.id === invoiceId ? { ...row, ...deposit } : row));
  const dueCents = sumBy(invoices, ({ balanceCents }) => balanceCents) - creditCents;
  if (!isInvoiceOpen(invoice) || dueCents <= 0) {
    throw new AppError(
      "NOTHING_OWED",
      `status is "${invoice.status}" and dueCents is ${dueCents}`,
      {
        userMessage: isInvoiceOpen(invoice)
          ? "This client's credit covers it. Apply the credit instead."
          : "Nothing is owed on this invoice.",
      },
    );
  }
  return { invoices, dueCents, creditCents, client: await requireClient(executor, clientId) };
};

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
    const now = clock.getNow();
    const today = toLocalDate(now);
    const reminder = await readReminder(database, invoiceId, today);
    const profile = await readProfile(database);
    const message = buildReminderMessage({ ...reminder, profile, today });
    await contactApi.openMessage(services, reminder.client, channel, message);
    await database.runTransaction((transaction) =>
      transaction.run(
        "UPDATE invoices SET lastReminderAt = ? WHERE id IN (SELECT value FROM json_each(?))",
        [now, JSON.stringify(reminder.invoices.map(({ id }) => id))],
      ),
    );
  },
};

export default reminderApi;
