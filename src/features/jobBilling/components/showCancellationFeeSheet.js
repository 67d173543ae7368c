import { Banner, FormSheet, openOverlay, useValidatedForm } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import { OptionalAmountField } from "../../pricing/index.js";
import { formatJobTitle } from "../../jobs/lib/jobText.js";
import cancelledJobApi from "../api/cancelledJobApi.js";
import { cancellationSchema } from "../lib/billingSchemas.js";

const INVOICED_NOTICE =
  "This job is on an invoice, where the fee takes its place. An issued invoice is voided and replaced. What was paid goes toward the fee, and the rest becomes credit.";

const CancellationFeeSheet = ({ job, onClose }) => {
  const form = useValidatedForm({
    schema: cancellationSchema,
    defaultValues: { feeCents: job.cancellationFeeCents ?? 0 },
    onSubmit: async (services, values) => {
      await cancelledJobApi.chargeFee(services, job.id, values);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Cancellation fee"
      subtitle={joinDetails(formatJobTitle(job), job.client.name)}
      icon="cash"
      submitLabel={job.cancellationFeeCents ? "Save fee" : "Charge fee"}
      onClose={onClose}
    >
      <OptionalAmountField
        control={form.control}
        name="feeCents"
        label="Fee"
        variant="title"
        autoFocus
        hint={job.isInvoiced ? null : "It's billed like a visit, and waits under To invoice."}
      />
      {job.isInvoiced ? <Banner tone="warning" message={INVOICED_NOTICE} /> : null}
    </FormSheet>
  );
};

/** Cancels `job`, a result of jobApi.getJob, with a fee, or changes the fee of a cancelled one. */
const showCancellationFeeSheet = (job) =>
  openOverlay((close) => <CancellationFeeSheet job={job} onClose={close} />);

export default showCancellationFeeSheet;
