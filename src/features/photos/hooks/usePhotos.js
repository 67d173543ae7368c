import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import photoApi from "../api/photoApi.js";

/** The photos of a job or of an estimate, as a flat list. */
const usePhotos = ({ jobId, estimateId }) =>
  useDatabaseQuery(["photos", jobId, estimateId], (services) =>
    photoApi.listPhotos(services, { jobId, estimateId }),
  );

export default usePhotos;
