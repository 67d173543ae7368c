import estimateApi from "../../src/features/estimates/api/estimateApi.js";
import { buildRevisionValues } from "../../src/features/estimates/lib/estimateFormValues.js";
import estimateBillingApi from "../../src/features/jobBilling/api/estimateBillingApi.js";
import { createAppClient, createTestClient } from "./clientFixtures.js";
import { buildLine } from "./invoiceFixtures.js";
import { TEST_SIGNATURE } from "./signatureFixtures.js";

const buildEstimateInput = (overrides) => ({ lines: [buildLine(40_000)], ...overrides });

/** Resolves to the id of a $400 draft. Without `overrides.clientId` it creates a client too. */
export const createTestEstimate = async (services, overrides = {}) => {
  const clientId = overrides.clientId ?? (await createTestClient(services));
  return estimateApi.createEstimate(services, buildEstimateInput({ ...overrides, clientId }));
};

export const signTestEstimate = (services, estimateId, selectedIndexes) =>
  estimateBillingApi.signEstimate(services, estimateId, { ...TEST_SIGNATURE, selectedIndexes });

/** Resolves to the id of an unsigned revision, as its editor saves it. */
export const createTestRevision = async (services, revisedEstimateId, overrides) => {
  const values = buildRevisionValues(await estimateApi.getEstimate(services, revisedEstimateId));
  return estimateApi.createEstimate(services, { ...values, ...overrides, revisedEstimateId });
};

export const createSignedTestEstimate = async (services, overrides) => {
  const estimateId = await createTestEstimate(services, overrides);
  await signTestEstimate(services, estimateId);
  return estimateId;
};

/** createTestEstimate through the AppDriver of an end-to-end test. */
export const createAppEstimate = async (app, overrides = {}) => {
  const clientId = overrides.clientId ?? (await createAppClient(app));
  return app.callApi("estimateApi.createEstimate", buildEstimateInput({ ...overrides, clientId }));
};

export const createSignedAppEstimate = async (app, overrides) => {
  const estimateId = await createAppEstimate(app, overrides);
  await app.callApi("estimateBillingApi.signEstimate", estimateId, TEST_SIGNATURE);
  return estimateId;
};
