import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import recurrenceApi from "../api/recurrenceApi.js";

const useBlockedOccurrences = (fromDate, toDate) =>
  useDatabaseQuery(["blockedOccurrences", fromDate, toDate], (services) =>
    recurrenceApi.listBlockedOccurrences(services, fromDate, toDate),
  );

export default useBlockedOccurrences;
