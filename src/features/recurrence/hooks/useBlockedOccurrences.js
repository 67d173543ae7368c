import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { addDays } from "../../../helpers/dates.js";
import recurrenceApi from "../api/recurrenceApi.js";
import { GENERATION_DAY_COUNT } from "../constants.js";

const useBlockedOccurrences = (today) =>
  useDatabaseQuery(["blockedOccurrences", today], (services) =>
    recurrenceApi.listBlockedOccurrences(services, today, addDays(today, GENERATION_DAY_COUNT)),
  );

export default useBlockedOccurrences;
