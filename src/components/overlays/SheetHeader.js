import { View } from "react-native";
import { createThemedStyles, SCREEN_MARGIN } from "../../assets/theme/index.js";
import Row from "../layout/Row.js";
import AppText from "../primitives/AppText.js";
import IconBox from "../primitives/IconBox.js";
import IconButton from "../primitives/IconButton.js";

const SheetHeader = ({ title, subtitle, icon, tone, onClose }) => {
  const styles = useStyles();
  return (
    <>
      <View style={styles.handle} />
      <Row style={styles.header}>
        {icon ? <IconBox icon={icon} tone={tone} /> : null}
        <View style={styles.text}>
          <AppText role="heading" variant="header" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="secondary"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
      </Row>
    </>
  );
};

export default SheetHeader;

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: 9,
    borderRadius: 2,
    backgroundColor: colors.strongBorder,
  },
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 6, paddingVertical: 10 },
  text: { flex: 1 },
}));
