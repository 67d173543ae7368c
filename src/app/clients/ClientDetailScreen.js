import { useNavigation } from "@react-navigation/native";
import {
  AppText,
  Banner,
  Button,
  Card,
  EmptyCard,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  Section,
  showActionSheet,
} from "../../components/index.js";
import { useClientActions } from "../../features/clientLifecycle/index.js";
import {
  ClientContactCard,
  useClient,
  useClientRecordCounts,
} from "../../features/clients/index.js";
import { EstimateCards } from "../../features/estimates/index.js";
import { InvoiceCards } from "../../features/invoices/index.js";
import { ClientBalanceCard } from "../../features/jobBilling/index.js";
import { ClientJobsSection } from "../../features/jobs/index.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

const ClientDetail = ({ client }) => {
  const { openJobBilling, openStatement } = useRecordNavigation();
  const navigation = useNavigation();
  const { id: clientId, isArchived } = client;
  const { archiveAction, unarchiveAction, deleteAction } = useClientActions(client);
  const { data: counts } = useClientRecordCounts(clientId);

  const createRouteAction = (label, routeName) => ({
    label,
    onPress: () => navigation.navigate(routeName, { clientId }),
  });
  const openMenu = () =>
    showActionSheet({
      title: client.name,
      actions: [
        isArchived
          ? { label: "Unarchive client", icon: "arrow-undo", onPress: unarchiveAction.run }
          : { label: "Archive client", icon: "archive", onPress: archiveAction.run },
        { label: "Delete client", icon: "trash", isDestructive: true, onPress: deleteAction.run },
      ],
    });

  return (
    <Screen
      title="Client"
      actions={[
        { ...createRouteAction("Edit client", ROUTES.CLIENT_FORM), icon: "create-outline" },
        { label: "More actions", icon: "ellipsis-horizontal", onPress: openMenu },
      ]}
      footer={
        isArchived ? (
          <Button
            label="Unarchive"
            icon="arrow-undo"
            variant="secondary"
            onPress={unarchiveAction.run}
          />
        ) : (
          <Button icon="add" {...createRouteAction("Add job", ROUTES.JOB_FORM)} />
        )
      }
    >
      <ScreenScrollView>
        {isArchived ? (
          <Banner
            tone="warning"
            icon="archive"
            title="Archived"
            message="Hidden when you pick a client."
          />
        ) : null}
        <ClientContactCard client={client} />
        <ClientBalanceCard
          clientId={clientId}
          onBillJobs={openJobBilling}
          onOpenStatement={openStatement}
        />
        {client.notes ? (
          <Section title="Notes">
            <Card>
              <AppText selectable>{client.notes}</AppText>
            </Card>
          </Section>
        ) : null}
        <ClientJobsSection clientId={clientId} />
        <Section
          title="Invoices"
          action={isArchived ? null : createRouteAction("New invoice", ROUTES.INVOICE_EDITOR)}
        >
          <InvoiceCards clientId={clientId} />
          {counts?.invoiceCount === 0 && <EmptyCard message="No invoices yet." />}
        </Section>
        <Section
          title="Estimates"
          action={isArchived ? null : createRouteAction("New estimate", ROUTES.ESTIMATE_EDITOR)}
        >
          <EstimateCards clientId={clientId} />
          {counts?.estimateCount === 0 && <EmptyCard message="No estimates yet." />}
        </Section>
      </ScreenScrollView>
    </Screen>
  );
};

const ClientDetailScreen = ({ route }) => (
  <QueryBoundary query={useClient(route.params.clientId)} screenTitle="Client">
    {(client) => <ClientDetail client={client} />}
  </QueryBoundary>
);

export default ClientDetailScreen;
