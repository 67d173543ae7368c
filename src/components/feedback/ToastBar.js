import { useLayoutEffect, useState } from "react";
import { View } from "react-native";
import Toast from "react-native-toast-message";
import { createThemedStyles, SCREEN_MARGIN, ThemeProvider } from "../../assets/theme/index.js";
import AppText from "../primitives/AppText.js";
import Icon from "../primitives/Icon.js";
import { hideToast } from "./showToast.js";

const MIN_HEIGHT = 44;
// A slide would pass over the footer's buttons.
const ANIMATION_CONFIG = { type: "timing", duration: 0 };

const ToastMessage = ({ icon, color, message, onLayout }) => {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.toast}>
      <Icon name={icon} color={color} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const createToastRenderer = (icon, color) =>
  function renderToast({ text1, isVisible, props }) {
    return isVisible ? (
      // Dark in both themes, so that it stands out from the white cards beside it.
      <ThemeProvider colorScheme="dark">
        <ToastMessage icon={icon} color={color} message={text1} {...props} />
      </ThemeProvider>
    ) : null;
  };

const TOAST_RENDERERS = {
  success: createToastRenderer("checkmark-circle", "successText"),
  error: createToastRenderer("alert-circle", "dangerText"),
};

/** The library positions `toast` absolutely, and this view gives it space in the layout. */
const ToastBar = ({ toast }) => {
  const [height, setHeight] = useState(MIN_HEIGHT);
  useLayoutEffect(() => {
    Toast.show({
      type: toast.type,
      text1: toast.message,
      visibilityTime: toast.expiresAt - performance.now(),
      props: { onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height) },
    });
  }, [toast]);

  return (
    <View style={{ height }}>
      <Toast
        config={TOAST_RENDERERS}
        animationConfig={ANIMATION_CONFIG}
        swipeable={false}
        topOffset={0}
        onHide={hideToast}
      />
    </View>
  );
};

export default ToastBar;

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    alignSelf: "stretch",
    minHeight: MIN_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    backgroundColor: colors.raisedSurface,
  },
  message: { flexShrink: 1 },
}));
