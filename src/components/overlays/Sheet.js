import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, useRef, useState } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, RADII, SCREEN_MARGIN } from "../../assets/theme/index.js";
import ToastSlot from "../feedback/ToastSlot.js";
import { confirmDiscard } from "./dialogs.js";
import Overlay from "./Overlay.js";
import SheetHeader from "./SheetHeader.js";
import useFocusedFieldScroll from "./useFocusedFieldScroll.js";

/** The enclosing sheet's `setFocusedField`, or null outside a sheet. */
export const SheetFocusContext = createContext(null);

const ANIMATION_CONFIG = { duration: 220 };
const MIN_HEIGHT = 120;
const TOP_GAP = 16;

/**
 * A bottom sheet that is open while it is mounted; unmount it in `onClose`. It fits its content
 * unless `isFullHeight`. `toolbar` and `footer` stay fixed around the scrolling children.
 * With `hasUnsavedChanges`, closing asks first.
 */
const Sheet = ({
  title,
  subtitle,
  icon,
  tone,
  toolbar,
  footer,
  isFullHeight,
  isDraggable = true,
  hasUnsavedChanges,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - TOP_GAP;
  const sheetRef = useRef(null);
  const isOpenRef = useRef(false);
  const { scrollViewProps, contentRef, setFocusedField } = useFocusedFieldScroll();
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const fittedHeight = Math.max(Math.ceil(headerHeight + contentHeight + footerHeight), MIN_HEIGHT);

  const requestClose = async () => {
    if (hasUnsavedChanges && !(await confirmDiscard())) return;
    Keyboard.dismiss();
    // BottomSheet ignores close() until its opening animation has run.
    if (isOpenRef.current) sheetRef.current?.forceClose();
    else onClose();
  };

  return (
    <Overlay label={title} onDismiss={requestClose}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.backdrop} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        snapPoints={[isFullHeight ? maxHeight : Math.min(fittedHeight, maxHeight)]}
        topInset={insets.top + TOP_GAP}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose={!hasUnsavedChanges}
        enableContentPanningGesture={isDraggable}
        keyboardBlurBehavior="restore"
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onChange={() => (isOpenRef.current = true)}
        onClose={() => onClose()}
      >
        <SheetFocusContext value={setFocusedField}>
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            <SheetHeader {...{ title, subtitle, icon, tone }} onClose={requestClose} />
            {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
          </View>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...scrollViewProps}>
            <View
              ref={contentRef}
              onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
              style={styles.content}
            >
              {children}
            </View>
          </BottomSheetScrollView>
          <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            <ToastSlot />
            <View
              style={[
                styles.footer,
                Boolean(footer) && fittedHeight > maxHeight && styles.dividedFooter,
                { paddingBottom: insets.bottom + (footer ? 12 : 0) },
              ]}
            >
              {footer}
            </View>
          </View>
        </SheetFocusContext>
      </BottomSheet>
    </Overlay>
  );
};

const SheetBackground = ({ style }) => <View style={[style, useStyles().background]} />;

export default Sheet;

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  toolbar: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  dividedFooter: { borderTopWidth: 1, borderTopColor: colors.border },
}));
