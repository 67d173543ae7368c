import { View } from "react-native";
import { createThemedStyles } from "../../../assets/theme/index.js";
import { DarkAppearance, Header, Overlay } from "../../../components/index.js";
import { ImagePager } from "../../media/index.js";

/** `source` is `{ fileName }` or `{ uri }`. */
const ReceiptViewer = ({ source, onClose }) => {
  const styles = useStyles();
  return (
    <DarkAppearance>
      <Overlay label="Receipt" onDismiss={onClose}>
        <View style={styles.viewer}>
          <Header
            title="Receipt"
            leftAction={{ icon: "close", label: "Close", onPress: onClose }}
          />
          <ImagePager images={[{ ...source, label: "Receipt photo" }]} />
        </View>
      </Overlay>
    </DarkAppearance>
  );
};

export default ReceiptViewer;

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackground },
}));
