import { FormSheet, showToast, useCurrency, useValidatedForm } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import paymentApi from "../api/paymentApi.js";
import { paymentSchema } from "../lib/paymentSchema.js";
import PaymentFields from "./PaymentFields.js";
import saveWithOverpaymentChoice from "./saveWithOverpaymentChoice.js";

const getPaymentConfig = ({ status, balanceCents }, formatAmount) => ({
  noun: "payment",
  icon: "cash",
  subtitle: joinDetails(
    `Balance ${formatAmount(Math.max(balanceCents, 0))}`,
    status === "draft" && "Saving issues the invoice",
  ),
  defaultAmountCents: balanceCents > 0 ? balanceCents : "",
  successMessage: "Payment saved",
  createRecord: paymentApi.recordPayment,
});

const getRefundConfig = (invoice, formatAmount) => ({
  noun: "refund",
  icon: "arrow-undo",
  subtitle: `Paid ${formatAmount(invoice.paidCents)}`,
  amountHint:
    "A refund never adds to what the client owes. If a check bounced, delete its payment instead.",
  defaultAmountCents: invoice.creditCents || invoice.paidCents,
  successMessage: "Refund saved",
  createRecord: paymentApi.recordRefund,
});

/** Records a payment or a refund on `invoice`, or edits `payment`. */
const PaymentSheet = ({ invoice, payment, isRefund = payment?.amountCents < 0, onClose }) => {
  const today = useToday();
  const { formatAmount } = useCurrency();
  const config = (isRefund ? getRefundConfig : getPaymentConfig)(invoice, formatAmount);
  const form = useValidatedForm({
    schema: paymentSchema,
    defaultValues: {
      amountCents: payment ? Math.abs(payment.amountCents) : config.defaultAmountCents,
      method: (payment ?? invoice.payments.at(-1))?.method ?? invoice.suggestedMethod,
      paidDate: payment?.paidDate ?? today,
      note: payment?.note ?? "",
    },
    onSubmit: async (services, values) => {
      const { feeCents, ...editedValues } = values;
      const isSaved = await saveWithOverpaymentChoice(editedValues, (input) =>
        payment
          ? paymentApi.updatePayment(services, payment.id, input)
          : config.createRecord(services, invoice.id, input),
      );
      if (!isSaved) return;
      showToast(config.successMessage);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={`${payment ? "Edit" : "Record"} ${config.noun}`}
      subtitle={config.subtitle}
      icon={config.icon}
      submitLabel={`Save ${config.noun}`}
      onClose={onClose}
    >
      <PaymentFields control={form.control} amountHint={config.amountHint} />
    </FormSheet>
  );
};

export default PaymentSheet;
