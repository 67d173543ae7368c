import { Portal } from "@gorhom/portal";
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, useId } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { ThemeProvider, useTheme } from "../../assets/theme/index.js";
import useIsScreenFocused from "../../services/hooks/useIsScreenFocused.js";
import { useServices } from "../../services/hooks/useServices.js";
import { blockSecondTap } from "../primitives/DoubleTapGuard.js";
import { IsTopLayerContext, OverlayStackContext } from "./OverlayProvider.js";

/** A full-window modal layer. Android's back button and VoiceOver's escape call `onDismiss`. */
const Overlay = ({ label, onDismiss, children }) => {
  const overlayId = useId();
  const { isDark } = useTheme();
  const { backButton } = useServices();
  const { topOverlayId, setOverlayIds } = useContext(OverlayStackContext);
  const isTopLayer = topOverlayId === overlayId;
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  // An overlay is hidden, with its state kept, while another screen covers its own.
  const isVisible = useIsScreenFocused();
  const handleBackPress = useEffectEvent(() => onDismiss());

  useEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    const unsubscribe = backButton.subscribe(() => handleBackPress());
    return () => {
      blockSecondTap();
      unsubscribe();
      setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    };
  }, [backButton, isVisible, overlayId, setOverlayIds]);

  // The portal renders outside the screen, so the screen's contexts are provided again.
  return (
    <Portal>
      <NavigationContext key={overlayId} value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            role="dialog"
            aria-label={label}
            aria-hidden={!isTopLayer}
            onAccessibilityEscape={() => onDismiss()}
            style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
          >
            <IsTopLayerContext value={isTopLayer}>
              <ThemeProvider colorScheme={isDark ? "dark" : "light"}>{children}</ThemeProvider>
            </IsTopLayerContext>
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
};

export default Overlay;

const styles = StyleSheet.create({ hidden: { display: "none" } });
