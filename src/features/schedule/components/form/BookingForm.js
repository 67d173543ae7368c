import { FormScreen } from "../../../../components/index.js";
import { bookingSchema } from "../../../recurrence/lib/bookingSchema.js";
import useBookingForm from "../../hooks/useBookingForm.js";
import DetailFields from "./DetailFields.js";
import { ExhaustedQuotaBanner, RecurrenceQuotaBanner } from "./quotaBanners.js";
import RecurrenceFields from "./RecurrenceFields.js";
import TimeFields from "./TimeFields.js";

const getPriceHint = (stored) => {
  if (stored?.isPriceSigned) {
    return "This job bills its signed estimate. To change the price, revise that or add a change order.";
  }
  return stored?.isInvoiced
    ? "This job's invoice keeps its own amount. Edit that separately."
    : null;
};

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
      <DetailFields form={form} isClientFixed={isClientFixed} priceHint={getPriceHint(stored)} />
      <TimeFields form={form} target={target} />
      <RecurrenceFields form={form} target={target} stored={stored} />
      {stored?.recurrenceId ? null : <RecurrenceQuotaBanner control={form.control} />}
    </FormScreen>
  );
};

export default BookingForm;
