import { useNavigation } from "@react-navigation/native";
import { showActionSheet, showDialog, useAction } from "../../components/index.js";
import { showCancellationFeeSheet } from "../../features/jobBilling/index.js";
import { confirmReopening, jobApi } from "../../features/jobs/index.js";
import { showQuickPaymentSheet } from "../../features/quickPayments/index.js";
import { useDeleteJobAction } from "../../features/recurrence/index.js";
import { showMoveJobSheet } from "../../features/schedule/index.js";
import { useOpenTemplateEditor } from "../../features/templates/index.js";
import { confirmAndUndoStart, showTimeSheet } from "../../features/timeEntries/index.js";
import ROUTES from "../../routes/routeNames.js";

const getCancellationTexts = ({ recurrenceId }) =>
  recurrenceId
    ? {
        label: "Skip this visit",
        title: "Skip this visit only?",
        confirmLabel: "Skip visit",
        cancelLabel: "Keep visit",
      }
    : {
        label: "Cancel job",
        title: "Cancel this job?",
        confirmLabel: "Cancel job",
        cancelLabel: "Keep job",
      };

const confirmAndCancelJob = async (services, job) => {
  const { title, confirmLabel, cancelLabel } = getCancellationTexts(job);
  const cancelJob = await showDialog({
    title,
    message: "It stays on your schedule as cancelled, and you can restore it.",
    choices: [
      { value: () => jobApi.cancelJob(services, job.id), label: confirmLabel, variant: "danger" },
      { value: () => showCancellationFeeSheet(job), label: "Charge a fee", variant: "tinted" },
    ],
    cancelLabel,
  });
  await cancelJob?.();
};

const listStatusActions = (services, job) => {
  const { id, status, isInvoiceSkipped } = job;
  return [
    status === "cancelled" && {
      label: job.cancellationFeeCents ? "Change the fee" : "Charge a fee",
      icon: "pricetag",
      onPress: () => showCancellationFeeSheet(job),
    },
    (status === "completed" || job.cancellationFeeCents) &&
      (!job.isInvoiced || isInvoiceSkipped) && {
        label: isInvoiceSkipped ? "Needs an invoice" : "No invoice needed",
        icon: isInvoiceSkipped ? "receipt" : "checkmark-done",
        onPress: () => jobApi.setInvoiceSkipped(services, id, !isInvoiceSkipped),
      },
    status === "completed" && {
      label: "Reopen job",
      icon: "arrow-undo",
      onPress: () => confirmReopening(job).then(() => jobApi.reopenJob(services, id)),
    },
    status === "in_progress" && {
      label: "Mark as not started",
      icon: "arrow-undo",
      onPress: () => confirmAndUndoStart(services, id),
    },
    (status === "scheduled" || status === "in_progress") && {
      label: getCancellationTexts(job).label,
      icon: "close-circle",
      onPress: () => confirmAndCancelJob(services, job),
    },
  ];
};

/** Returns the function that opens the job's menu. */
const useJobMenu = (job, onCloseOut) => {
  const navigation = useNavigation();
  const openTemplateEditor = useOpenTemplateEditor();
  const deleteAction = useDeleteJobAction(job, { onDeleted: navigation.goBack });
  const { id: jobId, clientId } = job;

  const createLink = (label, icon, routeName, params) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, params),
  });

  return useAction((services) =>
    showActionSheet({
      title: job.title,
      actions: [
        job.status === "completed" && {
          label: "Finish the paperwork",
          icon: "checkmark-done",
          onPress: onCloseOut,
        },
        createLink("Edit job", "create", ROUTES.JOB_FORM, { jobId }),
        (job.status === "scheduled" || job.status === "in_progress" || job.timeOffPeriodId) && {
          label: "Move",
          icon: "swap-horizontal",
          onPress: () => showMoveJobSheet(job, { jobId }),
        },
        createLink("Book again", "calendar", ROUTES.JOB_FORM, { copyJobId: jobId }),
        createLink("New estimate", "document-text", ROUTES.ESTIMATE_EDITOR, { clientId, jobId }),
        job.isInvoiced &&
          createLink("Invoice extras", "receipt", ROUTES.INVOICE_EDITOR, { clientId, jobId }),
        createLink("Start trip", "car", ROUTES.TRIP_TRACKER, { jobId }),
        createLink("Add expense", "card", ROUTES.EXPENSE_FORM, { jobId }),
        { label: "Edit time worked", icon: "stopwatch", onPress: () => showTimeSheet(job) },
        { label: "Got paid", icon: "cash", onPress: () => showQuickPaymentSheet(job) },
        job.checklistItems.length > 0 && {
          label: "Save checklist as template",
          icon: "copy",
          onPress: () => openTemplateEditor({ jobId }),
        },
        ...listStatusActions(services, job),
        { label: "Delete job", icon: "trash", isDestructive: true, onPress: deleteAction.run },
      ],
    }),
  ).run;
};

export default useJobMenu;
