import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../assets/theme/index.js";
import ToastSlot from "../feedback/ToastSlot.js";
import Footer from "./Footer.js";
import Header from "./Header.js";

const BACK_BUTTONS = {
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close", label: "Close" },
};

/**
 * The frame of every route: header, body and an optional fixed footer.
 * `backButton` is "back", "close" or null. A tab (`isTab`) has none, and its tab bar already
 * covers the bottom inset.
 */
const Screen = ({
  title,
  actions,
  isTab = false,
  backButton = isTab ? null : "back",
  footer,
  hasStickyFooter,
  children,
}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const leftAction = backButton && { ...BACK_BUTTONS[backButton], onPress: navigation.goBack };

  return (
    <View style={[styles.screen, !isTab && !footer && { paddingBottom: insets.bottom }]}>
      <Header title={title} leftAction={leftAction} actions={actions} />
      <View style={styles.body}>{children}</View>
      <ToastSlot isSticky />
      {footer ? <Footer isSticky={hasStickyFooter}>{footer}</Footer> : null}
    </View>
  );
};

export default Screen;

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
