import { openOverlay } from "../../../components/index.js";
import useInvoiceDetail from "../hooks/useInvoiceDetail.js";
import PaymentSheet from "./PaymentSheet.js";

// Just after an edit, the screen still holds the invoice with its previous balance.
const CurrentPaymentSheet = ({ invoice, ...props }) => {
  const { data, isPending } = useInvoiceDetail(invoice.id);
  return isPending ? null : <PaymentSheet invoice={data ?? invoice} {...props} />;
};

/** Resolves when the sheet closes. */
const showPaymentSheet = (props) =>
  openOverlay((close) => <CurrentPaymentSheet {...props} onClose={close} />);

export default showPaymentSheet;
