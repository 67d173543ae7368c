import { showDialog } from "../../../../components/index.js";
import listOverpaymentChoices from "../../lib/listOverpaymentChoices.js";

/**
 * Calls `savePayment(values)`. If the API reports an overpayment, asks what it is and calls it
 * again with the answer. Resolves to false when the user goes back.
 */
const saveWithOverpaymentChoice = async (values, savePayment) => {
  try {
    await savePayment(values);
    return true;
  } catch (error) {
    if (error.code !== "OVERPAYMENT") throw error;
    const answer = await showDialog({
      title: error.userMessage,
      message: "What is the extra for? Credit goes toward this client's next invoice.",
      choices: listOverpaymentChoices(error.details),
      cancelLabel: "Go back",
    });
    return Boolean(answer) && saveWithOverpaymentChoice({ ...values, ...answer }, savePayment);
  }
};

export default saveWithOverpaymentChoice;
