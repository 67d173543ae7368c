import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import {
  createThemedStyles,
  RADII,
  SCREEN_MARGIN,
  ThemeProvider,
} from "../../assets/theme/index.js";
import AppText from "../primitives/AppText.js";
import Icon from "../primitives/Icon.js";

// Clears a footer with its summary line, or the tab bar with a floating button.
const BOTTOM_CLEARANCE = 140;

const ToastMessage = ({ icon, color, message }) => {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon name={icon} color={color} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const createToastRenderer = (icon, color) =>
  function renderToast({ text1, isVisible }) {
    return isVisible ? (
      // Dark in both themes, so that it stands out from the white cards under it.
      <ThemeProvider colorScheme="dark">
        <ToastMessage icon={icon} color={color} message={text1} />
      </ThemeProvider>
    ) : null;
  };

const TOAST_RENDERERS = {
  success: createToastRenderer("checkmark-circle", "successText"),
  error: createToastRenderer("alert-circle", "dangerText"),
};

// Touches pass through, so a toast never blocks the control under it.
const ToastHost = () => (
  <KeyboardStickyView pointerEvents="none" style={useStyles().host}>
    <Toast
      config={TOAST_RENDERERS}
      swipeable={false}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_CLEARANCE}
    />
  </KeyboardStickyView>
);

export default ToastHost;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  host: { position: "absolute", bottom: 0, left: 0, right: 0 },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.button,
    backgroundColor: colors.raisedSurface,
    boxShadow: shadows.card,
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
}));
