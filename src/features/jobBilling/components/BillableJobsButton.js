import { Button } from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import useBillableJobCount from "../hooks/useBillableJobCount.js";

/** Renders nothing unless the client has completed, uninvoiced jobs. */
const BillableJobsButton = ({ clientId, onPress }) => {
  const { data: jobCount } = useBillableJobCount(clientId);
  if (!jobCount) return null;

  return (
    <Button
      label={`Invoice ${formatCount(jobCount, "completed visit")}`}
      icon="receipt-outline"
      variant="tinted"
      isCompact
      onPress={onPress}
    />
  );
};

export default BillableJobsButton;
