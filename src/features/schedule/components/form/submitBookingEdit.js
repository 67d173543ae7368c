import { showDialog, showToast } from "../../../../components/index.js";
import { SCOPE_LABELS } from "../../../recurrence/constants.js";
import { bookingApi } from "../../../recurrence/index.js";
import { hasRuleChanged } from "../../../recurrence/lib/bookings.js";
import { describeEditResult } from "../../../recurrence/lib/editMessages.js";

const describeRecurrenceEdit = (booking, { isProtected }) => {
  if (!booking.rule) {
    return "This visit becomes the last. Later visits are deleted, except any you've worked on.";
  }
  return isProtected
    ? "This visit is past its start time or has work on it, so a change to future visits leaves " +
        "this one as it is."
    : "Past visits, and any you've already worked on, stay as they are.";
};

const chooseScope = (booking, stored) => {
  const scopes = hasRuleChanged(booking, stored.booking) ? ["future"] : ["single", "future"];
  return showDialog({
    title: "Change a repeating job?",
    message: describeRecurrenceEdit(booking, stored),
    choices: scopes.map((value, index) => ({
      value,
      label: SCOPE_LABELS[value],
      variant: index === 0 ? "primary" : "tinted",
    })),
  });
};

/** Asks for the scope when the job repeats, then saves. Resolves to false when cancelled. */
const submitBookingEdit = async (services, { target, stored, booking }) => {
  const scope = stored.recurrence ? await chooseScope(booking, stored) : "single";
  if (!scope) return false;
  const protectedJobCount = await bookingApi.updateBooking(services, target, booking, scope);
  showToast(
    describeEditResult(scope === "future" ? "Series updated" : "Job saved", protectedJobCount),
  );
  return true;
};

export default submitBookingEdit;
