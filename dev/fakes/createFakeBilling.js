import { MS_PER_DAY } from "../../src/helpers/dates.js";

export const STORE_MODES = ["available", "slow", "unreachable", "refusing", "cancelling"];

/** Sample prices by the country of the store account. */
export const STOREFRONT_PRICES = {
  US: { yearly: "$79.99", monthly: "$9.99", lifetime: "$199.99" },
  GB: { yearly: "£69.99", monthly: "£8.99", lifetime: "£179.99" },
  DE: { yearly: "89,99 €", monthly: "9,99 €", lifetime: "229,99 €" },
};

const SLOW_RESPONSE_MS = 30_000;
const TRIAL_DAYS = 14;
const TERM_DAYS = { monthly: 30, yearly: 365 };
const PURCHASE_ERROR_CODES = {
  refusing: "ERR_PURCHASE_REFUSED",
  cancelling: "ERR_PURCHASE_CANCELLED",
};

const createStoreError = (code) =>
  Object.assign(new Error(`The store failed with ${code}`), { code });

/** A store whose subscriptions never renew, so moving the clock ends them. */
const createFakeBilling = ({ deviceState, clock }) => {
  const getMode = () => deviceState.getState().storeMode ?? "available";
  const getPurchase = () =>
    deviceState.getState().storePurchase ?? { plan: "free", expiresAt: null };

  const getStorefront = () => deviceState.getState().storefront ?? "US";
  const getTrialDays = (plan) =>
    plan === "yearly" && getPurchase().plan === "free" ? TRIAL_DAYS : 0;
  const assertReachable = () => {
    if (getMode() === "unreachable") throw createStoreError("ERR_STORE_UNAVAILABLE");
  };

  const setPlan = (plan) => {
    const termDays = getTrialDays(plan) || TERM_DAYS[plan];
    const expiresAt = termDays ? clock.getNow() + termDays * MS_PER_DAY : null;
    deviceState.updateState({
      storePurchase: { plan, expiresAt, isTrial: getTrialDays(plan) > 0 },
    });
  };
  const listProducts = async () => {
    assertReachable();
    return Object.entries(STOREFRONT_PRICES[getStorefront()]).map(([plan, displayPrice]) => ({
      plan,
      displayPrice,
      trialDays: getTrialDays(plan),
    }));
  };
  const getEntitlement = async () => {
    assertReachable();
    const { plan, expiresAt, isTrial } = getPurchase();
    const active = plan === "lifetime" || clock.getNow() < expiresAt;
    return { plan, active, expiresAt, inTrial: active && Boolean(isTrial) };
  };
  const restore = async () => {
    if (getMode() === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return getEntitlement();
  };
  const purchase = async (plan) => {
    await restore();
    if (PURCHASE_ERROR_CODES[getMode()]) throw createStoreError(PURCHASE_ERROR_CODES[getMode()]);
    setPlan(plan);
    return getEntitlement();
  };

  return {
    listProducts,
    getEntitlement,
    purchase,
    restore,
    getMode,
    setMode: (storeMode) => deviceState.updateState({ storeMode }),
    getStorefront,
    setStorefront: (storefront) => deviceState.updateState({ storefront }),
    getPlan: () => getPurchase().plan,
    setPlan,
  };
};

export default createFakeBilling;
