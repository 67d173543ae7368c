import {
  FormSheet,
  openOverlay,
  showToast,
  useCurrency,
  useValidatedForm,
} from "../../../components/index.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { confirmExportedYearChange } from "../../exportHistory/index.js";
import { PaymentFields, saveWithOverpaymentChoice } from "../../invoices/index.js";
import { confirmEstimateLinks } from "../../jobBilling/index.js";
import quickPaymentApi from "../api/quickPaymentApi.js";
import quickPaymentSchema from "../lib/quickPaymentSchema.js";
import PayerFields from "./PayerFields.js";

const QuickPaymentSheet = ({ job, onClose }) => {
  const { formatAmount } = useCurrency();
  const form = useValidatedForm({
    schema: quickPaymentSchema,
    defaultValues: {
      amountCents: "",
      method: "cash",
      paidDate: useToday(),
      note: "",
      feeCents: 0,
      clientId: job?.clientId ?? null,
      jobId: job?.id ?? null,
      targetKey: null,
      description: "",
    },
    onSubmit: async (services, values) => {
      if (values.jobId && !(await confirmEstimateLinks(services, [values.jobId], formatAmount)))
        return;
      if (!(await confirmExportedYearChange(services, [values.paidDate]))) return;
      const savePayment = (input) => quickPaymentApi.recordQuickPayment(services, input);
      if (!(await saveWithOverpaymentChoice(values, savePayment))) return;
      showToast("Payment saved");
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Got paid"
      subtitle="Enter what the client paid, before any fee"
      icon="cash"
      submitLabel="Save payment"
      onClose={onClose}
    >
      <PaymentFields control={form.control} isCollapsed={!job} autoFocus={!job}>
        <PayerFields form={form} />
      </PaymentFields>
    </FormSheet>
  );
};

/** `job`, `{ id, clientId }`, is optional. Resolves when the sheet closes. */
const showQuickPaymentSheet = (job) =>
  openOverlay((close) => <QuickPaymentSheet job={job} onClose={close} />);

export default showQuickPaymentSheet;
