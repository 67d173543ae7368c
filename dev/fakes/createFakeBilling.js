import { TRIAL_DAYS } from "../../src/features/plan/constants.js";
import { MS_PER_DAY } from "../../src/helpers/dates.js";

export const STORE_MODES = ["available", "slow", "unreachable", "refusing", "cancelling"];

const SLOW_RESPONSE_MS = 30_000;
const TERM_DAYS = { monthly: 30, yearly: TRIAL_DAYS };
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

  const setPlan = (plan) => {
    const expiresAt = TERM_DAYS[plan] ? clock.getNow() + TERM_DAYS[plan] * MS_PER_DAY : null;
    deviceState.updateState({ storePurchase: { plan, expiresAt } });
  };
  const getEntitlement = async () => {
    if (getMode() === "unreachable") throw createStoreError("ERR_STORE_UNAVAILABLE");
    const { plan, expiresAt } = getPurchase();
    const active = plan === "lifetime" || clock.getNow() < expiresAt;
    return { plan, active, expiresAt, inTrial: active && plan === "yearly" };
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
    getEntitlement,
    purchase,
    restore,
    getMode,
    setMode: (storeMode) => deviceState.updateState({ storeMode }),
    getPlan: () => getPurchase().plan,
    setPlan,
  };
};

export default createFakeBilling;
