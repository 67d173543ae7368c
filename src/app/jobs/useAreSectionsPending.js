import { useLinkableEstimates } from "../../features/jobBilling/index.js";
import { useJobPhotos } from "../../features/photos/index.js";
import { useProblems } from "../../features/problems/index.js";
import { useSignOffs } from "../../features/signOff/index.js";
import { useTimeEntries } from "../../features/timeEntries/index.js";

/** Starts the queries of a job's upper sections with the job's own, so that they mount together. */
const useAreSectionsPending = (jobId) =>
  [
    useTimeEntries(jobId).isPending,
    useLinkableEstimates(jobId).isPending,
    useJobPhotos(jobId).isPending,
    useProblems(jobId).isPending,
    useSignOffs(jobId).isPending,
  ].includes(true);

export default useAreSectionsPending;
