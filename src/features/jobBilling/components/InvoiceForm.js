import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import {
  Banner,
  Card,
  FormScreen,
  TextField,
  useValidatedForm,
} from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import {
  DocumentClientField,
  LineItemsCard,
  OptionalAmountField,
  PricingFields,
  PricingSummary,
  TermsField,
  useFormTotals,
} from "../../pricing/index.js";
import { isClientLocked, isPricingLocked } from "../../invoices/lib/invoiceEditRules.js";
import { invoiceSchema } from "../../invoices/lib/invoiceSchema.js";
import BillableJobsButton from "./BillableJobsButton.js";
import InvoiceDateFields from "../../invoices/components/InvoiceDateFields.js";
import UpdatePartiesField from "./UpdatePartiesField.js";

const LockedLineItems = ({ control }) => <LineItemsCard document={useFormTotals(control)} />;

/** The editor of `invoice`, or of a new draft without it. `notice` is shown above the fields. */
const InvoiceForm = ({ invoice, title, notice, defaultValues, firstLine, onSubmit }) => {
  const form = useValidatedForm({ schema: invoiceSchema, defaultValues, onSubmit });
  const { control } = form;
  const navigation = useNavigation();
  const clientId = useWatch({ control, name: "clientId" });
  const isBlankDraft = !invoice && !defaultValues.jobId;
  // A picked client alone is no reason to ask before leaving for that client's completed jobs.
  const hasOnlyClient =
    isBlankDraft && Object.keys(form.formState.dirtyFields).join() === "clientId";
  const isDraft = !invoice?.number;
  const isLocked = Boolean(invoice) && isPricingLocked(invoice);

  return (
    <FormScreen
      form={{ ...form, isDirty: form.isDirty && !hasOnlyClient }}
      title={title}
      submitLabel={isDraft ? "Save draft" : "Save invoice"}
      summary={<PricingSummary form={form} />}
    >
      {notice ? <Banner message={notice} /> : null}
      <Card gap={12}>
        <DocumentClientField
          form={form}
          isDisabled={invoice ? isClientLocked(invoice) : Boolean(defaultValues.jobId)}
        />
        {isDraft || isLocked ? null : <UpdatePartiesField control={control} invoice={invoice} />}
        {isBlankDraft && clientId ? (
          <BillableJobsButton
            clientId={clientId}
            onPress={() => navigation.replace(ROUTES.JOB_BILLING, { clientId })}
          />
        ) : null}
      </Card>
      {isLocked ? null : <PricingFields form={form} hasTip firstLine={firstLine} />}
      <Card gap={12}>
        {isLocked ? <OptionalAmountField control={control} name="tipCents" label="Tip" /> : null}
        <InvoiceDateFields form={form} isDraft={isDraft} />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          type="multiline"
          placeholder="Optional"
          hint="Printed on the invoice."
        />
        {isLocked ? null : <TermsField form={form} />}
      </Card>
      {isLocked ? <LockedLineItems control={control} /> : null}
    </FormScreen>
  );
};

export default InvoiceForm;
