import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";

const useDocuments = ({ pluralName, options, listDocuments }) =>
  useDatabaseQuery(["documentCards", pluralName, options], (services) =>
    listDocuments(services, options),
  );

export default useDocuments;
