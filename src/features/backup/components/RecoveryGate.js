import { createContext, useCallback, useEffect, useState } from "react";
import { ErrorBoundary, registerErrorHandler } from "../../../components/index.js";
import { useServices } from "../../../services/hooks/useServices.js";
import recoveryApi from "../api/recoveryApi.js";
import { getIsCorrupt } from "../api/validateRecords.js";
import RecoveryScreen from "./RecoveryScreen.js";

const CORRUPTION_ERROR = { code: "DATABASE_CORRUPT" };

/** While the user goes on with a corrupt database, the function that reopens the recovery. */
export const OpenRecoveryContext = createContext(null);

/** Shows the recovery in place of `children` once the open database turns out to be corrupt. */
export const RecoveryGate = ({ children }) => {
  const services = useServices();
  // "closed", "open" or "postponed"
  const [state, setState] = useState(getIsCorrupt(services) ? "open" : "closed");
  const openRecovery = useCallback(() => setState("open"), []);

  useEffect(() => registerErrorHandler("DATABASE_CORRUPT", openRecovery), [openRecovery]);
  useEffect(
    () =>
      services.database.corruptionStore.subscribe(({ isCorrupt }) => {
        const transitions = isCorrupt ? { closed: "open" } : { postponed: "closed" };
        setState((previousState) => transitions[previousState] ?? previousState);
      }),
    [services],
  );

  if (state === "open") {
    return (
      <RecoveryScreen
        error={CORRUPTION_ERROR}
        onClose={() => setState("closed")}
        onPostpone={() => setState("postponed")}
      />
    );
  }
  return (
    <OpenRecoveryContext value={state === "postponed" ? openRecovery : null}>
      {/* A damaged value can crash a screen without any error from SQLite. */}
      <ErrorBoundary onError={() => recoveryApi.detectCorruption(services)}>
        {children}
      </ErrorBoundary>
    </OpenRecoveryContext>
  );
};
