import {
  AmountField,
  Card,
  FieldRow,
  FormScreen,
  Section,
  SwitchField,
  TextField,
} from "../../components/index.js";
import {
  getTaxRegion,
  invoiceSettingsSchema,
  NumberingFields,
  useProfile,
} from "../../features/profile/index.js";
import useProfileForm from "./useProfileForm.js";

const InvoiceSettingsScreen = () => {
  const { taxLabel } = getTaxRegion(useProfile());
  const form = useProfileForm(invoiceSettingsSchema, "Invoice settings saved");
  const { control } = form;

  return (
    <FormScreen form={form} title="Invoice settings">
      <Section title="New invoices start with">
        <Card gap={12}>
          <FieldRow>
            <TextField
              control={control}
              name="defaultTaxPct"
              label={taxLabel}
              type="decimal"
              suffix="%"
            />
            <TextField
              control={control}
              name="defaultDueDays"
              label="Due in"
              type="integer"
              suffix="days"
            />
          </FieldRow>
          <SwitchField control={control} name="isTaxIncludedByDefault" label="Prices include tax" />
          <SwitchField control={control} name="isLaborTaxable" label="Tax on labor" />
        </Card>
      </Section>
      <Card>
        <AmountField
          control={control}
          name="hourlyRateCents"
          label="Your hourly rate"
          placeholder="Optional"
          hint="Filled in when you charge a job by the hour."
        />
      </Card>
      <Section title="Numbering">
        <Card gap={12}>
          <NumberingFields control={control} />
        </Card>
      </Section>
      <Section title="How clients pay you">
        <Card gap={12}>
          <TextField
            control={control}
            name="paymentInstructions"
            label="Payment instructions"
            type="multiline"
            placeholder="Your Zelle number, or who to make checks out to"
          />
          <TextField
            control={control}
            name="paymentLink"
            label="Payment link"
            type="url"
            placeholder="venmo.com/u/your-name"
            hint="Printed on unpaid invoices, with a QR code to scan."
          />
        </Card>
      </Section>
      <Section title="Terms">
        <Card>
          <TextField
            control={control}
            name="defaultTerms"
            label="Your usual terms"
            type="multiline"
            placeholder="Warranty, cancellations, what the client prepares…"
            hint="Printed on estimates and invoices, and shown before a client signs."
          />
        </Card>
      </Section>
    </FormScreen>
  );
};

export default InvoiceSettingsScreen;
