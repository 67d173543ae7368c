import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../assets/theme/index.js";
import Screen from "../layout/Screen.js";
import EmptyState from "./EmptyState.js";
import SkeletonRows from "./SkeletonRows.js";
import { INDICATOR_DELAY_MS, useHasElapsed } from "./useHasElapsed.js";

const QueryFallback = ({ query, isInline }) => {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This didn't load"
        message={query.error.userMessage ?? "Nothing was changed. Try again."}
        actions={[{ label: "Try again", onPress: query.refetch }]}
      />
    );
  }
  if (query.data === null) {
    return <EmptyState icon="trash-outline" title="Deleted" message="This no longer exists." />;
  }
  return <SkeletonRows style={isInline ? null : styles.screenMargin} />;
};

const DelayedFallback = ({ query, screenTitle, isInline }) => {
  const isLoading = !query.isError && query.data !== null;
  if (!useHasElapsed(INDICATOR_DELAY_MS) && isLoading)
    return <View role="progressbar" aria-label="Loading" />;
  const fallback = <QueryFallback query={query} isInline={isInline} />;
  return screenTitle ? <Screen title={screenTitle}>{fallback}</Screen> : fallback;
};

/**
 * Renders `children(data)` once `query` has data, and otherwise its loading, error or deleted
 * (null) state. Pass `screenTitle` when `children` renders the Screen itself, so that those states
 * have a header too. `isInline` is for a parent that already has the screen margin.
 * `isPending` extends the loading state, for other queries that `children` reads.
 */
const QueryBoundary = ({ query, isPending, children, ...props }) =>
  query.data !== undefined && query.data !== null && !isPending ? (
    children(query.data)
  ) : (
    <DelayedFallback query={query} {...props} />
  );

export default QueryBoundary;

const styles = StyleSheet.create({ screenMargin: { padding: SCREEN_MARGIN } });
