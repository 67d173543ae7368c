import {
  AppText,
  Button,
  QueryBoundary,
  Screen,
  ScreenScrollView,
} from "../../components/index.js";
import {
  MileageRateRows,
  showMileageRateSheet,
  useMileageRates,
} from "../../features/trips/index.js";

const MileageRatesScreen = () => (
  <Screen title="Mileage rates">
    <QueryBoundary query={useMileageRates()}>
      {(rates) => (
        <ScreenScrollView>
          <AppText variant="secondary" color="textMuted">
            A trip is worth its distance times the rate on its date. Each year needs its own rate.
          </AppText>
          <MileageRateRows rates={rates} />
          <Button
            label="Add another year"
            icon="add"
            variant="secondary"
            onPress={showMileageRateSheet}
          />
        </ScreenScrollView>
      )}
    </QueryBoundary>
  </Screen>
);

export default MileageRatesScreen;
