import { toInstant } from "../../../helpers/dates.js";
import { formatMoney } from "../../../helpers/money.js";
import { formatCount } from "../../../helpers/text.js";
import { REMINDER_MINUTE_OF_DAY } from "../constants.js";

/** The id contains the instant, so a change of time zone replaces the notification. */
const buildReminderNotification = (reminder, { currency, isLockEnabled }) => {
  const { invoiceId, number, clientName, balanceCents, reminderDate, overdueDayCount } = reminder;
  const fireAt = toInstant(reminderDate, REMINDER_MINUTE_OF_DAY);
  return {
    id: `${invoiceId}_${fireAt}`,
    title:
      overdueDayCount === 0
        ? `Invoice ${number} is due today`
        : `Invoice ${number} is ${formatCount(overdueDayCount, "day")} overdue`,
    // A notification is readable without passing the app lock.
    body: isLockEnabled
      ? "Tap to follow up."
      : `${clientName} owes ${formatMoney(balanceCents, currency)}. Tap to follow up.`,
    data: { invoiceId },
    fireAt,
  };
};

export default buildReminderNotification;
