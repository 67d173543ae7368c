import { showDialog, showToast } from "../../../../components/index.js";
import { toLocalDate } from "../../../../helpers/dates.js";
import { confirmTemplateChange } from "../../../jobs/index.js";
import { SCOPE_LABELS } from "../../../recurrence/constants.js";
import { bookingApi } from "../../../recurrence/index.js";
import { hasRuleChanged } from "../../../recurrence/lib/bookings.js";
import {
  describeEditResult,
  describeNextDates,
  listEditEffects,
} from "../../../recurrence/lib/editMessages.js";

const chooseScope = async (services, { target, stored, booking }) => {
  const today = toLocalDate(services.clock.getNow());
  const summary = await bookingApi.previewBooking(services, target, booking);
  const scopes = hasRuleChanged(booking, stored.booking) ? ["future"] : ["single", "future"];
  const lines = [
    scopes.length > 1 && "If future visits change too:",
    stored.isLocked && booking.rule && "This one has started or is invoiced, so it stays as it is.",
    describeNextDates(summary, today),
    ...listEditEffects(summary, today),
  ];
  return showDialog({
    title: "Change a repeating job?",
    message: lines.filter(Boolean).join("\n"),
    choices: scopes.map((value, index) => ({
      value,
      label: SCOPE_LABELS[value],
      variant: index === 0 ? "primary" : "tinted",
    })),
  });
};

/** Asks for the scope when the job repeats, then saves. Resolves to false when cancelled. */
const submitBookingEdit = async (services, edit) => {
  const { target, stored, booking } = edit;
  const scope = stored.recurrenceId ? await chooseScope(services, edit) : "single";
  if (!scope) return false;
  if (scope === "single" && target.jobId && booking.templateId !== stored.booking.templateId) {
    await confirmTemplateChange(services, target.jobId, booking.templateId);
  }
  const summary = await bookingApi.updateBooking(services, target, booking, scope);
  showToast(describeEditResult(services, summary ? "Series updated" : "Job saved", summary));
  return true;
};

export default submitBookingEdit;
