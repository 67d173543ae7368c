import { parseInput } from "../../../helpers/validation.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { getDistanceUnit } from "../lib/miles.js";
import { getTripSchema } from "../lib/tripSchema.js";

export const readDistanceUnit = async (executor) => getDistanceUnit(await readProfile(executor));

export const parseTripInput = async (executor, input) =>
  parseInput(getTripSchema(await readDistanceUnit(executor)), input);

/** `values` holds validated column values. Resolves to the new id. */
export const insertTrip = async ({ crypto, clock }, transaction, values) => {
  if (values.jobId) await requireJob(transaction, values.jobId);
  const id = crypto.createId();
  await transaction.insertRow("trips", { id, createdAt: clock.getNow(), ...values });
  return id;
};
