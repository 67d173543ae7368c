import { useEffect } from "react";
import { useServices } from "../../../services/hooks/useServices.js";
import backupApi from "../api/backupApi.js";
import { BACKUP_TABLES } from "../constants.js";

/** Records when backed-up data last changed, for the prompt on Today. */
const useChangeTracking = () => {
  const services = useServices();
  useEffect(
    () =>
      services.database.subscribeToCommits((changedTables) => {
        if (!BACKUP_TABLES.some((table) => changedTables.has(table))) return;
        backupApi.markDataChanged(services).catch(console.error);
      }),
    [services],
  );
};

export default useChangeTracking;
