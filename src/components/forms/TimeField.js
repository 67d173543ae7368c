import { memo } from "react";
import { useController } from "react-hook-form";
import { formatTime, toInstant } from "../../helpers/dates.js";
import { pickTime, TIME_REFERENCE_DATE } from "./pickDateTime.js";
import PickerButton from "./PickerButton.js";

const NOON_MINUTE = 12 * 60;

/**
 * Its form value is minutes after midnight, or null.
 * `onSelect(minuteOfDay, previousMinuteOfDay)` runs after it changes.
 */
const TimeField = ({ control, name, onSelect, ...props }) => {
  const { field, fieldState } = useController({ control, name });

  const openPicker = async () => {
    const minuteOfDay = await pickTime(props.label, field.value ?? NOON_MINUTE);
    if (minuteOfDay === null) return;
    field.onChange(minuteOfDay);
    onSelect?.(minuteOfDay, field.value);
  };

  return (
    <PickerButton
      icon="time-outline"
      hasChevron={false}
      valueText={
        field.value === null ? null : formatTime(toInstant(TIME_REFERENCE_DATE, field.value))
      }
      errorMessage={fieldState.error?.message}
      onPress={openPicker}
      {...props}
    />
  );
};

export default memo(TimeField);
