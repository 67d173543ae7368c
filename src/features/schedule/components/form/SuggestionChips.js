import { ScrollView, StyleSheet } from "react-native";
import { CARD_PADDING } from "../../../../assets/theme/index.js";
import { Chip } from "../../../../components/index.js";

// Each keystroke renders the chips, and typing narrows them to any of the others.
const MAX_CHIP_COUNT = 6;

/** `suggestions` is `[{ label, onPress }]`. The row scrolls to the edges of its card. */
const SuggestionChips = ({ label, suggestions }) => {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {suggestions.slice(0, MAX_CHIP_COUNT).map((suggestion) => (
        <Chip key={suggestion.label} {...suggestion} />
      ))}
    </ScrollView>
  );
};

export default SuggestionChips;

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -CARD_PADDING, marginTop: -8, marginBottom: -4 },
  chips: { gap: 8, paddingHorizontal: CARD_PADDING },
});
