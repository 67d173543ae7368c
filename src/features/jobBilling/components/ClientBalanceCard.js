import { StyleSheet, View } from "react-native";
import {
  AppText,
  Banner,
  Button,
  Card,
  FieldRow,
  Icon,
  showToast,
  TextButton,
  Touchable,
  useAction,
  useCurrency,
  WrappingRow,
} from "../../../components/index.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import { paymentApi, showClientPaymentSheet, useClientAccount } from "../../invoices/index.js";
import BillableJobsButton from "./BillableJobsButton.js";

const BalanceFigure = ({ account }) => {
  const { formatAmount } = useCurrency();
  const { balanceCents, invoiceCount, overdueCents, debtCents } = account;
  return (
    <View style={styles.figure}>
      <AppText variant="secondary" color="textMuted">
        {balanceCents < 0 ? "Has credit of" : "Owes you"}
      </AppText>
      <AppText
        variant="figure"
        color={balanceCents < 0 ? "successText" : "text"}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatAmount(Math.abs(balanceCents))}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {joinDetails(
          invoiceCount > 0 ? formatCount(invoiceCount, "invoice") : "No open invoice",
          debtCents > 0 && `${formatAmount(debtCents)} from a returned payment`,
        )}
        {overdueCents > 0 && " · "}
        {overdueCents > 0 && (
          <AppText variant="secondary" color="dangerText">
            {formatAmount(overdueCents)} overdue
          </AppText>
        )}
      </AppText>
    </View>
  );
};

/** What a client owes or has in credit, and the ways to bill them and to record their money. */
const ClientBalanceCard = ({ clientId, onBillJobs, onOpenStatement }) => {
  const { formatAmount } = useCurrency();
  const { data: account } = useClientAccount(clientId);
  const paymentAction = useAction((services) => showClientPaymentSheet(services, clientId));
  const creditAction = useAction(async (services) => {
    await paymentApi.spreadCredit(services, clientId);
    showToast("Credit applied");
  });
  if (!account) return null;

  return (
    <Card>
      {account.hasHistory ? (
        <>
          <Touchable
            accessibilityHint="Lists their invoices and payments"
            style={styles.figureRow}
            onPress={() => onOpenStatement(clientId)}
          >
            <BalanceFigure account={account} />
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Touchable>
          <FieldRow>
            <Button
              label="Send statement"
              variant="tinted"
              isCompact
              onPress={() => onOpenStatement(clientId)}
            />
            <Button label="Record payment" variant="tinted" isCompact onPress={paymentAction.run} />
          </FieldRow>
        </>
      ) : (
        <WrappingRow
          trailing={<TextButton label="Record payment" onPress={paymentAction.run} />}
          style={styles.emptyRow}
        >
          <AppText color="textMuted">Owes nothing</AppText>
        </WrappingRow>
      )}
      {account.creditCents > 0 && account.invoiceCount > 0 && (
        <Banner
          tone="success"
          icon="wallet"
          message={`This counts ${formatAmount(account.creditCents)} of unused credit.`}
          action={{ label: "Apply credit", onPress: creditAction.run }}
        />
      )}
      <BillableJobsButton clientId={clientId} onPress={() => onBillJobs(clientId)} />
    </Card>
  );
};

export default ClientBalanceCard;

const styles = StyleSheet.create({
  figureRow: { flexDirection: "row", alignItems: "center" },
  figure: { flex: 1 },
  emptyRow: { marginVertical: -8 },
});
