import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import markupApi from "../api/markupApi.js";

const useMarkup = (photoId) =>
  useDatabaseQuery(["markup", photoId], (services) => markupApi.getMarkup(services, photoId));

export default useMarkup;
