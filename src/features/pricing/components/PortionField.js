import { useWatch } from "react-hook-form";
import { ChoiceField, FieldRow, useCurrency } from "../../../components/index.js";
import OptionalAmountField, { formatOptionalAmount } from "./OptionalAmountField.js";
import PercentageField, { formatOptionalPercentage } from "./PercentageField.js";

const CONFIG_BY_TYPE = {
  pct: { ValueField: PercentageField, formatValue: formatOptionalPercentage },
  amount: { ValueField: OptionalAmountField, formatValue: formatOptionalAmount },
};

/** A percentage or an amount: the form fields `typeName` ("pct" or "amount") and `valueName`. */
const PortionField = ({ form, label, typeName, valueName }) => {
  const { control } = form;
  const { symbol } = useCurrency();
  const { ValueField, formatValue } = CONFIG_BY_TYPE[useWatch({ control, name: typeName })];

  // Keeps the displayed digits: as a number, 10 percent would become 10 cents.
  const convertValueToText = () => {
    const value = form.getValues(valueName);
    if (typeof value === "number") form.setValue(valueName, formatValue(value));
    form.clearErrors(valueName);
  };

  return (
    <FieldRow>
      <ValueField control={control} name={valueName} label={label} />
      <ChoiceField
        control={control}
        name={typeName}
        label={`${label} type`}
        columnCount={2}
        options={[
          { value: "pct", label: "%" },
          { value: "amount", label: symbol.trim() },
        ]}
        onSelect={convertValueToText}
      />
    </FieldRow>
  );
};

export default PortionField;
