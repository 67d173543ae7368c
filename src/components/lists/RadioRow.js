import Icon from "../primitives/Icon.js";
import ListRow from "./ListRow.js";

/** One option of a picker's radio group. */
const RadioRow = ({ isSelected, ...props }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={isSelected ? <Icon name="checkmark" color="primaryText" /> : null}
    {...props}
  />
);

export default RadioRow;
