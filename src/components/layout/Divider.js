import { View } from "react-native";
import { createThemedStyles } from "../../assets/theme/index.js";

const Divider = () => <View style={useStyles().line} />;

export default Divider;

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
