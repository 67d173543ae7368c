import { ScrollView, StyleSheet } from "react-native";
import { SCREEN_MARGIN } from "../../assets/theme/index.js";
import Chip from "./Chip.js";

/** `options` is `[{ value, label, count?, countColor? }]`. It scrolls past the screen margin. */
const FilterChips = ({ label, options, value, onChange }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scrollView}
    contentContainerStyle={styles.content}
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
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
