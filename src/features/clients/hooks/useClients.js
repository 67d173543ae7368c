import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import clientApi from "../api/clientApi.js";

const useClients = (filter, query) =>
  usePagedQuery(["clients", filter, query], (services, page) =>
    clientApi.listClients(services, { ...page, query, isArchived: filter === "archived" }),
  );

export default useClients;
