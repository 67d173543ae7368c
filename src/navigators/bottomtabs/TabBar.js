import { useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, RADII } from "../../assets/theme/index.js";
import { useInvoiceSummary } from "../../features/invoices/index.js";
import { ActiveTripBar } from "../../features/trips/index.js";
import ROUTES from "../../routes/routeNames.js";
import TabButton from "./TabButton.js";

const PILL_SPRING = { duration: 280, dampingRatio: 0.8 };

const TabBar = ({ state, navigation }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const overdueCount = useInvoiceSummary().data?.overdueCount;
  const [listWidth, setListWidth] = useState(0);
  const tabWidth = listWidth / state.routes.length;
  const pillOffset = state.index * tabWidth;
  const pillAnimation = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(pillOffset, PILL_SPRING) }],
  }));

  return (
    <>
      <ActiveTripBar />
      <View style={[styles.bar, { paddingBottom: insets.bottom + 6 }]}>
        <View
          role="tablist"
          onLayout={({ nativeEvent }) => setListWidth((width) => nativeEvent.layout.width || width)}
          style={styles.list}
        >
          <Animated.View style={[styles.pill, { width: tabWidth }, pillAnimation]} />
          {state.routes.map(({ key, name }, index) => (
            <TabButton
              key={key}
              routeName={name}
              overdueCount={name === ROUTES.MONEY ? overdueCount : 0}
              isSelected={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </>
  );
};

export default TabBar;

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: 6,
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  list: { flexDirection: "row" },
  pill: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
}));
