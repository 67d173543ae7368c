import { openOverlay } from "../../../../components/index.js";
import { formatMoney } from "../../../../helpers/money.js";
import { joinDetails } from "../../../../helpers/text.js";
import invoiceApi from "../../api/invoiceApi.js";
import paymentApi from "../../api/paymentApi.js";
import { sumCents } from "../../lib/account/ledger.js";
import PaymentSheet from "./PaymentSheet.js";

// Each function resolves when its sheet closes. It reads the balance itself, because just after an
// edit the screen still holds the previous one.

const REFUND_HINT =
  "A refund never adds to what the client owes. If a check bounced, mark its payment as returned instead.";

const showSheet = (props) => openOverlay((close) => <PaymentSheet {...props} onClose={close} />);

const describeDebt = (debtCents, currency) =>
  debtCents > 0 &&
  `The first ${formatMoney(debtCents, currency)} repays a refund from a payment that was returned.`;

/** The dates of a payment's own events. `payment` is the result of paymentApi.getPayment. */
export const listPaymentDates = (payment) => [
  payment.paidDate,
  payment.returnedDate,
  ...payment.allocations.map(({ date }) => date),
];

export const showInvoicePaymentSheet = async (services, invoiceId) => {
  const invoice = await invoiceApi.getInvoiceDetail(services, invoiceId);
  const { balanceCents, depositDueCents, clientDebtCents, payments, parties } = invoice;
  const { currency } = parties.business;
  return showSheet({
    subtitle: joinDetails(
      `Balance ${formatMoney(balanceCents, currency)}`,
      invoice.status === "draft" && "Saving issues the invoice",
    ),
    amountHint:
      describeDebt(clientDebtCents, currency) ||
      (depositDueCents > 0 && `The deposit due now is ${formatMoney(depositDueCents, currency)}.`),
    defaultValues: {
      amountCents: (depositDueCents || balanceCents) + clientDebtCents || "",
      method: payments.at(-1)?.method ?? invoice.suggestedMethod,
    },
    changedDates: [invoice.draftIssueDate],
    onSave: (input) => paymentApi.recordPayment(services, invoiceId, input),
  });
};

export const showClientPaymentSheet = async (services, clientId) => {
  const choices = await paymentApi.getPaymentChoices(services, { clientId });
  const { parts, debtCents, creditCents, currency } = choices;
  const balanceCents = sumCents(parts, "maxCents") + debtCents - creditCents;
  const isCreditUsed = creditCents > 0 && parts.length > 0;
  return showSheet({
    subtitle: choices.clientName,
    amountHint: describeDebt(debtCents, currency),
    defaultValues: {
      amountCents: balanceCents > 0 ? balanceCents : "",
      method: choices.suggestedMethod,
      isCreditUsed,
    },
    spread: parts.length > 0 ? choices : null,
    switchField: isCreditUsed && {
      name: "isCreditUsed",
      label: `Also use their ${formatMoney(creditCents, currency)} credit`,
      hint: "It goes toward what is left.",
    },
    onSave: (input) => paymentApi.recordClientPayment(services, clientId, input),
  });
};

const TIP_REFUND_FIELD = { name: "isTipRefund", label: "This returns the tip" };

export const showInvoiceRefundSheet = async (services, invoiceId) => {
  const { paidCents, creditCents, payments, parties } = await invoiceApi.getInvoice(
    services,
    invoiceId,
  );
  return showSheet({
    isRefund: true,
    subtitle: `Paid ${formatMoney(paidCents + creditCents, parties.business.currency)}`,
    amountHint: REFUND_HINT,
    defaultValues: {
      amountCents: creditCents || paidCents,
      method: payments.at(-1).method,
      isTipRefund: false,
    },
    switchField: sumCents(payments, "tipCents") > 0 && TIP_REFUND_FIELD,
    onSave: (input) => paymentApi.recordRefund(services, invoiceId, input),
  });
};

export const showCreditRefundSheet = (services, { id, clientName, creditCents, method }) =>
  showSheet({
    isRefund: true,
    subtitle: `Unused credit · ${clientName}`,
    defaultValues: { amountCents: creditCents, method },
    onSave: (input) => paymentApi.refundCredit(services, id, input),
  });

/** Edits a payment or a refund. */
export const showEditPaymentSheet = async (services, paymentId) => {
  const payment = await paymentApi.getPayment(services, paymentId);
  const { clientId, method, paidDate, feeCents, allocations } = payment;
  const isRefund = payment.amountCents < 0;
  const amountCents = Math.abs(payment.amountCents);
  const isTipRefund = allocations.some((row) => row.isTipRefund);
  const { parts, debtCents, currency, saleNumber } = await paymentApi.getPaymentChoices(services, {
    clientId,
    paymentId,
  });
  const hasChoice =
    !isRefund &&
    !saleNumber &&
    (parts.length > 1 || parts.some((part) => part.amountCents !== null));
  const invoice = isRefund && (await invoiceApi.getInvoice(services, payment.invoiceId));
  // Without `allocations`, the API leaves each later event of the payment as it is.
  const isUnchanged = (input) =>
    input.amountCents === amountCents &&
    input.allocations?.every((part, index) => part.amountCents === parts[index].amountCents);

  return showSheet({
    isEdit: true,
    isRefund,
    subtitle: payment.clientName,
    amountHint: saleNumber
      ? `${saleNumber} was made for this payment, and changes with it.`
      : debtCents > 0 && `${formatMoney(debtCents, currency)} of it went to a refund.`,
    defaultValues: {
      amountCents,
      method,
      paidDate,
      feeCents,
      isTipRefund,
      note: payment.note ?? "",
    },
    spread: hasChoice ? { parts, debtCents } : null,
    switchField: invoice?.tipCents > 0 && TIP_REFUND_FIELD,
    changedDates: listPaymentDates(payment),
    onSave: (input) =>
      paymentApi.updatePayment(
        services,
        paymentId,
        isUnchanged(input) ? { ...input, allocations: undefined } : input,
      ),
  });
};
