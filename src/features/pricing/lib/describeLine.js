import { formatNumber } from "../../../helpers/numbers.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import { splitDescription } from "../../savedItems/lib/describeItem.js";
import { MINUTES_PER_HOUR } from "./computeTotals.js";

const joinWords = (...words) => words.filter(Boolean).join(" ");

/** "3 h 20 min" */
export const formatMinutes = (durationMinutes) => {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  return joinWords(hours && `${formatNumber(hours)} h`, (minutes || !hours) && `${minutes} min`);
};

/** "2", "2,400 sq ft", "1.5 hours" or "3 h 20 min" */
export const formatQuantity = ({ qty, durationMinutes, unit }) => {
  if (durationMinutes) return formatMinutes(durationMinutes);
  return unit === "hour" ? formatCount(qty, unit) : joinWords(formatNumber(qty), unit);
};

/** "3 h 20 min × $60.00" */
export const formatLinePrice = (line, formatAmount) =>
  `${formatQuantity(line)} × ${formatAmount(line.unitPriceCents)}`;

/** The `title` and `subtitle` of a line's row. `notes` follow its quantity and unit price. */
export const describeLine = (line, formatAmount, ...notes) => {
  const { title, detail } = splitDescription(line.description);
  const priceText = formatLinePrice(line, formatAmount);
  return { title, subtitle: [detail, joinDetails(priceText, ...notes)].filter(Boolean).join("\n") };
};

/** What to say before a time entry or an expense is edited or deleted. Empty unless it is billed. */
export const describeBilledSource = ({ invoiceName }) =>
  invoiceName ? `This is already billed on ${invoiceName}, which won't change with it.` : "";
