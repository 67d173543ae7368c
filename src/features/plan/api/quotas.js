import { getMonthKey, MS_PER_DAY, toLocalDate } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { FREE_QUOTAS, GRACE_PERIOD_DAYS, UPGRADE_REASONS } from "../constants.js";

/** A reachable store reports a lapsed subscription as inactive, which ends the grace period. */
const isProEntitlement = ({ plan, isActive, expiresAt }, now) => {
  if (!isActive || plan === "free") return false;
  return plan === "lifetime" || now < expiresAt + GRACE_PERIOD_DAYS * MS_PER_DAY;
};

// `executor` is the database or a transaction. Checks that guard a write must use its transaction.

const COUNTER_COLUMNS = { jobs: "jobsCreated", pdfs: "pdfsGenerated" };

const getCurrentMonthKey = ({ clock }) => getMonthKey(toLocalDate(clock.getNow()));

/** `reason` is a key of UPGRADE_REASONS. showError opens the upgrade sheet for this error. */
export const createUpgradeError = (reason, userMessage = UPGRADE_REASONS[reason]) =>
  new AppError("UPGRADE_REQUIRED", `The free plan does not allow this action (reason: ${reason})`, {
    userMessage,
    details: { reason },
  });

export const readEntitlement = (executor) =>
  executor.getFirst("SELECT plan, isActive, expiresAt, isInTrial FROM entitlement");

export const readIsPro = async ({ clock }, executor) =>
  isProEntitlement(await readEntitlement(executor), clock.getNow());

export const requirePro = async (services, executor, reason) => {
  if (!(await readIsPro(services, executor))) throw createUpgradeError(reason);
};

/** `quota` is "jobs" or "pdfs". */
export const readMonthlyUsage = async (services, executor, quota) =>
  (await executor.getValue(
    `SELECT ${COUNTER_COLUMNS[quota]} FROM usageCounters WHERE monthKey = ?`,
    [getCurrentMonthKey(services)],
  )) ?? 0;

const readRemainingCount = async (services, executor, quota, usedCount) =>
  (await readIsPro(services, executor)) ? Infinity : Math.max(0, FREE_QUOTAS[quota] - usedCount);

/** Infinity on Pro. */
export const readRemainingMonthlyQuota = async (services, executor, quota) =>
  readRemainingCount(services, executor, quota, await readMonthlyUsage(services, executor, quota));

/** Infinity on Pro. */
export const readRemainingPhotoQuota = (services, executor, photoCount) =>
  readRemainingCount(services, executor, "photos", photoCount);

/** Adds `count` to this month's usage, or throws UPGRADE_REQUIRED. */
export const consumeMonthlyQuota = async (services, transaction, quota, count = 1) => {
  if ((await readRemainingMonthlyQuota(services, transaction, quota)) < count) {
    throw createUpgradeError(quota);
  }
  const column = COUNTER_COLUMNS[quota];
  await transaction.run(
    `INSERT INTO usageCounters (monthKey, ${column}) VALUES (?, ?)
     ON CONFLICT (monthKey) DO UPDATE SET ${column} = ${column} + excluded.${column}`,
    [getCurrentMonthKey(services), count],
  );
};
