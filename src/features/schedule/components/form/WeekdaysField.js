import { Chip } from "../../../../components/index.js";
import { getWeekday, listWeekdays, WEEKDAY_NAMES } from "../../../../helpers/dates.js";
import { listNextDates } from "../../../recurrence/lib/occurrenceDates.js";
import ChipField from "./ChipField.js";

/** The weekday of `date` is always one of them, so clearing it moves `date` to the next. */
const WeekdaysField = ({ date, extraWeekdays, onChange }) => {
  const weekdays = [getWeekday(date), ...extraWeekdays];

  const toggleWeekday = (weekday) => {
    const nextWeekdays = listWeekdays().filter(
      (day) => weekdays.includes(day) !== (day === weekday),
    );
    const [nextDate] = listNextDates(
      { rule: "weekly", weekdays: nextWeekdays, startDate: date },
      date,
      1,
    );
    onChange({
      date: nextDate,
      extraWeekdays: nextWeekdays.filter((day) => day !== getWeekday(nextDate)),
    });
  };

  return (
    <ChipField label="On">
      {listWeekdays().map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          aria-label={WEEKDAY_NAMES[weekday]}
          aria-checked={weekdays.includes(weekday)}
          label={WEEKDAY_NAMES[weekday].slice(0, 3)}
          isSelected={weekdays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </ChipField>
  );
};

export default WeekdaysField;
