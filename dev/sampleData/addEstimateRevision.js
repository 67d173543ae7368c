import estimateApi from "../../src/features/estimates/api/estimateApi.js";
import { buildRevisionValues } from "../../src/features/estimates/lib/estimateFormValues.js";
import { CHANGE_ORDER_LINES } from "./estimateOptions.js";

/** Resolves to the id of an unsigned revision with added lines. */
const addEstimateRevision = async (services, revisedEstimateId) => {
  const values = buildRevisionValues(await estimateApi.getEstimate(services, revisedEstimateId));
  const lines = [...values.lines, ...CHANGE_ORDER_LINES];
  return estimateApi.createEstimate(services, { ...values, lines, revisedEstimateId });
};

export default addEstimateRevision;
