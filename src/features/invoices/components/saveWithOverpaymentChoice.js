import { showDialog } from "../../../components/index.js";

/**
 * Calls `savePayment(values)`. If the API reports an overpayment, asks what it is and calls it
 * again with the answer. Resolves to false when the user goes back.
 */
const saveWithOverpaymentChoice = async (values, savePayment) => {
  try {
    await savePayment(values);
  } catch (error) {
    if (error.code !== "OVERPAYMENT") throw error;
    const overpayment = await showDialog({
      title: error.userMessage,
      message: "Add the extra as a tip, or keep it as credit toward this client's next invoice.",
      choices: [
        { value: "tip", label: "Add as tip" },
        { value: "credit", label: "Keep as credit", variant: "tinted" },
      ],
      cancelLabel: "Go back",
    });
    if (!overpayment) return false;
    await savePayment({ ...values, overpayment });
  }
  return true;
};

export default saveWithOverpaymentChoice;
