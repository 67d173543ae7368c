import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

// The library's Android component reopens its dialog whenever a callback's identity changes.
const AndroidPicker = ({ mode, initialInstant, onClose }) => {
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(initialInstant),
      onValueChange: (event, date) => handleClose(date.getTime()),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
  }, [initialInstant, mode]);
  return null;
};

const IosPicker = ({ mode, initialInstant, accentColor, onClose, renderContainer }) => {
  const [value, setValue] = useState(() => new Date(initialInstant));
  return renderContainer(
    <NativePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      accentColor={accentColor}
      onValueChange={(event, date) => setValue(date)}
      style={styles.picker}
    />,
    () => onClose(value.getTime()),
  );
};

/** Open while mounted. `mode` is "date" or "time". `onClose` gets an instant, or null on cancel. */
const DateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

export default DateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
