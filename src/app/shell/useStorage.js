import { useEffect, useState } from "react";
import { openStorage, subscribeToUpgradeProgress } from "../../database/openStorage.js";
import { deleteTemporaryFiles } from "../../features/media/index.js";

const cleanedServices = new WeakSet();

const openStorageAfterCleanup = async (deviceServices) => {
  // Once for each JavaScript context: Android mounts the app again when it recreates the activity,
  // while a backup can still be writing its file or another app reading it.
  if (!cleanedServices.has(deviceServices)) {
    cleanedServices.add(deviceServices);
    // Temporary files go first: on a full disk, their space lets the database open.
    await deleteTemporaryFiles(deviceServices).catch(console.error);
  }
  return openStorage(deviceServices);
};

/** Opens the database. Returns the props of StorageProvider. */
const useStorage = (deviceServices) => {
  const [{ services, error }, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);
  const [upgradeFraction, setUpgradeFraction] = useState(null);

  useEffect(() => subscribeToUpgradeProgress(setUpgradeFraction), []);
  useEffect(() => {
    openStorageAfterCleanup(deviceServices).then(
      (openedServices) => setResult({ services: openedServices }),
      (openError) => setResult({ error: openError }),
    );
  }, [attemptCount, deviceServices]);

  const retryOpening = () => {
    setResult({});
    setAttemptCount(attemptCount + 1);
  };

  return { deviceServices, services, error, upgradeFraction, onRetry: retryOpening };
};

export default useStorage;
