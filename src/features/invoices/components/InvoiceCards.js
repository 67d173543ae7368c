import { useNavigation } from "@react-navigation/native";
import { TextButton } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import ROUTES from "../../../navigators/routeNames.js";
import invoiceApi from "../api/invoiceApi.js";
import InvoiceCard from "./InvoiceCard.js";

const MAX_CLIENT_CARD_COUNT = 3;

/** Every invoice of a job, or the first few of a client. */
const InvoiceCards = ({ clientId, jobId }) => {
  const navigation = useNavigation();
  const options = jobId ? { jobId } : { clientId, limit: MAX_CLIENT_CARD_COUNT + 1 };
  const { data: invoices = [] } = useDatabaseQuery(["invoiceCards", options], (services) =>
    invoiceApi.listInvoices(services, options),
  );
  const hasMore = invoices.length === options.limit;

  return (
    <>
      {(hasMore ? invoices.slice(0, -1) : invoices).map((invoice) => (
        <InvoiceCard key={invoice.id} invoice={invoice} hasClientName={false} />
      ))}
      {hasMore ? (
        <TextButton
          label="See all invoices"
          onPress={() => navigation.navigate(ROUTES.INVOICE_LIST, { clientId })}
        />
      ) : null}
    </>
  );
};

export default InvoiceCards;
