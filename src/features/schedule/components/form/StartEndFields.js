import { FieldRow, TimeField } from "../../../../components/index.js";
import { computeEndTime, getDurationMinutes } from "../../../recurrence/lib/jobTimes.js";

const StartEndFields = ({ form: { control, changeValues, getValues } }) => {
  const keepDuration = (nextStartMinute, previousStartMinute) => {
    const durationMinutes = getDurationMinutes({
      ...getValues(),
      startMinute: previousStartMinute,
    });
    // Without a valid duration, the end was picked first and stays.
    changeValues(durationMinutes > 0 ? computeEndTime(nextStartMinute, durationMinutes) : {});
  };

  // An overnight job whose end moves to before midnight ends on its own day again.
  const adjustEndDay = (nextEndMinute, previousEndMinute) => {
    const { startMinute, endDayOffset } = getValues();
    const wasOvernight = endDayOffset === 1 && previousEndMinute < startMinute;
    changeValues(wasOvernight && nextEndMinute > startMinute ? { endDayOffset: 0 } : {});
  };

  return (
    <FieldRow>
      <TimeField control={control} name="startMinute" label="Start" onSelect={keepDuration} />
      <TimeField control={control} name="endMinute" label="End" onSelect={adjustEndDay} />
    </FieldRow>
  );
};

export default StartEndFields;
