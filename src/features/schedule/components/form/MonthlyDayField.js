import { Chip } from "../../../../components/index.js";
import { removeDuplicates } from "../../../../helpers/arrays.js";
import { buildPattern, listWeeksOfMonth } from "../../../recurrence/lib/bookings.js";
import { describeMonthlyDay } from "../../../recurrence/lib/describePattern.js";
import ChipField from "./ChipField.js";

/** Every way in which a monthly rule can describe the `date` of `fields`. */
const MonthlyDayField = ({ fields, onChange }) => {
  const getLabel = (values) => `The ${describeMonthlyDay(buildPattern({ ...fields, ...values }))}`;
  const options = [
    ...[null, 29, 30, 31].map((monthDay) => ({ monthDay, weekOfMonth: null })),
    ...listWeeksOfMonth(fields.date).map((weekOfMonth) => ({ monthDay: null, weekOfMonth })),
  ];

  return (
    <ChipField label="On" role="radiogroup">
      {removeDuplicates(options, getLabel).map((values) => {
        const label = getLabel(values);
        const isSelected = label === getLabel(fields);
        return (
          <Chip
            key={label}
            role="radio"
            aria-checked={isSelected}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange(values)}
          />
        );
      })}
    </ChipField>
  );
};

export default MonthlyDayField;
