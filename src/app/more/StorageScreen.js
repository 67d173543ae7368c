import { useState } from "react";
import {
  AppText,
  EmptyCard,
  HeroCard,
  ListRow,
  QueryBoundary,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import {
  RECENT_MONTH_COUNT,
  useRemovePhotosAction,
  useStorageUsage,
} from "../../features/backup/index.js";
import { YearChips } from "../../features/monthlyList/index.js";
import { formatByteCount } from "../../helpers/bytes.js";
import { formatMonth, getYear } from "../../helpers/dates.js";
import { formatNumber, sumBy } from "../../helpers/numbers.js";
import { formatCount, joinDetails } from "../../helpers/text.js";
import { useToday } from "../../services/hooks/useClock.js";

const PREVIEW_MONTH_COUNT = 3;

const describeMonth = ({ photoCount, archivedCount }) =>
  joinDetails(
    photoCount > archivedCount && formatCount(photoCount - archivedCount, "photo"),
    archivedCount > 0 && `${formatNumber(archivedCount)} moved to a ZIP`,
  );

/** Until "See all", it lists the oldest months that have photos on the phone. */
const PhotoMonthsSection = ({ year, months }) => {
  const removeAction = useRemovePhotosAction();
  const [isExpanded, setIsExpanded] = useState(false);
  const keptMonths = months.filter(({ photoCount, archivedCount }) => photoCount > archivedCount);
  const isCollapsed = !isExpanded && keptMonths.length > PREVIEW_MONTH_COUNT;
  const action = { label: `See all ${months.length} months`, onPress: () => setIsExpanded(true) };

  return (
    <Section title="Job photos" action={isCollapsed ? action : null}>
      {months.length === 0 ? (
        <EmptyCard message={`No job in ${year} has photos.`} />
      ) : (
        <>
          <AppText variant="secondary" color="textMuted">
            Tap a month to save its photos as a ZIP and free their space. This month and the{" "}
            {RECENT_MONTH_COUNT} before it always stay.
          </AppText>
          <RowGroup>
            {(isCollapsed ? keptMonths.slice(0, PREVIEW_MONTH_COUNT) : months).map((month) => (
              <ListRow
                key={month.monthKey}
                title={formatMonth(`${month.monthKey}-01`)}
                subtitle={describeMonth(month)}
                value={formatByteCount(month.byteCount)}
                onPress={month.removableCount > 0 ? () => removeAction.run(month) : undefined}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Section>
  );
};

const StorageScreen = () => {
  const today = useToday();
  const [selectedYear, setSelectedYear] = useState(getYear(today));
  const query = useStorageUsage(selectedYear);

  const renderUsage = ({ year, years, months, receipts, recordBytes, freeBytes }) => (
    <ScreenScrollView>
      {years.length > 1 && (
        <YearChips years={years} value={selectedYear} onChange={setSelectedYear} />
      )}
      <HeroCard
        label={`Photos and receipts from ${year}`}
        figure={formatByteCount(sumBy([...months, receipts], ({ byteCount }) => byteCount))}
        detail={`${formatByteCount(freeBytes)} free on this phone`}
      />
      <PhotoMonthsSection year={year} months={months} />
      <Section title="Always kept">
        <RowGroup>
          <ListRow
            icon="receipt"
            title={`Receipts from ${year}`}
            subtitle={formatCount(receipts.fileCount, "image")}
            value={formatByteCount(receipts.byteCount)}
          />
          <ListRow
            icon="server"
            title="Records"
            subtitle="All years"
            value={formatByteCount(recordBytes)}
          />
        </RowGroup>
      </Section>
    </ScreenScrollView>
  );

  return (
    <Screen title="Storage">
      <QueryBoundary query={query}>{renderUsage}</QueryBoundary>
    </Screen>
  );
};

export default StorageScreen;
