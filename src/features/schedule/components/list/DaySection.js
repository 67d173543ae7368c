import { memo } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  Icon,
  RowGroup,
  Section,
  StatusPill,
  Touchable,
  useCurrency,
  WrappingRow,
} from "../../../../components/index.js";
import {
  formatRelativeDate,
  formatShortDate,
  formatTime,
  toLocalDate,
} from "../../../../helpers/dates.js";
import { joinDetails } from "../../../../helpers/text.js";
import { sumJobPrices } from "../../../properties/index.js";
import { formatJobTitle } from "../../../jobs/index.js";
import { ENTRY_STATUS_CONFIG } from "../../constants.js";
import useDayAction from "../../hooks/useDayAction.js";

const EntryRow = ({ entry, date, flag, onPress }) => {
  const { status, startAt, recurrenceId } = entry;
  const statusPill = status === "scheduled" ? null : ENTRY_STATUS_CONFIG[status];
  const pill = (["scheduled", "planned"].includes(status) && flag) || statusPill;
  return (
    <Touchable onPress={() => onPress(entry)} style={styles.row}>
      <AppText variant="label" isTabular maxFontSizeMultiplier={1.3} style={styles.time}>
        {toLocalDate(startAt) === date ? formatTime(startAt) : formatShortDate(startAt, date)}
      </AppText>
      <WrappingRow
        minTextWidth={120}
        trailing={pill ? <StatusPill {...pill} /> : null}
        style={styles.text}
      >
        <AppText
          variant="bodyStrong"
          color={status === "cancelled" ? "textMuted" : "text"}
          numberOfLines={2}
        >
          {formatJobTitle(entry)}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {entry.clientName}
        </AppText>
      </WrappingRow>
      {recurrenceId && !pill ? <Icon name="repeat" size={18} color="textMuted" /> : null}
    </Touchable>
  );
};

/** `flags` holds StatusPill props by entry id, which replace the status of an upcoming entry. */
const DaySection = ({ date, today, entries, flags, onPressEntry }) => {
  const { formatAmount } = useCurrency();
  const totalCents = sumJobPrices(entries);
  return (
    <Section
      title={joinDetails(
        formatRelativeDate(date, today),
        totalCents > 0 && formatAmount(totalCents),
      )}
      action={useDayAction(date, entries)}
    >
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            date={date}
            flag={flags[entry.id]}
            onPress={onPressEntry}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default memo(DaySection);

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 9 },
  time: { minWidth: 64 },
  text: { flex: 1 },
});
