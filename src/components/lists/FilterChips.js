import { ScrollView, StyleSheet } from "react-native";
import { SCREEN_MARGIN } from "../../assets/theme/index.js";
import Chip from "./Chip.js";

/** `options` is `[{ value, label, count?, countColor? }]`. It scrolls across its parent's `inset`. */
const FilterChips = ({ label, options, value, onChange, inset = SCREEN_MARGIN }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.scrollView, { marginHorizontal: -inset }]}
    contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
  >
    {options.map((option) => (
      <Chip
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        isSelected={option.value === value}
        label={option.label}
        count={option.count}
        countColor={option.countColor}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

export default FilterChips;

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginVertical: -4 },
  content: { gap: 8 },
});
