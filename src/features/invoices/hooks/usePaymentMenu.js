import {
  confirmDeletion,
  showActionSheet,
  showToast,
  useAction,
  useCurrency,
} from "../../../components/index.js";
import { formatLongDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import paymentApi from "../api/paymentApi.js";
import showPaymentSheet from "../components/showPaymentSheet.js";
import { PAYMENT_METHOD_LABELS } from "../constants.js";

/** `run(payment)` offers to edit or delete one of the invoice's payments or refunds. */
const usePaymentMenu = (invoice) => {
  const { formatAmount } = useCurrency();

  return useAction((services, payment) => {
    const noun = payment.amountCents < 0 ? "refund" : "payment";
    const title = `${formatAmount(Math.abs(payment.amountCents))} ${noun}`;
    const deletePayment = async () => {
      const isConfirmed = await confirmDeletion({
        title: `Delete this ${title}?`,
        message: "It comes off this invoice and out of your income totals.",
      });
      if (!isConfirmed) return;
      await paymentApi.deletePayment(services, payment.id);
      showToast(`${title} deleted`);
    };

    return showActionSheet({
      title,
      subtitle: joinDetails(
        PAYMENT_METHOD_LABELS[payment.method],
        formatLongDate(payment.paidDate),
      ),
      actions: [
        {
          label: `Edit ${noun}`,
          icon: "create",
          onPress: () => showPaymentSheet({ invoice, payment }),
        },
        {
          label: `Delete ${noun}`,
          subtitle: payment.amountCents > 0 ? "If it bounced, or was entered by mistake" : null,
          icon: "trash",
          isDestructive: true,
          onPress: deletePayment,
        },
      ],
    });
  });
};

export default usePaymentMenu;
