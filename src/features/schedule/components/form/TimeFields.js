import { useWatch } from "react-hook-form";
import {
  Card,
  DateField,
  pickDate,
  PickerButton,
  SwitchRow,
} from "../../../../components/index.js";
import { addDays, countDaysBetween, formatRelativeDate } from "../../../../helpers/dates.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import ConflictWarnings from "./ConflictWarnings.js";
import StartEndFields from "./StartEndFields.js";

const END_DAY_LABEL = "End day";

const TimeFields = ({ form, target }) => {
  const { control, changeValues, isPending } = form;
  const today = useToday();
  const [date, startMinute, endMinute, endDayOffset] = useWatch({
    control,
    name: ["date", "startMinute", "endMinute", "endDayOffset"],
  });
  const times = { date, startMinute, endMinute, endDayOffset };
  const isMultiDay = endDayOffset !== 0;

  const pickEndDay = async () => {
    const endDay = await pickDate(END_DAY_LABEL, addDays(date, endDayOffset));
    if (endDay) changeValues({ endDayOffset: countDaysBetween(date, endDay) });
  };

  return (
    <Card gap={12}>
      <DateField control={control} name="date" label="Date" />
      <StartEndFields form={form} />
      <ConflictWarnings
        localTimes={[times]}
        exclusions={{ targets: [target] }}
        isPaused={isPending}
      />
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
