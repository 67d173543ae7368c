import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, SCREEN_MARGIN } from "../../assets/theme/index.js";
import AboveKeyboard from "./AboveKeyboard.js";

/** `isSticky` keeps it above the keyboard. */
const Footer = ({ isSticky, children }) => {
  const { bottom } = useSafeAreaInsets();
  const bar = <View style={[useStyles().footer, { paddingBottom: bottom + 12 }]}>{children}</View>;
  return isSticky ? <AboveKeyboard>{bar}</AboveKeyboard> : bar;
};

export default Footer;

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: 8,
    paddingTop: 10,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
