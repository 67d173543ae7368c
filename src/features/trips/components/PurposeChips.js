import { CARD_PADDING } from "../../../assets/theme/index.js";
import { FilterChips } from "../../../components/index.js";
import useTripSuggestions from "../hooks/useTripSuggestions.js";

/** The likely trips on `date`, hidden once another purpose is typed. `onSelect` gets their fields. */
const PurposeChips = ({ date, purpose, jobId, onSelect }) => {
  const { data: suggestions = [] } = useTripSuggestions(date);
  const selectedIndex = suggestions.findIndex(
    ({ values }) => values.purpose === purpose && (values.jobId ?? jobId) === jobId,
  );
  if (purpose && selectedIndex === -1) return null;

  return (
    <FilterChips
      label="Likely purposes"
      inset={CARD_PADDING}
      options={suggestions.map(({ label }, index) => ({ value: index, label }))}
      value={selectedIndex}
      onChange={(index) => onSelect(suggestions[index].values)}
    />
  );
};

export default PurposeChips;
