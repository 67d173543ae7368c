import { useNavigation } from "@react-navigation/native";
import {
  confirmAction,
  showActionSheet,
  showDialog,
  showToast,
  useAction,
} from "../../../components/index.js";
import {
  formatRelativeDate,
  formatShortDate,
  formatTime,
  toLocalDate,
} from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { showCancellationFeeSheet } from "../../jobBilling/index.js";
import { formatJobTitle, jobApi } from "../../jobs/index.js";
import { FREE_QUOTAS, showUpgradeSheet } from "../../plan/index.js";
import bookingApi from "../api/bookingApi.js";
import { GENERATION_DAY_COUNT } from "../constants.js";
import { describeEditResult } from "../lib/editMessages.js";
import { getEntryTarget } from "../lib/entries.js";

/** `run(occurrence)` offers what can be done with an occurrence that has no job yet. */
const usePendingOccurrenceMenu = () => {
  const navigation = useNavigation();

  return useAction((services, occurrence) => {
    const { recurrenceId, occurrenceDate, clientName, startAt } = occurrence;
    const title = formatJobTitle(occurrence);
    const target = getEntryTarget(occurrence);
    const today = toLocalDate(services.clock.getNow());
    const dateText = formatShortDate(occurrenceDate, today);
    const isBlocked = occurrence.status === "blocked";

    const confirmAndSkip = async () => {
      const hasFee = await showDialog({
        title: `Skip ${dateText}?`,
        message: "It stays on your schedule as cancelled, and you can restore it.",
        choices: [
          { value: false, label: "Skip visit", variant: "danger" },
          { value: true, label: "Skip and charge a fee", variant: "tinted" },
        ],
        cancelLabel: "Keep visit",
      });
      if (hasFee === null) return;
      const jobId = await bookingApi.skipBooking(services, target);
      if (hasFee) await showCancellationFeeSheet(await jobApi.getJob(services, jobId));
      showToast("Visit skipped");
    };

    const confirmAndEndRecurrence = async () => {
      const isConfirmed = await confirmAction({
        title: "End this series?",
        message: `This removes “${title}” on ${dateText} and the visits after it.`,
        confirmLabel: "End series",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const summary = await bookingApi.deleteBooking(services, target, "future");
      showToast(describeEditResult(services, "Series ended", summary));
    };

    return showActionSheet({
      title,
      subtitle: joinDetails(formatRelativeDate(startAt, today), formatTime(startAt), clientName),
      actions: [
        isBlocked && {
          label: "Unlock with Pro",
          subtitle: `This month's ${FREE_QUOTAS.jobs} free jobs are used. The count restarts on the 1st.`,
          icon: "lock-open",
          onPress: () => showUpgradeSheet("jobs"),
        },
        {
          label: "Edit",
          subtitle: isBlocked
            ? null
            : `It becomes a job ${GENERATION_DAY_COUNT} days before its date.`,
          icon: "create",
          onPress: () => navigation.navigate(ROUTES.JOB_FORM, target),
        },
        {
          label: "Skip this visit",
          icon: "play-skip-forward",
          onPress: confirmAndSkip,
        },
        recurrenceId && {
          label: "End the series here",
          icon: "trash",
          isDestructive: true,
          onPress: confirmAndEndRecurrence,
        },
      ],
    });
  });
};

export default usePendingOccurrenceMenu;
