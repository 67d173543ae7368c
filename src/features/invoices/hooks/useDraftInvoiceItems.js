import { useNavigation } from "@react-navigation/native";
import { formatCount } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import useInvoiceSummary from "./useInvoiceSummary.js";

/** A draft takes its job off the list to invoice and is never overdue, so neither tile counts it. */
const useDraftInvoiceItems = () => {
  const navigation = useNavigation();
  const draftCount = useInvoiceSummary().data?.draftCount;
  if (!draftCount) return [];
  return [
    {
      key: "draftInvoices",
      icon: "receipt",
      title: `${formatCount(draftCount, "draft invoice")} not issued yet`,
      onPress: () => navigation.navigate(ROUTES.MONEY, { segment: "invoices", filter: "draft" }),
    },
  ];
};

export default useDraftInvoiceItems;
