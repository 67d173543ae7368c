import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Card, IconBox, Touchable, useAction } from "../../components/index.js";
import { showQuickPaymentSheet } from "../../features/quickPayments/index.js";
import ROUTES from "../../routes/routeNames.js";

const QUICK_ACTIONS = [
  { label: "Start trip", icon: "car", routeName: ROUTES.TRIP_TRACKER },
  { label: "Add job", icon: "add", routeName: ROUTES.JOB_FORM },
  { label: "Got paid", icon: "cash", showSheet: () => showQuickPaymentSheet() },
  { label: "Estimate", icon: "document-text", routeName: ROUTES.ESTIMATE_EDITOR },
  { label: "Expense", icon: "card", routeName: ROUTES.EXPENSE_FORM },
];

const QuickActions = () => {
  const navigation = useNavigation();
  const { run } = useAction((services, { routeName, showSheet }) =>
    routeName ? navigation.navigate(routeName) : showSheet(),
  );
  return (
    <Card gap={0} style={styles.card}>
      {QUICK_ACTIONS.map(({ label, icon, ...target }) => (
        <Touchable key={label} onPress={() => run(target)} style={styles.action}>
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
