import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { bookingApi } from "../../recurrence/index.js";
import { patternFieldsSchema } from "../../recurrence/lib/bookingSchema.js";

/** The result of bookingApi.previewBooking, or null while `fields` are invalid or have no rule. */
const useBookingPreview = ({ target, fields, isPaused }) => {
  const { data: values } = patternFieldsSchema.safeParse(fields);
  const { data: summary } = useDatabaseQuery(
    ["bookingPreview", values],
    (services) => bookingApi.previewBooking(services, target, values),
    { isEnabled: Boolean(values?.rule) && !isPaused, keepsPreviousData: true },
  );
  return (values?.rule && summary) || null;
};

export default useBookingPreview;
