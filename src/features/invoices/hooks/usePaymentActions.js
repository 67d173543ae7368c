import { useNavigation } from "@react-navigation/native";
import {
  confirmDeletion,
  openOverlay,
  showActionSheet,
  showToast,
  useAction,
  useCurrency,
} from "../../../components/index.js";
import { removeDuplicates } from "../../../helpers/arrays.js";
import { formatCount } from "../../../helpers/text.js";
import { confirmExportedYearChange } from "../../exportHistory/index.js";
import paymentApi from "../api/paymentApi.js";
import {
  listPaymentDates,
  showCreditRefundSheet,
  showEditPaymentSheet,
} from "../components/payments/paymentSheets.js";
import ReturnSheet from "../components/payments/ReturnSheet.js";
import { sumCents } from "../lib/account/ledger.js";

const listInvoiceRows = (allocations) =>
  removeDuplicates(
    allocations.filter((row) => row.invoiceId),
    (row) => row.invoiceId,
  );

const describeDeletion = ({ allocations, feeCents }, saleNumber, formatAmount) => {
  const rows = listInvoiceRows(allocations);
  const invoiceText = rows.length === 1 ? rows[0].number : formatCount(rows.length, "invoice");
  const tipCents = sumCents(allocations, "addedTipCents");
  return [
    `It comes ${rows.length > 0 ? `off ${invoiceText} and ` : ""}out of your income totals.`,
    saleNumber && "That invoice was made for it, and is voided.",
    tipCents > 0 && `Its ${formatAmount(tipCents)} tip goes with it.`,
    feeCents > 0 && `Its ${formatAmount(feeCents)} fee is deleted too.`,
  ]
    .filter(Boolean)
    .join(" ");
};

/** The actions of the payment screen. `payment` is the result of paymentApi.getPayment. */
const usePaymentActions = (payment) => {
  const navigation = useNavigation();
  const { formatAmount } = useCurrency();
  const { id, clientId, amountCents, creditCents, returnedDate, allocations } = payment;
  const noun = amountCents < 0 ? "refund" : "payment";
  const title = `${formatAmount(Math.abs(amountCents))} ${noun}`;

  const deletePayment = async (services) => {
    const { saleNumber } = await paymentApi.getPaymentChoices(services, {
      clientId,
      paymentId: id,
    });
    const message = describeDeletion(payment, saleNumber, formatAmount);
    if (!(await confirmDeletion({ title: `Delete this ${title}?`, message }))) return;
    if (!(await confirmExportedYearChange(services, listPaymentDates(payment)))) return;
    await paymentApi.deletePayment(services, id);
    showToast(`${title} deleted`);
    navigation.goBack();
  };

  const undoCreditUse = async (services, { invoiceId, date }) => {
    if (!(await confirmExportedYearChange(services, [date]))) return;
    await paymentApi.undoCreditUse(services, id, invoiceId);
    showToast("Moved back to credit");
  };

  const undoReturn = async (services) => {
    if (!(await confirmExportedYearChange(services, [returnedDate]))) return;
    await paymentApi.undoReturn(services, id);
    showToast("Return undone");
  };

  const showMenu = (services) => {
    const creditUses = allocations.filter(
      ({ kind, status }) => kind === "credit" && status !== "void",
    );
    return showActionSheet({
      title,
      actions: [
        creditCents > 0 && {
          label: "Refund credit",
          subtitle: `${formatAmount(creditCents)} is unused`,
          icon: "arrow-undo",
          onPress: () => showCreditRefundSheet(services, payment),
        },
        ...listInvoiceRows(returnedDate ? [] : creditUses).map((row) => ({
          label: `Move back from ${row.number}`,
          subtitle: "It becomes credit again",
          icon: "swap-horizontal",
          onPress: () => undoCreditUse(services, row),
        })),
        {
          label: `Delete ${noun}`,
          subtitle: "If it was entered by mistake",
          icon: "trash",
          isDestructive: true,
          onPress: () => deletePayment(services),
        },
      ],
    });
  };

  return {
    editAction: useAction((services) => showEditPaymentSheet(services, id)),
    returnAction: useAction(() =>
      openOverlay((close) => <ReturnSheet payment={payment} onClose={close} />),
    ),
    undoReturnAction: useAction(undoReturn),
    menuAction: useAction(showMenu),
  };
};

export default usePaymentActions;
