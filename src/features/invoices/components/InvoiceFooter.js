import { Button, ButtonPair } from "../../../components/index.js";

/** The actions come from useInvoiceActions. */
const InvoiceFooter = ({ invoice, issueAction, shareAction, paymentAction }) => {
  if (invoice.displayStatus === "paid") {
    return <Button label="Share receipt" icon="share-outline" onPress={shareAction.run} />;
  }

  const isDraft = invoice.status === "draft";
  const sendButton = isDraft
    ? { label: "Issue", isPending: issueAction.isPending, onPress: issueAction.run }
    : { label: "Send", onPress: shareAction.run };
  const paymentButton = invoice.balanceCents > 0 && {
    label: "Record payment",
    onPress: paymentAction.run,
  };
  return isDraft || !paymentButton ? (
    <ButtonPair primary={sendButton} secondary={paymentButton} />
  ) : (
    <ButtonPair primary={paymentButton} secondary={sendButton} />
  );
};

export default InvoiceFooter;
