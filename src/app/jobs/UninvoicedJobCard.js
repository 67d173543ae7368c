import { memo } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../assets/theme/index.js";
import {
  AppText,
  Avatar,
  Button,
  Card,
  Row,
  RowAmount,
  showDialog,
  Touchable,
  useAction,
  WrappingRow,
} from "../../components/index.js";
import { useJobInvoiceAction } from "../../features/jobBilling/index.js";
import { formatJobTitle, jobApi } from "../../features/jobs/index.js";
import { showQuickPaymentSheet } from "../../features/quickPayments/index.js";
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
    const saveAnswer = await showDialog({
      title: `No invoice for “${job.title}”?`,
      message:
        "That's only for free work. If you were paid in cash or through a platform, record it, so that it counts as income.",
      choices: [
        { value: () => showQuickPaymentSheet(job), label: "I got paid" },
        {
          value: () => jobApi.setInvoiceSkipped(services, job.id, true),
          label: "No invoice needed",
          variant: "tinted",
        },
      ],
    });
    await saveAnswer?.();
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
            {joinDetails(
              job.cancellationFeeCents && "Cancellation fee",
              formatShortDate(job.startAt, today),
              job.clientName,
            )}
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
