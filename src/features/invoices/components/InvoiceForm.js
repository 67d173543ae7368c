import {
  Banner,
  Card,
  FormScreen,
  TextField,
  useValidatedForm,
} from "../../../components/index.js";
import { ClientField } from "../../clients/index.js";
import {
  LineItemsCard,
  OptionalAmountField,
  PricingFields,
  PricingSummary,
  useFormTotals,
} from "../../pricing/index.js";
import { isClientLocked, isPricingLocked } from "../lib/invoiceEditRules.js";
import { invoiceSchema } from "../lib/invoiceSchema.js";
import DueDateField from "./DueDateField.js";

const LockedLineItems = ({ control }) => <LineItemsCard document={useFormTotals(control)} />;

/** The editor of `invoice`, or of a new draft without it. `notice` is shown above the fields. */
const InvoiceForm = ({ invoice, title, notice, defaultValues, firstLineDescription, onSubmit }) => {
  const form = useValidatedForm({ schema: invoiceSchema, defaultValues, onSubmit });
  const { control } = form;
  const isDraft = !invoice?.number;
  const isLocked = Boolean(invoice) && isPricingLocked(invoice);

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={isDraft ? "Save draft" : "Save"}
      summary={<PricingSummary form={form} />}
    >
      {notice ? <Banner message={notice} /> : null}
      <Card gap={12}>
        <ClientField
          control={control}
          name="clientId"
          isDisabled={invoice ? isClientLocked(invoice) : Boolean(defaultValues.jobId)}
        />
      </Card>
      {isLocked ? null : (
        <PricingFields form={form} hasTip firstLineDescription={firstLineDescription} />
      )}
      <Card gap={12}>
        {isLocked ? <OptionalAmountField control={control} name="tipCents" label="Tip" /> : null}
        <DueDateField form={form} isDraft={isDraft} />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          type="multiline"
          placeholder="Printed on the invoice"
        />
      </Card>
      {isLocked ? <LockedLineItems control={control} /> : null}
    </FormScreen>
  );
};

export default InvoiceForm;
