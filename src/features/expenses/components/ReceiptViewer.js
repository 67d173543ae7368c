import { useState } from "react";
import { ScrollView, View } from "react-native";
import { createThemedStyles } from "../../../assets/theme/index.js";
import { DarkAppearance, Header, Overlay, ToastSlot } from "../../../components/index.js";
import { ImagePager, MediaImage } from "../../media/index.js";

// Width ÷ height. A narrower image is unreadable when it is fitted to the screen, so it scrolls.
const MIN_FITTED_ASPECT_RATIO = 0.4;

/** `receipt` is `{ fileName }` or `{ uri }`. */
const ReceiptViewer = ({ receipt, onClose }) => {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(1);
  const image = { ...receipt, label: "Receipt photo" };
  const handleLoad = ({ source }) => setAspectRatio(source.width / source.height);

  return (
    <DarkAppearance>
      <Overlay label="Receipt" onDismiss={onClose}>
        <View style={styles.viewer}>
          <Header
            title="Receipt"
            leftAction={{ icon: "close", label: "Close", onPress: onClose }}
          />
          {aspectRatio < MIN_FITTED_ASPECT_RATIO ? (
            <ScrollView tabIndex={0}>
              <MediaImage {...image} isFullResolution style={{ aspectRatio }} />
            </ScrollView>
          ) : (
            <ImagePager images={[{ ...image, onLoad: handleLoad }]} />
          )}
          <ToastSlot />
        </View>
      </Overlay>
    </DarkAppearance>
  );
};

export default ReceiptViewer;

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackground },
}));
