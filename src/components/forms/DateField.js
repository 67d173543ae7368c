import { memo } from "react";
import { useController } from "react-hook-form";
import { formatRelativeDate } from "../../helpers/dates.js";
import { useToday } from "../../services/hooks/useClock.js";
import { pickDate } from "./pickDateTime.js";
import PickerButton from "./PickerButton.js";

/** Its form value is a YYYY-MM-DD string. `onSelect(date)` runs after it changes. */
const DateField = ({ control, name, onSelect, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();

  const openPicker = async () => {
    const date = await pickDate(props.label, field.value ?? today);
    if (date === null) return;
    field.onChange(date);
    onSelect?.(date);
  };

  return (
    <PickerButton
      icon="calendar-outline"
      hasChevron={false}
      valueText={field.value ? formatRelativeDate(field.value, today) : null}
      errorMessage={fieldState.error?.message}
      onPress={openPicker}
      {...props}
    />
  );
};

export default memo(DateField);
