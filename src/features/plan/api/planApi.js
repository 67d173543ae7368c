import { AppError } from "../../../helpers/errors.js";
import { rejectOnAbort } from "../../../helpers/promises.js";
import { readEntitlement, readIsPro, readMonthlyUsage } from "./quotas.js";

// The result of the latest purchase or restore, by services.
const requestResults = new WeakMap();

const cacheEntitlement = async (services, { plan, active, expiresAt, inTrial }) => {
  const values = [plan, active, expiresAt, inTrial];
  // An unchanged entitlement writes nothing, so it triggers no refetch.
  await services.database.runTransaction((transaction) =>
    transaction.run(
      `UPDATE entitlement SET (plan, isActive, expiresAt, isInTrial) = (?, ?, ?, ?)
       WHERE (plan, isActive, expiresAt, isInTrial) IS NOT (?, ?, ?, ?)`,
      [...values, ...values],
    ),
  );
  return readIsPro(services, services.database);
};

const throwStoreError = (cause) => {
  if (cause.code === "ERR_PURCHASE_CANCELLED") throw new AppError("ABORTED", cause.message);
  const reason =
    cause.code === "ERR_PURCHASE_REFUSED"
      ? "The store declined the purchase."
      : "The store is unavailable. Check your connection and try again.";
  throw new AppError("STORE_FAILED", `The store request failed with code ${cause.code}`, {
    userMessage: `${reason} Your plan hasn't changed.`,
    cause,
  });
};

// A store request cannot be withdrawn. `signal` only ends the wait, and a late result still applies.
const awaitStoreRequest = (services, request, signal) => {
  const applyResult = (entitlement) => {
    requestResults.set(services, entitlement);
    return cacheEntitlement(services, entitlement);
  };
  return rejectOnAbort(request.then(applyResult, throwStoreError), signal);
};

const planApi = {
  getPlanStatus: async (services) => ({
    ...(await readEntitlement(services.database)),
    isPro: await readIsPro(services, services.database),
    usage: {
      jobs: await readMonthlyUsage(services, services.database, "jobs"),
      pdfs: await readMonthlyUsage(services, services.database, "pdfs"),
    },
  }),

  /** Keeps the cached entitlement when the store does not answer. */
  refreshEntitlement: async (services) => {
    const previousResult = requestResults.get(services);
    const entitlement = await services.billing.getEntitlement().catch(() => null);
    // Closing the store's sheet resumes the app, so a refresh can overlap the purchase.
    const isOutdated = requestResults.get(services) !== previousResult;
    if (entitlement && !isOutdated) await cacheEntitlement(services, entitlement);
  },

  // Both resolve to whether the user is now on Pro.
  purchasePlan: (services, plan, { signal } = {}) =>
    awaitStoreRequest(services, services.billing.purchase(plan), signal),
  restorePurchases: (services, { signal } = {}) =>
    awaitStoreRequest(services, services.billing.restore(), signal),
};

export default planApi;
