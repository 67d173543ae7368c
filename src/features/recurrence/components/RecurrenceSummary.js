import { StyleSheet } from "react-native";
import { AppText, Icon, Row } from "../../../components/index.js";
import { formatShortDate, toLocalDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import useBooking from "../hooks/useBooking.js";
import useRecurrence from "../hooks/useRecurrence.js";
import { buildPattern } from "../lib/bookings.js";
import { describePattern } from "../lib/describePattern.js";

const describeRecurrence = (recurrence, date, today) => {
  const { startDate, endDate } = recurrence;
  const patternText = describePattern(recurrence);
  // A job from before the recurrence changed its day would otherwise contradict the text.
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

const RecurrenceSummary = ({ job: { id: jobId, recurrenceId, startAt, status } }) => {
  const today = useToday();
  const { data: recurrence } = useRecurrence(recurrenceId);
  // A finished job offers "Book again", which would duplicate the next occurrence unless it is named.
  const isFinished = status === "completed" || status === "cancelled";
  const { data: stored } = useBooking(
    { jobId },
    { isEnabled: Boolean(recurrenceId) && isFinished },
  );
  const nextDate =
    isFinished && stored?.nextDates.find((date) => date <= (stored.booking.endDate ?? date));

  if (!recurrenceId) return null;
  return (
    <Row gap={8}>
      <Icon name="repeat" size={16} color="textMuted" />
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {joinDetails(
          recurrence ? describeRecurrence(recurrence, toLocalDate(startAt), today) : "Repeats",
          nextDate && `Next visit ${formatShortDate(nextDate, today)}`,
        )}
      </AppText>
    </Row>
  );
};

export default RecurrenceSummary;

const styles = StyleSheet.create({ text: { flex: 1 } });
