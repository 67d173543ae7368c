import { getYearRange } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { createYearRatesSchema } from "../lib/yearRatesSchema.js";
import { RATE_PERIODS_SQL } from "./tripValueSql.js";

const replaceYearRates = async (transaction, year, rows) => {
  const dateRange = getYearRange(year);
  await transaction.run("DELETE FROM mileageRates WHERE effectiveDate BETWEEN ? AND ?", dateRange);
  await transaction.insertRows("mileageRates", rows);
};

/** Resolves to `[{ effectiveDate, lastDate, ratePerMile, isPrefilled }]`, oldest first. */
export const readRates = (executor) =>
  executor.getAll(`SELECT * FROM ${RATE_PERIODS_SQL} ORDER BY effectiveDate`);

const mileageRateApi = {
  listRates: ({ database }) => readRates(database),

  /** `input` is `{ year, ratePerMile, hasChange?, changeDate?, changedRatePerMile? }`. */
  setYearRates: ({ database }, input) =>
    database.runTransaction(async (transaction) => {
      const schema = createYearRatesSchema(await readProfile(transaction));
      const values = parseInput(schema, input);
      const rows = [{ effectiveDate: `${values.year}-01-01`, ratePerMile: values.ratePerMile }];
      if (values.hasChange) {
        rows.push({ effectiveDate: values.changeDate, ratePerMile: values.changedRatePerMile });
      }
      await replaceYearRates(transaction, values.year, rows);
    }),

  /** Removes the user's rates for `year`. A prefilled IRS rate then applies again. */
  deleteYearRates: ({ database }, year) =>
    database.runTransaction((transaction) => replaceYearRates(transaction, year, [])),
};

export default mileageRateApi;
