import { clientApi } from "../../features/clients/index.js";
import { buildEstimateJobValues, estimateApi } from "../../features/estimates/index.js";
import { jobApi } from "../../features/jobs/index.js";
import { buildCopiedBooking, buildNewBooking } from "../../features/schedule/index.js";

/** The form's initial values for the route's params, or null when their source was deleted. */
const loadNewBooking = async (services, { clientId, startAt, copyJobId, estimateId }) => {
  const now = services.clock.getNow();
  if (copyJobId) {
    const job = await jobApi.getJob(services, copyJobId);
    return job && buildCopiedBooking(job, now);
  }
  if (estimateId) {
    const estimate = await estimateApi.getEstimate(services, estimateId);
    if (!estimate) return null;
    return {
      ...buildNewBooking({ now, startAt, client: estimate.client }),
      ...buildEstimateJobValues(estimate),
    };
  }
  const client = clientId ? await clientApi.getClient(services, clientId) : null;
  return buildNewBooking({ now, startAt, client });
};

export default loadNewBooking;
