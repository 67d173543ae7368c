import { requireJob } from "../../jobs/api/jobRows.js";

/** `values` holds validated column values. Resolves to the new id. */
export const insertTrip = async ({ crypto, clock }, transaction, values) => {
  if (values.jobId) await requireJob(transaction, values.jobId);
  const id = crypto.createId();
  await transaction.insertRow("trips", { id, ...values, createdAt: clock.getNow() });
  return id;
};
