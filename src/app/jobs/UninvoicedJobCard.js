import { memo } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../assets/theme/index.js";
import {
  AppText,
  Avatar,
  Button,
  Card,
  confirmAction,
  Row,
  RowAmount,
  Touchable,
  useAction,
  WrappingRow,
} from "../../components/index.js";
import { useJobInvoiceAction } from "../../features/jobBilling/index.js";
import { formatJobTitle, jobApi } from "../../features/jobs/index.js";
import { formatShortDate } from "../../helpers/dates.js";
import { formatCount, joinDetails } from "../../helpers/text.js";
import { useToday } from "../../services/hooks/useClock.js";

const UninvoicedJobCard = ({ job, onPress, onBillJobs }) => {
  const today = useToday();

  const invoiceAction = useJobInvoiceAction(job);
  const invoiceButtonProps =
    job.clientJobCount > 1
      ? {
          label: `Invoice ${formatCount(job.clientJobCount, "visit")}`,
          onPress: () => onBillJobs(job.clientId),
        }
      : { label: invoiceAction.label, onPress: invoiceAction.run };

  const skipAction = useAction(async (services) => {
    const isConfirmed = await confirmAction({
      title: `No invoice for “${job.title}”?`,
      message:
        "Use this for work that was free or paid through a platform. Without an invoice it " +
        "doesn't count as income in Insights or the tax export. Undo it from the job's menu.",
      confirmLabel: "No invoice needed",
    });
    if (isConfirmed) await jobApi.setInvoiceSkipped(services, job.id, true);
  });

  return (
    <Card>
      <Touchable onPress={() => onPress(job.id)} style={styles.summary}>
        <Avatar name={job.clientName} />
        <WrappingRow
          trailing={
            job.unbilledCents === null ? null : <RowAmount amountCents={job.unbilledCents} />
          }
          style={styles.text}
        >
          <AppText variant="bodyStrong" numberOfLines={2}>
            {formatJobTitle(job)}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {joinDetails(formatShortDate(job.startAt, today), job.clientName)}
          </AppText>
        </WrappingRow>
      </Touchable>
      <Row gap={8} style={styles.buttons}>
        <Button
          label="Not needed"
          variant="secondary"
          isCompact
          onPress={skipAction.run}
          style={styles.button}
        />
        <Button
          {...invoiceButtonProps}
          variant="tinted"
          isCompact
          isPending={invoiceAction.isPending}
          style={styles.button}
        />
      </Row>
    </Card>
  );
};

export default memo(UninvoicedJobCard);

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
  buttons: { flexWrap: "wrap" },
  button: { flexGrow: 1 },
});
