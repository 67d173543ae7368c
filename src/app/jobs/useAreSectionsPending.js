import { useJobCosts } from "../../features/expenses/index.js";
import { useJobBilling, useLinkableEstimates } from "../../features/jobBilling/index.js";
import { useJobPhotos } from "../../features/photos/index.js";
import { useProblems } from "../../features/problems/index.js";
import { useSignOffs } from "../../features/signOff/index.js";
import { useTimeEntries } from "../../features/timeEntries/index.js";

/** Starts the queries of a job's sections with the job's own, so that the screen mounts once. */
const useAreSectionsPending = (jobId) =>
  [
    useTimeEntries(jobId).isPending,
    useLinkableEstimates(jobId).isPending,
    useJobPhotos(jobId).isPending,
    useProblems(jobId).isPending,
    useSignOffs(jobId).isPending,
    useJobBilling(jobId).isPending,
    useJobCosts(jobId).isPending,
  ].includes(true);

export default useAreSectionsPending;
