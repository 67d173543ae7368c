import { ListRow, RowGroup, Section } from "../../../components/index.js";
import { formatDateRange } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import useTimeOffPeriod from "../hooks/useTimeOffPeriod.js";
import { describeTimeOff } from "../lib/describeTimeOff.js";

const TimeOffSection = ({ period: { id, startDate, endDate }, onPress }) => {
  const { data: period } = useTimeOffPeriod(id);
  return (
    <Section title={formatDateRange(startDate, endDate, useToday())}>
      <RowGroup>
        <ListRow
          icon="airplane"
          title="Time off"
          subtitle={period ? describeTimeOff(period) : "\u00A0"}
          onPress={() => onPress(id)}
        />
      </RowGroup>
    </Section>
  );
};

export default TimeOffSection;
