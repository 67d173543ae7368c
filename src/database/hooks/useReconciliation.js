import { useEffect } from "react";
import { useServices } from "../../services/hooks/useServices.js";
import startReconciliation from "../startReconciliation.js";

/** Runs startReconciliation while mounted. Both arguments must be module-level constants. */
const useReconciliation = (reconcile, tables) => {
  const services = useServices();
  useEffect(() => startReconciliation(services, reconcile, tables), [reconcile, services, tables]);
};

export default useReconciliation;
