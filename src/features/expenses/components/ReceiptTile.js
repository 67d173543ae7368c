import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Icon, IconButton, Touchable } from "../../../components/index.js";
import { MediaImage } from "../../media/index.js";
import { isPdfReceipt } from "../lib/expenseSchema.js";

/** `name` completes the accessible names of its two buttons. */
const ReceiptTile = ({ receipt, name, onPress, onRemove }) => {
  const styles = useStyles();
  return (
    <View>
      <Touchable aria-label={`View ${name}`} onPress={onPress}>
        {isPdfReceipt(receipt) ? (
          <View style={[styles.thumbnail, styles.pdf]}>
            <Icon name="document-text" size={28} color="primaryText" />
            <AppText variant="captionStrong">PDF</AppText>
          </View>
        ) : (
          <MediaImage {...receipt} style={styles.thumbnail} />
        )}
      </Touchable>
      <View style={styles.removeBackground} />
      <IconButton
        icon="close"
        label={`Remove ${name}`}
        size={16}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
};

export default ReceiptTile;

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: { width: 104, height: 104, borderRadius: RADII.field },
  pdf: { alignItems: "center", justifyContent: "center", backgroundColor: colors.primaryTint },
  removeButton: { position: "absolute", top: -4, right: -4 },
  removeBackground: {
    position: "absolute",
    top: 5,
    right: 5,
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
