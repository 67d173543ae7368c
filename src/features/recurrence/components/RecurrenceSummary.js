import { StyleSheet } from "react-native";
import { AppText, Icon, Row } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import recurrenceApi from "../api/recurrenceApi.js";
import { describePattern } from "../lib/describePattern.js";

const describeRecurrence = (recurrence, today) =>
  describePattern(recurrence) +
  (recurrence.endDate ? ` until ${formatShortDate(recurrence.endDate, today)}` : "");

const RecurrenceSummary = ({ job: { recurrenceId } }) => {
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
        {recurrence ? describeRecurrence(recurrence, today) : "Repeats"}
      </AppText>
    </Row>
  );
};

export default RecurrenceSummary;

const styles = StyleSheet.create({ text: { flex: 1 } });
