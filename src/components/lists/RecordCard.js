import { StyleSheet, View } from "react-native";
import { useCurrency } from "../CurrencyProvider.js";
import Card from "../layout/Card.js";
import AppText from "../primitives/AppText.js";
import StatusPill from "../primitives/StatusPill.js";

/**
 * One record of a list. `leading` is an element such as an Avatar, `status` is `{ label, tone }`,
 * and `trailing` is an extra element under the amount.
 */
const RecordCard = ({ leading, title, subtitle, amountCents, status, trailing, ...props }) => {
  const { formatAmount } = useCurrency();
  return (
    <Card gap={12} style={styles.card} {...props}>
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.trailing}>
          {Number.isInteger(amountCents) ? (
            <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4}>
              {formatAmount(amountCents)}
            </AppText>
          ) : null}
          {status ? <StatusPill label={status.label} tone={status.tone} /> : null}
          {trailing}
        </View>
      </View>
    </Card>
  );
};

export default RecordCard;

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  // With large text, the trailing column wraps under the title.
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 76 },
  trailing: { alignItems: "flex-end", gap: 3, marginLeft: "auto" },
});
