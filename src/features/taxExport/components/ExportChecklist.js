import { useNavigation } from "@react-navigation/native";
import { ListRow, RowGroup, Section } from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { MissingTripsRow } from "../../missingTrips/index.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";
import { formatDistance, showMileageRateSheet, useDistanceUnit } from "../../trips/index.js";
import findVehicleProblem from "../lib/findVehicleProblem.js";
import VehicleRow from "./VehicleRow.js";

/** What the year's export lacks, each row opening its fix. It renders nothing for a complete year. */
const ExportChecklist = ({ summary }) => {
  const { year, mileage, missingLegs, uninvoicedJobCount } = summary;
  const navigation = useNavigation();
  const unit = useDistanceUnit();
  const { usesIrsRules } = getTaxRegion(useProfile());
  const vehicleProblem = findVehicleProblem(summary, { today: useToday(), usesIrsRules });

  const rows = [
    missingLegs.length > 0 && (
      <MissingTripsRow
        key="trips"
        legs={missingLegs}
        onPress={() => navigation.navigate(ROUTES.MISSING_TRIPS, { year })}
      />
    ),
    uninvoicedJobCount > 0 && (
      <ListRow
        key="income"
        icon="cash"
        title={`${formatCount(uninvoicedJobCount, "job has", "jobs have")} no income`}
        subtitle="Done, not yet invoiced"
        onPress={() => navigation.navigate(ROUTES.JOB_LIST, { filter: "uninvoiced", year })}
      />
    ),
    mileage.isRateMissing && (
      <ListRow
        key="rate"
        icon="pricetag"
        title={`No rate for ${year} yet`}
        subtitle={`${formatDistance(mileage.miles, unit)} can't be deducted without it`}
        onPress={() => showMileageRateSheet({ year })}
      />
    ),
    vehicleProblem && <VehicleRow key="vehicle" summary={summary} {...vehicleProblem} />,
  ].filter(Boolean);

  if (rows.length === 0) return null;
  return (
    <Section title="Before you export">
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
};

export default ExportChecklist;
