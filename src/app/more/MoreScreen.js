import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  Icon,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import { CalendarSyncRow } from "../../features/calendarSync/index.js";
import { AppLockRow } from "../../features/lock/index.js";
import { useIsPro } from "../../features/plan/index.js";
import { BusinessLogo, useLogoUri, useProfile } from "../../features/profile/index.js";
import ROUTES from "../../routes/routeNames.js";

const PLAN_LABELS = { true: "Pro", false: "Free" };

const RouteRow = ({ routeName, ...rowProps }) => {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />;
};

const MoreScreen = ({ navigation }) => {
  const profile = useProfile();
  const logoUri = useLogoUri();
  const isPro = useIsPro();

  return (
    <Screen title="More" isTab>
      <ScreenScrollView>
        <Card
          gap={12}
          onPress={() => navigation.navigate(ROUTES.BUSINESS_PROFILE)}
          style={styles.profileCard}
        >
          <BusinessLogo uri={logoUri} placeholderIcon="storefront" />
          <View style={styles.profileText}>
            <AppText variant="header" numberOfLines={2}>
              {profile.name}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              Business profile
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Card>
        <Section title="Your work">
          <RowGroup>
            <RouteRow routeName={ROUTES.CLIENTS} icon="people" title="Clients" />
            <RouteRow routeName={ROUTES.TEMPLATES} icon="checkbox" title="Checklist templates" />
            <RouteRow
              routeName={ROUTES.MESSAGE_TEMPLATES}
              icon="chatbubble"
              title="Text messages"
            />
            <RouteRow routeName={ROUTES.SAVED_ITEMS} icon="bookmark" title="Saved line items" />
          </RowGroup>
        </Section>
        <Section title="Invoices and tax">
          <RowGroup>
            <RouteRow routeName={ROUTES.INVOICE_SETTINGS} icon="receipt" title="Invoice settings" />
            <RouteRow
              routeName={ROUTES.PDF_THEME_SETTINGS}
              icon="color-palette"
              title="PDF theme"
            />
            <RouteRow routeName={ROUTES.REMINDER_SETTINGS} icon="notifications" title="Reminders" />
            <RouteRow routeName={ROUTES.MILEAGE_RATES} icon="speedometer" title="Mileage rates" />
            <RouteRow routeName={ROUTES.TAX_EXPORT} icon="calculator" title="Taxes" />
          </RowGroup>
        </Section>
        <Section title="This phone">
          <RowGroup>
            <AppLockRow />
            <CalendarSyncRow />
            <RouteRow routeName={ROUTES.BACKUP} icon="save" title="Backup and restore" />
            <RouteRow routeName={ROUTES.STORAGE} icon="pie-chart" title="Storage" />
          </RowGroup>
        </Section>
        <RowGroup>
          <RouteRow routeName={ROUTES.PLAN} icon="star" title="Plan" value={PLAN_LABELS[isPro]} />
          <RouteRow routeName={ROUTES.ABOUT} icon="information-circle" title="About" />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
};

export default MoreScreen;

const styles = StyleSheet.create({
  profileCard: { flexDirection: "row", alignItems: "center" },
  profileText: { flex: 1 },
});
