import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { DocumentCards } from "../../pricing/index.js";
import invoiceApi from "../api/invoiceApi.js";
import InvoiceCard from "./InvoiceCard.js";

const InvoiceCards = ({ clientId, jobId }) => {
  const { openInvoice } = useRecordNavigation();
  return (
    <DocumentCards
      clientId={clientId}
      jobId={jobId}
      pluralName="invoices"
      listRouteName={ROUTES.INVOICE_LIST}
      listDocuments={invoiceApi.listInvoices}
      renderCard={(invoice) => (
        <InvoiceCard
          key={invoice.id}
          invoice={invoice}
          hasClientName={false}
          onPress={openInvoice}
        />
      )}
    />
  );
};

export default InvoiceCards;
