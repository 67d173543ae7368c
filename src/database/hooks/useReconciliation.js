import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../../services/hooks/useServices.js";
import startReconciliation from "../startReconciliation.js";
import waitForQueries from "./waitForQueries.js";

const FIRST_SCREEN_TIMEOUT_MS = 1_000;

/**
 * Runs startReconciliation while mounted, once the first screen has its data. `reconcile` and
 * `tables` must be module-level constants. A change of `restartKey` runs it again.
 */
const useReconciliation = (reconcile, tables, restartKey) => {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    const startPromise = waitForQueries(queryClient, FIRST_SCREEN_TIMEOUT_MS).then(() =>
      startReconciliation(services, reconcile, tables),
    );
    return () => {
      startPromise.then((stopReconciliation) => stopReconciliation());
    };
  }, [queryClient, reconcile, restartKey, services, tables]);
};

export default useReconciliation;
