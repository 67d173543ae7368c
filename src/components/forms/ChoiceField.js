import { memo } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { createThemedStyles, FIELD_HEIGHT, RADII } from "../../assets/theme/index.js";
import AppText from "../primitives/AppText.js";
import Touchable from "../primitives/Touchable.js";
import Field from "./Field.js";

// Memoized, because a field also renders twice during each submission.
const ChoiceGrid = memo(function ChoiceGrid({
  label,
  options,
  columnCount = 3,
  value,
  onChange,
  onSelect,
}) {
  const styles = useStyles();
  // Just too wide for one more column; flexGrow distributes the remainder.
  const flexBasis = `${100 / (columnCount + 1) + 1}%`;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              onChange(option.value);
              onSelect?.(option.value);
            }}
            style={[styles.choice, { flexBasis }, isSelected && styles.selectedChoice]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? "primaryText" : "text"}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
});

/** A grid of a few `options`, `[{ value, label }]`, all visible at once. */
const ChoiceField = ({ control, name, label, hint, ...gridProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChoiceGrid label={label} {...gridProps} value={field.value} onChange={field.onChange} />
    </Field>
  );
};

export default memo(ChoiceField);

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  choice: {
    flexGrow: 1,
    minHeight: FIELD_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADII.field,
  },
  selectedChoice: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
