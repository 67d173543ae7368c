import { useState } from "react";
import { useValidatedForm } from "../../../components/index.js";

/**
 * useValidatedForm for the fields of a booking, plus:
 * - `changeValues(values)` sets fields as an edit by the user would.
 * - `prefillValues(values)` sets only the fields for which `canPrefill(name)` holds: those that are
 *   empty or still hold a prefilled value, as the `prefilledFields` of `booking` do at first.
 */
const useBookingForm = ({ schema, booking, prefilledFields, onSubmit }) => {
  const form = useValidatedForm({ schema, defaultValues: booking, onSubmit });
  const [lastPrefill, setLastPrefill] = useState(() =>
    Object.fromEntries(prefilledFields.map((name) => [name, booking[name]])),
  );

  const changeValues = (values) => {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    const invalidNames = Object.keys(values).filter((name) => form.getFieldState(name).invalid);
    // The error of endMinute depends on the other time fields too.
    form.trigger([...invalidNames, "endMinute"]);
  };

  const canPrefill = (name) => [null, "", lastPrefill[name]].includes(form.getValues(name));

  const prefillValues = (values) => {
    const changes = Object.fromEntries(Object.entries(values).filter(([name]) => canPrefill(name)));
    changeValues(changes);
    setLastPrefill((previous) => ({ ...previous, ...changes }));
  };

  return { ...form, changeValues, canPrefill, prefillValues };
};

export default useBookingForm;
