import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "../../assets/theme/index.js";
import { AppText, Card, Icon, Row, useCurrency } from "../../components/index.js";
import { formatNumber } from "../../helpers/numbers.js";
import ROUTES from "../../routes/routeNames.js";

const Tile = ({ icon, iconColor, count, label, amountCents, onPress }) => {
  const { formatAmount } = useCurrency();
  if (count === 0) return null;
  return (
    <Card gap={2} onPress={onPress} style={styles.tile}>
      <Row gap={5}>
        <Icon name={icon} size={16} color={iconColor} />
        <AppText variant="secondary" color="textMuted">
          {`${formatNumber(count)} ${label}`}
        </AppText>
      </Row>
      <AppText variant="subtitle" isTabular>
        {amountCents > 0 ? formatAmount(amountCents) : "No price yet"}
      </AppText>
    </Card>
  );
};

const MoneyTiles = ({ invoiceSummary, uninvoiced = { jobCount: 0, totalCents: 0 } }) => {
  const navigation = useNavigation();
  const { overdueCount = 0, overdueCents = 0 } = invoiceSummary ?? {};
  if (overdueCount + uninvoiced.jobCount === 0) return null;

  return (
    <View style={styles.tiles}>
      <Tile
        icon="alert-circle"
        iconColor="dangerText"
        count={overdueCount}
        label="overdue"
        amountCents={overdueCents}
        onPress={() =>
          navigation.navigate(ROUTES.MONEY, { segment: "invoices", filter: "overdue" })
        }
      />
      <Tile
        icon="receipt"
        iconColor="accent"
        count={uninvoiced.jobCount}
        label="to invoice"
        amountCents={uninvoiced.totalCents}
        onPress={() => navigation.navigate(ROUTES.JOB_LIST, { filter: "uninvoiced" })}
      />
    </View>
  );
};

export default MoneyTiles;

const styles = StyleSheet.create({
  // Equal columns, which stack when an amount or large text needs more than half of the width.
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: CARD_GAP },
  tile: { flexGrow: 1, minWidth: "46%" },
});
