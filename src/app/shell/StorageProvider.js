import { useEffect, useState } from "react";
import QueryProvider from "../../database/hooks/QueryProvider.js";
import { openStorage } from "../../database/openStorage.js";
import { deleteTemporaryFiles } from "../../features/media/index.js";
import { ServicesContext } from "../../services/hooks/useServices.js";
import StorageErrorScreen from "./StorageErrorScreen.js";

/** Opens the database and provides `services`, or shows why it could not. */
const StorageProvider = ({ deviceServices, children }) => {
  const [{ services, error }, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    // Temporary files go first: on a full disk, their space lets the database open.
    deleteTemporaryFiles(deviceServices)
      .catch(console.error)
      .then(() => openStorage(deviceServices))
      .then(
        (openedServices) => setResult({ services: openedServices }),
        (openError) => setResult({ error: openError }),
      );
  }, [attemptCount, deviceServices]);

  if (error) {
    return <StorageErrorScreen error={error} onRetry={() => setAttemptCount(attemptCount + 1)} />;
  }
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryProvider>{children}</QueryProvider>
    </ServicesContext>
  );
};

export default StorageProvider;
