import { MS_PER_DAY } from "../../../helpers/dates.js";
import { GRACE_PERIOD_DAYS } from "../constants.js";

/** A reachable store reports a lapsed subscription as inactive, which ends the grace period. */
export const isProEntitlement = ({ plan, isActive, expiresAt }, now) => {
  if (!isActive || plan === "free") return false;
  return plan === "lifetime" || now < expiresAt + GRACE_PERIOD_DAYS * MS_PER_DAY;
};
