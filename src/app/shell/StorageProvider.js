import QueryProvider from "../../database/hooks/QueryProvider.js";
import { ServicesContext } from "../../services/hooks/useServices.js";
import StorageErrorScreen from "./StorageErrorScreen.js";
import UpgradeScreen from "./UpgradeScreen.js";

/** Provides `services` once useStorage has opened them, or shows why it could not. */
const StorageProvider = ({
  deviceServices,
  services,
  error,
  upgradeFraction,
  onRetry,
  children,
}) => {
  if (error) {
    return (
      <ServicesContext value={deviceServices}>
        <StorageErrorScreen error={error} onRetry={onRetry} />
      </ServicesContext>
    );
  }
  if (!services)
    return upgradeFraction === null ? null : <UpgradeScreen fraction={upgradeFraction} />;
  return (
    <ServicesContext value={services}>
      <QueryProvider>{children}</QueryProvider>
    </ServicesContext>
  );
};

export default StorageProvider;
