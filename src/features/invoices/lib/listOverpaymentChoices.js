/**
 * The dialog's choices for the `details` of an OVERPAYMENT error. Each `value` is what to add to the
 * payment's input. The first is the main button, unless it is a tip of more than half the bill.
 */
const listOverpaymentChoices = ({ excessCents, billCents, isTipAllowed, otherInvoiceCount }) => {
  const tipChoice = { value: { overpayment: "tip" }, label: "Add as tip" };
  const choices = [
    otherInvoiceCount > 0 && {
      value: { isSpread: true },
      label: `Pay their other ${otherInvoiceCount === 1 ? "invoice" : "invoices"}`,
    },
    isTipAllowed && tipChoice,
    { value: { overpayment: "credit" }, label: "Keep as credit" },
  ].filter(Boolean);
  const mainChoice = choices.find((choice) => choice !== tipChoice || 2 * excessCents <= billCents);
  return choices.map((choice) => ({
    ...choice,
    variant: choice === mainChoice ? "primary" : "tinted",
  }));
};

export default listOverpaymentChoices;
