import {
  FormSheet,
  showToast,
  SwitchField,
  useValidatedForm,
} from "../../../../components/index.js";
import { formatPlainAmount } from "../../../../helpers/money.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import { confirmExportedYearChange } from "../../../exportHistory/index.js";
import { paymentSchema } from "../../lib/paymentSchema.js";
import AllocationList from "./AllocationList.js";
import PaymentFields from "./PaymentFields.js";
import saveWithOverpaymentChoice from "./saveWithOverpaymentChoice.js";

/**
 * The form of a payment or a refund; see paymentSheets.js. `spread` is the result of
 * listPaymentChoices, `switchField` the props of a SwitchField, and `changedDates` the earlier
 * dates that saving can change. `onSave(input)` calls the API.
 */
const PaymentSheet = (props) => {
  const { isRefund, isEdit, subtitle, amountHint, defaultValues, spread, switchField } = props;
  const { changedDates = [], onSave, onClose } = props;
  const noun = isRefund ? "refund" : "payment";
  const form = useValidatedForm({
    schema: paymentSchema,
    defaultValues: {
      paidDate: useToday(),
      note: "",
      feeCents: 0,
      allocations: spread?.parts.map(({ invoiceId, amountCents }) => ({
        invoiceId,
        amountCents: amountCents && formatPlainAmount(amountCents),
      })),
      ...defaultValues,
    },
    onSubmit: async (services, values) => {
      if (!(await confirmExportedYearChange(services, [values.paidDate, ...changedDates]))) return;
      if (!(await saveWithOverpaymentChoice(values, onSave))) return;
      showToast(isRefund ? "Refund saved" : "Payment saved");
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={`${isEdit ? "Edit" : "Record"} ${noun}`}
      subtitle={subtitle}
      icon={isRefund ? "arrow-undo" : "cash"}
      submitLabel={`Save ${noun}`}
      onClose={onClose}
    >
      <PaymentFields
        control={control}
        amountHint={amountHint}
        hasFee={!isRefund}
        isCollapsed={Boolean(spread) && !isEdit}
      >
        {switchField ? <SwitchField control={control} {...switchField} /> : null}
        {spread ? <AllocationList form={form} choices={spread} isEdit={isEdit} /> : null}
      </PaymentFields>
    </FormSheet>
  );
};

export default PaymentSheet;
