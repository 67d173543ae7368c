import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useCurrency } from "../CurrencyProvider.js";
import AppText from "../primitives/AppText.js";

/** One line of a totals block. */
const AmountRow = ({ label, amountCents, isEmphasized, color }) => {
  const variant = isEmphasized ? "header" : "body";
  return (
    <View style={styles.row}>
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} color={color} isTabular>
        {useCurrency().formatAmount(amountCents)}
      </AppText>
    </View>
  );
};

export default memo(AmountRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: 10 },
  label: { flexGrow: 1, maxWidth: "100%" },
});
