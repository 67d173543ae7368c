import { StyleSheet, View } from "react-native";
import {
  AmountRow,
  AppText,
  Card,
  ProgressBar,
  Row,
  StatusPill,
} from "../../../components/index.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { INVOICE_STATUS_CONFIG } from "../constants.js";
import { describeDates } from "../lib/describeInvoice.js";
import BalanceRow from "./BalanceRow.js";

const InvoiceSummaryCard = ({ invoice }) => {
  const today = useToday();
  const { status, displayStatus, totalCents, paidCents, writeOffCents, balanceCents } = invoice;
  const hasProgress = status !== "draft" && status !== "void";

  return (
    <Card gap={8}>
      <Row>
        <View style={styles.title}>
          <AppText variant="bodyStrong">{invoice.parties.client.name}</AppText>
          <AppText
            variant="secondary"
            color={displayStatus === "overdue" ? "dangerText" : "textMuted"}
          >
            {describeDates(invoice, today)}
          </AppText>
        </View>
        <StatusPill {...INVOICE_STATUS_CONFIG[displayStatus]} />
      </Row>
      {hasProgress ? (
        <ProgressBar fraction={balanceCents > 0 ? 1 - balanceCents / totalCents : 1} />
      ) : null}
      <AmountRow label="Total" amountCents={totalCents} />
      <AmountRow label="Paid" amountCents={paidCents} />
      {writeOffCents > 0 && <AmountRow label="Refunded, not owed" amountCents={writeOffCents} />}
      <BalanceRow balanceCents={balanceCents} />
    </Card>
  );
};

export default InvoiceSummaryCard;

const styles = StyleSheet.create({ title: { flex: 1 } });
