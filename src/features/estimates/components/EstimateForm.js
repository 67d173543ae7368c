import { useWatch } from "react-hook-form";
import {
  AppText,
  Card,
  FormScreen,
  TextField,
  useValidatedForm,
} from "../../../components/index.js";
import { ClientField } from "../../clients/index.js";
import { PricingFields, PricingSummary } from "../../pricing/index.js";
import { estimateSchema } from "../lib/estimateSchema.js";
import DepositFields from "./DepositFields.js";

/** `jobTitle` names the job of `defaultValues.jobId`. */
const EstimateForm = ({ title, defaultValues, jobTitle, onSubmit }) => {
  const form = useValidatedForm({ schema: estimateSchema, defaultValues, onSubmit });
  const { control } = form;
  const jobId = useWatch({ control, name: "jobId" });

  // The job belongs to the initial client, so choosing another client unlinks it.
  const updateJobLink = (client) =>
    form.setValue("jobId", client.id === defaultValues.clientId ? defaultValues.jobId : null);

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel="Save estimate"
      summary={<PricingSummary form={form} />}
    >
      <Card gap={12}>
        <ClientField control={control} name="clientId" onSelect={updateJobLink} />
        {jobId ? (
          <AppText variant="secondary" color="textMuted">{`For the job “${jobTitle}”`}</AppText>
        ) : null}
      </Card>
      <PricingFields form={form} />
      <DepositFields form={form} />
      <Card gap={12}>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          type="multiline"
          placeholder="What's included, how long the price holds…"
          hint="Printed on the estimate and copied to its invoice."
        />
      </Card>
    </FormScreen>
  );
};

export default EstimateForm;
