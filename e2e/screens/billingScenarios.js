import { OPTION_LINES } from "../../dev/sampleData/estimateOptions.js";
import { createAppClient } from "../../dev/testing/clientFixtures.js";
import { createAppEstimate, createSignedAppEstimate } from "../../dev/testing/estimateFixtures.js";
import { buildLine, buildPaymentInput } from "../../dev/testing/invoiceFixtures.js";
import { createAppJob } from "../../dev/testing/jobFixtures.js";
import ROUTES from "../../src/routes/routeNames.js";
import { addGeneratedPhoto } from "../support/photoFixtures.js";

const PROFILE = {
  defaultTaxPct: 8,
  defaultTerms: "Please move cars before we arrive. Old stains may lighten and not vanish.",
  paymentInstructions: "Zelle (555) 010-0100",
};

const arrangeRecords = async (app) => {
  await app.launch({ profile: PROFILE, time: "2026-12-28T09:00" });
  const clientId = await createAppClient(app, { name: "Harbor View Lofts" });
  const optionsId = await createAppEstimate(app, {
    clientId,
    lines: OPTION_LINES,
    depositValue: 25,
    validUntilDate: "2027-01-31",
  });
  await addGeneratedPhoto(app, { estimateId: optionsId, role: "extra" });
  await app.callApi("estimateApi.markEstimateSent", optionsId);
  await app.setTime("2027-01-07T09:00");

  const createDepositJob = async () => {
    const jobId = await createAppJob(app, { clientId });
    const estimateId = await createSignedAppEstimate(app, { clientId, jobId, depositValue: 50 });
    const invoiceId = await app.callApi(
      "estimateBillingApi.recordDeposit",
      estimateId,
      buildPaymentInput(10_000),
    );
    return { jobId, estimateId, invoiceId };
  };
  const depositIds = await createDepositJob();
  const revisionId = await createAppEstimate(app, {
    clientId,
    revisedEstimateId: depositIds.estimateId,
    lines: [buildLine(52_500)],
  });
  await app.callApi("jobApi.cancelJob", (await createDepositJob()).jobId);
  await app.tap(/^Leave it as it is/);

  await app.callApi("jobApi.completeJob", await createAppJob(app, { clientId }));
  const unpaidInvoiceId = await app.callApi(
    "estimateBillingApi.convertEstimate",
    await createSignedAppEstimate(app, { clientId }),
  );
  await app.callApi("invoiceApi.issueInvoice", unpaidInvoiceId);
  await app.callApi("clientApi.updateClient", clientId, {
    name: "Harbor View Lofts and Marina Homeowners Association",
  });
  return { ...depositIds, clientId, optionsId, revisionId, unpaidInvoiceId };
};

const billing = {
  arrange: arrangeRecords,
  listStates: ({
    clientId,
    jobId,
    estimateId,
    invoiceId,
    optionsId,
    revisionId,
    unpaidInvoiceId,
  }) => ({
    options: [ROUTES.ESTIMATE_DETAIL, { estimateId: optionsId }],
    "options-editor": [ROUTES.ESTIMATE_EDITOR, { estimateId: optionsId }],
    "line-sheet": [ROUTES.ESTIMATE_EDITOR, { estimateId: optionsId }, /^Wash and seal/],
    review: [
      ROUTES.ESTIMATE_SIGNATURE,
      { estimateId: optionsId },
      (app) => app.tap(/Gutters/, "checkbox"),
    ],
    pad: [ROUTES.ESTIMATE_SIGNATURE, { estimateId: optionsId }, "Continue to sign"],
    revision: [ROUTES.ESTIMATE_DETAIL, { estimateId: revisionId }],
    "revision-review": [ROUTES.ESTIMATE_SIGNATURE, { estimateId: revisionId }],
    "duplicate-dialog": [ROUTES.ESTIMATE_DETAIL, { estimateId }, "More actions", "Duplicate"],
    "change-order-editor": [ROUTES.ESTIMATE_EDITOR, { jobId }],
    job: [ROUTES.JOB_DETAIL, { jobId }],
    "deposit-invoice": [ROUTES.INVOICE_DETAIL, { invoiceId }],
    "changed-details": [ROUTES.INVOICE_EDITOR, { invoiceId: unpaidInvoiceId }],
    "link-sheet": [ROUTES.JOB_BILLING, { clientId }, "Create invoice"],
    "follow-up-sheet": [ROUTES.TODAY, {}, /^1 estimate with no answer/],
    "cancelled-job-sheet": [ROUTES.TODAY, {}, /^1 cancelled job/],
  }),
};

export default { billing };
