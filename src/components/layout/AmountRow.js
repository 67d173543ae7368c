import { StyleSheet } from "react-native";
import { useCurrency } from "../CurrencyProvider.js";
import AppText from "../primitives/AppText.js";
import Row from "./Row.js";

/** One line of a totals block. */
const AmountRow = ({ label, amountCents, isEmphasized, color }) => {
  const variant = isEmphasized ? "header" : "body";
  return (
    <Row>
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} color={color} isTabular>
        {useCurrency().formatAmount(amountCents)}
      </AppText>
    </Row>
  );
};

export default AmountRow;

const styles = StyleSheet.create({ label: { flex: 1 } });
