import { StyleSheet } from "react-native";
import { AppText, Icon, Row } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { formatShortDate, toLocalDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import recurrenceApi from "../api/recurrenceApi.js";
import { buildPattern } from "../lib/bookings.js";
import { describePattern } from "../lib/describePattern.js";

const describeRecurrence = (recurrence, date, today) => {
  const { startDate, endDate } = recurrence;
  const patternText = describePattern(recurrence);
  // A job from before the series changed its day would otherwise contradict the text.
  const isBeforeChange =
    date < startDate && describePattern(buildPattern({ ...recurrence, date })) !== patternText;
  return [
    patternText,
    isBeforeChange && `from ${formatShortDate(startDate, today)}`,
    endDate && `until ${formatShortDate(endDate, today)}`,
  ]
    .filter(Boolean)
    .join(" ");
};

const RecurrenceSummary = ({ job: { recurrenceId, startAt } }) => {
  const today = useToday();
  const { data: recurrence } = useDatabaseQuery(
    ["recurrence", recurrenceId],
    (services) => recurrenceApi.getRecurrence(services, recurrenceId),
    { isEnabled: Boolean(recurrenceId) },
  );

  if (!recurrenceId) return null;
  return (
    <Row gap={8}>
      <Icon name="repeat" size={18} color="textMuted" />
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {recurrence ? describeRecurrence(recurrence, toLocalDate(startAt), today) : "Repeats"}
      </AppText>
    </Row>
  );
};

export default RecurrenceSummary;

const styles = StyleSheet.create({ text: { flex: 1 } });
