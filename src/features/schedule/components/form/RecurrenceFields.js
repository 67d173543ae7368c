import { useWatch } from "react-hook-form";
import {
  Banner,
  Card,
  ChoiceField,
  DateField,
  TextButton,
  TextField,
} from "../../../../components/index.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import {
  describeNextDates,
  listMonthDayOptions,
  previewRecurrence,
} from "../../lib/recurrencePreview.js";

const RULE_OPTIONS = [
  { value: null, label: "Never" },
  { value: "weekly", label: "Weekly" },
  { value: "nweekly", label: "Every few weeks" },
  { value: "monthly", label: "Monthly" },
];

/** `stored` is the result of bookingApi.getBooking when the form edits a job. */
const RecurrenceFields = ({ form: { control, changeValues }, stored }) => {
  const today = useToday();
  const [date, rule, interval, monthDay, endDate] = useWatch({
    control,
    name: ["date", "rule", "interval", "monthDay", "endDate"],
  });
  const preview = previewRecurrence({ date, rule, interval, monthDay, endDate }, stored, today);
  const monthDayOptions = rule === "monthly" && preview ? listMonthDayOptions(date, monthDay) : [];

  return (
    <Card gap={12}>
      <ChoiceField
        control={control}
        name="rule"
        label="Repeat"
        options={RULE_OPTIONS}
        columnCount={2}
      />
      {rule === "nweekly" && (
        <TextField control={control} name="interval" label="Weeks between visits" type="integer" />
      )}
      {monthDayOptions.length > 1 && (
        <ChoiceField
          control={control}
          name="monthDay"
          label="Day in longer months"
          options={monthDayOptions}
          columnCount={4}
        />
      )}
      {preview ? (
        <Banner
          icon="repeat"
          title={preview.title}
          message={describeNextDates(preview.nextDates, today)}
        />
      ) : null}
      {rule ? (
        <DateField
          control={control}
          name="endDate"
          label="Repeat until"
          placeholder="No end date"
        />
      ) : null}
      {rule && endDate ? (
        <TextButton label="Remove end date" onPress={() => changeValues({ endDate: null })} />
      ) : null}
    </Card>
  );
};

export default RecurrenceFields;
