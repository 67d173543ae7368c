import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { EmptyState, FilterChips, FloatingButton, PagedList } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { ESTIMATE_STATUS_CONFIG } from "../constants.js";
import useEstimateCounts from "../hooks/useEstimateCounts.js";
import useEstimates from "../hooks/useEstimates.js";
import EstimateCard from "./EstimateCard.js";

const ALL_FILTER = "all";

const listFilterOptions = (counts) => [
  { value: ALL_FILTER, label: "All" },
  ...Object.entries(ESTIMATE_STATUS_CONFIG).map(([value, { label }]) => ({
    value,
    label,
    count: counts[value],
  })),
];

/** Every estimate, or those of `clientId`. */
const EstimateList = ({ clientId }) => {
  const { openEstimate } = useRecordNavigation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(ALL_FILTER);
  const status = filter === ALL_FILTER ? undefined : filter;
  const { data: counts = {} } = useEstimateCounts(clientId);
  const estimatesQuery = useEstimates(clientId, status);
  const hasEstimates = Object.keys(counts).length > 0;
  const openEditor = () => navigation.navigate(ROUTES.ESTIMATE_EDITOR, { clientId });

  const emptyState = hasEstimates ? (
    <EmptyState
      icon="document-text-outline"
      title={status ? `No ${status} estimates` : "No estimates"}
      message="Your estimates are under the other filters."
      actions={[{ label: "Show all", onPress: () => setFilter(ALL_FILTER) }]}
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title="No estimates yet"
      message="Quote on the spot, get it signed on your phone, and invoice it in one tap."
      actions={[{ label: "New estimate", icon: "add", onPress: openEditor }]}
    />
  );

  return (
    <>
      <PagedList
        query={estimatesQuery}
        header={
          hasEstimates ? (
            <FilterChips
              label="Estimate status"
              options={listFilterOptions(counts)}
              value={filter}
              onChange={setFilter}
            />
          ) : null
        }
        emptyState={emptyState}
        renderItem={({ item }) => (
          <EstimateCard estimate={item} hasClientName={!clientId} onPress={openEstimate} />
        )}
      />
      {hasEstimates ? <FloatingButton label="New estimate" onPress={openEditor} /> : null}
    </>
  );
};

export default EstimateList;
