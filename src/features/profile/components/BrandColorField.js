import { useController } from "react-hook-form";
import { View } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from "../../../assets/theme/index.js";
import { Field, Icon, TextField, Touchable } from "../../../components/index.js";
import { BRAND_COLORS } from "../constants.js";
import { businessSchema } from "../lib/profileSchema.js";

const BrandColorField = ({ control }) => {
  const styles = useStyles();
  const { field } = useController({ control, name: "brandColor" });
  const selectedColor = businessSchema.shape.brandColor.safeParse(field.value).data;

  return (
    <>
      <Field label="Brand color">
        <View role="radiogroup" aria-label="Brand color" style={styles.swatches}>
          {Object.entries(BRAND_COLORS).map(([color, name]) => (
            <Touchable
              key={color}
              role="radio"
              aria-label={name}
              aria-checked={color === selectedColor}
              onPress={() => field.onChange(color)}
              style={[styles.swatch, { backgroundColor: color }]}
            >
              {color === selectedColor && <Icon name="checkmark" size={22} color="onPrimary" />}
            </Touchable>
          ))}
        </View>
      </Field>
      <TextField
        control={control}
        name="brandColor"
        label="Color code"
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={<View style={[styles.preview, { backgroundColor: selectedColor }]} />}
      />
    </>
  );
};

export default BrandColorField;

const useStyles = createThemedStyles(({ colors }) => ({
  swatches: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  swatch: {
    // Five to a row.
    flexBasis: "16%",
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
  },
  preview: {
    width: 24,
    height: 24,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADII.pill,
  },
}));
