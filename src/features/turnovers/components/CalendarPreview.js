import {
  Banner,
  CheckboxRow,
  EmptyCard,
  ListRow,
  RowGroup,
  Section,
  StatusPill,
} from "../../../components/index.js";
import { removeDuplicates } from "../../../helpers/arrays.js";
import { formatDateRange, formatRelativeDate } from "../../../helpers/dates.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { TURNOVER_FLAGS } from "../constants.js";
import { listStayEvents } from "../lib/eventKinds.js";

const MAX_LISTED_COUNT = 30;
const BOOKING_COM_KIND = "CLOSED";

/** `events` and `kinds` are as calendarFeedApi.previewCalendar gives them. */
const CalendarPreview = ({ events, kinds, onToggleKind }) => {
  const today = useToday();
  const upcomingEvents = events.filter(({ checkoutDate }) => checkoutDate >= today);
  const stays = removeDuplicates(
    listStayEvents({ events: upcomingEvents, kinds }),
    (stay) => stay.checkoutDate,
  );
  const countedKinds = kinds
    .map((choice) => ({
      ...choice,
      count: upcomingEvents.filter(({ kind }) => kind === choice.kind).length,
    }))
    .sort((first, second) => second.count - first.count);
  const isSameDay = (stay) =>
    stays.some((next) => next !== stay && next.checkInDate === stay.checkoutDate);

  if (events.length === 0) {
    return (
      <EmptyCard message="This calendar is empty. A new subscription can take a while to fill, and you can follow it meanwhile." />
    );
  }
  return (
    <>
      <Section title="Which events are stays?">
        <RowGroup>
          {countedKinds.slice(0, MAX_LISTED_COUNT).map(({ kind, isStay, count }) => (
            <CheckboxRow
              key={kind}
              title={kind || "No title"}
              subtitle={formatCount(count, "upcoming event")}
              isChecked={isStay}
              onPress={() => onToggleKind(kind, !isStay)}
            />
          ))}
        </RowGroup>
        {kinds.some(({ kind }) => kind === BOOKING_COM_KIND) && (
          <Banner message="Booking.com gives stays and closed days the same title. Skip any turnover that isn't needed, and it won't come back." />
        )}
      </Section>
      <Section title={joinDetails("Turnovers", stays.length)}>
        {stays.length === 0 ? (
          <EmptyCard message="No upcoming stays of the kinds that are checked." />
        ) : (
          <RowGroup>
            {stays.slice(0, MAX_LISTED_COUNT).map((stay) => (
              <ListRow
                key={stay.checkoutDate}
                title={formatRelativeDate(stay.checkoutDate, today)}
                subtitle={joinDetails(
                  stay.kind,
                  formatDateRange(stay.checkInDate, stay.checkoutDate, today),
                )}
                value={isSameDay(stay) ? <StatusPill {...TURNOVER_FLAGS.isSameDay} /> : null}
              />
            ))}
            {stays.length > MAX_LISTED_COUNT && (
              <ListRow title={`And ${stays.length - MAX_LISTED_COUNT} more`} />
            )}
          </RowGroup>
        )}
      </Section>
    </>
  );
};

export default CalendarPreview;
