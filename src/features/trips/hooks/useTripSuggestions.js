import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import tripApi from "../api/tripApi.js";

const useTripSuggestions = (date) =>
  useDatabaseQuery(
    ["tripSuggestions", date],
    (services) => tripApi.listSuggestions(services, date),
    { keepsPreviousData: true },
  );

export default useTripSuggestions;
