import { isUnpricedWork } from "./billableWork.js";
import { planInvoices } from "./planInvoices.js";

/**
 * The form of a new invoice, for `job` (a result of getJobBilling) if there is one. A job that has
 * no price, and no invoice, gives `firstLine`. Any other job gets an invoice for extras,
 * because its own work is drafted from its billable work.
 */
const buildNewInvoiceForm = ({ clientId, job, pricing = job.extrasPricing }) => {
  const unpricedItem = job?.items.find((item) => isUnpricedWork(item) && !item.isBilled);
  return {
    firstLine: unpricedItem && {
      description: unpricedItem.lines[0].description,
      taxable: job.isLaborTaxable,
    },
    defaultValues: {
      clientId: job?.clientId ?? clientId ?? null,
      jobId: job?.id ?? null,
      isExtras: Boolean(job) && !unpricedItem,
      lines: [],
      ...pricing,
      tipCents: 0,
      dueDate: null,
      notes: "",
      terms: null,
      // Extras start with the work that is not billed yet.
      ...(job?.isInvoiced && planInvoices(job.items.filter((item) => !item.isBilled))[0]),
    },
  };
};

export default buildNewInvoiceForm;
