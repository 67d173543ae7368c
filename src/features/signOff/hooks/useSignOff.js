import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import signOffApi from "../api/signOffApi.js";

const useSignOff = (jobId) =>
  useDatabaseQuery(["signOff", jobId], (services) => signOffApi.getSignOff(services, jobId));

export default useSignOff;
