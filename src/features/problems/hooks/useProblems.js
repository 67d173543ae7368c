import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import problemApi from "../api/problemApi.js";

const useProblems = (jobId) =>
  useDatabaseQuery(["problems", jobId], (services) => problemApi.listProblems(services, jobId));

export default useProblems;
