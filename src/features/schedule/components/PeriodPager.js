import { StyleSheet, View } from "react-native";
import { AppText, IconButton, Row } from "../../../components/index.js";

/** `unitName` is "day", "week" or "month". A null `caption` keeps its line. */
const PeriodPager = ({ unitName, title, caption, onPage }) => (
  <Row gap={0} style={styles.row}>
    <IconButton
      icon="chevron-back"
      size={20}
      label={`Previous ${unitName}`}
      onPress={() => onPage(-1)}
    />
    <View aria-live="polite" style={styles.text}>
      <AppText role="heading" variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {caption ?? "\u00A0"}
      </AppText>
    </View>
    <IconButton
      icon="chevron-forward"
      size={20}
      label={`Next ${unitName}`}
      onPress={() => onPage(1)}
    />
  </Row>
);

export default PeriodPager;

const styles = StyleSheet.create({ row: { padding: 4 }, text: { flex: 1 } });
