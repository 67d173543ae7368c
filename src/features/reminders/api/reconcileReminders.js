import { Mutex } from "async-mutex";
import { addDays, toInstant, toLocalDate } from "../../../helpers/dates.js";
import { buildClientCreditSql, CLIENT_BALANCE_SQL } from "../../invoices/api/balanceQueries.js";
import { OPEN_INVOICE_SQL } from "../../invoices/api/invoiceQueries.js";
import { readProfile } from "../../profile/api/profileRows.js";
import listTaxNotifications from "../../taxExport/lib/listTaxNotifications.js";
import { MAX_SCHEDULED_REMINDER_COUNT, REMINDER_MINUTE_OF_DAY } from "../constants.js";
import buildReminderNotification from "../lib/buildReminderNotification.js";

// An invoice's balance, limited to what its client owes after their credit.
const DUE_CENTS_SQL = `iif(${buildClientCreditSql("invoices.clientId")} > 0,
  min(invoices.balanceCents, (SELECT ${CLIENT_BALANCE_SQL} FROM clients WHERE clients.id = invoices.clientId)),
  invoices.balanceCents)`;

const reconciliationMutex = new Mutex();
// A force stop cancels Android's alarms although they stay listed, so the first run of each launch
// schedules every reminder again.
const reconciledAdapters = new WeakSet();

const getFirstReminderDate = (now) => {
  const today = toLocalDate(now);
  return toInstant(today, REMINDER_MINUTE_OF_DAY) > now ? today : addDays(today, 1);
};

const listExpectedNotifications = async ({ clock, database, notifications }) => {
  const profile = await readProfile(database);
  if (!profile || (await notifications.getPermissionStatus()) !== "granted") return [];
  const taxNotifications = listTaxNotifications(profile, clock.getNow(), REMINDER_MINUTE_OF_DAY);
  if (!profile.isReminderEnabled) return taxNotifications;
  const reminders = await database.getAll(
    `SELECT invoices.id AS invoiceId, number, ${DUE_CENTS_SQL} AS balanceCents,
       days.value AS overdueDayCount,
       date(dueDate, days.value || ' days') AS reminderDate,
       (SELECT name FROM clients WHERE clients.id = clientId) AS clientName
     FROM json_each(?) AS days CROSS JOIN invoices INDEXED BY openInvoices
     WHERE ${OPEN_INVOICE_SQL} AND dueDate >= date(?, -days.value || ' days')
       AND ${DUE_CENTS_SQL} > 0
     ORDER BY reminderDate, balanceCents DESC, invoices.rowid
     LIMIT ${MAX_SCHEDULED_REMINDER_COUNT}`,
    [JSON.stringify([0, ...profile.reminderDays]), getFirstReminderDate(clock.getNow())],
  );
  return reminders
    .map((reminder) => buildReminderNotification(reminder, profile))
    .concat(taxNotifications);
};

const updateScheduledNotifications = async (services) => {
  const { clock, notifications } = services;
  const expectedNotifications = await listExpectedNotifications(services);
  const scheduledNotifications = await notifications.listScheduledNotifications();

  // Cancelling comes first, so the count never passes the limit of iOS.
  for (const { id } of scheduledNotifications) {
    if (!expectedNotifications.some((expected) => expected.id === id)) {
      await notifications.cancelNotification(id);
    }
  }

  const isScheduled = (expected) =>
    reconciledAdapters.has(notifications) &&
    scheduledNotifications.some((scheduled) =>
      ["id", "title", "body"].every((key) => scheduled[key] === expected[key]),
    );
  const missingNotifications = expectedNotifications.filter((expected) => !isScheduled(expected));
  if (missingNotifications.length > 0) await notifications.createChannel();
  for (const notification of missingNotifications) {
    if (notification.fireAt > clock.getNow())
      await notifications.scheduleNotification(notification);
  }
  reconciledAdapters.add(notifications);
};

const dismissClosedInvoiceNotifications = async ({ database, notifications }) => {
  const deliveredNotifications = (await notifications.listDeliveredNotifications()).filter(
    // Android also lists the app's other notifications, such as that of trip recording.
    ({ data }) => data?.invoiceId,
  );
  if (deliveredNotifications.length === 0) return;
  const openInvoices = await database.getAll(
    `SELECT invoices.id FROM json_each(?) AS ids CROSS JOIN invoices ON invoices.id = ids.value
     WHERE ${OPEN_INVOICE_SQL}`,
    [JSON.stringify(deliveredNotifications.map(({ data }) => data.invoiceId))],
  );
  for (const { id, data } of deliveredNotifications) {
    if (!openInvoices.some((invoice) => invoice.id === data.invoiceId)) {
      await notifications.dismissNotification(id);
    }
  }
};

/**
 * Makes the phone's notifications match the open invoices: the nearest reminders are scheduled,
 * and all others are removed. Without a profile, it removes all of them. It never prompts.
 */
const reconcileReminders = (services) =>
  reconciliationMutex.runExclusive(async () => {
    await updateScheduledNotifications(services);
    await dismissClosedInvoiceNotifications(services);
  });

export default reconcileReminders;
