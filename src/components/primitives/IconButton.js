import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, RADII } from "../../assets/theme/index.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

const IconButton = ({ icon, label, color = "text", size = 24, isDisabled, style, ...props }) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    style={[styles.button, isDisabled && styles.disabled, style]}
    {...props}
  >
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
  },
  disabled: { opacity: 0.35 },
});
