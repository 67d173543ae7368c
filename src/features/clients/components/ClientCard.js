import { memo } from "react";
import { Avatar, RecordCard } from "../../../components/index.js";
import { formatRelativeDate, formatShortDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import formatClientSummary from "../lib/formatClientSummary.js";

const describeJobs = ({ nextJobAt, lastJobAt }, today, prefersLastJob) => {
  const lastJobText = lastJobAt && `Last visit: ${formatShortDate(lastJobAt, today)}`;
  const nextJobText = nextJobAt && `Next: ${formatRelativeDate(nextJobAt, today)}`;
  return (prefersLastJob && lastJobText) || nextJobText || lastJobText;
};

const getStatus = ({ isArchived, balanceCents }) => {
  if (balanceCents < 0) return { label: "Credit", tone: "success" };
  if (balanceCents > 0) return { label: "Owes", tone: "warning" };
  return isArchived ? { label: "Archived", tone: "neutral" } : null;
};

/** `client` can also have `balanceCents`, `lastJobAt` and `nextJobAt`. */
const ClientCard = ({ client, prefersLastJob, onPress }) => {
  const jobText = describeJobs(client, useToday(), prefersLastJob);
  return (
    <RecordCard
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={[jobText, formatClientSummary(client)].filter(Boolean).join("\n")}
      amountCents={Math.abs(client.balanceCents) || null}
      status={getStatus(client)}
      onPress={() => onPress(client.id)}
    />
  );
};

export default memo(ClientCard);
