import { memo } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import {
  CheckboxIcon,
  Field,
  Input,
  ListRow,
  TextButton,
  useCurrency,
  WrappingRow,
} from "../../../../components/index.js";
import { formatPlainAmount } from "../../../../helpers/money.js";
import { joinDetails } from "../../../../helpers/text.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import { formatDueDate } from "../../lib/describeInvoice.js";

/** One invoice of a payment. Its form value is null to take `shareCents`, 0 when unticked, or text. */
const AllocationRow = ({ control, index, part, shareCents }) => {
  const today = useToday();
  const { formatAmount, symbol } = useCurrency();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `allocations.${index}.amountCents` });
  const isChecked = value !== 0;
  const label = `Part for ${part.number}`;

  const amountElement =
    typeof value === "string" ? (
      <View style={styles.input}>
        <Input
          ref={ref}
          label={label}
          prefix={symbol}
          value={value}
          placeholder={formatPlainAmount(shareCents)}
          inputMode="decimal"
          selectTextOnFocus
          autoFocus={fieldState.isDirty}
          isInvalid={fieldState.invalid}
          onChangeText={onChange}
        />
      </View>
    ) : (
      <TextButton
        label={formatAmount(shareCents)}
        aria-label={`${label}: ${formatAmount(shareCents)}`}
        variant="bodyStrong"
        color={isChecked ? "primaryText" : "textMuted"}
        style={styles.amount}
        onPress={() => onChange(formatPlainAmount(shareCents))}
      />
    );

  return (
    <Field errorMessage={fieldState.error?.message}>
      <WrappingRow minTextWidth={140} trailing={amountElement}>
        <ListRow
          role="checkbox"
          aria-checked={isChecked}
          leading={<CheckboxIcon isChecked={isChecked} />}
          title={part.number}
          subtitle={joinDetails(
            `Due ${formatDueDate(part, today)}`,
            shareCents < part.maxCents && `${formatAmount(part.maxCents - shareCents)} left`,
          )}
          trailing={null}
          onPress={() => onChange(isChecked ? 0 : null)}
        />
      </WrappingRow>
    </Field>
  );
};

export default memo(AllocationRow);

const styles = StyleSheet.create({
  input: { width: 132, marginLeft: "auto" },
  amount: { marginLeft: "auto" },
});
