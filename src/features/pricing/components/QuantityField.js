import Big from "big.js";
import { useWatch } from "react-hook-form";
import { PixelRatio, StyleSheet } from "react-native";
import { IconButton, Row, TextField } from "../../../components/index.js";
import { MINUTES_PER_HOUR } from "../lib/computeTotals.js";
import { createQuantityParser, formatPlainQuantity } from "../lib/lineSchema.js";

// On a 320 px screen, more digits need the width that the buttons take.
const MAX_STEPPED_DIGIT_COUNT = 3;

/** The `qty` field, as text, with buttons that step it by one unit or one hour. */
const QuantityField = ({ form, decimalSeparator }) => {
  const text = useWatch({ control: form.control, name: "qty" });
  const digitCount = text.replace(/[.,:]/, "").length;
  const hasButtons = digitCount * PixelRatio.getFontScale() <= MAX_STEPPED_DIGIT_COUNT;

  const stepQuantity = (step) => {
    const parseQuantity = createQuantityParser(decimalSeparator);
    const { qty = 0, durationMinutes } = parseQuantity({ qty: form.getValues("qty") }).data ?? {};
    const { data: quantity } = parseQuantity(
      durationMinutes
        ? { durationMinutes: durationMinutes + step * MINUTES_PER_HOUR }
        : { qty: new Big(qty).plus(step).toNumber() },
    );
    if (!quantity) return;
    form.setValue("qty", formatPlainQuantity(quantity, decimalSeparator), {
      shouldDirty: true,
      shouldValidate: true,
    });
  };

  return (
    <TextField
      control={form.control}
      name="qty"
      label="Quantity"
      // The decimal keypad has no colon, slash or space. Android shows its text keyboard.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      selectTextOnFocus
      trailing={
        hasButtons ? (
          <Row gap={0} style={styles.buttons}>
            <IconButton
              icon="remove"
              label="Decrease quantity"
              size={20}
              onPress={() => stepQuantity(-1)}
            />
            <IconButton
              icon="add"
              label="Increase quantity"
              size={20}
              onPress={() => stepQuantity(1)}
            />
          </Row>
        ) : null
      }
    />
  );
};

export default QuantityField;

const styles = StyleSheet.create({ buttons: { marginRight: -14 } });
