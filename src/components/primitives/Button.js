import { ActivityIndicator } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, useTheme } from "../../assets/theme/index.js";
import { INDICATOR_DELAY_MS, useHasElapsed } from "../feedback/useHasElapsed.js";
import AppText from "./AppText.js";
import { blockSecondTap } from "./DoubleTapGuard.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  tinted: "primaryText",
  danger: "onPrimary",
  inverse: "primaryDark",
  disabled: "textMuted",
};

const DelayedSpinner = ({ color, fallback }) => {
  const { colors } = useTheme();
  return useHasElapsed(INDICATOR_DELAY_MS) ? (
    <ActivityIndicator aria-hidden color={colors[color]} />
  ) : (
    fallback
  );
};

const Button = ({
  label,
  icon,
  variant = "primary",
  isCompact,
  isDisabled,
  isPending,
  style,
  onPress,
  ...props
}) => {
  const styles = useStyles();
  const appearance = isDisabled ? "disabled" : variant;
  const color = LABEL_COLORS[appearance];
  const iconElement = icon ? <Icon name={icon} color={color} /> : null;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={Boolean(isDisabled || isPending)}
      style={[styles.button, styles[appearance], isCompact && styles.compact, style]}
      onPress={() => {
        blockSecondTap();
        onPress();
      }}
      {...props}
    >
      {isPending ? <DelayedSpinner color={color} fallback={iconElement} /> : iconElement}
      <AppText
        variant="bodyStrong"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.field },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  tinted: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.dangerFill },
  inverse: { backgroundColor: colors.onPrimary },
  disabled: { backgroundColor: colors.border },
}));
