import { requireOptionalNativeModule } from "expo";
import { AppError } from "../helpers/errors.js";

// docs/phone-builds.md gives this module's contract. Without it, nothing grants Pro.
const callStore = async (methodName, ...args) => {
  const storeBilling = requireOptionalNativeModule("StoreBilling");
  if (!storeBilling) throw new AppError("ERR_STORE_UNAVAILABLE", "StoreBilling is not linked");
  return storeBilling[methodName](...args);
};

const billing = {
  /** Resolves to `[{ plan, displayPrice, trialDays }]`. */
  listProducts: () => callStore("listProducts"),

  // These resolve to `{ plan, active, expiresAt, inTrial }`.
  getEntitlement: () => callStore("getEntitlement"),
  purchase: (plan) => callStore("purchase", plan),
  restore: () => callStore("restore"),
};

export default billing;
