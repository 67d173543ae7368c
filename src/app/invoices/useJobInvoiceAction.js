import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../components/index.js";
import { estimateApi } from "../../features/estimates/index.js";
import { jobBillingApi } from "../../features/invoices/index.js";
import ROUTES from "../../navigators/routeNames.js";

const resolveInvoiceId = async (services, jobId) => {
  const billing = await jobBillingApi.getJobBilling(services, jobId);
  if (billing && !billing.invoiceId) {
    const { acceptedEstimateId, voidedEstimateId } = billing;
    if (acceptedEstimateId) return estimateApi.convertEstimate(services, acceptedEstimateId);
    if (voidedEstimateId) return estimateApi.replaceVoidInvoice(services, voidedEstimateId);
  }
  return jobBillingApi.findOrCreateJobInvoice(services, jobId);
};

/**
 * Opens the job's invoice. Without one it converts the job's signed estimate, or drafts one at
 * the job's price, or opens the editor when there is no price.
 */
const useJobInvoiceAction = (job) => {
  const navigation = useNavigation();
  const action = useAction(async (services) => {
    const invoiceId = await resolveInvoiceId(services, job.id);
    if (invoiceId) navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId });
    else navigation.navigate(ROUTES.INVOICE_EDITOR, { jobId: job.id });
  });
  return { label: job.isInvoiced ? "View invoice" : "Create invoice", ...action };
};

export default useJobInvoiceAction;
