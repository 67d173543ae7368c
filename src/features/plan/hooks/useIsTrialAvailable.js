import usePlanStatus from "./usePlanStatus.js";

/** The stores do not repeat a trial, so it is promised only to a user who never subscribed. */
const useIsTrialAvailable = () => (usePlanStatus().data?.plan ?? "free") === "free";

export default useIsTrialAvailable;
