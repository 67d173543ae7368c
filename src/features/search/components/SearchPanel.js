import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../../assets/theme/index.js";
import { EmptyState, FilterChips, SearchField } from "../../../components/index.js";
import MatchGroups from "./MatchGroups.js";
import MatchList from "./MatchList.js";
import RESULT_TYPES from "./resultTypes.js";

const TYPE_OPTIONS = [
  { value: "all", label: "All" },
  ...Object.entries(RESULT_TYPES).map(([value, { label }]) => ({ value, label })),
];

const MemoizedFilterChips = memo(FilterChips);

const SearchResults = ({ query }) => {
  const [type, setType] = useState("all");
  return (
    <>
      <View style={styles.filters}>
        <MemoizedFilterChips
          label="Result type"
          options={TYPE_OPTIONS}
          value={type}
          onChange={setType}
        />
      </View>
      {type === "all" ? (
        <MatchGroups query={query} onSelectType={setType} />
      ) : (
        // The key keeps one type's previous rows from being drawn as another type's cards.
        <MatchList key={type} type={type} query={query} />
      )}
    </>
  );
};

const SearchPanel = () => {
  const [query, setQuery] = useState("");
  return (
    <>
      <View style={styles.searchBar}>
        <SearchField
          label="Search"
          placeholder="Name, address or number"
          autoFocus
          onChangeText={(text) => setQuery(text.trim())}
        />
      </View>
      {query ? (
        <SearchResults query={query} />
      ) : (
        <View>
          <EmptyState
            icon="search-outline"
            title="Find anything"
            message="Clients, phone numbers, jobs, addresses, invoice or estimate numbers, and expenses."
          />
        </View>
      )}
    </>
  );
};

export default SearchPanel;

const styles = StyleSheet.create({
  searchBar: { padding: SCREEN_MARGIN, paddingBottom: 0 },
  filters: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 4 },
});
