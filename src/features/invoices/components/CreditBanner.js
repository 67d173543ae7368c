import {
  Banner,
  showActionSheet,
  showDialog,
  showToast,
  useAction,
  useCurrency,
} from "../../../components/index.js";
import invoiceApi from "../api/invoiceApi.js";
import paymentApi from "../api/paymentApi.js";

const MAX_TARGET_COUNT = 50;

/** Offers the client's credit on an unpaid invoice, or this invoice's credit to another. */
const CreditBanner = ({ invoice }) => {
  const { formatAmount } = useCurrency();
  const { clientId, creditCents, clientCreditCents } = invoice;

  const applyAction = useAction(async (services, invoiceId, sourceInvoiceId) => {
    const appliedCents = await paymentApi.applyCredit(services, invoiceId, sourceInvoiceId);
    showToast(`${formatAmount(appliedCents)} of credit applied`);
  });

  const chooseTargetAction = useAction(async (services) => {
    const options = { clientId, filter: "open", limit: MAX_TARGET_COUNT };
    const targets = await invoiceApi.listInvoices(services, options);
    if (targets.length === 0) {
      return showDialog({
        title: "No unpaid invoice",
        message: "The credit stays with this client. Their next invoice or draft offers to use it.",
        cancelLabel: "OK",
      });
    }
    return showActionSheet({
      title: "Apply credit to",
      subtitle: `${formatAmount(creditCents)} available`,
      actions: targets.map((target) => ({
        label: target.number,
        subtitle: `${formatAmount(target.balanceCents)} left`,
        icon: "receipt",
        onPress: () => applyAction.run(target.id, invoice.id),
      })),
    });
  });

  if (creditCents > 0) {
    return (
      <Banner
        tone="success"
        icon="wallet"
        message={`${formatAmount(creditCents)} ${invoice.status === "void" ? "that was paid is now credit" : "was overpaid"}. It can go toward another invoice.`}
        action={{ label: "Apply credit", onPress: chooseTargetAction.run }}
      />
    );
  }
  if (invoice.balanceCents === 0 || clientCreditCents === 0) return null;
  const draftNotice = invoice.status === "draft" ? " Applying it issues this invoice." : "";
  return (
    <Banner
      tone="success"
      icon="wallet"
      message={`This client has ${formatAmount(clientCreditCents)} of credit.${draftNotice}`}
      action={{ label: "Apply credit", onPress: () => applyAction.run(invoice.id) }}
    />
  );
};

export default CreditBanner;
