import { formatCount, joinDetails } from "../../../helpers/text.js";
import { sumJobPrices } from "../../properties/lib/jobPrice.js";

const BOOKED_STATUSES = ["scheduled", "in_progress", "completed"];

/** "4 jobs · $620.00 · 1 planned", or "" without any. */
const summarizeEntries = (entries, formatAmount) => {
  const jobs = entries.filter(({ status }) => BOOKED_STATUSES.includes(status));
  const totalCents = sumJobPrices(jobs);
  const describeStatus = (status, label) => {
    const count = entries.filter((entry) => entry.status === status).length;
    return count > 0 && `${count} ${label}`;
  };
  return joinDetails(
    jobs.length > 0 && formatCount(jobs.length, "job"),
    totalCents > 0 && formatAmount(totalCents),
    describeStatus("blocked", "locked"),
    describeStatus("planned", "planned"),
  );
};

export default summarizeEntries;
