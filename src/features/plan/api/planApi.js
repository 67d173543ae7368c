import { AppError } from "../../../helpers/errors.js";
import { rejectOnAbort, rejectOnTimeout } from "../../../helpers/promises.js";
import { PAID_PLANS } from "../constants.js";
import { readEntitlement, readIsPro, readMonthlyUsage } from "./quotas.js";

const PRODUCT_TIMEOUT_MS = 20_000;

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
const awaitStoreRequest = (services, request, { signal, onUpgrade } = {}) => {
  const applyResult = async (entitlement) => {
    requestResults.set(services, entitlement);
    const isPro = await cacheEntitlement(services, entitlement);
    if (isPro) onUpgrade?.();
    return isPro;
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

  /** What the store sells to this account, in display order. Empty when there is no store. */
  listProducts: async ({ billing }) => {
    const products = await rejectOnTimeout(billing.listProducts(), PRODUCT_TIMEOUT_MS).catch(
      () => [],
    );
    return Object.keys(PAID_PLANS).flatMap((plan) =>
      products.filter((product) => product.plan === plan),
    );
  },

  // Both resolve to whether the user is now on Pro. `options` is `{ signal, onUpgrade }`.
  purchasePlan: (services, plan, options) =>
    awaitStoreRequest(services, services.billing.purchase(plan), options),
  restorePurchases: (services, options) =>
    awaitStoreRequest(services, services.billing.restore(), options),
};

export default planApi;
