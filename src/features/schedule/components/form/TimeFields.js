import { useWatch } from "react-hook-form";
import {
  Card,
  DateField,
  FieldRow,
  pickDate,
  PickerButton,
  SwitchRow,
  TimeField,
} from "../../../../components/index.js";
import { addDays, countDaysBetween, formatRelativeDate } from "../../../../helpers/dates.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import { localTimesSchema } from "../../../recurrence/lib/bookingSchema.js";
import {
  computeEndTime,
  getDurationMinutes,
  toInstantRange,
} from "../../../recurrence/lib/jobTimes.js";
import OverlapWarning from "./OverlapWarning.js";

const END_DAY_LABEL = "End day";

const TimeFields = ({ form: { control, changeValues, isPending }, target }) => {
  const today = useToday();
  const [date, startMinute, endMinute, endDayOffset] = useWatch({
    control,
    name: ["date", "startMinute", "endMinute", "endDayOffset"],
  });
  const times = { date, startMinute, endMinute, endDayOffset };
  const isMultiDay = endDayOffset !== 0;

  const keepDuration = (nextStartMinute, previousStartMinute) => {
    const durationMinutes = getDurationMinutes({ ...times, startMinute: previousStartMinute });
    // Without a valid duration, the end was picked first and stays.
    changeValues(durationMinutes > 0 ? computeEndTime(nextStartMinute, durationMinutes) : {});
  };

  // An overnight job whose end moves to before midnight ends on its own day again.
  const adjustEndDay = (nextEndMinute) => {
    const wasOvernight = endDayOffset === 1 && endMinute < startMinute;
    changeValues(wasOvernight && nextEndMinute > startMinute ? { endDayOffset: 0 } : {});
  };

  const pickEndDay = async () => {
    const endDay = await pickDate(END_DAY_LABEL, addDays(date, endDayOffset));
    if (endDay) changeValues({ endDayOffset: countDaysBetween(date, endDay) });
  };

  return (
    <Card gap={12}>
      <DateField control={control} name="date" label="Date" />
      <FieldRow>
        <TimeField control={control} name="startMinute" label="Start" onSelect={keepDuration} />
        <TimeField control={control} name="endMinute" label="End" onSelect={adjustEndDay} />
      </FieldRow>
      {localTimesSchema.safeParse(times).success ? (
        <OverlapWarning range={toInstantRange(times)} target={target} isPaused={isPending} />
      ) : null}
      <SwitchRow
        title="Ends on a later day"
        value={isMultiDay}
        onChange={(isOn) => changeValues({ endDayOffset: isOn ? 1 : 0 })}
      />
      {isMultiDay ? (
        <PickerButton
          label={END_DAY_LABEL}
          icon="calendar-outline"
          hasChevron={false}
          valueText={formatRelativeDate(addDays(date, endDayOffset), today)}
          onPress={pickEndDay}
        />
      ) : null}
    </Card>
  );
};

export default TimeFields;
