import fc from "fast-check";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import parseDocumentRow from "../../src/features/pricing/api/parseDocumentRow.js";
import estimateBillingApi from "../../src/features/jobBilling/api/estimateBillingApi.js";
import jobBillingApi from "../../src/features/jobBilling/api/jobBillingApi.js";
import jobApi from "../../src/features/jobs/api/jobApi.js";
import {
  computeLineCents,
  computeTotals,
  getPricing,
} from "../../src/features/pricing/lib/computeTotals.js";
import { AppError } from "../../src/helpers/errors.js";
import { sumBy } from "../../src/helpers/numbers.js";
import createRandom from "../sampleData/createRandom.js";
import {
  BILLING_ACTIONS,
  BILLING_PROFILE,
  excludeLinkableEstimates,
  isInForce,
} from "./billingActions.js";
import { createTestClient } from "./clientFixtures.js";
import { createTestServices } from "./testServices.js";

const RUN_COUNT = 8;
const STEP_COUNT = 90;
const ACTION_WEIGHTS = {
  signEstimate: 7,
  reviseEstimate: 4,
  linkExistingJob: 3,
  quoteWithoutJob: 2,
  scheduleJob: 2,
  quoteJob: 2,
  completeJob: 2,
  invoiceJob: 2,
};

const WEIGHTED_ACTIONS = Object.entries(BILLING_ACTIONS).flatMap(([targetType, actions]) =>
  Object.entries(actions).flatMap(([name, run]) =>
    Array(ACTION_WEIGHTS[name] ?? 1).fill({ name, targetType, run }),
  ),
);

const readLiveInvoices = async ({ services, clientId }) => {
  const rows = await services.database.getAll(
    "SELECT * FROM invoices WHERE clientId = ? AND status != 'void' ORDER BY rowid",
    [clientId],
  );
  return rows.map(parseDocumentRow);
};

const listLabelledLines = (invoice, { label }) =>
  invoice.lines.filter(({ description }) => description.startsWith(label));

const countInvoicesWith = (invoices, record) =>
  invoices.filter((invoice) => listLabelledLines(invoice, record).length > 0).length;

const listLines = (invoices, label) =>
  invoices.flatMap((invoice) => listLabelledLines(invoice, { label }));

const sumBilledMinutes = (invoices, job) =>
  sumBy(listLines(invoices, `Labor\n${job.label}`), (line) => line.durationMinutes);

const sumBilledCents = (invoices, label) => sumBy(listLines(invoices, label), computeLineCents);

const sumBilledFeeCents = (invoices, job) =>
  sumBilledCents(invoices, `Cancellation fee\n${job.label}`);

const listJobs = (model) => model.jobs.filter((job) => !job.isDeleted);

const listSignedBaseCharges = (model, job) =>
  model.estimates.filter(
    (estimate) => estimate.jobId === job.id && !estimate.isChangeOrder && isInForce(estimate),
  );

const expectBilledAsSigned = async (context) => {
  const { services, clientId, model } = context;
  const invoices = await readLiveInvoices(context);
  for (const estimate of model.estimates) {
    expect(countInvoicesWith(invoices, estimate)).toBeLessThanOrEqual(isInForce(estimate) ? 1 : 0);
  }
  for (const job of listJobs(model)) {
    // The job's own price is never billed beside a signed estimate, or in place of one.
    expect(
      countInvoicesWith(invoices, job) + listSignedBaseCharges(model, job).length,
    ).toBeLessThanOrEqual(1);
    expect(sumBilledMinutes(invoices, job)).toBeLessThanOrEqual(
      job.hourlyRateCents ? job.minutes : 0,
    );
    // A fee is billed at its current amount, and never beside the job's price or estimate.
    const billedChargeCount = sumBy([job, ...listSignedBaseCharges(model, job)], (record) =>
      countInvoicesWith(invoices, record),
    );
    expect([0, billedChargeCount === 0 && job.feeCents]).toContain(
      sumBilledFeeCents(invoices, job),
    );
  }
  for (const { label, billedCents } of model.expenses) {
    expect([0, billedCents]).toContain(sumBilledCents(invoices, label));
  }
  for (const invoice of invoices) {
    const estimates = model.estimates.filter((estimate) => countInvoicesWith([invoice], estimate));
    const lines = estimates.flatMap((estimate) => listLabelledLines(invoice, estimate));
    expect(computeTotals({ lines, ...getPricing(invoice) }).totalCents).toBe(
      sumBy(estimates, ({ totalCents }) => totalCents),
    );
  }
  const { creditCents } = await invoiceApi.getClientBalance(services, clientId);
  expect(sumBy(invoices, ({ paidCents }) => paidCents) + creditCents).toBe(
    await services.database.getValue(
      "SELECT coalesce(sum(amountCents), 0) FROM payments WHERE clientId = ?",
      [clientId],
    ),
  );
  return invoices;
};

