import { useWatch } from "react-hook-form";
import { SelectField } from "../../../components/index.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";
import { COMMON_CATEGORIES, EXPENSE_CATEGORIES } from "../constants.js";

const ORDERED_CATEGORIES = [...new Set([...COMMON_CATEGORIES, ...Object.keys(EXPENSE_CATEGORIES)])];

const MILEAGE_HINT = "Not deducted in a year when you claim mileage: the mileage rate covers it.";

const formatScheduleCLine = (line) => `Schedule C, ${/^\d/.test(line) ? `line ${line}` : line}`;

/** `onSelect(category, previousCategory)` runs after the form value changes. */
const CategoryField = ({ control, name, onSelect }) => {
  const { usesIrsRules } = getTaxRegion(useProfile());
  const category = useWatch({ control, name });
  const options = ORDERED_CATEGORIES.map((value) => {
    const { label, icon, scheduleCLine } = EXPENSE_CATEGORIES[value];
    return { value, label, icon, subtitle: usesIrsRules ? formatScheduleCLine(scheduleCLine) : "" };
  });

  return (
    <SelectField
      {...{ control, name, options }}
      label="Category"
      hint={EXPENSE_CATEGORIES[category].isCoveredByMileageRate ? MILEAGE_HINT : null}
      onSelect={(value) => onSelect(value, category)}
    />
  );
};

export default CategoryField;
