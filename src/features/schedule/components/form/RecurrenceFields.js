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
import { ONE_OFF_FIELDS } from "../../../recurrence/lib/bookings.js";
import { describeNextDates, describeRecurrence } from "../../../recurrence/lib/editMessages.js";
import { TIME_FIELDS } from "../../../recurrence/lib/jobTimes.js";
import useBookingPreview from "../../hooks/useBookingPreview.js";
import ConflictWarnings from "./ConflictWarnings.js";
import MonthlyDayField from "./MonthlyDayField.js";
import WeekdaysField from "./WeekdaysField.js";

const RULE_OPTIONS = [
  { value: null, label: "Never" },
  { value: "weekly", label: "Weekly" },
  { value: "nweekly", label: "Every few weeks" },
  { value: "monthly", label: "Monthly" },
];
const INTERVAL_LABELS = { nweekly: "Weeks between visits", monthly: "Months between visits" };
const DEFAULT_WEEK_INTERVAL = 2;
const FIELD_NAMES = ["date", ...Object.keys(ONE_OFF_FIELDS), ...TIME_FIELDS];

/** `target` and `stored` are as for BookingForm. */
const RecurrenceFields = ({ form: { control, changeValues, isPending }, target, stored }) => {
  const today = useToday();
  const values = useWatch({ control, name: FIELD_NAMES });
  const fields = Object.fromEntries(FIELD_NAMES.map((name, index) => [name, values[index]]));
  const { date, rule, extraWeekdays, endDate } = fields;
  const summary = useBookingPreview({ target, fields, isPaused: isPending });

  const resetInterval = (nextRule) => {
    if (nextRule === rule) return;
    const defaultInterval = nextRule === "nweekly" ? DEFAULT_WEEK_INTERVAL : 1;
    changeValues({
      interval: nextRule === stored?.booking.rule ? stored.booking.interval : defaultInterval,
    });
  };

  return (
    <Card gap={12}>
      <ChoiceField
        control={control}
        name="rule"
        label="Repeat"
        options={RULE_OPTIONS}
        columnCount={2}
        onSelect={resetInterval}
      />
      {rule in INTERVAL_LABELS && (
        <TextField control={control} name="interval" label={INTERVAL_LABELS[rule]} type="integer" />
      )}
      {rule === "monthly" && <MonthlyDayField fields={fields} onChange={changeValues} />}
      {rule && rule !== "monthly" ? (
        <WeekdaysField date={date} extraWeekdays={extraWeekdays} onChange={changeValues} />
      ) : null}
      {summary ? (
        <>
          <Banner
            icon="repeat"
            title={describeRecurrence(summary, date, today)}
            message={describeNextDates(summary, today)}
          />
          <ConflictWarnings
            overlapLabel="Later visits overlap"
            localTimes={summary.nextDates.map((nextDate) => ({ ...fields, date: nextDate }))}
            exclusions={{ targets: [target], recurrenceId: stored?.recurrenceId }}
            isPaused={isPending}
          />
        </>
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
