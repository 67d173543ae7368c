import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Chip, Field, Row, TextField } from "../../../components/index.js";

const COMMON_UNITS = ["hour", "sq ft", "each"];

/** The optional `unit` field. A second tap on the selected unit clears it. */
const UnitField = ({ control }) => {
  const { field } = useController({ control, name: "unit" });
  const [isCustom, setIsCustom] = useState(
    Boolean(field.value) && !COMMON_UNITS.includes(field.value),
  );

  const renderChip = (label, isSelected, { unit = "", isCustomUnit = false }) => (
    <Chip
      key={label}
      role="checkbox"
      aria-checked={isSelected}
      label={label}
      isSelected={isSelected}
      onPress={() => {
        setIsCustom(isCustomUnit && !isSelected);
        field.onChange(isSelected ? "" : unit);
      }}
    />
  );

  return (
    <>
      <Field label="Priced by (optional)">
        <Row gap={6} style={styles.chips}>
          {COMMON_UNITS.map((unit) =>
            renderChip(unit, !isCustom && field.value === unit, { unit }),
          )}
          {renderChip("other", isCustom, { isCustomUnit: true })}
        </Row>
      </Field>
      {isCustom ? (
        <TextField
          control={control}
          name="unit"
          label="Your unit"
          placeholder="room, window, m²"
          autoCapitalize="none"
          autoFocus={!field.value}
        />
      ) : null}
    </>
  );
};

export default UnitField;

const styles = StyleSheet.create({ chips: { flexWrap: "wrap", marginVertical: -4 } });
