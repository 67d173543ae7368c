import { Banner } from "../../../components/index.js";
import { OPEN_STATUSES } from "../lib/estimateRules.js";

const getNotice = ({
  status,
  invoiceId,
  revisedNumber,
  replacedInvoiceNumber,
  voidInvoiceNumber,
  unbillableReason,
}) => {
  if (unbillableReason) return { message: unbillableReason };
  if (status === "superseded")
    return { message: "A signed revision replaced this estimate, so it's never billed." };
  if (status === "converted" && !invoiceId) {
    return {
      tone: "warning",
      message: `${voidInvoiceNumber} was voided. The signed estimate still stands, so you can invoice it again.`,
    };
  }
  if (!OPEN_STATUSES.includes(status)) return null;
  if (replacedInvoiceNumber) {
    return {
      tone: "warning",
      message: `Once signed, this replaces ${revisedNumber ?? "the job's price"}. ${replacedInvoiceNumber} is voided, and what was paid on it moves to a new invoice.`,
    };
  }
  return revisedNumber && { message: `Once signed, this replaces ${revisedNumber}.` };
};

/** What signing replaces, or what became of the estimate. `estimate` is from getEstimateDetail. */
const EstimateNotice = ({ estimate }) => {
  const notice = getNotice(estimate);
  return notice ? <Banner {...notice} /> : null;
};

export default EstimateNotice;
