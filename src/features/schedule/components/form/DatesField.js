import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from "../../../../assets/theme/index.js";
import { AppText, Card, useAction } from "../../../../components/index.js";
import { addDays, formatMonth, getMonthKey, toLocalDate } from "../../../../helpers/dates.js";
import { formatCount } from "../../../../helpers/text.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import findTimeOffPeriodId from "../../../recurrence/lib/findTimeOffPeriodId.js";
import useAgenda from "../../hooks/useAgenda.js";
import PeriodPager from "../PeriodPager.js";
import MonthGrid from "./MonthGrid.js";

/** The form's `dates`. A dot marks each day on which its property, or client, is already booked. */
const DatesField = ({ control }) => {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: "dates" });
  const [clientId, propertyId] = useWatch({ control, name: ["clientId", "propertyId"] });
  const [monthKey, setMonthKey] = useState(getMonthKey(today));
  const firstDate = `${monthKey}-01`;
  const { entries = [], timeOffPeriods = [] } =
    useAgenda(firstDate, addDays(firstDate, 30)).data ?? {};
  const bookedDates = entries
    .filter((entry) => (propertyId ? entry.propertyId === propertyId : entry.clientId === clientId))
    .filter(({ status }) => status !== "cancelled")
    .map(({ startAt }) => toLocalDate(startAt));
  // On a narrow phone the card extends into the screen margin, so that each day is a touch target.
  const marginHorizontal = Math.min(
    0,
    (useSafeAreaFrame().width - 7 * MIN_TOUCH_SIZE) / 2 - SCREEN_MARGIN,
  );

  const dates = field.value;
  const toggleAction = useAction((services, date) =>
    field.onChange(
      dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date],
    ),
  );

  return (
    <Card gap={0} style={[styles.card, { marginHorizontal }]}>
      <PeriodPager
        unitName="month"
        title={formatMonth(firstDate)}
        caption={dates.length > 0 ? `${formatCount(dates.length, "day")} picked` : "Tap each day"}
        onPage={(direction) =>
          setMonthKey(getMonthKey(addDays(firstDate, direction > 0 ? 31 : -1)))
        }
      />
      <MonthGrid
        monthKey={monthKey}
        today={today}
        getDayState={(date) => ({
          isSelected: dates.includes(date),
          isBooked: bookedDates.includes(date),
          isTimeOff: findTimeOffPeriodId(timeOffPeriods, date) !== null,
        })}
        onToggle={toggleAction.run}
      />
      {fieldState.error ? (
        <AppText role="alert" variant="secondary" color="dangerText" isCentered>
          {fieldState.error.message ?? fieldState.error.find(Boolean).message}
        </AppText>
      ) : null}
    </Card>
  );
};

export default DatesField;

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: 2, paddingBottom: 8 },
});
