import { useEffect, useState } from "react";
import { LOCATION_SIGNALS } from "../../fakes/createFakeLocation.js";
import PanelSelect from "../PanelSelect.js";

const PLAYBACK_INTERVAL_MS = 500;
const MILES_PER_INTERVAL = 0.05;

const LocationSection = ({ deviceServices: { location, appState } }) => {
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const intervalId = setInterval(
      () => location.driveMiles(MILES_PER_INTERVAL),
      PLAYBACK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isPlaying, location]);

  return (
    <fieldset>
      <legend>Location</legend>
      <PanelSelect
        label="GPS signal"
        options={LOCATION_SIGNALS}
        value={location.getSignal()}
        onChange={(signal) => {
          location.setSignal(signal);
          appState.setState("active");
        }}
      />
      <button onClick={() => setIsPlaying(!isPlaying)}>
        {isPlaying ? "Pause the drive" : "Play a drive"}
      </button>
      <button onClick={() => location.driveMiles(5)}>Drive 5 miles</button>
      <p>Driving advances the clock. Reload the page to kill the app.</p>
    </fieldset>
  );
};

export default LocationSection;
