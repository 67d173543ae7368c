import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import signOffApi from "../api/signOffApi.js";

export const useSignOffs = (jobId) =>
  useDatabaseQuery(["signOffs", jobId], (services) => signOffApi.getSignOffs(services, jobId));

export const useShownProof = (jobId, stage) =>
  useDatabaseQuery(["shownProof", jobId, stage], (services) =>
    signOffApi.getShownProof(services, jobId, stage),
  );
