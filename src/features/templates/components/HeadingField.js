import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Chip, TextField } from "../../../components/index.js";

/** The `heading` of a form: typed, or one of the checklist's `headings`. */
const HeadingField = ({ form: { control, setValue }, headings }) => {
  const value = useWatch({ control, name: "heading" });
  return (
    <View>
      <TextField
        control={control}
        name="heading"
        label="Heading"
        placeholder="Optional, like Kitchen"
      />
      <View style={styles.chips}>
        {headings.map((heading) => (
          <Chip
            key={heading}
            label={heading}
            isSelected={heading === value}
            onPress={() => setValue("heading", heading, { shouldDirty: true })}
          />
        ))}
      </View>
    </View>
  );
};

export default HeadingField;

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
