import { confirmAction } from "../../../components/index.js";
import { joinWithAnd } from "../../../helpers/text.js";
import exportHistoryApi from "../api/exportHistoryApi.js";

/**
 * Asks before an edit, a deletion or a backdated record changes an exported year. `dates` holds the
 * record's previous and new dates. Resolves to true to go on.
 */
const confirmExportedYearChange = async (services, dates) => {
  const years = await exportHistoryApi.listExportedYears(services, dates);
  if (years.length === 0) return true;
  const yearText = joinWithAnd(years);
  return confirmAction({
    title: `You already exported ${yearText}`,
    message:
      "This changes records that you may have filed. Export again afterward, and tell whoever does your taxes.",
    confirmLabel: `Change ${yearText}`,
    cancelLabel: "Go back",
  });
};

export default confirmExportedYearChange;
