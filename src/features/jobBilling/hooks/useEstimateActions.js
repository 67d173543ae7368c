import { useNavigation } from "@react-navigation/native";
import {
  confirmAction,
  confirmDeletion,
  openOverlay,
  showActionSheet,
  showToast,
  useAction,
} from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import estimateApi from "../../estimates/api/estimateApi.js";
import estimateBillingApi from "../api/estimateBillingApi.js";
import DepositSheet from "../components/DepositSheet.js";
import { isEstimateSigned } from "../../estimates/lib/estimateRules.js";

// Resolves to the API's billing options, or to null when the user declines a second invoice.
const confirmBillingOptions = async ({ isJobInvoiced, jobTitle }) => {
  if (!isJobInvoiced) return { isExtras: false };
  const isConfirmed = await confirmAction({
    title: "This job already has an invoice",
    message: `Bill this estimate on a second invoice, on top of the one for “${jobTitle}”?`,
    confirmLabel: "Bill as extras",
  });
  return isConfirmed ? { isExtras: true } : null;
};

/** The actions of an estimate's screen, each `{ run, isPending? }`. */
const useEstimateActions = (estimate) => {
  const navigation = useNavigation();
  const { id: estimateId, number, status } = estimate;
  const createNavigationAction = (route, params) => ({
    run: () => navigation.navigate(route, params),
  });
  const duplicateAction = createNavigationAction(ROUTES.ESTIMATE_EDITOR, {
    copyEstimateId: estimateId,
  });

  const createInvoice = async (services) => {
    const options = await confirmBillingOptions(estimate);
    if (!options) return;
    const insertDraft =
      status === "converted"
        ? estimateBillingApi.replaceVoidInvoice
        : estimateBillingApi.convertEstimate;
    const invoiceId = await insertDraft(services, estimateId, options);
    navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId });
  };

  const openDepositSheet = async () => {
    const options = await confirmBillingOptions(estimate);
    if (!options) return;
    await openOverlay((close) => (
      <DepositSheet estimate={estimate} billingOptions={options} onClose={close} />
    ));
  };

  const deleteEstimate = async (services) => {
    const isConfirmed = await confirmDeletion({
      title: `Delete ${number}?`,
      message: `This estimate for ${estimate.client.name} will be deleted for good.`,
    });
    if (!isConfirmed) return;
    await estimateApi.deleteEstimate(services, estimateId);
    navigation.goBack();
    showToast(`${number} deleted`);
  };

  const openMenu = (services) =>
    showActionSheet({
      title: number,

      actions: [
        status === "draft" && {
          label: "Mark as sent",
          icon: "paper-plane",
          onPress: () => estimateApi.markEstimateSent(services, estimateId),
        },
        ["draft", "sent", "accepted"].includes(status) && {
          label: "Mark as declined",
          icon: "close-circle",
          onPress: () => estimateApi.declineEstimate(services, estimateId),
        },
        { label: "Duplicate", icon: "copy", onPress: duplicateAction.run },
        !isEstimateSigned(estimate) && {
          label: "Delete estimate",
          icon: "trash",
          isDestructive: true,
          onPress: () => deleteEstimate(services),
        },
      ],
    });

  return {
    edit: createNavigationAction(ROUTES.ESTIMATE_EDITOR, { estimateId }),
    sign: createNavigationAction(ROUTES.ESTIMATE_SIGNATURE, { estimateId }),
    share: createNavigationAction(ROUTES.DOCUMENT_PREVIEW, { type: "estimate", id: estimateId }),
    viewInvoice: createNavigationAction(ROUTES.INVOICE_DETAIL, { invoiceId: estimate.invoiceId }),
    duplicate: duplicateAction,
    createInvoice: useAction(createInvoice),
    // Pending while its sheet is open, which needs no spinner.
    recordDeposit: { run: useAction(openDepositSheet).run },
    reopen: useAction((services) => estimateApi.reopenEstimate(services, estimateId)),
    openMenu: useAction(openMenu),
  };
};

export default useEstimateActions;
