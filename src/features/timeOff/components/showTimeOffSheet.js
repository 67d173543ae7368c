import { useWatch } from "react-hook-form";
import {
  Banner,
  DateField,
  FormSheet,
  openOverlay,
  useValidatedForm,
} from "../../../components/index.js";
import { getMaxDate, toLocalDate } from "../../../helpers/dates.js";
import { formatCount } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { isUpcomingEntry } from "../../recurrence/lib/entries.js";
import findTimeOffPeriodId from "../../recurrence/lib/findTimeOffPeriodId.js";
import { useAgenda } from "../../schedule/index.js";
import timeOffApi from "../api/timeOffApi.js";
import { timeOffSchema } from "../lib/timeOffSchema.js";

/** Counts what the dates skip, other than on the days that `period` covers already. */
const SkippedCountBanner = ({ period, startDate, endDate }) => {
  const fromDate = getMaxDate(startDate, useToday());
  const { length: count } = (useAgenda(fromDate, endDate).data?.entries ?? [])
    .filter(isUpcomingEntry)
    .map(({ startAt }) => toLocalDate(startAt))
    .filter((date) => date >= fromDate && !findTimeOffPeriodId([period], date));
  return (
    <Banner
      tone={count > 0 ? "warning" : "info"}
      title={count > 0 ? `${formatCount(count, "visit")} will be skipped` : null}
      message="Repeat visits and turnovers aren't added on these days. Removing the time off brings everything back."
    />
  );
};

const TimeOffSheet = ({ period, onClose }) => {
  const form = useValidatedForm({
    schema: timeOffSchema,
    defaultValues: { startDate: period.startDate, endDate: period.endDate },
    onSubmit: async (services, values) => {
      if (period.id) await timeOffApi.updatePeriod(services, period.id, values);
      onClose(period.id ?? (await timeOffApi.createPeriod(services, values)));
    },
  });
  const { control, setValue } = form;
  const dates = useWatch({ control });

  return (
    <FormSheet
      form={form}
      title="Time off"
      icon="airplane"
      submitLabel="Save time off"
      onClose={onClose}
    >
      <DateField
        control={control}
        name="startDate"
        label="First day"
        onSelect={(date) => setValue("endDate", getMaxDate(date, dates.endDate))}
      />
      <DateField control={control} name="endDate" label="Last day" />
      {timeOffSchema.safeParse(dates).success ? (
        <SkippedCountBanner period={period} {...dates} />
      ) : null}
    </FormSheet>
  );
};

/** Edits `period`, or creates it when it has no `id`. Resolves to the id once it is saved. */
const showTimeOffSheet = (period) =>
  openOverlay((close) => <TimeOffSheet period={period} onClose={close} />);

export default showTimeOffSheet;
