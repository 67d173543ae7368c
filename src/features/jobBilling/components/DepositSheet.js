import { useWatch } from "react-hook-form";
import {
  AppText,
  FormSheet,
  showToast,
  useCurrency,
  useValidatedForm,
} from "../../../components/index.js";
import { addDays, formatShortDate, getMaxDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { confirmExportedYearChange } from "../../exportHistory/index.js";
import { PaymentFields, paymentSchema, saveWithOverpaymentChoice } from "../../invoices/index.js";
import { getDueDays } from "../../pricing/lib/clientDefaults.js";
import { useProfile } from "../../profile/index.js";
import { getDueDateAfterJob } from "../api/depositDueDates.js";
import estimateBillingApi from "../api/estimateBillingApi.js";

const DueDateNotice = ({ control, estimate }) => {
  const dueDays = getDueDays(useProfile(), estimate.client);
  const dueDate = getMaxDate(
    addDays(useWatch({ control, name: "paidDate" }), dueDays),
    estimate.jobId && getDueDateAfterJob({ endAt: estimate.jobEndAt }, dueDays),
  );
  const dueText = `The rest is due on ${formatShortDate(dueDate, useToday())}`;
  return (
    <AppText variant="secondary" color="textMuted">
      {`This issues the invoice for the full total. ${dueText}${estimate.jobId ? "" : ", or after the job if you schedule it for later"}.`}
    </AppText>
  );
};

const DepositSheet = ({ estimate, onClose }) => {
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
      if (!(await confirmExportedYearChange(services, [values.paidDate]))) return;
      const isSaved = await saveWithOverpaymentChoice(values, (payment) =>
        estimateBillingApi.recordDeposit(services, estimate.id, payment),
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
      <DueDateNotice control={form.control} estimate={estimate} />
      <PaymentFields control={form.control} />
    </FormSheet>
  );
};

export default DepositSheet;
