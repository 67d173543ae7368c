import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import {
  AmountRow,
  AppText,
  Avatar,
  Card,
  Divider,
  StatusPill,
  Touchable,
} from "../../../components/index.js";
import { MIN_TOUCH_SIZE } from "../../../assets/theme/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { formatNumber } from "../../../helpers/numbers.js";
import ROUTES from "../../../navigators/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { ESTIMATE_STATUS_CONFIG } from "../constants.js";

const EstimateSummaryCard = ({ estimate }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { client, createdAt, signedAt, depositCents, depositType, depositValue } = estimate;

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId: client.id })}
        style={styles.client}
      >
        <Avatar name={client.name} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {client.name}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {`${signedAt ? "Signed" : "Created"} ${formatShortDate(signedAt ?? createdAt, today)}`}
          </AppText>
        </View>
        <StatusPill {...ESTIMATE_STATUS_CONFIG[estimate.status]} />
      </Touchable>
      <Divider />
      <AmountRow label="Total" amountCents={estimate.totalCents} isEmphasized />
      {depositCents > 0 && (
        <AmountRow
          label={depositType === "pct" ? `Deposit (${formatNumber(depositValue)}%)` : "Deposit"}
          amountCents={depositCents}
        />
      )}
    </Card>
  );
};

export default EstimateSummaryCard;

const styles = StyleSheet.create({
  client: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1 },
});
