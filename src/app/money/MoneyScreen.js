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
  const header = (
    <SegmentedControl
      options={SEGMENTS}
      value={segment}
      onChange={(value) => navigation.setParams({ segment: value })}
    />
  );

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
      {segment === "invoices" && (
        <InvoiceList
          header={header}
          filter={filter}
          onFilterChange={(value) => navigation.setParams({ filter: value })}
        />
      )}
      {segment === "estimates" && <EstimateList header={header} />}
      {segment === "expenses" && <ExpenseList header={header} />}
      {segment === "trips" && <TripList header={header} notice={<MissingTripsNotice />} />}
    </Screen>
  );
};

export default MoneyScreen;
