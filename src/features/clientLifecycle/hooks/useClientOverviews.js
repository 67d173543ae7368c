import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import clientOverviewApi from "../api/clientOverviewApi.js";

/** `options` is `{ query, isArchived, sort }`. */
const useClientOverviews = (options) =>
  usePagedQuery(["clientOverviews", options], (services, page) =>
    clientOverviewApi.listClients(services, { ...page, ...options }),
  );

export default useClientOverviews;
