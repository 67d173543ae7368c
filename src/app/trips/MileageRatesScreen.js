import { useState } from "react";
import {
  AppText,
  Button,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import { MissingTripSettings } from "../../features/missingTrips/index.js";
import {
  MileageRateRows,
  showMileageRateSheet,
  useDistanceUnit,
  useMileageRates,
} from "../../features/trips/index.js";
import { getYear } from "../../helpers/dates.js";
import { useToday } from "../../services/hooks/useClock.js";

const RECENT_YEAR_COUNT = 4;

const MileageRatesScreen = () => {
  const unit = useDistanceUnit();
  const currentYear = getYear(useToday());
  const [isExpanded, setIsExpanded] = useState(false);
  const isListed = ({ effectiveDate }) =>
    isExpanded || getYear(effectiveDate) > currentYear - RECENT_YEAR_COUNT;
  const expandAction = { label: "See all years", onPress: () => setIsExpanded(true) };
  const addYear = () => {
    setIsExpanded(true);
    showMileageRateSheet();
  };

  return (
    <Screen title="Mileage rates">
      <QueryBoundary query={useMileageRates()}>
        {(rates) => (
          <ScreenScrollView>
            <Section
              title={`Rate per ${unit.name}`}
              action={rates.every(isListed) ? null : expandAction}
            >
              <MileageRateRows rates={rates.filter(isListed)} />
              <AppText variant="secondary" color="textMuted">
                A trip is worth its distance times the rate on its date. Each year needs its own
                rate.
              </AppText>
              <Button label="Add another year" icon="add" variant="secondary" onPress={addYear} />
            </Section>
            <MissingTripSettings />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default MileageRatesScreen;
