import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { IconBox } from "../../../components/index.js";
import { MediaImage } from "../../media/index.js";

const SIZE = 56;

/** The logo on white, as it prints, or `placeholderIcon` when `uri` is null. */
const BusinessLogo = ({ uri, placeholderIcon }) => {
  const styles = useStyles();
  if (!uri) return <IconBox icon={placeholderIcon} size={SIZE} />;
  return (
    <View style={styles.frame}>
      <MediaImage uri={uri} label="Your logo" contentFit="contain" style={styles.image} />
    </View>
  );
};

export default BusinessLogo;

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: SIZE,
    height: SIZE,
    padding: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.onPrimary,
  },
  image: { flex: 1 },
}));
