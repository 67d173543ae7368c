import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_GAP, FLOATING_BUTTON_CLEARANCE, SCREEN_MARGIN } from "../../assets/theme/index.js";
import QueryBoundary from "../feedback/QueryBoundary.js";

// The default keeps the first visible row in position, which hides a row inserted above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };
// Pixels of rows to mount beyond the viewport. Until the first scroll, about one row is enough.
const INITIAL_DRAW_DISTANCE = 40;
const SCROLLING_DRAW_DISTANCE = 250;
// The default mounts two rows at a time, and measures the list again after each pair.
const LIST_OVERRIDES = { initialDrawBatchSize: 10 };

const getItemId = (item) => item.id;
const Separator = () => <View style={styles.separator} />;

/** A virtualized list over the result of usePagedQuery. `header` scrolls with the rows. */
const PagedList = ({ query, header, emptyState, ...props }) => {
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlashList
      data={query.items}
      keyExtractor={getItemId}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryBoundary query={query} isInline>
          {() => emptyState}
        </QueryBoundary>
      }
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      overrideProps={LIST_OVERRIDES}
      onScroll={() => setHasScrolled(true)}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={query.items.length > 0 ? styles.content : styles.emptyContent}
      {...props}
    />
  );
};

export default PagedList;

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyContent: { flexGrow: 1, padding: SCREEN_MARGIN },
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  separator: { height: CARD_GAP },
});
