import { getYear, toLocalDate } from "../../../helpers/dates.js";

const exportHistoryApi = {
  /** Replaces the record of the year's last export. `figures` is an object of numbers. */
  recordExport: ({ database, clock }, year, figures) =>
    database.runTransaction((transaction) =>
      transaction.run(
        "INSERT OR REPLACE INTO taxExports (year, exportedAt, figuresJson) VALUES (?, ?, ?)",
        [year, clock.getNow(), JSON.stringify(figures)],
      ),
    ),

  /** Resolves to `{ exportedAt, figures }`, or to null for a year that was never exported. */
  getLastExport: async ({ database }, year) => {
    const row = await database.getFirst("SELECT * FROM taxExports WHERE year = ?", [year]);
    return row && { exportedAt: row.exportedAt, figures: JSON.parse(row.figuresJson) };
  },

  /** The exported years of those `dates` that are before today. Falsy entries are ignored. */
  listExportedYears: async ({ database, clock }, dates) => {
    const today = toLocalDate(clock.getNow());
    const years = dates.filter((date) => date && date < today).map(getYear);
    if (years.length === 0) return [];
    const rows = await database.getAll(
      "SELECT year FROM taxExports WHERE year IN (SELECT value FROM json_each(?)) ORDER BY year",
      [JSON.stringify(years)],
    );
    return rows.map(({ year }) => year);
  },
};

export default exportHistoryApi;
