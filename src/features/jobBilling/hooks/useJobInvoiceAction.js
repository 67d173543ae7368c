import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import jobBillingApi from "../api/jobBillingApi.js";

/** Opens the job's invoice, after drafting it if needed, or the editor when there is no price. */
const useJobInvoiceAction = (job) => {
  const navigation = useNavigation();
  const action = useAction(async (services) => {
    const invoiceId = await jobBillingApi.findOrCreateJobInvoice(services, job.id);
    if (invoiceId) navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId });
    else navigation.navigate(ROUTES.INVOICE_EDITOR, { jobId: job.id });
  });
  return { label: job.isInvoiced ? "View invoice" : "Create invoice", ...action };
};

export default useJobInvoiceAction;
