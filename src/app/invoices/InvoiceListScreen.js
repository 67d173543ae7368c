import { EmptyState, FloatingButton, PagedList, Screen } from "../../components/index.js";
import { useClient } from "../../features/clients/index.js";
import { InvoiceCard, useInvoices } from "../../features/invoices/index.js";
import { ClientBalanceCard } from "../../features/jobBilling/index.js";
import { joinDetails } from "../../helpers/text.js";
import ROUTES from "../../navigators/routeNames.js";

const renderInvoice = ({ item }) => <InvoiceCard invoice={item} hasClientName={false} />;

/** Every invoice of one client. */
const InvoiceListScreen = ({ navigation, route }) => {
  const { clientId } = route.params;
  const { data: client } = useClient(clientId);
  return (
    <Screen title={joinDetails("Invoices", client?.name)}>
      <PagedList
        query={useInvoices({ clientId })}
        renderItem={renderInvoice}
        header={<ClientBalanceCard clientId={clientId} />}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title="No invoices yet"
            message="This client's invoices show here."
          />
        }
      />
      <FloatingButton
        label="New invoice"
        onPress={() => navigation.navigate(ROUTES.INVOICE_EDITOR, { clientId })}
      />
    </Screen>
  );
};

export default InvoiceListScreen;
