import { showActionSheet, showToast } from "../../../components/index.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import { showInvoiceRefundSheet } from "../../invoices/index.js";
import cancelledJobApi from "../api/cancelledJobApi.js";
import jobBillingApi from "../api/jobBillingApi.js";

// After a refund, nothing more is owed for the cancelled job.
const refundDeposit = async (services, invoiceId) => {
  const invoice = await invoiceApi.getInvoiceDetail(services, invoiceId);
  await showInvoiceRefundSheet(services, invoice.id);
  const { paidCents, balanceCents } = await invoiceApi.getInvoice(services, invoiceId);
  if (paidCents === 0) await invoiceApi.voidInvoice(services, invoiceId);
  else if (paidCents < invoice.paidCents && balanceCents > 0)
    await invoiceApi.writeOffBalance(services, invoiceId);
};

/** Asks what becomes of `invoice`, a row of cancelledJobApi.listInvoices, and does it. */
const resolveCancelledJobInvoice = (services, invoice, formatAmount) => {
  const { id, number, paidCents, balanceCents } = invoice;
  const voidInvoice = async () => {
    await cancelledJobApi.voidToCredit(services, id);
    showToast(`${number} voided`);
  };
  const paidActions = [
    balanceCents > 0 && {
      label: "Keep the deposit",
      subtitle: `The other ${formatAmount(balanceCents)} is no longer owed`,
      icon: "cash",
      onPress: () => invoiceApi.writeOffBalance(services, id),
    },
    {
      label: "Refund the deposit",
      subtitle: "Nothing more is owed",
      icon: "arrow-undo",
      onPress: () => refundDeposit(services, id),
    },
    {
      label: "Hold it as credit",
      subtitle: "Voids the invoice. The money pays for later work",
      icon: "wallet",
      onPress: voidInvoice,
    },
  ];
  const unpaidAction = number
    ? { label: "Void invoice", icon: "ban", isDestructive: true, onPress: voidInvoice }
    : {
        label: "Delete draft",
        icon: "trash",
        isDestructive: true,
        onPress: () => jobBillingApi.deleteInvoice(services, id),
      };

  return showActionSheet({
    title: `What about ${number ?? "its draft invoice"}?`,
    subtitle: `“${invoice.jobTitle}” is cancelled, with ${paidCents > 0 ? formatAmount(paidCents) : "nothing"} paid.`,
    actions: [
      {
        label: "Leave it as it is",
        subtitle: "If you'll book the job again from its estimate",
        icon: "calendar",
        onPress: () => {},
      },
      ...(paidCents > 0 ? paidActions : [unpaidAction]),
    ],
  });
};

export default resolveCancelledJobInvoice;
