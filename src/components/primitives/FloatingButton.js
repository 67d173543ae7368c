import { createThemedStyles, RADII, SCREEN_MARGIN } from "../../assets/theme/index.js";
import Button from "./Button.js";

const FloatingButton = ({ icon = "add", ...props }) => (
  <Button icon={icon} style={useStyles().button} {...props} />
);

export default FloatingButton;

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    position: "absolute",
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    boxShadow: shadows.floating,
  },
}));
