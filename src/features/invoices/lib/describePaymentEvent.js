import { joinDetails } from "../../../helpers/text.js";
import { PAYMENT_EVENTS, PAYMENT_METHOD_LABELS } from "../constants.js";

/** "Check", or "Refund · Cash". `event` is an entry of `invoice.payments`. */
export const formatEventTitle = ({ kind, method }) =>
  joinDetails(kind !== "payment" && PAYMENT_EVENTS[kind].label, PAYMENT_METHOD_LABELS[method]);

/** The amount that the invoice lists, which includes an overpayment that went nowhere else. */
export const getEventCents = ({ kind, amountCents, paymentCents, overpaidCents }) =>
  ({
    payment: amountCents + overpaidCents,
    return: amountCents - overpaidCents,
    refund: paymentCents,
  })[kind] ?? amountCents;

/** "Part of one $250.00 payment", or null when the event is the whole payment on its own date. */
export const describeSourcePayment = (event, formatAmount, formatDate) => {
  const { kind, paymentCents, paidDate } = event;
  const paymentText = `one ${formatAmount(Math.abs(paymentCents))} ${paymentCents > 0 ? "payment" : "refund"}`;
  if (kind === "credit") return `From ${paymentText} on ${formatDate(paidDate)}`;
  return Math.abs(getEventCents(event)) === Math.abs(paymentCents)
    ? null
    : `Part of ${paymentText}`;
};
