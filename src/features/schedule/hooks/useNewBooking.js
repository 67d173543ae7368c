import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import clientApi from "../../clients/api/clientApi.js";
import estimateApi from "../../estimates/api/estimateApi.js";
import { buildEstimateJobValues } from "../../estimates/lib/estimateFormValues.js";
import rebookApi from "../../retention/api/rebookApi.js";
import jobApi from "../../jobs/api/jobApi.js";
import propertyApi from "../../properties/api/propertyApi.js";
import { buildPropertyValues } from "../../recurrence/lib/propertyDefaults.js";
import {
  buildCopiedBooking,
  buildNewBooking,
  DEFAULT_DURATION_MINUTES,
} from "../lib/formDefaults.js";

/** The form's initial values for the route's params, or null when their source was deleted. */
const loadNewBooking = async (
  services,
  { clientId, propertyId, startAt, copyJobId, estimateId },
) => {
  const now = services.clock.getNow();
  if (copyJobId) {
    const job = await jobApi.getJob(services, copyJobId);
    return job && buildCopiedBooking(job, now, await rebookApi.getProposedDate(services, job));
  }
  if (estimateId) {
    const estimate = await estimateApi.getEstimate(services, estimateId);
    if (!estimate) return null;
    return {
      ...buildNewBooking({ now, startAt, client: estimate.client }),
      ...buildEstimateJobValues(estimate),
    };
  }
  const property = propertyId ? await propertyApi.getProperty(services, propertyId) : null;
  const client = await clientApi.getClient(services, property?.clientId ?? clientId);
  return {
    ...buildNewBooking({ now, startAt, client, property }),
    ...(property && buildPropertyValues(property, DEFAULT_DURATION_MINUTES)),
  };
};

const useNewBooking = (params) =>
  useDatabaseQuery(["newBooking"], (services) => loadNewBooking(services, params));

export default useNewBooking;
