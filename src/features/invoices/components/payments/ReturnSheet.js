import {
  AppText,
  DateField,
  FormSheet,
  showToast,
  useCurrency,
  useValidatedForm,
} from "../../../../components/index.js";
import { joinDetails } from "../../../../helpers/text.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import { confirmExportedYearChange } from "../../../exportHistory/index.js";
import paymentApi from "../../api/paymentApi.js";
import { PAYMENT_METHOD_LABELS } from "../../constants.js";
import { returnSchema } from "../../lib/paymentSchema.js";

const ReturnSheet = ({ payment, onClose }) => {
  const { formatAmount } = useCurrency();
  const form = useValidatedForm({
    schema: returnSchema,
    defaultValues: { returnedDate: useToday() },
    onSubmit: async (services, values) => {
      if (!(await confirmExportedYearChange(services, [values.returnedDate]))) return;
      await paymentApi.markReturned(services, payment.id, values);
      showToast("Marked as returned");
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Returned payment"
      subtitle={joinDetails(
        formatAmount(payment.amountCents),
        PAYMENT_METHOD_LABELS[payment.method],
      )}
      icon="close-circle"
      tone="danger"
      submitLabel="Save return"
      onClose={onClose}
    >
      <AppText color="textMuted">
        For a bounced check or a chargeback. Everything it paid is owed again, and it comes off your
        income on this date. Earlier days stay as they were.
      </AppText>
      <DateField control={form.control} name="returnedDate" label="Date returned" />
    </FormSheet>
  );
};

export default ReturnSheet;
