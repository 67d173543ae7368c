import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  EmptyState,
  FilterChips,
  FloatingButton,
  IconButton,
  OptionSheet,
  PagedList,
  Row,
  Screen,
  ScreenScrollView,
  SearchField,
} from "../../components/index.js";
import { useClientExportAction } from "../../features/clientExport/index.js";
import { useClientOverviews } from "../../features/clientLifecycle/index.js";
import { ClientCard, useClientCounts } from "../../features/clients/index.js";
import { DueRuleList, useDueRules } from "../../features/retention/index.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

const SORT_OPTIONS = [
  { value: "name", label: "Name" },
  { value: "balance", label: "Balance", subtitle: "Highest first" },
  { value: "lastJob", label: "Last visit", subtitle: "Most recent first" },
];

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

const ClientsScreen = ({ navigation, route }) => {
  const { openClient } = useRecordNavigation();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState(route.params?.filter ?? "active");
  const [sort, setSort] = useState("name");
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const renderClient = useCallback(
    ({ item }) => (
      <ClientCard client={item} prefersLastJob={sort === "lastJob"} onPress={openClient} />
    ),
    [openClient, sort],
  );
  const exportAction = useClientExportAction();
  const { data: dueRules } = useDueRules();
  const clientsQuery = useClientOverviews({ query, sort, isArchived: filter === "archived" });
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
    (filter === "due" || dueRules?.length > 0) && {
      value: "due",
      label: "Due again",
      count: dueRules?.length,
    },
    { value: "archived", label: "Archived", count: counts?.archivedCount },
  ].filter(Boolean);
  const selectFilter = (value) => {
    // The list of due clients has no search field.
    if (value === "due") setQuery("");
    setFilter(value);
  };
  const filterChips = (
    <FilterChips label="Show" options={filterOptions} value={filter} onChange={selectFilter} />
  );
  const actions = [
    { label: "Import", onPress: openImport },
    { label: "Export clients", icon: "share-outline", onPress: exportAction.run },
  ];

  if (filter === "due") {
    return (
      <Screen title="Clients" actions={actions}>
        {dueRules ? <DueRuleList rules={dueRules} header={filterChips} /> : null}
      </Screen>
    );
  }
  return (
    <Screen title="Clients" actions={actions}>
      <PagedList
        query={clientsQuery}
        header={
          <>
            {filterChips}
            <Row gap={4}>
              <View style={styles.searchField}>
                <SearchField
                  label="Search clients"
                  onChangeText={(text) => setQuery(text.trim())}
                />
              </View>
              <IconButton
                icon="swap-vertical"
                label="Sort"
                color={sort === "name" ? "text" : "primaryText"}
                onPress={() => setIsSortSheetOpen(true)}
              />
            </Row>
          </>
        }
        emptyState={counts ? <EmptyState {...describeEmptyList(query, filter, counts)} /> : null}
        renderItem={renderClient}
      />
      <FloatingButton {...addAction} />
      {isSortSheetOpen ? (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          value={sort}
          onSelect={setSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      ) : null}
    </Screen>
  );
};

export default ClientsScreen;

const styles = StyleSheet.create({ searchField: { flex: 1 } });
