import { useAction } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import timeEntryApi from "../api/timeEntryApi.js";
import askForRealEnd from "../components/askForRealEnd.js";

export const useTimeEntries = (jobId) =>
  useDatabaseQuery(["timeEntries", jobId], (services) => timeEntryApi.listEntries(services, jobId));

/** Today's item for a timer that was left running. */
export const useOverrunTimerItems = () => {
  const { data: job } = useDatabaseQuery(["overrunJob"], timeEntryApi.getOverrunJob);
  const askAction = useAction((services) => askForRealEnd(services, job));
  if (!job) return [];
  return [
    {
      key: "overrunTimer",
      icon: "stopwatch",
      tone: "warning",
      title: "A timer was left running",
      subtitle: `When did you stop “${job.title}”?`,
      onPress: askAction.run,
    },
  ];
};
