import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import scheduleApi from "../api/scheduleApi.js";

const useJobSuggestions = (clientId) =>
  useDatabaseQuery(
    ["jobSuggestions", clientId],
    (services) => scheduleApi.getSuggestions(services, clientId),
    { keepsPreviousData: true },
  );

export default useJobSuggestions;
