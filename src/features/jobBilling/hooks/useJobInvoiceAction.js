import { useNavigation } from "@react-navigation/native";
import { showToast, useAction, useCurrency } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import jobBillingApi from "../api/jobBillingApi.js";
import confirmEstimateLinks from "../components/confirmEstimateLinks.js";
import useJobBilling from "./useJobBilling.js";

// `[routeName, params]` of the new drafts, else of the job's invoice, else of the editor.
const readInvoiceRoute = async (services, draftIds, jobId) => {
  if (draftIds.length === 1) return [ROUTES.INVOICE_DETAIL, { invoiceId: draftIds[0] }];
  const { clientId, invoiceId } = await jobBillingApi.getJobBilling(services, jobId);
  if (draftIds.length > 1) {
    showToast(`${draftIds.length} drafts, so that each signed total stays as it is`);
    return [ROUTES.INVOICE_LIST, { clientId }];
  }
  return invoiceId ? [ROUTES.INVOICE_DETAIL, { invoiceId }] : [ROUTES.INVOICE_EDITOR, { jobId }];
};

/** Drafts the job's unbilled work and opens it, or opens the editor when there is no price. */
export const useJobInvoiceAction = (job) => {
  const navigation = useNavigation();
  const { formatAmount } = useCurrency();
  const { data: billing } = useJobBilling(job.id, { isEnabled: job.isInvoiced });
  const action = useAction(async (services) => {
    if (!(await confirmEstimateLinks(services, [job.id], formatAmount))) return;
    const draftIds = await jobBillingApi.invoiceJob(services, job.id);
    navigation.navigate(...(await readInvoiceRoute(services, draftIds, job.id)));
  });
  const hasUnbilledWork = !job.isInvoiced || billing?.items.some((item) => !item.isBilled);
  return { label: hasUnbilledWork ? "Create invoice" : "View invoice", ...action };
};

/** `run(clientId, jobIds)` drafts the work of completed jobs, and opens it in place of the screen. */
export const useJobsInvoiceAction = () => {
  const navigation = useNavigation();
  const { formatAmount } = useCurrency();
  return useAction(async (services, clientId, jobIds) => {
    if (!(await confirmEstimateLinks(services, jobIds, formatAmount))) return;
    // A job that was just linked to an invoiced estimate has nothing left to bill.
    const billableJobs = await jobBillingApi.listBillableJobs(services, clientId);
    const billableIds = jobIds.filter((jobId) => billableJobs.some(({ id }) => id === jobId));
    const draftIds =
      billableIds.length > 0 ? await jobBillingApi.invoiceJobs(services, billableIds) : [];
    navigation.replace(...(await readInvoiceRoute(services, draftIds, jobIds[0])));
  });
};
