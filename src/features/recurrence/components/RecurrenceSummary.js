import { StyleSheet } from "react-native";
import { AppText, Icon, Row } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import useBooking from "../hooks/useBooking.js";
import { describeRecurrence } from "../lib/editMessages.js";

const RecurrenceSummary = ({ job: { id: jobId, recurrenceId, status } }) => {
  const today = useToday();
  const { summary, booking } =
    useBooking({ jobId }, { isEnabled: Boolean(recurrenceId) }).data ?? {};
  // A finished job offers "Book again", which would duplicate the next occurrence unless it is named.
  const nextDate = (status === "completed" || status === "cancelled") && summary?.nextDates[0];

  if (!recurrenceId) return null;
  return (
    <Row gap={8}>
      <Icon name="repeat" size={16} color="textMuted" />
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {joinDetails(
          summary ? describeRecurrence(summary, booking.date, today) : "Repeats",
          nextDate && `Next visit ${formatShortDate(nextDate, today)}`,
        )}
      </AppText>
    </Row>
  );
};

export default RecurrenceSummary;

const styles = StyleSheet.create({ text: { flex: 1 } });
