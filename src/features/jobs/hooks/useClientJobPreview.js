import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobApi from "../api/jobApi.js";

const PREVIEW_JOB_COUNT = 3;

// The latest jobs of a recurring client are weeks ahead; those around today are the useful ones.
const loadPreview = async (services, clientId, propertyId) => {
  const jobs = await jobApi.listNearestJobs(services, {
    clientId,
    propertyId,
    limit: PREVIEW_JOB_COUNT,
  });
  return {
    jobs: jobs.sort((first, second) => second.startAt - first.startAt),
    jobCount: await jobApi.countClientJobs(services, clientId, propertyId),
  };
};

const useClientJobPreview = (clientId, propertyId) =>
  useDatabaseQuery(["clientJobPreview", clientId, propertyId], (services) =>
    loadPreview(services, clientId, propertyId),
  );

export default useClientJobPreview;
