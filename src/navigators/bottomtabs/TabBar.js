import { View } from "react-native";
import Animated, { cubicBezier } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, RADII } from "../../assets/theme/index.js";
import { useInvoiceSummary } from "../../features/invoices/index.js";
import { ActiveTripBar } from "../../features/trips/index.js";
import ROUTES from "../../routes/routeNames.js";
import TabButton from "./TabButton.js";

const PILL_TRANSITION = {
  transitionProperty: "transform",
  transitionDuration: 280,
  transitionTimingFunction: cubicBezier(0.3, 1.15, 0.5, 1),
};

const TabBar = ({ state, navigation }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const overdueCount = useInvoiceSummary().data?.overdueCount;
  const pillFrame = {
    width: `${100 / state.routes.length}%`,
    transform: [{ translateX: `${100 * state.index}%` }],
  };

  return (
    <>
      <ActiveTripBar />
      <View style={[styles.bar, { paddingBottom: insets.bottom + 6 }]}>
        <View role="tablist" style={styles.list}>
          <Animated.View style={[styles.pill, pillFrame, PILL_TRANSITION]} />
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
