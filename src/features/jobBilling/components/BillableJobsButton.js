import { Button } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { formatCount } from "../../../helpers/text.js";
import jobBillingApi from "../api/jobBillingApi.js";

/** Renders nothing unless the client has completed, uninvoiced jobs. */
const BillableJobsButton = ({ clientId, onPress }) => {
  const { data: jobCount } = useDatabaseQuery(["billableJobCount", clientId], (services) =>
    jobBillingApi.countBillableJobs(services, clientId),
  );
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
