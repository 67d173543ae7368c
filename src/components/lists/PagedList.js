import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_GAP, FLOATING_BUTTON_CLEARANCE, SCREEN_MARGIN } from "../../assets/theme/index.js";
import QueryBoundary from "../feedback/QueryBoundary.js";

// The default keeps the first visible row in position, which hides a row inserted above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };
// Pixels of rows to mount beyond the viewport. Until the first scroll, only the gap between rows,
// so that a screen reader always has a clipped row to move to.
const INITIAL_DRAW_DISTANCE = CARD_GAP;
const SCROLLING_DRAW_DISTANCE = 250;
// The default mounts two rows at a time, and measures the list again after each pair.
const LIST_OVERRIDES = { initialDrawBatchSize: 10 };
// The header is an item with its own type, which is never recycled. For a ListHeaderComponent,
// FlashList would mount further rows of the same total height below the viewport.
const HEADER_ITEM = "listHeader";

const getItemId = (item) => item.id;

const LoadedList = ({
  query,
  header,
  emptyState,
  renderItem,
  keyExtractor = getItemId,
  getItemType,
}) => {
  const [hasScrolled, setHasScrolled] = useState(false);
  const data = useMemo(() => [HEADER_ITEM, ...query.items], [query.items]);
  const isEmpty = query.items.length === 0;

  const renderCell = ({ item, index }) => {
    if (item !== HEADER_ITEM)
      return <View style={styles.row}>{renderItem({ item, index: index - 1 })}</View>;
    return header ? <View style={styles.header}>{header}</View> : null;
  };

  return (
    <FlashList
      tabIndex={0}
      data={data}
      renderItem={renderCell}
      keyExtractor={(item) => (item === HEADER_ITEM ? item : keyExtractor(item))}
      getItemType={(item) => (item === HEADER_ITEM ? item : getItemType?.(item))}
      ListFooterComponent={isEmpty ? emptyState : null}
      ListFooterComponentStyle={styles.emptyState}
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      overrideProps={LIST_OVERRIDES}
      onScroll={() => setHasScrolled(true)}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={isEmpty ? styles.emptyContent : styles.content}
    />
  );
};

/** A virtualized list over the result of usePagedQuery. `header` scrolls with the rows. */
const PagedList = (props) => (
  <QueryBoundary query={props.query}>{() => <LoadedList {...props} />}</QueryBoundary>
);

export default PagedList;

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyContent: { flexGrow: 1, padding: SCREEN_MARGIN },
  emptyState: { flexGrow: 1 },
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  row: { paddingBottom: CARD_GAP },
});
