import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  EmptyState,
  PagedList,
  Row,
  SearchField,
  TextButton,
  useArrayPages,
} from "../../../components/index.js";
import { formatNumber } from "../../../helpers/numbers.js";
import { parseSearchTerms } from "../../../helpers/searchText.js";
import { isImportable } from "../lib/duplicates.js";
import EntryCard from "./EntryCard.js";

const MIN_SEARCHABLE_ENTRY_COUNT = 10;

const EntryList = ({ entries, selection, header }) => {
  const [query, setQuery] = useState("");
  const visibleEntries = useMemo(() => {
    const terms = parseSearchTerms(query);
    return entries.filter(({ keys }) => terms.every((term) => keys.name.includes(term)));
  }, [entries, query]);
  const pages = useArrayPages(visibleEntries);
  const hasSelection = visibleEntries.some(selection.getIsSelected);

  return (
    <PagedList
      query={pages}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      header={
        <>
          {header}
          {entries.length >= MIN_SEARCHABLE_ENTRY_COUNT && (
            <SearchField label="Find a name" onChangeText={setQuery} />
          )}
          <Row style={styles.selectionBar}>
            <AppText variant="label" color="textMuted" style={styles.count}>
              {formatNumber(selection.selectedEntries.length)} of {formatNumber(entries.length)}{" "}
              selected
            </AppText>
            {visibleEntries.some(isImportable) && (
              <TextButton
                label={hasSelection ? "Select none" : "Select all"}
                onPress={() => selection.setIsSelected(visibleEntries, !hasSelection)}
              />
            )}
          </Row>
        </>
      }
      emptyState={
        <EmptyState
          icon="people-outline"
          title="No clients found"
          message={
            query ? "No name in this file matches." : "Check the columns and the skipped rows."
          }
        />
      }
      renderItem={({ item }) => (
        <EntryCard
          entry={item}
          isSelected={selection.getIsSelected(item)}
          onChange={selection.setIsSelected}
        />
      )}
    />
  );
};

export default EntryList;

const styles = StyleSheet.create({
  selectionBar: { minHeight: 44, marginVertical: -10 },
  count: { flex: 1 },
});
