import { ListRow, openOverlay, useAction } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import rebookApi from "../api/rebookApi.js";
import useRebookRule from "../hooks/useRebookRule.js";
import { DEFAULT_INTERVAL, formatInterval } from "../lib/rebookIntervals.js";
import RebookSheet from "./RebookSheet.js";

const describeRule = (rule, today) => {
  if (!rule) return "Some weeks or months after a visit";
  if (rule.nextJobAt) return "The next visit is booked";
  return `Due ${rule.dueDate < today ? "since" : "on"} ${formatShortDate(rule.dueDate, today)}`;
};

/** Shows and edits when a client, or with `propertyId` one of its properties, is due again. */
const RebookRuleRow = ({ clientId, propertyId }) => {
  const today = useToday();
  const owner = { clientId, propertyId };
  const { data: rule } = useRebookRule(owner);
  const editAction = useAction(async (services) => {
    const interval = await rebookApi.getUsualInterval(services, owner);
    await openOverlay((close) => (
      <RebookSheet
        onSave={(values) => rebookApi.setInterval(services, owner, values)}
        defaultValues={interval ?? DEFAULT_INTERVAL}
        hasRule={Boolean(rule)}
        onClose={close}
      />
    ));
  });

  return (
    <ListRow
      icon="repeat"
      title={rule ? `Book again after ${formatInterval(rule)}` : "Remind me to book again"}
      subtitle={describeRule(rule, today)}
      onPress={editAction.run}
    />
  );
};

export default RebookRuleRow;
