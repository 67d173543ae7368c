import { useNavigation } from "@react-navigation/native";
import {
  confirmAction,
  confirmDeletion,
  showActionSheet,
  showToast,
  useAction,
  useCurrency,
} from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import {
  invoiceApi,
  showInvoicePaymentSheet,
  showInvoiceRefundSheet,
  useIssueActions,
} from "../../invoices/index.js";
import { isPricingLocked } from "../../invoices/lib/invoiceEditRules.js";
import { assertVoidable, isInvoiceOpen } from "../../invoices/lib/invoiceStatus.js";
import { listBilledSources } from "../../invoices/lib/jobLines.js";
import jobBillingApi from "../api/jobBillingApi.js";

const describeFreedJobs = (invoice) => {
  const jobCount = [...listBilledSources(invoice).values()].filter((type) => type === "job").length;
  if (jobCount === 0) return "";
  return ` Its ${jobCount === 1 ? "job" : `${jobCount} jobs`} can be invoiced again.`;
};

/** The actions of the invoice screen, each as `{ run, isPending }`. */
const useInvoiceActions = (invoice) => {
  const navigation = useNavigation();
  const { formatAmount } = useCurrency();
  const { id: invoiceId, jobId, status, balanceWriteOffCents } = invoice;

  const duplicateInvoice = async (services) => {
    const draftId = await jobBillingApi.duplicateInvoice(services, invoiceId);
    navigation.push(ROUTES.INVOICE_DETAIL, { invoiceId: draftId });
    showToast("Copied to a new draft");
  };

  const voidInvoice = async (services) => {
    assertVoidable(invoice);
    const isConfirmed = await confirmAction({
      title: `Void ${invoice.number}?`,
      message: `It keeps its number and nothing is owed on it.${describeFreedJobs(invoice)} This can't be undone.`,
      confirmLabel: "Void",
      isDestructive: true,
    });
    if (isConfirmed) await invoiceApi.voidInvoice(services, invoiceId);
  };

  const writeOffBalance = async (services) => {
    // Just after an edit, `invoice` still has its previous balance.
    const { balanceCents } = await invoiceApi.getInvoice(services, invoiceId);
    const isConfirmed = await confirmAction({
      title: `Write off ${formatAmount(balanceCents)}?`,
      message:
        "The client no longer owes it, and reminders stop. Your income doesn't change. You can undo this.",
      confirmLabel: "Write off",
    });
    if (isConfirmed) await invoiceApi.writeOffBalance(services, invoiceId);
  };

  const deleteDraft = async (services) => {
    const estimateNotice = invoice.estimates
      .map(({ number }) => ` ${number} goes back to accepted.`)
      .join("");
    const isConfirmed = await confirmDeletion({
      title: `Delete this ${formatAmount(invoice.totalCents)} draft?`,
      message: `This can't be undone.${describeFreedJobs(invoice)}${estimateNotice}`,
    });
    if (!isConfirmed) return;
    await jobBillingApi.deleteInvoice(services, invoiceId);
    showToast("Draft deleted");
    navigation.goBack();
  };

  const showMenu = (services) =>
    showActionSheet({
      title: invoice.number ?? "Draft invoice",
      actions: [
        status !== "void" && {
          label: "Edit invoice",
          subtitle: isPricingLocked(invoice) ? "Tip, dates and notes" : null,
          icon: "create",
          onPress: () => navigation.navigate(ROUTES.INVOICE_EDITOR, { invoiceId }),
        },
        {
          label: "Duplicate invoice",
          subtitle: status === "void" ? "To replace it, if no other invoice has" : null,
          icon: "copy",
          onPress: () => duplicateInvoice(services),
        },
        jobId &&
          status !== "void" &&
          isPricingLocked(invoice) && {
            label: "Invoice extras",
            subtitle: "Extra work goes on a second invoice",
            icon: "receipt",
            onPress: () => navigation.navigate(ROUTES.INVOICE_EDITOR, { jobId }),
          },
        status === "paid" && {
          label: "Record payment",
          subtitle:
            balanceWriteOffCents > 0 ? "If they pay after all" : "A tip or an extra payment",
          icon: "cash",
          onPress: () => showInvoicePaymentSheet(services, invoiceId),
        },
        invoice.paidCents + invoice.creditCents > 0 && {
          label: "Record refund",
          icon: "arrow-undo",
          onPress: () => showInvoiceRefundSheet(services, invoiceId),
        },
        isInvoiceOpen(invoice) && {
          label: "Write off balance",
          subtitle: "If it will never be paid",
          icon: "remove-circle",
          onPress: () => writeOffBalance(services),
        },
        balanceWriteOffCents > 0 && {
          label: "Undo write-off",
          subtitle: `The client owes ${formatAmount(balanceWriteOffCents)} again`,
          icon: "refresh",
          onPress: () => invoiceApi.undoWriteOff(services, invoiceId),
        },
        status === "draft"
          ? {
              label: "Delete draft",
              icon: "trash",
              isDestructive: true,
              onPress: () => deleteDraft(services),
            }
          : status !== "void" && {
              label: "Void invoice",
              icon: "ban",
              isDestructive: true,
              onPress: () => voidInvoice(services),
            },
      ],
    });

  return {
    ...useIssueActions(invoice),
    paymentAction: useAction((services) => showInvoicePaymentSheet(services, invoiceId)),
    menuAction: useAction(showMenu),
  };
};

export default useInvoiceActions;
