import {
  Button,
  EmptyCard,
  ListRow,
  RowGroup,
  Section,
  showPermissionDialog,
  useAction,
} from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import { useServices } from "../../../services/hooks/useServices.js";
import { SUBSCRIPTION_STEPS } from "../constants.js";
import { useDeviceCalendars } from "../hooks/useCalendarFeeds.js";

const PERMISSION_DIALOG = {
  title: "Calendar access is off",
  message:
    "Doneslip needs full calendar access to read the host's stays. Allow it in Settings, then come back.",
};

/** How to subscribe on this phone, and its calendars. `onSelect` gets `{ id, title }`. */
const CalendarChooser = ({ onSelect }) => {
  const { platform } = useServices();
  const { data, refetch } = useDeviceCalendars();
  const permissionAction = useAction(async (services) => {
    if (await services.calendar.requestPermission()) await refetch();
    else await showPermissionDialog(services, PERMISSION_DIALOG);
  });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="link"
          title="Ask the host for the calendar link"
          subtitle="Airbnb, Vrbo and Booking.com each export one for every listing, under calendar sync. It's also called an iCal link."
        />
        <ListRow
          icon="phone-portrait"
          title="Subscribe on this phone"
          subtitle={SUBSCRIPTION_STEPS[platform]}
        />
        <ListRow
          icon="shield-checkmark"
          title="Pick it here"
          subtitle="Doneslip only reads it, and keeps no guests' names. Your phone can take some hours to see a new booking."
        />
      </RowGroup>
      {data?.hasPermission === false && (
        <Button label="Show my calendars" icon="calendar" onPress={permissionAction.run} />
      )}
      {data?.hasPermission ? (
        <Section title="Calendars on this phone">
          {data.calendars.length === 0 ? (
            <EmptyCard message="None yet. Subscribe to the host's link, then come back." />
          ) : (
            <RowGroup>
              {data.calendars.map((calendar) => (
                <ListRow
                  key={calendar.id}
                  title={calendar.title}
                  subtitle={joinDetails(
                    calendar.sourceName,
                    calendar.isHidden && "Turn it on in your calendar app first",
                  )}
                  onPress={calendar.isHidden ? undefined : () => onSelect(calendar)}
                />
              ))}
            </RowGroup>
          )}
        </Section>
      ) : null}
    </>
  );
};

export default CalendarChooser;
