import { memo } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../../assets/theme/index.js";
import {
  AppText,
  CheckboxIcon,
  Field,
  Input,
  TextButton,
  Touchable,
  WrappingRow,
} from "../../../components/index.js";
import { formatShortAddress } from "../../trips/index.js";

const INPUT_WIDTH = 100;
// The width of the checkbox and its gap.
const TEXT_INDENT = 36;

/** Its props are the fields of a leg from useLegSelection, so only a changed leg renders again. */
const LegRow = ({ onCheck, onChangeDistance, onSkip, unit, ...leg }) => {
  const title = leg.isReturn ? "Drive back" : leg.clientName;
  return (
    <Field errorMessage={leg.errorMessage} style={styles.row}>
      <WrappingRow
        minTextWidth={140}
        trailing={
          <View style={[styles.input, { width: INPUT_WIDTH * PixelRatio.getFontScale() }]}>
            <Input
              label={`${unit.label} from ${leg.origin} to ${leg.destination}`}
              value={leg.distanceText}
              inputMode="decimal"
              selectTextOnFocus
              suffix={unit.symbol}
              isInvalid={Boolean(leg.errorMessage)}
              onChangeText={(text) => onChangeDistance(leg.routeKey, text)}
            />
          </View>
        }
      >
        <Touchable
          role="checkbox"
          aria-checked={leg.isChecked}
          onPress={() => onCheck(leg.id, !leg.isChecked)}
          style={styles.checkbox}
        >
          <CheckboxIcon isChecked={leg.isChecked} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            {[
              `From ${formatShortAddress(leg.origin)}`,
              `To ${formatShortAddress(leg.destination)}`,
            ].map((line) => (
              <AppText key={line} variant="secondary" color="textMuted" numberOfLines={1}>
                {line}
              </AppText>
            ))}
          </View>
        </Touchable>
      </WrappingRow>
      <TextButton
        label="I didn't drive"
        aria-label={`I didn't drive ${leg.isReturn ? `back from ${leg.origin}` : `to ${title}`}`}
        onPress={() => onSkip(leg)}
        style={styles.skipButton}
      />
    </Field>
  );
};

export default memo(LegRow);

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: 10 },
  checkbox: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1 },
  input: { marginLeft: "auto" },
  skipButton: {
    alignSelf: "flex-start",
    marginLeft: TEXT_INDENT,
    marginTop: -6,
    marginBottom: -10,
  },
});