const expectEverythingBillable = async (context) => {
  const { services, model } = context;
  for (const { id, isCancelled, feeCents } of listJobs(model)) {
    if (isCancelled && !feeCents) await jobApi.restoreJob(services, id);
    await excludeLinkableEstimates(services, [id]);
    await jobBillingApi.invoiceJob(services, id);
  }
  const replacedByFees = listJobs(model).flatMap((job) =>
    job.feeCents ? listSignedBaseCharges(model, job) : [],
  );
  const estimates = model.estimates.filter(
    (estimate) => isInForce(estimate) && !replacedByFees.includes(estimate),
  );
  for (const { id, jobId } of estimates)
    if (!jobId) await estimateBillingApi.convertEstimate(services, id);

  const invoices = await expectBilledAsSigned(context);
  for (const estimate of estimates) expect(countInvoicesWith(invoices, estimate)).toBe(1);
  for (const job of listJobs(model))
    expect(sumBilledFeeCents(invoices, job)).toBe(job.feeCents ?? 0);
  const pricedJobs = listJobs(model).filter(
    (job) => !job.feeCents && listSignedBaseCharges(model, job).length === 0,
  );
  for (const job of pricedJobs) {
    expect([countInvoicesWith(invoices, job), sumBilledMinutes(invoices, job)]).toEqual(
      job.hourlyRateCents ? [0, job.minutes] : [1, 0],
    );
  }
  for (const { label, billedCents } of model.expenses.filter(({ job }) => !job.isDeleted)) {
    expect(sumBilledCents(invoices, label)).toBe(billedCents);
  }
  expect(await jobBillingApi.getUninvoicedSummary(services)).toEqual({
    jobCount: 0,
    totalCents: 0,
  });
};

test("random quoting and invoicing bills each piece of work once, as it was last signed", async () => {
  const services = await createTestServices({ profile: BILLING_PROFILE, isPro: true });
  const acceptedActionNames = new Set();

  await fc.assert(
    fc.asyncProperty(fc.noShrink(fc.noBias(fc.nat())), async (seed) => {
      const { pickItem } = createRandom(seed, 0);
      const model = { jobs: [], estimates: [], expenses: [] };
      const context = {
        services,
        clientId: await createTestClient(services, { name: `Client ${seed}` }),
        model,
        pickItem,
      };
      await BILLING_ACTIONS.none.scheduleJob(context);
      let invoices = [];
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
        const { name, targetType, run } = pickItem(WEIGHTED_ACTIONS);
        const target = pickItem(
          {
            none: [{}],
            job: listJobs(model),
            unsignedEstimate: model.estimates.filter(
              ({ isSigned, isDeleted }) => !isSigned && !isDeleted,
            ),
            signedEstimate: model.estimates.filter(
              ({ isSigned, isSuperseded }) => isSigned && !isSuperseded,
            ),
            invoice: invoices,
          }[targetType],
        );
        if (!target) continue;
        try {
          await run(context, target);
          acceptedActionNames.add(name);
        } catch (error) {
          // A client's signature must never be rejected.
          if (!(error instanceof AppError) || name === "signEstimate") throw error;
        }
        invoices = await expectBilledAsSigned(context);
      }
      await expectEverythingBillable(context);
    }),
    { numRuns: RUN_COUNT },
  );
  expect(acceptedActionNames).toEqual(new Set(WEIGHTED_ACTIONS.map(({ name }) => name)));
});
