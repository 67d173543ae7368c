import { useEffect } from "react";
import useReconciliation from "../../../database/hooks/useReconciliation.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { useServices } from "../../../services/hooks/useServices.js";
import recurrenceApi from "../api/recurrenceApi.js";
import { RECURRENCE_TASK_INTERVAL_MINUTES, RECURRENCE_TASK_NAME } from "../constants.js";

// An upgrade writes entitlement, and a restore writes recurrences.
const SOURCE_TABLES = ["entitlement", "recurrences"];

const useRecurrenceGeneration = () => {
  const services = useServices();
  const today = useToday();

  // A change of `today` restarts the reconciliation, which runs it at midnight.
  useReconciliation(recurrenceApi.generateJobs, SOURCE_TABLES, today);
  useEffect(() => {
    services.backgroundTasks
      .registerTask(RECURRENCE_TASK_NAME, RECURRENCE_TASK_INTERVAL_MINUTES)
      .catch(console.error);
  }, [services]);
};

export default useRecurrenceGeneration;
