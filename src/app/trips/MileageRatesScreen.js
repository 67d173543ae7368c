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

const MileageRatesScreen = () => {
  const unit = useDistanceUnit();
  return (
    <Screen title="Mileage rates">
      <QueryBoundary query={useMileageRates()}>
        {(rates) => (
          <ScreenScrollView>
            <Section title={`Rate per ${unit.name}`}>
              <MileageRateRows rates={rates} />
              <AppText variant="secondary" color="textMuted">
                A trip is worth its distance times the rate on its date. Each year needs its own
                rate.
              </AppText>
              <Button
                label="Add another year"
                icon="add"
                variant="secondary"
                onPress={showMileageRateSheet}
              />
            </Section>
            <MissingTripSettings />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default MileageRatesScreen;
