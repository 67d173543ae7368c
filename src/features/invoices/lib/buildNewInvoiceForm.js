import { buildJobLine } from "./jobLines.js";

/**
 * The form of a new invoice, for `job` (a result of getJobBilling) if there is one. A job that is
 * already billed gets an invoice for extras. A job with no price gives `firstLineDescription`.
 */
const buildNewInvoiceForm = ({ clientId, job, defaultTaxPct }) => {
  const isExtras = Boolean(job?.invoiceId);
  const jobLine = job && !isExtras ? buildJobLine(job) : null;
  const hasPricedLine = jobLine?.unitPriceCents > 0;
  return {
    firstLineDescription: hasPricedLine ? undefined : jobLine?.description,
    defaultValues: {
      clientId: job?.clientId ?? clientId ?? null,
      jobId: job?.id ?? null,
      isExtras,
      lines: hasPricedLine ? [jobLine] : [],
      discountType: "pct",
      discountValue: 0,
      taxPct: job?.invoiceTaxPct ?? defaultTaxPct,
      tipCents: 0,
      dueDate: null,
      notes: "",
    },
  };
};

export default buildNewInvoiceForm;
