import { memo, useState } from "react";
import { FilterChips } from "../../../components/index.js";

const RECENT_YEAR_COUNT = 2;
const EARLIER_OPTION = { value: "earlier", label: "Earlier…" };

/**
 * Chips for `leadingOptions` and then `years`, which is newest first. Several older years share one
 * chip until it is tapped.
 */
const YearChips = ({ label = "Year", leadingOptions = [], years, value, onChange }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const olderYears = years.slice(RECENT_YEAR_COUNT);
  const isCollapsed = !isExpanded && olderYears.length > 1 && !olderYears.includes(value);
  const yearOptions = years.map((year) => ({ value: year, label: String(year) }));
  if (isCollapsed) yearOptions.splice(RECENT_YEAR_COUNT, Infinity, EARLIER_OPTION);

  return (
    <FilterChips
      label={label}
      options={[...leadingOptions, ...yearOptions]}
      value={value}
      onChange={(nextValue) =>
        nextValue === EARLIER_OPTION.value ? setIsExpanded(true) : onChange(nextValue)
      }
    />
  );
};

export default memo(YearChips);
