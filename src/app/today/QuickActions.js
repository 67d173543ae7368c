import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Card, IconBox, Touchable } from "../../components/index.js";
import ROUTES from "../../routes/routeNames.js";

const QUICK_ACTIONS = [
  { label: "Start trip", icon: "car", routeName: ROUTES.TRIP_TRACKER },
  { label: "Add job", icon: "add", routeName: ROUTES.JOB_FORM },
  { label: "Estimate", icon: "document-text", routeName: ROUTES.ESTIMATE_EDITOR },
  { label: "Expense", icon: "card", routeName: ROUTES.EXPENSE_FORM },
];

const QuickActions = () => {
  const navigation = useNavigation();
  return (
    <Card gap={0} style={styles.card}>
      {QUICK_ACTIONS.map(({ label, icon, routeName }) => (
        <Touchable key={label} onPress={() => navigation.navigate(routeName)} style={styles.action}>
          <IconBox icon={icon} />
          <AppText variant="label" isCentered maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
};

export default QuickActions;

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingHorizontal: 4, paddingVertical: 12 },
  action: { flex: 1, alignItems: "center", gap: 6 },
});
