import { useState } from "react";
import { useWatch } from "react-hook-form";
import { AmountField, Field, FieldRow, SegmentedControl } from "../../../components/index.js";
import { useProfile } from "../../profile/index.js";

const PRICE_TYPE_OPTIONS = [
  { value: "flat", label: "Flat" },
  { value: "hourly", label: "Hourly" },
];

/** A flat price or an hourly rate, in two fields of `form`. The one that is not shown is null. */
const JobPriceField = ({ form, priceName = "priceCents", rateName = "hourlyRateCents", hint }) => {
  const { control, getValues, setValue, clearErrors } = form;
  const profile = useProfile();
  const isHourly = useWatch({ control, name: rateName }) !== null;
  const [name, hiddenName] = isHourly ? [rateName, priceName] : [priceName, rateName];
  const [hiddenValues, setHiddenValues] = useState({
    [priceName]: null,
    [rateName]: profile.hourlyRateCents ?? "",
  });
  const priceType = isHourly ? "hourly" : "flat";

  const changePriceType = (nextType) => {
    if (nextType === priceType) return;
    setHiddenValues({ ...hiddenValues, [name]: getValues(name) });
    setValue(name, null, { shouldDirty: true });
    setValue(hiddenName, hiddenValues[hiddenName], { shouldDirty: true });
    clearErrors(name);
  };

  return (
    <Field hint={hint}>
      <FieldRow>
        <AmountField
          key={name}
          control={control}
          name={name}
          label={isHourly ? "Hourly rate" : "Price"}
        />
        <Field label="Charged">
          <SegmentedControl
            options={PRICE_TYPE_OPTIONS}
            value={priceType}
            onChange={changePriceType}
          />
        </Field>
      </FieldRow>
    </Field>
  );
};

export default JobPriceField;
