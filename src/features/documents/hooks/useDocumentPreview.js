import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import documentApi from "../api/documentApi.js";

const useDocumentPreview = (type, id) =>
  useDatabaseQuery(["documentPreview", type, id], (services) =>
    documentApi.getPreview(services, { type, id }),
  );

export default useDocumentPreview;
