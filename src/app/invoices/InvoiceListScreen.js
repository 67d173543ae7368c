import { useCallback } from "react";
import { EmptyState, FloatingButton, PagedList, Screen } from "../../components/index.js";
import { useClient } from "../../features/clients/index.js";
import { InvoiceCard, useInvoices } from "../../features/invoices/index.js";
import { ClientBalanceCard } from "../../features/jobBilling/index.js";
import { joinDetails } from "../../helpers/text.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

/** Every invoice of one client. */
const InvoiceListScreen = ({ navigation, route }) => {
  const { openInvoice, openJobBilling, openStatement } = useRecordNavigation();
  const renderInvoice = useCallback(
    ({ item }) => <InvoiceCard invoice={item} hasClientName={false} onPress={openInvoice} />,
    [openInvoice],
  );
  const { clientId } = route.params;
  const { data: client } = useClient(clientId);
  return (
    <Screen title={joinDetails("Invoices", client?.name)}>
      <PagedList
        query={useInvoices({ clientId })}
        renderItem={renderInvoice}
        header={
          <ClientBalanceCard
            clientId={clientId}
            onBillJobs={openJobBilling}
            onOpenStatement={openStatement}
          />
        }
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
