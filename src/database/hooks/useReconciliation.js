import { useEffect } from "react";
import { useServices } from "../../services/hooks/useServices.js";
import startReconciliation from "../startReconciliation.js";

/**
 * Runs startReconciliation while mounted. `reconcile` and `tables` must be module-level constants.
 * A change of `restartKey` runs it again.
 */
const useReconciliation = (reconcile, tables, restartKey) => {
  const services = useServices();
  useEffect(
    () => startReconciliation(services, reconcile, tables),
    [reconcile, restartKey, services, tables],
  );
};

export default useReconciliation;
