// Random actions over one client's jobs, estimates and invoices. Each takes `{ services, clientId,
// model, pickItem }`, and updates `model` only after the API has accepted it. The model holds what
// was agreed and knows nothing of invoices.
import estimateApi from "../../src/features/estimates/api/estimateApi.js";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import cancelledJobApi from "../../src/features/jobBilling/api/cancelledJobApi.js";
import estimateBillingApi from "../../src/features/jobBilling/api/estimateBillingApi.js";
import jobBillingApi from "../../src/features/jobBilling/api/jobBillingApi.js";
import buildNewInvoiceForm from "../../src/features/jobBilling/lib/buildNewInvoiceForm.js";
import jobApi from "../../src/features/jobs/api/jobApi.js";
import { computeTotals } from "../../src/features/pricing/lib/computeTotals.js";
import quickPaymentApi from "../../src/features/quickPayments/api/quickPaymentApi.js";
import { createTestTimeEntry, saveTestCloseout } from "./closeoutFixtures.js";
import { createTestRevision, signTestEstimate } from "./estimateFixtures.js";
import { createTestExpense } from "./expenseFixtures.js";
import { buildLine, buildPaymentInput, recordTestPayment } from "./invoiceFixtures.js";
import { createTestJob, deleteTestJob } from "./jobFixtures.js";

const DEFAULT_PRICING = {
  discountType: "pct",
  discountValue: 0,
  taxPct: 8.25,
  isTaxIncluded: false,
};
const PRICING_CHANGES = [
  {},
  {},
  {},
  { taxPct: 0 },
  { isTaxIncluded: true },
  { discountValue: 7.5 },
  { discountType: "amount", discountValue: 333 },
];

export const BILLING_PROFILE = { defaultTaxPct: DEFAULT_PRICING.taxPct };

export const isInForce = ({ isSigned, isSuperseded, isDeclined }) =>
  isSigned && !isSuperseded && !isDeclined;

// Every line of an estimate starts with its label, which identifies it without `source`.
const addEstimate = async ({ model, pickItem }, links, createEstimate) => {
  const label = `Estimate ${model.estimates.length};`;
  const lines = [undefined, "choice", "choice", "addOn"].map((optionType, index) =>
    buildLine(pickItem([10_010, 20_030, 45_678]), { description: `${label} ${index}`, optionType }),
  );
  const values = { lines, ...DEFAULT_PRICING, ...pickItem(PRICING_CHANGES), depositValue: 20 };
  const id = await createEstimate(values);
  model.estimates.push({ familyId: id, ...links, id, label, values });
};

const createQuoteAction = (buildLinks) => (context, job) => {
  const { services, clientId } = context;
  const links = buildLinks(job);
  return addEstimate(context, links, (values) =>
    estimateApi.createEstimate(services, { clientId, ...links, ...values }),
  );
};

const HOURLY_RATE_CENTS = 6_000;

const addTime = async ({ services, pickItem }, job) => {
  const minutes = pickItem([7, 25, 61]);
  await createTestTimeEntry(services, job.id, minutes, job.minutes);
  job.minutes += minutes;
};

const scheduleJob = async (context) => {
  const { services, clientId, model, pickItem } = context;
  const label = `Job ${model.jobs.length};`;
  const hourlyRateCents = pickItem([null, HOURLY_RATE_CENTS]);
  const id = await createTestJob(services, { clientId, title: label, hourlyRateCents });
  const job = { id, label, hourlyRateCents, minutes: 0 };
  // Without time, an hourly job would bill a line with no price.
  await addTime(context, job);
  model.jobs.push(job);
  return job;
};

const linkJob = async ({ services, model }, estimate, job) => {
  await estimateBillingApi.linkJob(services, estimate.id, job.id);
  const { familyId, jobId } = estimate;
  for (const other of model.estimates) {
    if (other.familyId === familyId || (jobId && other.jobId === jobId)) other.jobId = job.id;
  }
};

const signEstimate = async ({ services, model, pickItem }, estimate) => {
  const selectedIndexes = pickItem([[1], [2], [2, 3]]);
  await signTestEstimate(services, estimate.id, selectedIndexes);
  const isSameBaseCharge = (other) =>
    estimate.jobId &&
    other.jobId === estimate.jobId &&
    !estimate.isChangeOrder &&
    !other.isChangeOrder;
  const familyIds = model.estimates
    .filter(
      (other) =>
        other === estimate || (other.isSigned && !other.isSuperseded && isSameBaseCharge(other)),
    )
    .map(({ familyId }) => familyId);
  for (const other of model.estimates.filter(({ familyId }) => familyIds.includes(familyId))) {
    Object.assign(other, { familyId: estimate.id, isSuperseded: other.isSigned });
  }
  const lines = [0, ...selectedIndexes].map((index) => estimate.values.lines[index]);
  Object.assign(estimate, {
    isSigned: true,
    lines,
    ...computeTotals({ ...estimate.values, lines }),
  });
};

/** Answers "Not this job" to every question about `jobIds`. */
export const excludeLinkableEstimates = async (services, jobIds) => {
  for (const { id } of await estimateBillingApi.listLinkableEstimates(services, jobIds)) {
    await estimateBillingApi.excludeJobs(services, id, jobIds);
  }
};

