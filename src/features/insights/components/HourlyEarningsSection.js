import { useState } from "react";
import {
  AppText,
  ListRow,
  RowAmount,
  RowGroup,
  Section,
  SegmentedControl,
  TextButton,
  useCurrency,
} from "../../../components/index.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import { formatMinutes } from "../../pricing/lib/describeLine.js";
import useHourlyEarnings from "../hooks/useHourlyEarnings.js";

const GROUP_OPTIONS = [
  { value: "titles", label: "By job" },
  { value: "clients", label: "By client" },
];
const FIRST_ROW_COUNT = 5;

const describeJobs = ({ jobCount, minutes }) =>
  joinDetails(formatCount(jobCount, "job"), formatMinutes(minutes));

/** Renders nothing until a job with tracked time is paid. */
const HourlyEarningsSection = () => {
  const { formatAmount } = useCurrency();
  const { data: earnings } = useHourlyEarnings();
  const [groupName, setGroupName] = useState("titles");
  const [isExpanded, setIsExpanded] = useState(false);
  if (!earnings) return null;
  const groups = earnings[groupName];
  const visibleGroups = isExpanded ? groups : groups.slice(0, FIRST_ROW_COUNT);

  return (
    <Section title="Earnings per hour" detail={formatAmount(earnings.hourlyCents)}>
      <SegmentedControl options={GROUP_OPTIONS} value={groupName} onChange={setGroupName} />
      <RowGroup>
        {visibleGroups.map((group) => (
          <ListRow
            key={group.key}
            title={group.name}
            subtitle={describeJobs(group)}
            value={<RowAmount amountCents={group.hourlyCents} />}
          />
        ))}
        {groups.length > visibleGroups.length && (
          <TextButton label={`Show all ${groups.length}`} onPress={() => setIsExpanded(true)} />
        )}
      </RowGroup>
      <AppText variant="secondary" color="textMuted">
        {`After expenses and mileage. From the latest paid jobs with tracked time: ${describeJobs(earnings)}.`}
      </AppText>
    </Section>
  );
};

export default HourlyEarningsSection;
