import { insertExpense, updateExpenseRow } from "../../expenses/api/expenseRows.js";
import { PAYMENT_METHOD_LABELS } from "../constants.js";

/** The expense that holds a payment's processing fee, or null. */
export const readFee = (executor, paymentId) =>
  executor.getFirst("SELECT id, date, amountCents FROM expenses WHERE paymentId = ?", [paymentId]);

/** Books, changes or removes the fee of `payment`. `isRedated` moves it to the payment's date. */
const writePaymentFee = async (services, transaction, payment, { feeCents, isRedated }) => {
  const fee = await readFee(transaction, payment.id);
  const values = { amountCents: feeCents, date: fee && !isRedated ? fee.date : payment.paidDate };
  if (feeCents === 0) {
    if (fee) await transaction.deleteRow("expenses", fee.id);
  } else if (fee) {
    await updateExpenseRow(transaction, fee.id, values);
  } else {
    await insertExpense(services, transaction, {
      ...values,
      paymentId: payment.id,
      // It comes off the profit of the job that was paid for.
      jobId: await transaction.getValue("SELECT jobId FROM invoices WHERE id = ?", [
        payment.invoiceId,
      ]),
      category: "fees",
      deductiblePct: 100,
      vendor:
        payment.method === "other" ? "Payment fee" : `${PAYMENT_METHOD_LABELS[payment.method]} fee`,
    });
  }
};

export default writePaymentFee;
