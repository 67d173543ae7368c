import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import missingTripApi from "../api/missingTripApi.js";

const useMissingLegs = (year) =>
  useDatabaseQuery(["missingLegs", year], (services) => missingTripApi.listLegs(services, year));

export default useMissingLegs;
