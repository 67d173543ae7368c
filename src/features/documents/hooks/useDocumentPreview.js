import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import documentApi from "../api/documentApi.js";

const useDocumentPreview = (request) =>
  useDatabaseQuery(
    ["documentPreview", request],
    (services) => documentApi.getPreview(services, request),
    { keepsPreviousData: true },
  );

export default useDocumentPreview;
