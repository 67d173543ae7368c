import dayjs from "dayjs";
import { useState } from "react";
import { FONT_FAMILIES, RADII, useTheme } from "../../src/assets/theme/index.js";

const BrowserDateTimePicker = ({ mode, initialInstant, onClose, renderContainer }) => {
  const { colors, isDark } = useTheme();
  const initialParts = {
    date: dayjs(initialInstant).format("YYYY-MM-DD"),
    time: dayjs(initialInstant).format("HH:mm"),
  };
  const [text, setText] = useState(initialParts[mode]);

  const confirmValue = () => {
    const { date, time } = { ...initialParts, [mode]: text };
    onClose(date && time ? dayjs(`${date}T${time}`).valueOf() : null);
  };

  return renderContainer(
    <input
      onChange={(event) => setText(event.target.value)}
      type={mode}
      aria-label={mode === "date" ? "Date" : "Time"}
      defaultValue={initialParts[mode]}
      style={{
        padding: 14,
        font: `20px ${FONT_FAMILIES.semibold}`,
        color: colors.text,
        background: colors.inputBackground,
        border: `1px solid ${colors.border}`,
        borderRadius: RADII.field,
        colorScheme: isDark ? "dark" : "light",
      }}
    />,
    confirmValue,
  );
};

export default BrowserDateTimePicker;
