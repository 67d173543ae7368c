import { useBackupItems } from "../../features/backup/index.js";
import { useFollowUpItems } from "../../features/estimates/index.js";
import { useCancelledJobItems } from "../../features/jobBilling/index.js";
import { useUnfinishedJobItems } from "../../features/jobs/index.js";
import { useDueAgainItems } from "../../features/retention/index.js";
import { useDraftInvoiceItems } from "../../features/invoices/index.js";
import { useBlockedOccurrenceItems } from "../../features/recurrence/index.js";
import { useOverrunTimerItems } from "../../features/timeEntries/index.js";
import { useTimeOffItems } from "../../features/timeOff/index.js";
import { useFeedProblemItems, useMissingStayItems } from "../../features/turnovers/index.js";

/** What needs the user, most urgent first. An item is a `key` and the props of a ListRow. */
const useAttentionItems = () => [
  // Risk of data loss
  ...useBackupItems(),

  // The schedule
  ...useMissingStayItems(),
  ...useFeedProblemItems(),
  ...useBlockedOccurrenceItems(),
  ...useTimeOffItems(),
  ...useUnfinishedJobItems(),

  // Money
  ...useOverrunTimerItems(),
  ...useCancelledJobItems(),
  ...useDraftInvoiceItems(),

  // New work
  ...useFollowUpItems(),
  ...useDueAgainItems(),
];

export default useAttentionItems;
