import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Banner, Icon, Touchable } from "../../../components/index.js";
import { PAID_PLANS } from "../constants.js";

import useStoreProducts from "../hooks/useStoreProducts.js";

const PlanOptions = ({ value, currentPlan, onChange }) => {
  const styles = useStyles();
  const { data: products, refetch } = useStoreProducts();
  if (!products) return <Banner icon="storefront" message="Getting prices from the store…" />;
  if (products.length === 0) {
    return (
      <Banner
        icon="cloud-offline"
        title="The store is unavailable"
        message="Pro can't be bought right now. Check your connection."
        action={{ label: "Try again", onPress: () => refetch() }}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {products.map(({ plan, displayPrice, trialDays }) => {
        const { label, period, note } = PAID_PLANS[plan];
        const isSelected = plan === value;
        const offerNote = trialDays > 0 ? `${trialDays}-day free trial` : note;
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
                {displayPrice}
              </AppText>
              <AppText variant="secondary" color="textMuted">
                {period ? `a ${period}` : "once"}
              </AppText>
            </View>
          </Touchable>
        );
      })}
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
