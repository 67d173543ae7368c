import dayjs from "dayjs";

const ClockSection = ({ deviceServices: { clock, appState } }) => {
  const now = dayjs(clock.getNow());
  // On a phone, time jumps only while the app is in the background, so a resume follows.
  const setTime = (time) => {
    if (!time.isValid()) return;
    clock.setNow(time.valueOf());
    appState.setState("active");
  };

  return (
    <fieldset>
      <legend>Clock</legend>
      <label>
        Time
        <input
          type="datetime-local"
          value={now.format("YYYY-MM-DDTHH:mm")}
          onChange={(event) => setTime(dayjs(event.target.value))}
        />
      </label>
      {["hour", "day", "month"].map((unit) => (
        <button key={unit} onClick={() => setTime(now.add(1, unit))}>
          +1 {unit}
        </button>
      ))}
      <button onClick={() => setTime(dayjs())}>Real time</button>
    </fieldset>
  );
};

export default ClockSection;
