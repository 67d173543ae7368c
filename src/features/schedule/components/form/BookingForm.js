import { FormScreen } from "../../../../components/index.js";
import useBookingForm from "../../hooks/useBookingForm.js";
import DetailFields from "./DetailFields.js";
import { ExhaustedQuotaBanner, RecurrenceQuotaBanner } from "./quotaBanners.js";
import RecurrenceFields from "./RecurrenceFields.js";
import TimeFields from "./TimeFields.js";

/** When it edits a job, `target` identifies it and `stored` is the result of bookingApi.getBooking. */
const BookingForm = ({ booking, target, stored, isClientFixed, onSubmit }) => {
  const prefilledValues = stored ? {} : { address: booking.address };
  const form = useBookingForm({ booking, prefilledValues, onSubmit });

  return (
    <FormScreen form={form} title={stored ? "Edit job" : "New job"} submitLabel="Save job">
      {stored ? null : <ExhaustedQuotaBanner />}
      <DetailFields form={form} isClientFixed={isClientFixed} isInvoiced={stored?.isInvoiced} />
      <TimeFields form={form} target={target} />
      <RecurrenceFields form={form} stored={stored} />
      {stored?.recurrence ? null : <RecurrenceQuotaBanner control={form.control} />}
    </FormScreen>
  );
};

export default BookingForm;
