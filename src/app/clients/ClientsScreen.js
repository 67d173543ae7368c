import { useCallback, useState } from "react";
import {
  EmptyState,
  FilterChips,
  FloatingButton,
  PagedList,
  Screen,
  ScreenScrollView,
  SearchField,
} from "../../components/index.js";
import { ClientCard, useClientCounts, useClients } from "../../features/clients/index.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

const describeEmptyList = (query, filter, counts) => {
  if (query) {
    const isInArchive = filter === "active" && counts?.archivedCount > 0;
    const message = isInArchive
      ? "There's a match under Archived."
      : "Try part of a name, phone number, email or address.";
    return { icon: "search-outline", title: "No matches", message };
  }
  return filter === "archived"
    ? {
        icon: "archive-outline",
        title: "No archived clients",
        message: "Archive a client to hide them and keep their history.",
      }
    : {
        icon: "people-outline",
        title: "No active clients",
        message: "Add a client, or bring one back from Archived.",
      };
};

const ClientsScreen = ({ navigation }) => {
  const { openClient } = useRecordNavigation();
  const renderClient = useCallback(
    ({ item }) => <ClientCard client={item} onPress={openClient} />,
    [openClient],
  );
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState("active");
  const clientsQuery = useClients(filter, query);
  // The result names its query, because the previous one stays while the next loads.
  const { data: counts } = useClientCounts(query);

  const addAction = {
    label: "Add client",
    icon: "add",
    onPress: () => navigation.navigate(ROUTES.CLIENT_FORM),
  };
  const openImport = () => navigation.navigate(ROUTES.CLIENT_IMPORT);

  if (counts?.query === "" && counts.activeCount + counts.archivedCount === 0) {
    return (
      <Screen title="Clients">
        <ScreenScrollView>
          <EmptyState
            icon="people-outline"
            title="No clients yet"
            message="Add your first client, or bring them all over from your contacts or another app."
            actions={[
              addAction,
              { label: "Import clients", icon: "download-outline", onPress: openImport },
            ]}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const filterOptions = [
    { value: "active", label: "Active", count: counts?.activeCount },
    { value: "archived", label: "Archived", count: counts?.archivedCount },
  ];
  return (
    <Screen title="Clients" actions={[{ label: "Import", onPress: openImport }]}>
      <PagedList
        query={clientsQuery}
        header={
          <>
            <SearchField label="Search clients" onChangeText={(text) => setQuery(text.trim())} />
            <FilterChips label="Show" options={filterOptions} value={filter} onChange={setFilter} />
          </>
        }
        emptyState={counts ? <EmptyState {...describeEmptyList(query, filter, counts)} /> : null}
        renderItem={renderClient}
      />
      <FloatingButton {...addAction} />
    </Screen>
  );
};

export default ClientsScreen;
