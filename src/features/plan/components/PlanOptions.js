import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Icon, Touchable } from "../../../components/index.js";
import { PAID_PLANS } from "../constants.js";

import useIsTrialAvailable from "../hooks/useIsTrialAvailable.js";

const PlanOptions = ({ value, currentPlan, onChange }) => {
  const styles = useStyles();
  const isTrialAvailable = useIsTrialAvailable();
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {Object.entries(PAID_PLANS).map(
        ([plan, { label, price, period, note, trialNote = note }]) => {
          const isSelected = plan === value;
          const offerNote = isTrialAvailable ? trialNote : note;
          return (
            <Touchable
              key={plan}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(plan)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon
                name={isSelected ? "radio-button-on" : "radio-button-off"}
                size={22}
                color={isSelected ? "primaryText" : "textMuted"}
              />
              <View style={styles.name}>
                <AppText variant="bodyStrong">{label}</AppText>
                <AppText variant="secondary" color="textMuted">
                  {plan === currentPlan ? "Your plan" : offerNote}
                </AppText>
              </View>
              <View style={styles.price}>
                <AppText variant="bodyStrong" isTabular>
                  {price}
                </AppText>
                <AppText variant="secondary" color="textMuted">
                  {period ? `a ${period}` : "once"}
                </AppText>
              </View>
            </Touchable>
          );
        },
      )}
    </View>
  );
};

export default PlanOptions;

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: 8 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  name: { flex: 1 },
  price: { alignItems: "flex-end" },
}));
