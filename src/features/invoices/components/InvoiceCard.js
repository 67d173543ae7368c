import { memo } from "react";
import { Avatar, IconBox, RecordCard, useCurrency } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { INVOICE_STATUS_CONFIG } from "../constants.js";
import { describeProgress } from "../lib/describeInvoice.js";
import { getDisplayStatus } from "../lib/invoiceStatus.js";

/** `invoice` is a row of invoiceListItems. `hasClientName` is false in one client's list. */
const InvoiceCard = ({ invoice, hasClientName = true, onPress }) => {
  const today = useToday();
  const progressText = describeProgress(invoice, today, useCurrency().formatAmount);
  return (
    <RecordCard
      leading={hasClientName ? <Avatar name={invoice.clientName} /> : <IconBox icon="receipt" />}
      title={hasClientName ? invoice.clientName : (invoice.number ?? "Invoice")}
      subtitle={joinDetails(hasClientName && invoice.number, progressText)}
      amountCents={invoice.balanceCents || invoice.totalCents}
      status={INVOICE_STATUS_CONFIG[getDisplayStatus(invoice, today)]}
      onPress={() => onPress(invoice.id)}
    />
  );
};

export default memo(InvoiceCard);
