import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AmountField, Chip, FieldRow, Section } from "../../../components/index.js";
import { formatPlainAmount } from "../../../helpers/money.js";
import { PAYMENT_METHOD_LABELS } from "../../invoices/constants.js";
import { OptionalAmountField } from "../../pricing/index.js";

const METHOD_CHOICES = [[null, "Not yet"], ...Object.entries(PAYMENT_METHOD_LABELS)];

const PaymentSection = ({ form: { control, setValue }, dueCents }) => {
  const method = useWatch({ control, name: "method" });
  const [isExpanded, setIsExpanded] = useState(false);
  const amountAction = { label: "Other amount or fee", onPress: () => setIsExpanded(true) };

  return (
    <Section title="Paid now?" action={method && !isExpanded ? amountAction : null}>
      <View role="radiogroup" aria-label="Paid now?" style={styles.chips}>
        {METHOD_CHOICES.map(([value, label]) => (
          <Chip
            key={label}
            role="radio"
            aria-checked={value === method}
            label={label}
            isSelected={value === method}
            onPress={() => setValue("method", value)}
          />
        ))}
      </View>
      {method && isExpanded ? (
        <FieldRow>
          <AmountField
            control={control}
            name="amountCents"
            label="Amount paid"
            placeholder={formatPlainAmount(dueCents)}
          />
          <OptionalAmountField control={control} name="feeCents" label="Processing fee" />
        </FieldRow>
      ) : null}
    </Section>
  );
};

export default PaymentSection;

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginTop: -6 },
});
