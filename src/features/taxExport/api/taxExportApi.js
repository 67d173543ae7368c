import { getYearRange, toLocalDate } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import { readUnbilledSummary } from "../../jobBilling/api/unbilledJobQueries.js";
import { readMissingLegs } from "../../missingTrips/api/legQueries.js";
import { updateProfileRow } from "../../profile/api/profileRows.js";
import { setAsideSchema } from "../lib/setAsideSchema.js";
import { buildYearChoices, taxYearSchema } from "../lib/taxYears.js";
import { readRecordedYears, readTaxSummary } from "./taxYearQueries.js";
import writeTaxArchive from "./writeTaxArchive.js";

const taxExportApi = {
  /**
   * The totals of `year`, by default the one most likely being filed, its `missingLegs` and
   * `uninvoicedJobCount`, and the `years` to offer.
   */
  getSummary: async ({ database, clock }, year) => {
    const { years, defaultYear } = buildYearChoices(
      await readRecordedYears(database),
      clock.getNow(),
    );
    const taxYear = parseInput(taxYearSchema, year ?? defaultYear);
    const [summary, missingLegs, { jobCount }] = await Promise.all([
      readTaxSummary(database, taxYear),
      readMissingLegs(database, getYearRange(taxYear), toLocalDate(clock.getNow())),
      readUnbilledSummary(database, taxYear),
    ]);
    return { ...summary, years, missingLegs, uninvoicedJobCount: jobCount };
  },

  /** A reminder asks for the notification permission. Resolves to `{ isPermissionMissing }`. */
  updateSetAside: async ({ database, notifications }, input) => {
    const values = parseInput(setAsideSchema, input);
    const isPermissionMissing =
      values.isTaxReminderEnabled &&
      (await notifications.createChannel().then(notifications.requestPermission)) !== "granted";
    await database.runTransaction((transaction) => updateProfileRow(transaction, values));
    return { isPermissionMissing };
  },

  /**
   * Resolves to `{ uri, missingReceiptCount }`. It is free on every plan.
   * `progress` is `{ signal, onProgress }` from runWithProgress.
   */
  createArchive: (services, year, progress = {}) =>
    services.mediaStore.suspendCleanup(() =>
      writeTaxArchive(services, parseInput(taxYearSchema, year), progress),
    ),
};

export default taxExportApi;
