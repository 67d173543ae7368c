import { FormScreen } from "../../../../components/index.js";
import { bookingSchema } from "../../../recurrence/lib/bookingSchema.js";
import useBookingForm from "../../hooks/useBookingForm.js";
import DetailFields from "./DetailFields.js";
import { ExhaustedQuotaBanner, RecurrenceQuotaBanner } from "./quotaBanners.js";
import RecurrenceFields from "./RecurrenceFields.js";
import TimeFields from "./TimeFields.js";

/**
 * When it edits a job, `target` identifies it and `stored` is the result of bookingApi.getBooking.
 * `prefilledFields` is as for useBookingForm.
 */
const BookingForm = ({
  booking,
  target,
  stored,
  prefilledFields = [],
  isClientFixed,
  onSubmit,
}) => {
  const form = useBookingForm({ schema: bookingSchema, booking, prefilledFields, onSubmit });

  return (
    <FormScreen form={form} title={stored ? "Edit job" : "New job"} submitLabel="Save job">
      {stored ? null : <ExhaustedQuotaBanner />}
      <DetailFields form={form} isClientFixed={isClientFixed} isInvoiced={stored?.isInvoiced} />
      <TimeFields form={form} target={target} />
      <RecurrenceFields form={form} target={target} stored={stored} />
      {stored?.recurrenceId ? null : <RecurrenceQuotaBanner control={form.control} />}
    </FormScreen>
  );
};

export default BookingForm;
