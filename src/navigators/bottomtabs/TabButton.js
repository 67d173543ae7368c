import { memo } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII } from "../../assets/theme/index.js";
import { AppText, Icon, Touchable } from "../../components/index.js";
import TABS from "./tabs.js";

const MAX_BADGE_COUNT = 99;

const TabButton = ({ routeName, overdueCount, isSelected, navigation }) => {
  const { label, icon } = TABS[routeName];
  const styles = useStyles();
  const color = isSelected ? "primaryText" : "textMuted";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={overdueCount > 0 ? `${label}, ${overdueCount} overdue` : label}
      onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        {overdueCount > 0 && (
          <View style={styles.badge}>
            <AppText
              variant="captionStrong"
              color="onPrimary"
              allowFontScaling={false}
              numberOfLines={1}
            >
              {Math.min(overdueCount, MAX_BADGE_COUNT)}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default memo(TabButton);

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { flex: 1, height: 54, alignItems: "center", justifyContent: "center", gap: 1 },
  badge: {
    position: "absolute",
    top: -6,
    left: 15,
    width: 21,
    height: 21,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerFill,
  },
}));
