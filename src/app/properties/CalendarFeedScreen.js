import { useState } from "react";
import {
  Banner,
  ButtonPair,
  confirmDeletion,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  showToast,
  useAction,
} from "../../components/index.js";
import {
  CalendarChooser,
  calendarFeedApi,
  CalendarPreview,
  FEED_PROBLEMS,
  useCalendarFeeds,
  useCalendarPreview,
} from "../../features/turnovers/index.js";

const TITLE = "Host's calendar";

const PreviewStep = ({ propertyId, feed, calendar, actions, onChangeCalendar, onSaved }) => {
  const query = useCalendarPreview(calendar.id, feed?.id);
  const [choicesByKind, setChoicesByKind] = useState(new Map());
  const kinds = query.data?.kinds.map(({ kind, isStay }) => ({
    kind,
    isStay: choicesByKind.get(kind) ?? isStay,
  }));

  const saveAction = useAction(async (services) => {
    await calendarFeedApi.followCalendar(services, {
      propertyId,
      feedId: feed?.id,
      calendarId: calendar.id,
      kinds,
    });
    showToast(`Following “${calendar.title}”`);
    onSaved();
  });

  return (
    <Screen
      title={calendar.title}
      actions={actions}
      footer={
        <ButtonPair
          secondary={{ label: "Pick another", onPress: onChangeCalendar }}
          primary={{
            label: feed ? "Save" : "Follow calendar",
            isDisabled: !kinds,
            isPending: saveAction.isPending,
            onPress: saveAction.run,
          }}
        />
      }
    >
      <QueryBoundary query={query}>
        {({ events }) => (
          <ScreenScrollView>
            <CalendarPreview
              events={events}
              kinds={kinds}
              onToggleKind={(kind, isStay) =>
                setChoicesByKind(new Map(choicesByKind).set(kind, isStay))
              }
            />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
};

const FeedEditor = ({ propertyId, feed, onClose }) => {
  const [calendar, setCalendar] = useState(
    feed && !feed.problem ? { id: feed.calendarId, title: feed.title } : null,
  );

  const unfollowAction = useAction(async (services) => {
    const isConfirmed = await confirmDeletion({
      title: `Stop following “${feed.title}”?`,
      message: "New stays get no turnover, and planned ones are removed. The jobs you have stay.",
      confirmLabel: "Stop following",
    });
    if (!isConfirmed) return;
    await calendarFeedApi.unfollowCalendar(services, feed.id);
    onClose();
  });
  const actions = feed
    ? [{ label: "Stop following", icon: "trash-outline", onPress: unfollowAction.run }]
    : [];

  if (calendar) {
    return (
      <PreviewStep
        {...{ propertyId, feed, calendar, actions }}
        onChangeCalendar={() => setCalendar(null)}
        onSaved={onClose}
      />
    );
  }
  return (
    <Screen title={TITLE} actions={actions}>
      <ScreenScrollView>
        {feed?.problem ? (
          <Banner
            tone="warning"
            icon="warning"
            title={`Can't read “${feed.title}”`}
            message={FEED_PROBLEMS[feed.problem]}
          />
        ) : null}
        <CalendarChooser onSelect={setCalendar} />
      </ScreenScrollView>
    </Screen>
  );
};

/** Its params are `{ propertyId, feedId? }`. Without `feedId` it follows one more calendar. */
const CalendarFeedScreen = ({ navigation, route: { params } }) => (
  <QueryBoundary query={useCalendarFeeds(params.propertyId)} screenTitle={TITLE}>
    {(feeds) => (
      <FeedEditor
        propertyId={params.propertyId}
        feed={feeds.find(({ id }) => id === params.feedId)}
        onClose={navigation.goBack}
      />
    )}
  </QueryBoundary>
);

export default CalendarFeedScreen;
