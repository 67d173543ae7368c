import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import clientApi from "../../clients/api/clientApi.js";
import estimateApi from "../../estimates/api/estimateApi.js";
import { buildEstimateJobValues } from "../../estimates/lib/estimateFormValues.js";
import jobApi from "../../jobs/api/jobApi.js";
import { buildCopiedBooking, buildNewBooking } from "../lib/formDefaults.js";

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

const useNewBooking = (params) =>
  useDatabaseQuery(["newBooking"], (services) => loadNewBooking(services, params));

export default useNewBooking;
