import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import expenseApi from "../../expenses/api/expenseApi.js";
import tripApi from "../../trips/api/tripApi.js";

const useJobCosts = (jobId) =>
  useDatabaseQuery(["jobCosts", jobId], (services) =>
    Promise.all([
      expenseApi.listJobExpenses(services, jobId),
      tripApi.listJobTrips(services, jobId),
    ]),
  );

export default useJobCosts;
