import { memo, useState } from "react";
import { useController } from "react-hook-form";
import OptionSheet from "../overlays/OptionSheet.js";
import PickerButton from "./PickerButton.js";

/** Picks one of `options` in a sheet. `onSelect(value)` runs after the form value changes. */
const SelectField = ({ control, name, options, onSelect, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        valueText={options.find(({ value }) => value === field.value)?.label}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen ? (
        <OptionSheet
          title={props.label}
          options={options}
          value={field.value}
          onSelect={(value) => {
            field.onChange(value);
            onSelect?.(value);
          }}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
};

export default memo(SelectField);
