import { useState } from "react";
import { useValidatedForm } from "../../../components/index.js";
import { useProperty } from "../../properties/index.js";
import { PRICE_FIELDS } from "../../properties/lib/jobPrice.js";
import { TIME_FIELDS } from "../../recurrence/lib/jobTimes.js";
import { buildPropertyDetails } from "../../recurrence/lib/propertyDefaults.js";

const getFieldGroup = (name) =>
  [PRICE_FIELDS, TIME_FIELDS].find((names) => names.includes(name)) ?? [name];

/**
 * useValidatedForm for the fields of a booking, plus:
 * - `changeValues(values)` sets fields as an edit by the user would.
 * - `prefillValues(values)` sets only the fields that are empty or still hold a prefilled value: at
 *   first the `prefilledFields` of `booking`, and the usual details of its property. The price fields
 *   change together, and so do the times.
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

  const { data: property } = useProperty(booking.propertyId);
  const usualDetails = property ? buildPropertyDetails(property) : {};
  const canPrefill = (name) =>
    [null, "", lastPrefill[name], usualDetails[name]].includes(form.getValues(name));

  const prefillValues = (values) => {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => getFieldGroup(name).every(canPrefill)),
    );
    changeValues(changes);
    setLastPrefill((previous) => ({ ...previous, ...changes }));
  };

  return { ...form, changeValues, prefillValues };
};

export default useBookingForm;
