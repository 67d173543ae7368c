import { useState } from "react";
import { addDays, toLocalDate } from "../../../src/helpers/dates.js";
import PanelSelect from "../PanelSelect.js";

const EVENT_TITLES = [
  "Reserved",
  "Airbnb (Not available)",
  "Reserved - Ana Lima",
  "Blocked",
  "CLOSED - Not available",
  "Réservé",
];

const DateInput = ({ label, value, onChange }) => (
  <input
    type="date"
    aria-label={label}
    value={value}
    onChange={({ target }) => target.value && onChange(target.value)}
  />
);

/** The app reads a change when it next resumes, which each button here simulates. */
const HostCalendarSection = ({ deviceServices: { calendar, clock, appState } }) => {
  const [title, setTitle] = useState(EVENT_TITLES[0]);
  const { calendars, events, allDayPlatform = "android" } = calendar.getState();
  const hostCalendars = calendars.filter(({ isReadOnly }) => isReadOnly);
  const listStays = (calendarId) => events.filter((event) => event.calendarId === calendarId);
  const applyAndResume = (method, ...args) => {
    method(...args);
    appState.setState("active");
  };
  const addStay = (calendarId) => {
    const startDate = listStays(calendarId).at(-1)?.endDate ?? toLocalDate(clock.getNow());
    applyAndResume(calendar.addStayAsHost, calendarId, {
      title,
      startDate,
      endDate: addDays(startDate, 3),
    });
  };

  return (
    <fieldset>
      <legend>Hosts&apos; calendars</legend>
      <PanelSelect
        label="All-day events as on"
        options={["android", "ios"]}
        value={allDayPlatform}
        onChange={calendar.setAllDayPlatform}
      />
      <PanelSelect
        label="Title of a new stay"
        options={EVENT_TITLES}
        value={title}
        onChange={setTitle}
      />
      <button
        onClick={() =>
          applyAndResume(calendar.subscribeAsUser, `Host calendar ${hostCalendars.length + 1}`)
        }
      >
        Subscribe to a calendar
      </button>
      {hostCalendars.map((hostCalendar) => (
        <details key={hostCalendar.id} open style={{ width: "100%" }}>
          <summary>{hostCalendar.title}</summary>
          <button onClick={() => addStay(hostCalendar.id)}>Add stay</button>{" "}
          <button onClick={() => applyAndResume(calendar.deleteCalendarAsUser, hostCalendar.id)}>
            Unsubscribe
          </button>
          <ul>
            {listStays(hostCalendar.id).map((stay) => (
              <li key={stay.id}>
                {stay.title}{" "}
                <DateInput
                  label="Check-in"
                  value={stay.startDate}
                  onChange={(startDate) =>
                    applyAndResume(calendar.updateStayAsHost, stay.id, { startDate })
                  }
                />{" "}
                <DateInput
                  label="Checkout"
                  value={stay.endDate}
                  onChange={(endDate) =>
                    applyAndResume(calendar.updateStayAsHost, stay.id, { endDate })
                  }
                />{" "}
                <button onClick={() => applyAndResume(calendar.deleteEventAsUser, stay.id)}>
                  Cancel stay
                </button>
              </li>
            ))}
          </ul>
        </details>
      ))}
    </fieldset>
  );
};

export default HostCalendarSection;
