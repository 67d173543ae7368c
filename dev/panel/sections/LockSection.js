import { AUTHENTICATION_MODES } from "../../fakes/createFakeAuthenticator.js";
import PanelSelect from "../PanelSelect.js";

const VISIBLE_BACKGROUND_MS = 800;

const LockSection = ({ deviceServices: { authenticator, appState, clock } }) => {
  const simulateBackground = (seconds) => {
    appState.setState("background");
    setTimeout(() => {
      clock.setNow(clock.getNow() + seconds * 1000);
      appState.setState("active");
    }, VISIBLE_BACKGROUND_MS);
  };

  return (
    <fieldset>
      <legend>Face ID and passcode</legend>
      <PanelSelect
        label="Authentication"
        options={AUTHENTICATION_MODES}
        value={authenticator.getMode()}
        onChange={authenticator.setMode}
      />
      {[30, 90].map((seconds) => (
        <button key={seconds} onClick={() => simulateBackground(seconds)}>
          Leave for {seconds} s
        </button>
      ))}
    </fieldset>
  );
};

export default LockSection;
