import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../assets/theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

const TextButton = ({ label, icon, color = "primaryText", variant = "label", style, ...props }) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    {icon ? <Icon name={icon} size={18} color={color} /> : null}
    <AppText variant={variant} color={color} maxFontSizeMultiplier={1.5}>
      {label}
    </AppText>
  </Touchable>
);

export default TextButton;

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
  },
});
