import { useNavigation } from "@react-navigation/native";
import {
  AppText,
  Banner,
  Button,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  Section,
  showActionSheet,
} from "../../components/index.js";
import { useClientActions, useMergeAction } from "../../features/clientLifecycle/index.js";
import {
  ClientContactButtons,
  ClientDetailsCard,
  useClient,
  useClientRecordCounts,
} from "../../features/clients/index.js";
import { ClientBalanceCard } from "../../features/jobBilling/index.js";
import { ClientJobsSection } from "../../features/jobs/index.js";
import { ClientPropertiesSection } from "../../features/properties/index.js";
import { RebookRuleRow, usePropertySchedules } from "../../features/retention/index.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";
import ClientDocumentSections from "./ClientDocumentSections.js";

// A longer name can be cut off in the header of a narrow phone.
const MAX_HEADER_NAME_LENGTH = 20;

const ClientDetail = ({ client, counts }) => {
  const { openJobBilling, openStatement } = useRecordNavigation();
  const navigation = useNavigation();
  const { id: clientId, isArchived, isWalkIn } = client;
  // The walk-in client stands for many people, so nothing is booked for it.
  const isBookable = !isArchived && !isWalkIn;
  const { archiveAction, unarchiveAction, deleteAction } = useClientActions(client);
  const mergeAction = useMergeAction(client);
  const { data: schedules } = usePropertySchedules(clientId);

  const createRouteAction = (label, routeName) => ({
    label,
    onPress: () => navigation.navigate(routeName, { clientId }),
  });
  const openMenu = () =>
    showActionSheet({
      title: client.name,
      actions: [
        { ...createRouteAction("Edit client", ROUTES.CLIENT_FORM), icon: "create" },
        !isWalkIn && {
          label: "Merge with another client",
          icon: "git-merge",
          onPress: mergeAction.run,
        },
        isBookable && {
          ...createRouteAction("Add visits", ROUTES.MULTI_DATE_JOB_FORM),
          icon: "calendar",
        },
        isBookable && {
          ...createRouteAction("Add another address or a vehicle", ROUTES.PROPERTY_FORM),
          icon: "home",
        },
        isArchived
          ? { label: "Unarchive client", icon: "arrow-undo", onPress: unarchiveAction.run }
          : { label: "Archive client", icon: "archive", onPress: archiveAction.run },
        { label: "Delete client", icon: "trash", isDestructive: true, onPress: deleteAction.run },
      ],
    });

  return (
    <Screen
      title={client.name}
      actions={[{ label: "More actions", icon: "ellipsis-horizontal", onPress: openMenu }]}
      footer={
        isArchived ? (
          <Button
            label="Unarchive"
            icon="arrow-undo"
            variant="secondary"
            onPress={unarchiveAction.run}
          />
        ) : (
          isBookable && <Button icon="add" {...createRouteAction("Add job", ROUTES.JOB_FORM)} />
        )
      }
    >
      <ScreenScrollView>
        {client.name.length > MAX_HEADER_NAME_LENGTH && (
          <AppText variant="header">{client.name}</AppText>
        )}
        {isArchived ? (
          <Banner
            tone="warning"
            icon="archive"
            title="Archived"
            message="Hidden when you pick a client."
          />
        ) : null}
        <ClientContactButtons client={client} />
        <ClientBalanceCard
          clientId={clientId}
          onBillJobs={openJobBilling}
          onOpenStatement={openStatement}
        />
        <ClientPropertiesSection clientId={clientId} schedules={schedules} />
        <Section
          title="Details"
          action={{ ...createRouteAction("Edit", ROUTES.CLIENT_FORM), "aria-label": "Edit client" }}
        >
          <ClientDetailsCard client={client}>
            {!isWalkIn && <RebookRuleRow clientId={clientId} />}
          </ClientDetailsCard>
        </Section>
        {counts.jobCount > 0 && <ClientJobsSection clientId={clientId} />}
        <ClientDocumentSections client={client} counts={counts} />
      </ScreenScrollView>
    </Screen>
  );
};

const ClientDetailScreen = ({ route }) => {
  const { clientId } = route.params;
  const { data: counts } = useClientRecordCounts(clientId);
  return (
    <QueryBoundary query={useClient(clientId)} screenTitle="Client">
      {(client) => <ClientDetail client={client} counts={counts ?? {}} />}
    </QueryBoundary>
  );
};

export default ClientDetailScreen;
