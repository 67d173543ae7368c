import { AmountRow, Button, Card, Divider } from "../../../components/index.js";
import useJobBilling from "../hooks/useJobBilling.js";
import { isSignedWork } from "../lib/billableWork.js";

/** What was agreed, billed and paid. Renders nothing until something is signed or invoiced. */
const JobBillingCard = ({ jobId, onAddChangeOrder }) => {
  const { data: job } = useJobBilling(jobId);
  if (!job || !(job.isPriceAgreed || job.billedCents > 0 || job.items.some(isSignedWork)))
    return null;
  const isCancelled = job.status === "cancelled";

  return (
    <Card gap={8}>
      {isCancelled ? null : (
        <>
          <AmountRow label="Agreed" amountCents={job.agreedCents} isEmphasized />
          <Divider />
        </>
      )}
      <AmountRow label="Billed" amountCents={job.billedCents} />
      <AmountRow label="Paid" amountCents={job.paidCents} />
      {isCancelled ? null : (
        <Button
          label="Change order"
          icon="add"
          variant="secondary"
          isCompact
          onPress={onAddChangeOrder}
        />
      )}
    </Card>
  );
};

export default JobBillingCard;
