import { View } from "react-native";
import { Field, RadioRow } from "../../../../components/index.js";
import { removeDuplicates } from "../../../../helpers/arrays.js";
import { buildPattern, listWeeksOfMonth } from "../../../recurrence/lib/bookings.js";
import { describeMonthlyDay } from "../../../recurrence/lib/describePattern.js";

/** Every way in which a monthly rule can describe the `date` of `fields`. */
const MonthlyDayField = ({ fields, onChange }) => {
  const getLabel = (values) => `The ${describeMonthlyDay(buildPattern({ ...fields, ...values }))}`;
  const options = [
    ...[null, 29, 30, 31].map((monthDay) => ({ monthDay, weekOfMonth: null })),
    ...listWeeksOfMonth(fields.date).map((weekOfMonth) => ({ monthDay: null, weekOfMonth })),
  ];

  return (
    <Field label="On">
      <View role="radiogroup" aria-label="Day of the month">
        {removeDuplicates(options, getLabel).map((values) => (
          <RadioRow
            key={getLabel(values)}
            title={getLabel(values)}
            isSelected={getLabel(values) === getLabel()}
            onPress={() => onChange(values)}
          />
        ))}
      </View>
    </Field>
  );
};

export default MonthlyDayField;