const createFlagAction =
  (callApi, flags) =>
  async ({ services }, record) => {
    await callApi(services, record.id);
    Object.assign(record, flags);
  };

const editLines = async (services, id, changeLines) => {
  const { lines } = await invoiceApi.getInvoice(services, id);
  await invoiceApi.updateInvoice(services, id, { lines: changeLines(lines) });
};

/** By the kind of record that an action takes as its second argument. */
export const BILLING_ACTIONS = {
  none: {
    scheduleJob,
    quoteWithoutJob: createQuoteAction(() => ({ jobId: null, isChangeOrder: false })),
    invoiceCompletedJobs: async ({ services, clientId }) => {
      const jobIds = (await jobBillingApi.listBillableJobs(services, clientId)).map(({ id }) => id);
      await excludeLinkableEstimates(services, jobIds);
      await jobBillingApi.invoiceJobs(services, jobIds);
    },
  },
  job: {
    quoteJob: createQuoteAction((job) => ({ jobId: job.id, isChangeOrder: false })),
    quoteChangeOrder: createQuoteAction((job) => ({ jobId: job.id, isChangeOrder: true })),
    completeJob: createFlagAction(jobApi.completeJob),
    cancelJob: createFlagAction(jobApi.cancelJob, { isCancelled: true }),
    restoreJob: createFlagAction(jobApi.restoreJob, { isCancelled: false, feeCents: null }),
    addTime,
    addMaterials: async ({ services, model, pickItem }, job) => {
      const label = `Materials ${model.expenses.length};`;
      const [markupPct, billedCents] = pickItem([
        [0, 4_250],
        [15, 4_888],
      ]);
      await createTestExpense(services, { jobId: job.id, description: label, markupPct });
      model.expenses.push({ label, job, billedCents });
    },
    chargeFee: async ({ services, pickItem }, job) => {
      const feeCents = pickItem([2_500, 4_000]);
      await cancelledJobApi.chargeFee(services, job.id, { feeCents });
      Object.assign(job, { isCancelled: true, feeCents });
    },
    closeOutJob: async ({ services, pickItem }, { id }) => {
      await jobApi.completeJob(services, id);
      await excludeLinkableEstimates(services, [id]);
      await saveTestCloseout(services, id, { method: pickItem([null, "cash"]) });
    },
    recordQuickPayment: async ({ services }, { id: jobId }) => {
      await excludeLinkableEstimates(services, [jobId]);
      const [{ dueCents }] = await quickPaymentApi.listTargets(services, { jobId });
      await quickPaymentApi.recordQuickPayment(services, buildPaymentInput(dueCents, { jobId }));
    },
    invoiceJob: async ({ services }, { id }) => {
      await excludeLinkableEstimates(services, [id]);
      await jobBillingApi.invoiceJob(services, id);
    },
    invoiceExtras: async ({ services }, { id }) => {
      const { defaultValues } = buildNewInvoiceForm({
        job: await jobBillingApi.getJobBilling(services, id),
      });
      await invoiceApi.createInvoice(services, {
        ...defaultValues,
        lines: [...defaultValues.lines, buildLine(900)],
      });
    },
    deleteJob: async ({ services, model }, job) => {
      await deleteTestJob(services, job.id);
      job.isDeleted = true;
      for (const estimate of model.estimates) if (estimate.jobId === job.id) estimate.jobId = null;
    },
  },
  unsignedEstimate: {
    signEstimate,
    deleteEstimate: createFlagAction(estimateApi.deleteEstimate, { isDeleted: true }),
  },
  signedEstimate: {
    reviseEstimate: (context, { id, familyId, jobId, isChangeOrder }) =>
      addEstimate(context, { familyId, jobId, isChangeOrder }, (values) =>
        createTestRevision(context.services, id, values),
      ),
    declineEstimate: createFlagAction(estimateApi.declineEstimate, { isDeclined: true }),
    reopenEstimate: createFlagAction(estimateBillingApi.reopenEstimate, { isDeclined: false }),
    convertEstimate: createFlagAction(estimateBillingApi.convertEstimate),
    recordDeposit: ({ services }, { id }) =>
      estimateBillingApi.recordDeposit(services, id, buildPaymentInput(4000)),
    scheduleEstimate: async (context, estimate) =>
      linkJob(context, estimate, await scheduleJob(context)),
    linkExistingJob: (context, estimate) =>
      linkJob(context, estimate, context.pickItem(context.model.jobs)),
  },
  invoice: {
    issueInvoice: createFlagAction(invoiceApi.issueInvoice),
    voidInvoice: async ({ services }, { id }) => {
      await invoiceApi.issueInvoice(services, id);
      await invoiceApi.voidInvoice(services, id);
    },
    deleteDraft: createFlagAction(jobBillingApi.deleteInvoice),
    payInvoice: ({ services }, { id }) => recordTestPayment(services, id, 800),
    addLine: ({ services }, { id }) =>
      editLines(services, id, (lines) => [...lines, buildLine(700)]),
    removeFirstWork: ({ services }, { id }) =>
      editLines(services, id, (lines) => {
        const [label] = lines[0].description.split(";");
        return [
          ...lines.filter(({ description }) => !description.startsWith(`${label};`)),
          buildLine(500),
        ];
      }),
  },
};
