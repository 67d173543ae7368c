import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Icon, Touchable } from "../../../components/index.js";

/** An icon above its label. It shares a row equally with the other tools. */
const ToolButton = ({ icon, label, isSelected, isDisabled, ...props }) => {
  const styles = useStyles();
  const color = isSelected ? "primaryText" : "textMuted";
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isSelected && styles.selected, isDisabled && styles.disabled]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default ToolButton;

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.4 },
}));
