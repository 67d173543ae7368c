import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../components/index.js";
import { formatCount } from "../../helpers/text.js";
import ROUTES from "../../routes/routeNames.js";

/** A draft takes its job off the list to invoice and is never overdue, so neither tile counts it. */
const DraftInvoicesBanner = ({ draftCount }) => {
  const navigation = useNavigation();
  if (!draftCount) return null;

  return (
    <Banner
      icon="receipt"
      message={`${formatCount(draftCount, "draft invoice")} not issued yet`}
      action={{
        label: "Review",
        "aria-label": "Review draft invoices",
        onPress: () => navigation.navigate(ROUTES.MONEY, { segment: "invoices", filter: "draft" }),
      }}
    />
  );
};

export default DraftInvoicesBanner;
