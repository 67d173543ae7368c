import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import closeoutApi from "../api/closeoutApi.js";

const useCloseout = (jobId) =>
  useDatabaseQuery(["closeout", jobId], (services) => closeoutApi.getCloseout(services, jobId));

export default useCloseout;
