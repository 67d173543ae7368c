import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../assets/theme/index.js";
import { EmptyState, Screen, SearchField } from "../../components/index.js";
import { SearchResults, useSearchCorpus } from "../../features/search/index.js";

const SearchScreen = () => {
  const [typedQuery, setTypedQuery] = useState("");
  const query = useDeferredValue(typedQuery.trim());
  // Starts loading before the first keystroke.
  useSearchCorpus();

  return (
    <Screen title="Search">
      <View style={styles.searchBar}>
        <SearchField
          label="Search"
          placeholder="Name, address or number"
          autoFocus
          onChangeText={setTypedQuery}
        />
      </View>
      {query ? (
        <SearchResults query={query} />
      ) : (
        <View>
          <EmptyState
            icon="search-outline"
            title="Find anything"
            message="Clients, phone numbers, jobs, addresses, and invoice or estimate numbers."
          />
        </View>
      )}
    </Screen>
  );
};

export default SearchScreen;

const styles = StyleSheet.create({ searchBar: { padding: SCREEN_MARGIN, paddingBottom: 0 } });
