import { StyleSheet, View } from "react-native";
import { AppText, ListRow, RowGroup, StatusPill } from "../../../components/index.js";
import { formatShortDate, getYear } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { NO_RATE_STATUS } from "../constants.js";
import useRateFormatter from "../hooks/useRateFormatter.js";
import { listYearRates } from "../lib/mileageRates.js";
import { showMileageRateSheet } from "./MileageRateSheet.js";

const YearRow = ({ year, yearRates }) => {
  const [firstRate, changedRate] = yearRates;
  const formatPrice = useRateFormatter();
  return (
    <ListRow
      title={String(year)}
      subtitle={firstRate ? (firstRate.isPrefilled ? "IRS rate" : "Your rate") : "Tap to enter it"}
      value={
        <View style={styles.rates}>
          {firstRate ? (
            <AppText variant="bodyStrong" isTabular>
              {formatPrice(firstRate.ratePerMile)}
            </AppText>
          ) : (
            <StatusPill {...NO_RATE_STATUS} />
          )}
          {changedRate ? (
            <AppText variant="secondary" color="textMuted">
              {`${formatPrice(changedRate.ratePerMile)} from ${formatShortDate(changedRate.effectiveDate, firstRate.effectiveDate)}`}
            </AppText>
          ) : null}
        </View>
      }
      onPress={() => showMileageRateSheet({ year, yearRates })}
    />
  );
};

/** This year, last year and every year of `rates`, newest first. */
const MileageRateRows = ({ rates }) => {
  const currentYear = getYear(useToday());
  const rateYears = rates.map(({ effectiveDate }) => getYear(effectiveDate));
  const years = [...new Set([currentYear, currentYear - 1, ...rateYears])].sort(
    (first, second) => second - first,
  );

  return (
    <RowGroup>
      {years.map((year) => (
        <YearRow key={year} year={year} yearRates={listYearRates(rates, year)} />
      ))}
    </RowGroup>
  );
};

export default MileageRateRows;

const styles = StyleSheet.create({ rates: { alignItems: "flex-end", marginLeft: "auto" } });
