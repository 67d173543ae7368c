import dayjs from "dayjs";

const CalendarEvents = ({ calendar, id, title }) => {
  const events = calendar
    .getState()
    .events.filter(({ calendarId }) => calendarId === id)
    .sort((first, second) => first.startAt - second.startAt);

  return (
    <details style={{ width: "100%" }}>
      <summary>
        {title} ({events.length})
      </summary>
      <button onClick={() => calendar.deleteCalendarAsUser(id)}>Delete calendar</button>
      <ul>
        {events.map((event) => (
          <li key={event.id}>
            {dayjs(event.startAt).format("MMM D, h:mm A")}: {event.title}{" "}
            <button onClick={() => calendar.deleteEventAsUser(event.id)}>Delete event</button>
          </li>
        ))}
      </ul>
    </details>
  );
};

const CalendarSection = ({ deviceServices: { calendar, backgroundTasks, appState } }) => (
  <fieldset>
    <legend>Calendar and background task</legend>
    {calendar
      .getState()
      .calendars.filter(({ isReadOnly }) => !isReadOnly)
      .map(({ id, title }) => (
        <CalendarEvents key={id} calendar={calendar} id={id} title={title} />
      ))}
    <button onClick={() => appState.setState("active")}>Return to the app</button>
    <button onClick={backgroundTasks.runRegisteredTasks}>Run background task</button>
  </fieldset>
);

export default CalendarSection;
