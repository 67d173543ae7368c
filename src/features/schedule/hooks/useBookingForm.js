import { useState } from "react";
import { useValidatedForm } from "../../../components/index.js";
import { bookingSchema } from "../../recurrence/lib/bookingSchema.js";

const DEFAULT_WEEK_INTERVAL = 2;

/**
 * useValidatedForm for a booking, plus:
 * - `changeValues(values)` sets fields as an edit by the user would.
 * - `prefillValues(values)` sets only the fields that are empty or still hold a prefilled value.
 *   `prefilledValues` names the values of `booking` that count as prefilled.
 */
const useBookingForm = ({ booking, prefilledValues, onSubmit }) => {
  const form = useValidatedForm({
    schema: bookingSchema,
    defaultValues: {
      ...booking,
      interval: booking.rule === "nweekly" ? booking.interval : DEFAULT_WEEK_INTERVAL,
    },
    onSubmit,
  });
  const [lastPrefill, setLastPrefill] = useState(prefilledValues ?? {});

  const changeValues = (values) => {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    const invalidNames = Object.keys(values).filter((name) => form.getFieldState(name).invalid);
    // The error of endMinute depends on the other time fields too.
    form.trigger([...invalidNames, "endMinute"]);
  };

  const prefillValues = (values) => {
    const isReplaceable = ([name]) => [null, "", lastPrefill[name]].includes(form.getValues(name));
    const changes = Object.fromEntries(Object.entries(values).filter(isReplaceable));
    changeValues(changes);
    setLastPrefill((previous) => ({ ...previous, ...changes }));
  };

  return { ...form, changeValues, prefillValues };
};

export default useBookingForm;
