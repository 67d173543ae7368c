import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import signOffApi from "../api/signOffApi.js";
import { SIGNABLE_STAGES } from "../constants.js";
import { describeChanges } from "../lib/signedContent.js";

export const useSignOffs = (jobId) =>
  useDatabaseQuery(["signOffs", jobId], (services) => signOffApi.getSignOffs(services, jobId));

export const useShownProof = (jobId, stage) =>
  useDatabaseQuery(["shownProof", jobId, stage], (services) =>
    signOffApi.getShownProof(services, jobId, stage),
  );

export const useDefaultSignerName = (jobId) =>
  useDatabaseQuery(["defaultSignerName", jobId], (services) =>
    signOffApi.getDefaultSignerName(services, jobId),
  );

/** `{ stage, changesText }` of a signature that `job` has outdated and can get again, or null. */
export const useOutdatedSignOff = ({ id, status }) => {
  const signOff = useSignOffs(id).data?.[SIGNABLE_STAGES[status]];
  const changesText = signOff && describeChanges(signOff);
  return changesText ? { stage: signOff.stage, changesText } : null;
};
