import { memo } from "react";
import { createThemedStyles } from "../../../assets/theme/index.js";
import { IconBox, RecordCard } from "../../../components/index.js";
import { formatShortDate, formatTime } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { formatJobTitle } from "../../jobs/index.js";
import { PENDING_STATUS_CONFIG } from "../constants.js";
import usePendingOccurrenceMenu from "../hooks/usePendingOccurrenceMenu.js";

const BlockedOccurrenceCard = ({ occurrence }) => {
  const menu = usePendingOccurrenceMenu();
  const today = useToday();
  return (
    <RecordCard
      leading={<IconBox icon="lock-closed" tone="neutral" />}
      title={formatJobTitle(occurrence)}
      subtitle={joinDetails(
        occurrence.occurrenceDate !== today && formatShortDate(occurrence.startAt, today),
        formatTime(occurrence.startAt),
        occurrence.clientName,
      )}
      status={PENDING_STATUS_CONFIG.blocked}
      onPress={() => menu.run(occurrence)}
      style={useStyles().card}
    />
  );
};

export default memo(BlockedOccurrenceCard);

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.strongBorder,
    backgroundColor: colors.background,
  },
}));
