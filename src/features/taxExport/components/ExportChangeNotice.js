import { Banner, useCurrency } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { formatNumber } from "../../../helpers/numbers.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { useLastExport } from "../../exportHistory/index.js";
import { listFigureChanges } from "../lib/exportedFigures.js";

/** Lists what differs from the year's last export. It renders nothing when nothing does. */
const ExportChangeNotice = ({ summary }) => {
  const today = useToday();
  const { formatAmount } = useCurrency();
  const { data: lastExport } = useLastExport(summary.year);
  const changes = lastExport ? listFigureChanges(lastExport.figures, summary) : [];
  if (changes.length === 0) return null;

  const lines = changes.map(({ label, isAmount, exportedValue, value }) => {
    const formatValue = isAmount ? formatAmount : formatNumber;
    return `${label}: ${formatValue(exportedValue)}, now ${formatValue(value)}`;
  });
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={`${summary.year} has changed since you exported it on ${formatShortDate(lastExport.exportedAt, today)}`}
      message={lines.join("\n")}
    />
  );
};

export default ExportChangeNotice;
