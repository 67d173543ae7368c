import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  AppText,
  Banner,
  Card,
  DateField,
  FormScreen,
  TextButton,
  TextField,
  useValidatedForm,
} from "../../../components/index.js";
import { useToday } from "../../../services/hooks/useClock.js";
import {
  DocumentClientField,
  PricingFields,
  PricingSummary,
  TermsField,
} from "../../pricing/index.js";
import { estimateSchema } from "../lib/estimateSchema.js";
import DepositFields from "./DepositFields.js";

const ValidUntilField = ({ form }) => {
  const today = useToday();
  const date = useWatch({ control: form.control, name: "validUntilDate" });
  return (
    <>
      <DateField
        control={form.control}
        name="validUntilDate"
        label="Valid until"
        placeholder="Optional"
        hint={date && date < today ? "This date has already passed." : null}
      />
      {date ? (
        <TextButton
          label="Remove the date"
          onPress={() => form.setValue("validUntilDate", null, { shouldDirty: true })}
          style={styles.removeButton}
        />
      ) : null}
    </>
  );
};

/** `jobTitle` names the job of `defaultValues.jobId`. `notice` holds the props of a Banner. */
const EstimateForm = ({ title, notice, defaultValues, jobTitle, isRevision, onSubmit }) => {
  const form = useValidatedForm({ schema: estimateSchema, defaultValues, onSubmit });
  const { control } = form;
  const jobId = useWatch({ control, name: "jobId" });
  const { isChangeOrder } = defaultValues;

  // The job belongs to the initial client, so choosing another client unlinks it.
  const updateJobLink = (clientId) =>
    form.setValue("jobId", clientId === defaultValues.clientId ? defaultValues.jobId : null);

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={isChangeOrder ? "Save change order" : "Save estimate"}
      summary={<PricingSummary form={form} />}
    >
      {notice ? <Banner {...notice} /> : null}
      <Card gap={12}>
        <DocumentClientField
          form={form}
          isDisabled={isRevision || isChangeOrder}
          onSelect={updateJobLink}
        />
        {jobId ? (
          <AppText variant="secondary" color="textMuted">{`For the job “${jobTitle}”`}</AppText>
        ) : null}
      </Card>
      <PricingFields form={form} canHaveOptions />
      <DepositFields form={form} />
      <Card gap={12}>
        <ValidUntilField form={form} />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          type="multiline"
          placeholder="What's included, and what isn't"
          hint="Printed on the estimate and copied to its invoice."
        />
        <TermsField form={form} />
      </Card>
    </FormScreen>
  );
};

export default EstimateForm;

const styles = StyleSheet.create({
  removeButton: { alignSelf: "flex-start", marginVertical: -10 },
});
