import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../components/index.js";
import { estimateApi } from "../../features/estimates/index.js";
import { jobBillingApi } from "../../features/invoices/index.js";
import ROUTES from "../../navigators/routeNames.js";

/**
 * Opens the job's invoice. Without one it converts the job's accepted estimate, or drafts one at
 * the job's price, or opens the editor when there is no price.
 */
const useJobInvoiceAction = (job) => {
  const navigation = useNavigation();
  const action = useAction(async (services) => {
    const billing = await jobBillingApi.getJobBilling(services, job.id);
    const invoiceId =
      billing?.acceptedEstimateId && !billing.invoiceId
        ? await estimateApi.convertEstimate(services, billing.acceptedEstimateId)
        : await jobBillingApi.findOrCreateJobInvoice(services, job.id);
    if (invoiceId) navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId });
    else navigation.navigate(ROUTES.INVOICE_EDITOR, { jobId: job.id });
  });
  return { label: job.isInvoiced ? "View invoice" : "Create invoice", ...action };
};

export default useJobInvoiceAction;
