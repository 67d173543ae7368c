import { useNavigation } from "@react-navigation/native";
import { ListRow, RowGroup, useCurrency } from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { INVOICE_STATUS_CONFIG } from "../../invoices/index.js";
import { getSettlementStatus, isInvoiceOpen } from "../../invoices/lib/invoiceStatus.js";
import { JOB_STATUS_CONFIG } from "../../jobs/index.js";
import { useAddEstimatePhotosAction } from "../../photos/index.js";
import { canScheduleJob, OPEN_STATUSES } from "../lib/estimateRules.js";

/** The estimate's invoice and job, "Schedule job" while it has none, and "Add photos" likewise. */
const EstimateLinks = ({ estimate }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { formatAmount } = useCurrency();
  const { id, clientId, invoiceId, invoiceNumber, jobId } = estimate;
  const invoiceStatus = getSettlementStatus({
    status: estimate.invoiceStatus,
    balanceWriteOffCents: estimate.invoiceBalanceWriteOffCents,
  });
  const isSchedulable = canScheduleJob(estimate);
  const canAddPhotos = OPEN_STATUSES.includes(estimate.status) && !estimate.hasPhotos;
  const addPhotosAction = useAddEstimatePhotosAction(id);

  if (!invoiceId && !jobId && !isSchedulable && !canAddPhotos) return null;
  return (
    <RowGroup>
      {invoiceId ? (
        <ListRow
          icon="receipt"
          title={invoiceNumber ? `Invoice ${invoiceNumber}` : "Invoice"}
          subtitle={
            isInvoiceOpen({ status: invoiceStatus })
              ? `${formatAmount(estimate.invoiceBalanceCents)} left to pay`
              : INVOICE_STATUS_CONFIG[invoiceStatus].label
          }
          onPress={() => navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId })}
        />
      ) : null}
      {jobId ? (
        <ListRow
          icon="briefcase"
          title={estimate.jobTitle}
          subtitle={joinDetails(
            formatRelativeDate(estimate.jobStartAt, today),
            JOB_STATUS_CONFIG[estimate.jobStatus].label,
          )}
          onPress={() => navigation.navigate(ROUTES.JOB_DETAIL, { jobId })}
        />
      ) : null}
      {isSchedulable ? (
        <ListRow
          icon="calendar"
          title="Schedule job"
          onPress={() => navigation.navigate(ROUTES.JOB_FORM, { clientId, estimateId: id })}
        />
      ) : null}
      {canAddPhotos ? (
        <ListRow icon="camera" title="Add photos" onPress={addPhotosAction.run} />
      ) : null}
    </RowGroup>
  );
};

export default EstimateLinks;
