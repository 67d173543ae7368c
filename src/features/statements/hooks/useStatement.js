import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import statementApi from "../api/statementApi.js";

const useStatement = (clientId, period) =>
  useDatabaseQuery(
    ["statement", clientId, period],
    (services) => statementApi.getStatement(services, { clientId, period }),
    {
      keepsPreviousData: true,
    },
  );

export default useStatement;
