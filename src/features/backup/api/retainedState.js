// What a replacement of all data keeps from this phone: the plan, the usage counts, the document
// numbers that were reached, and the lock. A mirror outside the database outlives its corruption.
import { z } from "zod";
import { readEntitlement } from "../../plan/api/quotas.js";
import { updateProfileRow } from "../../profile/api/profileRows.js";
import getRestoredNumbering from "../lib/restoredNumbering.js";
import { checkDatabase, getIsCorrupt } from "./validateRecords.js";

const MIRROR_KEY = "retainedState";
const PROFILE_SQL = `SELECT createdAt AS businessId, name AS businessName, invoicePrefix,
  nextInvoiceNo, nextEstimateNo, isLockEnabled, calendarId FROM businessProfile`;

const countSchema = z.int().min(0);

// A corrupt value that the new database rejected would block the recovery.
const stateSchema = z.looseObject({
  entitlement: z.looseObject({
    plan: z.enum(["free", "monthly", "yearly", "lifetime"]),
    expiresAt: z.int().nullable(),
  }),
  usageCounters: z.array(
    z.object({ monthKey: z.string(), jobsCreated: countSchema, pdfsGenerated: countSchema }),
  ),
  numberings: z.array(
    z.object({
      businessId: z.int(),
      businessName: z.string().optional(),
      invoicePrefix: z.string(),
      nextInvoiceNo: countSchema,
      nextEstimateNo: countSchema,
    }),
  ),
});

const readState = async (executor) => {
  const profiles = await executor.getAll(PROFILE_SQL);
  return stateSchema.parse({
    entitlement: await readEntitlement(executor),
    usageCounters: await executor.getAll("SELECT * FROM usageCounters"),
    numberings: [...profiles, ...(await executor.getAll("SELECT * FROM retainedNumberings"))],
    isLockEnabled: profiles[0]?.isLockEnabled,
    calendarId: profiles[0]?.calendarId,
  });
};

export const mirrorRetainedState = async ({ database, keyValueStore }) => {
  if (!getIsCorrupt({ database }))
    await keyValueStore.setItem(MIRROR_KEY, await readState(database));
};

/** `executor` reads the active database, and is absent when that did not open. */
export const loadRetainedState = async (services, executor) => {
  const ignoreIfCorrupt = async (error) => {
    await checkDatabase(services, executor).catch(() => {});
    if (!getIsCorrupt(services)) throw error;
  };
  const storedState = executor && (await readState(executor).catch(ignoreIfCorrupt));
  if (!getIsCorrupt(services)) return storedState;

  const states = [storedState, await services.keyValueStore.getItem(MIRROR_KEY)].filter(Boolean);
  return {
    ...states.at(-1),
    usageCounters: states.flatMap(({ usageCounters }) => usageCounters),
    numberings: states.flatMap(({ numberings }) => numberings),
    isLockEnabled: states.some(({ isLockEnabled }) => isLockEnabled),
  };
};

/** Writes `state` into a new database. `options` is as for getRestoredNumbering. */
export const applyRetainedState = async (transaction, state, options) => {
  if (state.entitlement) await transaction.updateRow("entitlement", 1, state.entitlement);
  await transaction.run(
    `INSERT INTO usageCounters (monthKey, jobsCreated, pdfsGenerated)
     SELECT value ->> 'monthKey', value ->> 'jobsCreated', value ->> 'pdfsGenerated'
     FROM json_each(?) WHERE true
     ON CONFLICT (monthKey) DO UPDATE SET
       jobsCreated = max(jobsCreated, excluded.jobsCreated),
       pdfsGenerated = max(pdfsGenerated, excluded.pdfsGenerated)`,
    [JSON.stringify(state.usageCounters)],
  );
  await transaction.run(
    `INSERT INTO retainedNumberings (businessId, invoicePrefix, nextInvoiceNo, nextEstimateNo)
     SELECT value ->> 'businessId', value ->> 'invoicePrefix',
       MAX(value ->> 'nextInvoiceNo'), MAX(value ->> 'nextEstimateNo')
     FROM json_each(?) GROUP BY 1, 2`,
    [JSON.stringify(state.numberings)],
  );
  const profile = await transaction.getFirst(PROFILE_SQL);
  if (!profile) return;
  await updateProfileRow(transaction, {
    ...getRestoredNumbering(profile, state.numberings, options),
    // Turning the lock off needs authentication, which a restore does not ask for.
    isLockEnabled: Boolean(profile.isLockEnabled || state.isLockEnabled),
  });
};
