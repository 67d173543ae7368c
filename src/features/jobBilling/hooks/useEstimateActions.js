import { useNavigation } from "@react-navigation/native";
import {
  confirmDeletion,
  openOverlay,
  showActionSheet,
  showDialog,
  showToast,
  useAction,
} from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import estimateApi from "../../estimates/api/estimateApi.js";
import {
  AGREED_STATUSES,
  canRevise,
  isEstimateSigned,
  isEstimateUnbilled,
  OPEN_STATUSES,
} from "../../estimates/lib/estimateRules.js";
import estimateBillingApi from "../api/estimateBillingApi.js";
import DepositSheet from "../components/DepositSheet.js";

/** The actions of an estimate's screen, each `{ run, isPending? }`. */
const useEstimateActions = (estimate) => {
  const navigation = useNavigation();
  const { id: estimateId, number, status } = estimate;
  const createNavigationAction = (route, params) => ({
    run: () => navigation.navigate(route, params),
  });
  const openEditor = (params) => navigation.navigate(ROUTES.ESTIMATE_EDITOR, params);
  const revisionParams = { revisedEstimateId: estimateId };
  const copyParams = { copyEstimateId: estimateId };

  // A signed copy that is meant as a new price would bill the same work twice.
  const duplicateEstimate = async () => {
    const params = AGREED_STATUSES.includes(status)
      ? await showDialog({
          title: "Is the copy for the same work?",
          message: `A revision replaces ${number} once it's signed. Separate work is billed as well as it.`,
          choices: [
            { value: revisionParams, label: "Same work: revise it" },
            { value: copyParams, label: "Separate work", variant: "tinted" },
          ],
        })
      : copyParams;
    if (params) openEditor(params);
  };

  const createInvoice = async (services) => {
    const invoiceId = await estimateBillingApi.convertEstimate(services, estimateId);
    navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId });
  };

  const openDepositSheet = () =>
    openOverlay((close) => <DepositSheet estimate={estimate} onClose={close} />);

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
        canRevise(estimate) && {
          label: "Revise",
          subtitle: "A new version for the client to sign",
          icon: "create",
          onPress: () => openEditor(revisionParams),
        },
        AGREED_STATUSES.includes(status) &&
          estimate.jobId && {
            label: "Change order",
            subtitle: "Extra work on top of this",
            icon: "add-circle",
            onPress: () => openEditor({ jobId: estimate.jobId, isChangeOrder: true }),
          },
        status === "draft" && {
          label: "Mark as sent",
          icon: "paper-plane",
          onPress: () => estimateApi.markEstimateSent(services, estimateId),
        },
        (OPEN_STATUSES.includes(status) || isEstimateUnbilled(estimate)) && {
          label: "Mark as declined",
          icon: "close-circle",
          onPress: () => estimateApi.declineEstimate(services, estimateId),
        },
        estimate.hasJobExclusions &&
          !estimate.jobId && {
            label: "Undo “Not this job”",
            subtitle: "This client's jobs offer to link it again",
            icon: "link",
            onPress: () => estimateBillingApi.clearJobExclusions(services, estimateId),
          },
        { label: "Duplicate", icon: "copy", onPress: duplicateEstimate },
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
    viewJob: createNavigationAction(ROUTES.JOB_DETAIL, { jobId: estimate.jobId }),
    duplicate: { run: duplicateEstimate },
    viewSuccessor: {
      run: () => navigation.push(ROUTES.ESTIMATE_DETAIL, { estimateId: estimate.successorId }),
    },
    createInvoice: useAction(createInvoice),
    // Pending while its sheet is open, which needs no spinner.
    recordDeposit: { run: useAction(openDepositSheet).run },
    reopen: useAction((services) => estimateBillingApi.reopenEstimate(services, estimateId)),
    openMenu: useAction(openMenu),
  };
};

export default useEstimateActions;
