import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  AmountField,
  ChoiceField,
  DateField,
  FieldRow,
  TextButton,
  TextField,
} from "../../../../components/index.js";
import { OptionalAmountField } from "../../../pricing/index.js";
import { PAYMENT_METHOD_LABELS } from "../../constants.js";

const METHOD_OPTIONS = Object.entries(PAYMENT_METHOD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/**
 * The fields of paymentSchema, with `children` after the method. `isCollapsed` puts the date, the
 * fee and the note behind a button.
 */
const PaymentFields = ({
  control,
  amountHint,
  hasFee = true,
  isCollapsed = false,
  autoFocus,
  children,
}) => {
  const [hasDetails, setHasDetails] = useState(!isCollapsed);
  return (
    <>
      <AmountField
        control={control}
        name="amountCents"
        label="Amount"
        variant="title"
        hint={amountHint}
        autoFocus={autoFocus}
      />
      <ChoiceField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      {children}
      {hasDetails ? (
        <>
          <DateField control={control} name="paidDate" label="Date" />
          <FieldRow>
            <TextField control={control} name="note" label="Note" placeholder="Optional" />
            {hasFee ? (
              <OptionalAmountField control={control} name="feeCents" label="Processing fee" />
            ) : null}
          </FieldRow>
        </>
      ) : (
        <TextButton
          label="Date, fee or note"
          style={styles.detailsButton}
          onPress={() => setHasDetails(true)}
        />
      )}
    </>
  );
};

export default PaymentFields;

const styles = StyleSheet.create({ detailsButton: { alignSelf: "flex-start", marginTop: -12 } });
