import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobApi from "../api/jobApi.js";

const useJob = (jobId) =>
  useDatabaseQuery(["job", jobId], (services) => jobApi.getJob(services, jobId), {
    isEnabled: Boolean(jobId),
  });

export default useJob;
