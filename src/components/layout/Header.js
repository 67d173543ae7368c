import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, MIN_TOUCH_SIZE } from "../../assets/theme/index.js";
import AppText from "../primitives/AppText.js";
import IconButton from "../primitives/IconButton.js";
import TextButton from "../primitives/TextButton.js";

const TEXT_ACTION_WIDTH = 68;

/** Each of `leftAction` and `actions` is `{ label, onPress, icon? }`. */
const Header = ({ title, leftAction, actions = [] }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const visibleActions = actions.filter(Boolean);
  // Both sides reserve the same width, which keeps the title centered.
  const sideWidth = visibleActions.reduce(
    (width, { icon }) => width + (icon ? MIN_TOUCH_SIZE : TEXT_ACTION_WIDTH),
    0,
  );
  const sideStyle = { minWidth: Math.max(sideWidth, MIN_TOUCH_SIZE) };

  return (
    <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
      <View style={sideStyle}>{leftAction ? <IconButton {...leftAction} /> : null}</View>
      <AppText
        role="heading"
        variant="header"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.actions, sideStyle]}>
        {visibleActions.map((action) =>
          action.icon ? (
            <IconButton key={action.label} {...action} />
          ) : (
            <TextButton key={action.label} variant="bodyStrong" style={styles.text} {...action} />
          ),
        )}
      </View>
    </View>
  );
};

export default Header;

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  actions: { flexDirection: "row", justifyContent: "flex-end", minHeight: MIN_TOUCH_SIZE },
  text: { paddingHorizontal: 6 },
}));
