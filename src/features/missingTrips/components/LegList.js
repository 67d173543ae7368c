import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import {
  AmountRow,
  AppText,
  FormScreen,
  RowGroup,
  Section,
  showToast,
  useAction,
} from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { formatCount } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { confirmExportedYearChange } from "../../exportHistory/index.js";
import { formatDistance, useDistanceUnit } from "../../trips/index.js";
import missingTripApi from "../api/missingTripApi.js";
import useLegSelection from "../hooks/useLegSelection.js";
import { sumLegs } from "../lib/legTotals.js";
import LegRow from "./LegRow.js";

const DAYS_PER_PAGE = 5;

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }) =>
  contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height;

/** The screen that confirms `proposedLegs`. It is not virtualized, because its rows hold inputs. */
const LegList = ({ proposedLegs, ...screenProps }) => {
  const navigation = useNavigation();
  const today = useToday();
  const unit = useDistanceUnit();
  const { legs, hasTypedDistance, setIsChecked, setDistanceText } = useLegSelection(
    proposedLegs,
    unit,
  );
  const [dayLimit, setDayLimit] = useState(DAYS_PER_PAGE);
  const isSavedRef = useRef(false);
  const dates = [...new Set(legs.map(({ date }) => date))].slice(0, dayLimit);
  const checkedLegs = legs.filter(({ isChecked }) => isChecked);
  const { miles, valueCents } = sumLegs(checkedLegs);

  const skipAction = useAction(async (services, { jobIds, isReturn }) => {
    if (isReturn) await missingTripApi.skipReturnTrip(services, jobIds);
    else await missingTripApi.setTripSkipped(services, jobIds, true);
    showToast("Left out. The menu brings it back.");
  });

  const logAction = useAction(async (services) => {
    const invalidLeg = checkedLegs.find(({ errorMessage }) => errorMessage);
    if (invalidLeg) {
      const dateText = formatRelativeDate(invalidLeg.date, today);
      return showToast(`${dateText}: ${invalidLeg.errorMessage}`, "error");
    }
    if (checkedLegs.length === 0) {
      return showToast(`Check a drive, or enter its ${unit.pluralName}.`, "error");
    }
    const loggedDates = [...new Set(checkedLegs.map(({ date }) => date))];
    if (!(await confirmExportedYearChange(services, loggedDates))) return;
    const tripCount = await missingTripApi.logLegs(services, checkedLegs);
    showToast(`${formatCount(tripCount, "trip")} logged`);
    isSavedRef.current = true;
    navigation.goBack();
  });

  return (
    <FormScreen
      {...screenProps}
      form={{
        isDirty: hasTypedDistance,
        isPending: logAction.isPending,
        getIsSubmitting: () => isSavedRef.current,
        submit: logAction.run,
      }}
      submitLabel={
        checkedLegs.length > 0 ? `Log ${formatCount(checkedLegs.length, "trip")}` : "Log trips"
      }
      summary={
        valueCents > 0 ? (
          <AmountRow label={formatDistance(miles, unit)} amountCents={valueCents} />
        ) : null
      }
      scrollViewProps={{
        onScroll: ({ nativeEvent }) =>
          isNearEnd(nativeEvent) && setDayLimit(dates.length + DAYS_PER_PAGE),
      }}
    >
      <AppText variant="secondary" color="textMuted">
        Each day's drives, from your completed jobs. Type a distance once, and it fills every drive
        between the same two places.
      </AppText>
      {dates.map((date) => (
        <Section key={date} title={formatRelativeDate(date, today)}>
          <RowGroup>
            {legs
              .filter((leg) => leg.date === date)
              .map((leg) => (
                <LegRow
                  key={leg.id}
                  {...leg}
                  unit={unit}
                  onCheck={setIsChecked}
                  onChangeDistance={setDistanceText}
                  onSkip={skipAction.run}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
    </FormScreen>
  );
};

export default LegList;
