import { useState } from "react";
import { showToast, useAction, useCurrency } from "../../../components/index.js";
import { confirmEstimateLinks } from "../../jobBilling/index.js";
import { jobApi } from "../../jobs/index.js";
import { askForRealEnd } from "../../timeEntries/index.js";
import closeoutApi from "../api/closeoutApi.js";
import CloseoutSheet from "../components/CloseoutSheet.js";
import { planCloseout } from "../lib/planCloseout.js";

/**
 * `completeJob()` completes the job, or names its open must-do items. For a completed job it only
 * opens the sheet. Render `closeoutSheet` in the screen: it then keeps its state while the invoice
 * editor or the profile covers it.
 */
const useJobCompletion = (jobId) => {
  const { formatAmount } = useCurrency();
  const [closeout, setCloseout] = useState(null);

  const { run: completeJob } = useAction(async (services) => {
    await jobApi.completeJob(services, jobId);
    const isBillKnown = await confirmEstimateLinks(services, [jobId], formatAmount);
    const initialCloseout = await closeoutApi.getCloseout(services, jobId);
    if (initialCloseout.job.hourlyRateCents) await askForRealEnd(services, initialCloseout.job);
    if (isBillKnown && !planCloseout(initialCloseout).isEmpty) setCloseout(initialCloseout);
    else showToast("Job completed");
  });

  const closeoutSheet = closeout && (
    <CloseoutSheet initialCloseout={closeout} onClose={() => setCloseout(null)} />
  );
  return { completeJob, closeoutSheet };
};

export default useJobCompletion;
