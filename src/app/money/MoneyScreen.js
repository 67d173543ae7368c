import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../assets/theme/index.js";
import { Screen, SegmentedControl } from "../../components/index.js";
import { EstimateList } from "../../features/estimates/index.js";
import { ExpenseList } from "../../features/expenses/index.js";
import { InvoiceList } from "../../features/invoices/index.js";
import { MissingTripsNotice } from "../../features/missingTrips/index.js";
import { TripList } from "../../features/trips/index.js";
import ROUTES from "../../routes/routeNames.js";

const SEGMENTS = [
  { value: "invoices", label: "Invoices" },
  { value: "estimates", label: "Estimates" },
  { value: "expenses", label: "Expenses" },
  { value: "trips", label: "Trips" },
];

// The selection lives in the route's params, so another screen can open a segment or a filter.
const MoneyScreen = ({ navigation, route }) => {
  const { segment = "invoices", filter = "all" } = route.params ?? {};

  return (
    <Screen
      title="Money"
      isTab
      actions={[
        {
          icon: "search-outline",
          label: "Search",
          onPress: () => navigation.navigate(ROUTES.SEARCH),
        },
      ]}
    >
      <View style={styles.toolbar}>
        <SegmentedControl
          options={SEGMENTS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      {segment === "invoices" && (
        <InvoiceList
          filter={filter}
          onFilterChange={(value) => navigation.setParams({ filter: value })}
        />
      )}
      {segment === "estimates" && <EstimateList />}
      {segment === "expenses" && <ExpenseList />}
      {segment === "trips" && <TripList notice={<MissingTripsNotice />} />}
    </Screen>
  );
};

export default MoneyScreen;

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10 } });
