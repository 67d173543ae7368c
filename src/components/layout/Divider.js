import { memo } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../assets/theme/index.js";

const Divider = () => <View style={useStyles().line} />;

export default memo(Divider);

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
