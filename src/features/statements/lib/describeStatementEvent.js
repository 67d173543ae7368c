import { joinDetails } from "../../../helpers/text.js";
import { PAYMENT_EVENTS, PAYMENT_METHOD_LABELS } from "../../invoices/constants.js";

/** `{ title, detail?, icon, tone }` of an event of readStatement. It names up to `maxNumberCount` invoices. */
const describeStatementEvent = (event, formatAmount, maxNumberCount = 1) => {
  const { kind, number, invoiceCount, method, amountCents, allocatedCents } = event;
  const detail = invoiceCount > maxNumberCount ? `${invoiceCount} invoices` : number;
  const describeAdjustment = (title, icon) => ({ title, detail, icon, tone: "neutral" });
  switch (kind) {
    case "invoice":
      return { title: `Invoice ${number}`, icon: "receipt", tone: "primary" };
    case "voidInvoice":
      return describeAdjustment("Voided", "ban");
    case "writeOff":
      return describeAdjustment(
        amountCents < 0 ? "Written off" : "Write-off reversed",
        "remove-circle",
      );
    case "refundWriteOff":
      return describeAdjustment("Refunded, not owed", "remove-circle");
    case "tip":
      return describeAdjustment(amountCents > 0 ? "Tip" : "Tip removed", "heart");
    default: {
      const { label, icon, tone } = PAYMENT_EVENTS[kind];
      const sourceText =
        kind === "credit" ? formatAmount(allocatedCents) : PAYMENT_METHOD_LABELS[method];
      return { title: label, detail: joinDetails(sourceText, detail), icon, tone };
    }
  }
};

export default describeStatementEvent;
