import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import photoApi from "../api/photoApi.js";

const useJobPhotos = (jobId) =>
  useDatabaseQuery(["jobPhotos", jobId], (services) => photoApi.listJobPhotos(services, jobId));

export default useJobPhotos;
