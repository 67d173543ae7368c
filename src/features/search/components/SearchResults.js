import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../../assets/theme/index.js";
import { FilterChips } from "../../../components/index.js";
import MatchGroups from "./MatchGroups.js";
import MatchList from "./MatchList.js";
import RESULT_TYPES from "./resultTypes.js";

const TYPE_OPTIONS = [
  { value: "all", label: "All" },
  ...Object.entries(RESULT_TYPES).map(([value, { label }]) => ({ value, label })),
];

const SearchResults = ({ query }) => {
  const [type, setType] = useState("all");
  return (
    <>
      <View style={styles.filters}>
        <FilterChips label="Result type" options={TYPE_OPTIONS} value={type} onChange={setType} />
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

export default SearchResults;

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 4 },
});
