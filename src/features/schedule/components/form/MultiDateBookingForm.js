import { useWatch } from "react-hook-form";
import { Card, FormScreen } from "../../../../components/index.js";
import { multiDateBookingSchema } from "../../../recurrence/lib/bookingSchema.js";
import useBookingForm from "../../hooks/useBookingForm.js";
import { listPrefilledFields } from "../../lib/formDefaults.js";
import ConflictWarnings from "./ConflictWarnings.js";
import DatesField from "./DatesField.js";
import DetailFields from "./DetailFields.js";
import { ExhaustedQuotaBanner } from "./quotaBanners.js";
import StartEndFields from "./StartEndFields.js";

const DateConflicts = ({ form: { control, isPending } }) => {
  const { dates, ...values } = useWatch({ control });
  return (
    <ConflictWarnings
      localTimes={dates.map((date) => ({ ...values, date }))}
      isPaused={isPending}
    />
  );
};

/** The same job on several dates. */
const MultiDateBookingForm = ({ title, booking, onSubmit }) => {
  const form = useBookingForm({
    schema: multiDateBookingSchema,
    booking: { ...booking, title: booking.title || "Visit", dates: [] },
    prefilledFields: listPrefilledFields({}),
    onSubmit,
  });

  return (
    <FormScreen form={form} title={title} submitLabel="Save visits">
      <ExhaustedQuotaBanner />
      <DatesField control={form.control} />
      <Card gap={12}>
        <StartEndFields form={form} />
        <DateConflicts form={form} />
      </Card>
      <DetailFields form={form} isClientFixed />
    </FormScreen>
  );
};

export default MultiDateBookingForm;
