import { useEffect } from "react";
import { useServices } from "../../../services/hooks/useServices.js";
import backupApi from "../api/backupApi.js";
import { EXCLUDED_TABLES } from "../constants.js";

/** Records when backed-up data last changed, for the prompt on Today. */
const useChangeTracking = () => {
  const services = useServices();
  useEffect(
    () =>
      services.database.subscribeToCommits((changedTables) => {
        if ([...changedTables].every((table) => EXCLUDED_TABLES[table])) return;
        backupApi.markDataChanged(services).catch(console.error);
      }),
    [services],
  );
};

export default useChangeTracking;
