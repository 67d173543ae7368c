import { View } from "react-native";
import { createThemedStyles } from "../../assets/theme/index.js";
import { getInitials } from "../../helpers/text.js";
import AppText from "./AppText.js";

const Avatar = ({ name, size = 40 }) => (
  <View aria-hidden style={[useStyles().circle, { width: size, height: size, borderRadius: size }]}>
    <AppText
      variant={size > 48 ? "subtitle" : "bodyStrong"}
      color="primaryText"
      allowFontScaling={false}
    >
      {getInitials(name)}
    </AppText>
  </View>
);

export default Avatar;

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { alignItems: "center", justifyContent: "center", backgroundColor: colors.primaryTint },
}));
