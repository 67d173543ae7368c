import { useWatch } from "react-hook-form";
import { AmountField, ChoiceField, DateField, TextField } from "../../../components/index.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { PAYMENT_METHOD_LABELS } from "../constants.js";

const METHOD_OPTIONS = Object.entries(PAYMENT_METHOD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** The fields of paymentSchema. */
const PaymentFields = ({ control, amountHint }) => {
  const isFutureDate = useWatch({ control, name: "paidDate" }) > useToday();
  return (
    <>
      <AmountField
        control={control}
        name="amountCents"
        label="Amount"
        variant="title"
        hint={amountHint}
      />
      <ChoiceField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      <DateField
        control={control}
        name="paidDate"
        label="Date"
        hint={isFutureDate ? "This date is still ahead. The balance changes right away." : null}
      />
      <TextField control={control} name="note" label="Note" placeholder="Optional" />
    </>
  );
};

export default PaymentFields;
