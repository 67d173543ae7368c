import { parseInput } from "../../../helpers/validation.js";
import { buildYearChoices, taxYearSchema } from "../lib/taxYears.js";
import { readRecordedYears, readTaxSummary } from "./taxYearQueries.js";
import writeTaxArchive from "./writeTaxArchive.js";

const taxExportApi = {
  /** The totals of `year`, by default the one most likely being filed, and the `years` to offer. */
  getSummary: async ({ database, clock }, year) => {
    const { years, defaultYear } = buildYearChoices(
      await readRecordedYears(database),
      clock.getNow(),
    );
    const summary = await readTaxSummary(database, parseInput(taxYearSchema, year ?? defaultYear));
    return { ...summary, years };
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
