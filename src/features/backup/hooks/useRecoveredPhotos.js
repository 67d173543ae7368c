import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import recoveredPhotoApi from "../api/recoveredPhotoApi.js";

const useRecoveredPhotos = () =>
  useDatabaseQuery(["recoveredPhotos"], recoveredPhotoApi.listPhotos);

export default useRecoveredPhotos;
