import { formatCount, joinDetails } from "../../../helpers/text.js";

// `period` is a result of timeOffApi.getPeriod.

export const countUnnotifiedClients = ({ entries }) =>
  new Set(entries.filter((entry) => !entry.isNotified).map(({ clientId }) => clientId)).size;

/** "4 visits skipped · 1 client to tell" */
export const describeTimeOff = (period) => {
  const clientCount = countUnnotifiedClients(period);
  if (period.entries.length === 0) return "No visits to skip";
  return joinDetails(
    `${formatCount(period.entries.length, "visit")} skipped`,
    clientCount > 0 && `${formatCount(clientCount, "client")} to tell`,
  );
};
