import { getMinuteOfDay, toInstant, toLocalDate } from "../../helpers/dates.js";
import { useTheme } from "../../assets/theme/index.js";
import { useServices } from "../../services/hooks/useServices.js";
import { openOverlay } from "../overlays/OverlayProvider.js";
import Sheet from "../overlays/Sheet.js";
import Button from "../primitives/Button.js";

// A date on which no time zone changes its offset, so every time of day exists.
export const TIME_REFERENCE_DATE = "2024-01-15";

// Android's picker is a system dialog; iOS's is an inline view that calls `renderContainer`.
const Picker = ({ title, mode, instant, onClose }) => {
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker
      mode={mode}
      initialInstant={instant}
      accentColor={useTheme().colors.primary}
      onClose={onClose}
      renderContainer={(picker, confirmValue) => (
        <Sheet
          title={title}
          isDraggable={false}
          footer={<Button label="Done" onPress={confirmValue} />}
          onClose={() => onClose(null)}
        >
          {picker}
        </Sheet>
      )}
    />
  );
};

const pickInstant = (props) => openOverlay((close) => <Picker {...props} onClose={close} />);

/** Resolves to a YYYY-MM-DD string, or to null when cancelled. */
export const pickDate = async (title, date) => {
  const instant = await pickInstant({ title, mode: "date", instant: toInstant(date, 12 * 60) });
  return instant === null ? null : toLocalDate(instant);
};

/** Resolves to minutes after midnight, or to null when cancelled. */
export const pickTime = async (title, minuteOfDay) => {
  const initialInstant = toInstant(TIME_REFERENCE_DATE, minuteOfDay);
  const instant = await pickInstant({ title, mode: "time", instant: initialInstant });
  return instant === null ? null : getMinuteOfDay(instant);
};
