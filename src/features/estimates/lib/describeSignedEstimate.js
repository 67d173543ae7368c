import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { listChosenLines } from "../../pricing/lib/lineOptions.js";
import suggestJobTitle from "./suggestJobTitle.js";

/** "$974.25 · Signed Mar 26 · Paint garage" */
const describeSignedEstimate = ({ lines, totalCents, signedAt }, today, formatAmount) =>
  joinDetails(
    formatAmount(totalCents),
    `Signed ${formatShortDate(signedAt, today)}`,
    suggestJobTitle(listChosenLines(lines)),
  );

export default describeSignedEstimate;
