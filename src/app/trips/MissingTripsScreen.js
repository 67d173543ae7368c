import { EmptyState, QueryBoundary, Screen, ScreenScrollView } from "../../components/index.js";
import {
  CommuteQuestion,
  LegList,
  useMissingLegs,
  useMissingTripMenu,
} from "../../features/missingTrips/index.js";
import { useProfile } from "../../features/profile/index.js";

const COMPLETE_STATE = {
  icon: "checkmark-done-outline",
  title: "No missing trips",
  message: "A completed job with no trip shows up here.",
};

const DISABLED_STATE = {
  icon: "notifications-off-outline",
  title: "Trip reminders are off",
  message: "You can turn them on again in Mileage settings.",
};

/** Without the `year` parameter, it lists the last 365 days. */
const MissingTripsScreen = ({ route }) => {
  const year = route.params?.year;
  const { commutePolicy, isMissingTripCheckEnabled } = useProfile();
  const screenProps = { title: "Missing trips", actions: [useMissingTripMenu(year)] };
  const emptyState = isMissingTripCheckEnabled ? COMPLETE_STATE : DISABLED_STATE;

  return (
    <QueryBoundary query={useMissingLegs(year)} screenTitle={screenProps.title}>
      {(legs) =>
        legs.length > 0 && commutePolicy ? (
          <LegList proposedLegs={legs} {...screenProps} />
        ) : (
          <Screen {...screenProps}>
            <ScreenScrollView>
              {legs.length > 0 ? <CommuteQuestion /> : <EmptyState {...emptyState} />}
            </ScreenScrollView>
          </Screen>
        )
      }
    </QueryBoundary>
  );
};

export default MissingTripsScreen;
