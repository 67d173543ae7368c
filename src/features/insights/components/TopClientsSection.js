import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../../assets/theme/index.js";
import {
  AppText,
  Card,
  ProgressBar,
  Row,
  Section,
  Touchable,
  useCurrency,
} from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";

/** `clients` is sorted by `revenueCents`, highest first. */
const TopClientsSection = ({ clients }) => {
  const navigation = useNavigation();
  const { formatAmount } = useCurrency();

  return (
    <Section title="Top clients">
      <Card gap={0} style={clients.length > 0 && styles.card}>
        {clients.map(({ id, name, revenueCents }) => (
          <Touchable
            key={id}
            style={styles.client}
            onPress={() => navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId: id })}
          >
            <Row>
              <AppText numberOfLines={2} style={styles.name}>
                {name}
              </AppText>
              <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4}>
                {formatAmount(revenueCents)}
              </AppText>
            </Row>
            <ProgressBar fraction={revenueCents / clients[0].revenueCents} />
          </Touchable>
        ))}
        {clients.length === 0 && (
          <AppText color="textMuted">No revenue from any client in these months.</AppText>
        )}
      </Card>
    </Section>
  );
};

export default TopClientsSection;

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: 10 },
  client: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", gap: 4, paddingVertical: 6 },
  name: { flex: 1 },
});
