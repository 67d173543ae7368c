import { Button, showToast, useAction } from "../../../components/index.js";
import { toLocalDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { useTemplate } from "../../templates/index.js";
import bookingApi from "../api/bookingApi.js";
import useRecurrence from "../hooks/useRecurrence.js";
import { describeEditResult } from "../lib/editMessages.js";

const serializeItems = (items) =>
  JSON.stringify(items.map(({ text, isRequired }) => [text, isRequired]));

/** Shown while the checklist of a current, recurring `job` differs from that of its recurrence. */
const RecurrenceChecklistButton = ({ job }) => {
  const today = useToday();
  const { data: recurrence } = useRecurrence(job.recurrenceId);
  const { templateId, checklistItems } = recurrence?.jobTemplate ?? {};
  const templateQuery = useTemplate(templateId, { isEnabled: Boolean(recurrence) });
  const applyAction = useAction(async (services) => {
    const protectedJobCount = await bookingApi.applyChecklistToRecurrence(services, job.id);
    showToast(describeEditResult("Future visits updated", protectedJobCount));
  });
  if (!recurrence || !templateQuery.isSuccess) return null;

  const date = toLocalDate(job.startAt);
  const recurringItems = checklistItems ?? templateQuery.data?.items ?? [];
  const isCurrent = date >= today || job.status === "in_progress";
  const isLast = recurrence.endDate !== null && recurrence.endDate <= date;
  if (
    !isCurrent ||
    isLast ||
    serializeItems(recurringItems) === serializeItems(job.checklistItems)
  ) {
    return null;
  }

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
