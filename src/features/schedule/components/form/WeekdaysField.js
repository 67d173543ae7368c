import { StyleSheet, View } from "react-native";
import { Chip, Field } from "../../../../components/index.js";
import { getWeekday, listWeekdays, WEEKDAY_NAMES } from "../../../../helpers/dates.js";
import { listNextDates } from "../../../recurrence/lib/occurrenceDates.js";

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
    <Field label="On">
      <View role="group" aria-label="Weekdays" style={styles.chips}>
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
      </View>
    </Field>
  );
};

export default WeekdaysField;

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
