import { showToast, useAction } from "../../components/index.js";
import { jobApi } from "../../features/jobs/index.js";

/** A rejection names the must-do items that are still open. */
const useCompleteJobAction = (jobId) =>
  useAction(async (services) => {
    await jobApi.completeJob(services, jobId);
    showToast("Job completed");
  });

export default useCompleteJobAction;
