import {
  AppText,
  FormSheet,
  showToast,
  useCurrency,
  useValidatedForm,
} from "../../../components/index.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { PaymentFields, paymentSchema, saveWithOverpaymentChoice } from "../../invoices/index.js";
import estimateBillingApi from "../api/estimateBillingApi.js";

/** `billingOptions` is the `options` argument of estimateBillingApi.recordDeposit. */
const DepositSheet = ({ estimate, billingOptions, onClose }) => {
  const { formatAmount } = useCurrency();
  const form = useValidatedForm({
    schema: paymentSchema,
    defaultValues: {
      amountCents: estimate.depositCents,
      method: "cash",
      paidDate: useToday(),
      note: "",
    },
    onSubmit: async (services, values) => {
      const isSaved = await saveWithOverpaymentChoice(values, (payment) =>
        estimateBillingApi.recordDeposit(services, estimate.id, payment, billingOptions),
      );
      if (!isSaved) return;
      showToast("Deposit recorded and invoice issued");
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Record deposit"
      subtitle={`${estimate.number} · ${formatAmount(estimate.depositCents)} of ${formatAmount(estimate.totalCents)}`}
      icon="cash"
      submitLabel="Save deposit"
      onClose={onClose}
    >
      <AppText variant="secondary" color="textMuted">
        This issues the invoice for the full total. The rest falls due after the job.
      </AppText>
      <PaymentFields control={form.control} />
    </FormSheet>
  );
};

export default DepositSheet;
