import {
  addDays,
  formatLongDate,
  getYear,
  toInstant,
  toLocalDate,
} from "../../../helpers/dates.js";
import { getTaxRegion } from "../../profile/lib/taxRegions.js";
import { listTaxPeriods } from "./taxPeriods.js";

const ADVANCE_DAY_COUNT = 7;
// iOS keeps 64 pending notifications, and invoice reminders take up to 60.
const MAX_NOTIFICATION_COUNT = 4;

// No amount is in the text: it would be outdated, and readable without passing the app lock.
const listPeriodReminders = ({ label, endDate, dueDate }) => {
  const body = `Tap to see what to set aside for ${label}.`;
  if (!dueDate) return [{ date: addDays(endDate, 1), title: "Another quarter is over", body }];
  const title = `Estimated tax is due on ${formatLongDate(dueDate)}`;
  return [
    { date: addDays(dueDate, -ADVANCE_DAY_COUNT), title, body },
    { date: dueDate, title: "Estimated tax is due today", body },
  ];
};

/** The next tax reminders after `now`, which fire at `minuteOfDay`. */
const listTaxNotifications = (profile, now, minuteOfDay) => {
  if (!profile.isTaxReminderEnabled) return [];
  const currentYear = getYear(toLocalDate(now));
  return [currentYear - 1, currentYear, currentYear + 1]
    .flatMap((taxYear) =>
      listTaxPeriods(taxYear, getTaxRegion(profile))
        .flatMap(listPeriodReminders)
        .map(({ date, ...texts }) => {
          const fireAt = toInstant(date, minuteOfDay);
          return { id: `tax_${fireAt}`, ...texts, data: { taxYear }, fireAt };
        }),
    )
    .filter(({ fireAt }) => fireAt > now)
    .slice(0, MAX_NOTIFICATION_COUNT);
};

export default listTaxNotifications;
