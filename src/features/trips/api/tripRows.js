import { requireJob } from "../../jobs/api/jobRows.js";

/** Updates `valueCents` of the trips between two dates, both included; by default of all trips. */
export const revalueTrips = (transaction, fromDate = "0000-01-01", toDate = "9999-12-31") =>
  transaction.run(
    `UPDATE trips SET valueCents = valuation.valueCents FROM tripValuations AS valuation
     WHERE valuation.date BETWEEN ? AND ?
       AND trips.rowid = tripRowid AND trips.valueCents IS NOT valuation.valueCents`,
    [fromDate, toDate],
  );

/** `values` holds validated column values. Resolves to the new id. */
export const insertTrip = async ({ crypto, clock }, transaction, values) => {
  if (values.jobId) await requireJob(transaction, values.jobId);
  const id = crypto.createId();
  await transaction.insertRow("trips", { id, ...values, createdAt: clock.getNow() });
  await revalueTrips(transaction, values.date, values.date);
  return id;
};
