import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, SCREEN_MARGIN } from "../../assets/theme/index.js";

const Footer = ({ children }) => {
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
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
