import { useNavigation } from "@react-navigation/native";
import {
  confirmAction,
  showDialog,
  showToast,
  useAction,
  useCurrency,
} from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { confirmExportedYearChange } from "../../exportHistory/index.js";
import invoiceApi from "../api/invoiceApi.js";

/** `issueAction`, and `shareAction`, which offers to issue a draft first. */
const useIssueActions = ({ id, status }) => {
  const navigation = useNavigation();
  const { formatAmount } = useCurrency();

  const confirmZeroTotal = () =>
    confirmAction({
      title: `Issue an invoice for ${formatAmount(0)}?`,
      message: "Nothing will be owed, so it counts as paid right away.",
      confirmLabel: "Issue anyway",
      cancelLabel: "Go back",
    });

  /** Resolves to false when the user goes back. */
  const issueInvoice = async (services) => {
    // Just after an edit, the screen still holds the previous total.
    const { totalCents, draftIssueDate } = await invoiceApi.getInvoice(services, id);
    if (totalCents === 0 && !(await confirmZeroTotal())) return false;
    if (!(await confirmExportedYearChange(services, [draftIssueDate]))) return false;
    showToast(`Issued as ${await invoiceApi.issueInvoice(services, id)}`);
    return true;
  };

  const shareInvoice = async (services) => {
    if (status === "draft") {
      const choice = await showDialog({
        title: "Issue this invoice first?",
        message: "A draft has no number, and doesn't count toward what you're owed.",
        choices: [
          { value: "issue", label: "Issue and share" },
          { value: "preview", label: "Preview draft", variant: "tinted" },
        ],
      });
      if (!choice || (choice === "issue" && !(await issueInvoice(services)))) return;
    }
    navigation.navigate(ROUTES.DOCUMENT_PREVIEW, { type: "invoice", id });
  };

  return { issueAction: useAction(issueInvoice), shareAction: useAction(shareInvoice) };
};

export default useIssueActions;
