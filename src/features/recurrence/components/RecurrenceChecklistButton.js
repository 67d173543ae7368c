import { Button, showToast, useAction } from "../../../components/index.js";
import { toLocalDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import bookingApi from "../api/bookingApi.js";
import useRecurrenceChecklist from "../hooks/useRecurrenceChecklist.js";
import { describeEditResult } from "../lib/editMessages.js";

const serializeItems = (items) =>
  JSON.stringify(items.map(({ text, heading, isRequired }) => [text, heading, isRequired]));

/** Shown while the checklist of a current, recurring `job` differs from that of its recurrence. */
const RecurrenceChecklistButton = ({ job }) => {
  const date = toLocalDate(job.startAt);
  const isCurrent = date >= useToday() || job.status === "in_progress";
  const { data: items } = useRecurrenceChecklist(isCurrent ? job.recurrenceId : null, date);
  const applyAction = useAction(async (services) => {
    const summary = await bookingApi.applyChecklistToRecurrence(services, job.id);
    showToast(describeEditResult(services, "Future visits updated", summary));
  });
  if (!items || serializeItems(items) === serializeItems(job.checklistItems)) return null;

  return (
    <Button
      label="Use this list for future visits"
      icon="repeat"
      variant="tinted"
      isCompact
      isPending={applyAction.isPending}
      onPress={applyAction.run}
    />
  );
};

export default RecurrenceChecklistButton;
