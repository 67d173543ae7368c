import { openOverlay } from "../../../components/index.js";
import PaymentSheet from "./PaymentSheet.js";

/** Resolves when the sheet closes. */
const showPaymentSheet = (props) =>
  openOverlay((close) => <PaymentSheet {...props} onClose={close} />);

export default showPaymentSheet;
