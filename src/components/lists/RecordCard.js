import { StyleSheet, View } from "react-native";
import Card from "../layout/Card.js";
import WrappingRow from "../layout/WrappingRow.js";
import AppText from "../primitives/AppText.js";
import StatusPill from "../primitives/StatusPill.js";
import RowAmount from "./RowAmount.js";

/**
 * One record of a list. `leading` is an element such as an Avatar, `status` is `{ label, tone }`,
 * and `trailing` is an extra element under the amount.
 */
const RecordCard = ({ leading, title, subtitle, amountCents, status, trailing, ...props }) => (
  <Card gap={12} style={styles.card} {...props}>
    {leading}
    <WrappingRow
      style={styles.content}
      trailing={
        <View style={styles.trailing}>
          {Number.isInteger(amountCents) ? <RowAmount amountCents={amountCents} /> : null}
          {status ? <StatusPill label={status.label} tone={status.tone} /> : null}
          {trailing}
        </View>
      }
    >
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : null}
    </WrappingRow>
  </Card>
);

export default RecordCard;

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1 },
  trailing: { alignItems: "flex-end", gap: 3, marginLeft: "auto" },
});
