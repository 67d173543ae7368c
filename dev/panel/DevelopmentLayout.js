import { useSyncExternalStore } from "react";
import { useWindowDimensions } from "react-native";
import "./panel.css";

const MIN_PANEL_WINDOW_WIDTH = 760;

const sectionModules = require.context("./sections", false, /Section\.js$/);
const SECTION_PATHS = [...new Set(["./DataSection.js", ...sectionModules.keys()])];

const ControlPanel = ({ deviceServices }) => {
  const { deviceState } = deviceServices;
  // Sections read the fakes directly, so any change of device state renders them again.
  useSyncExternalStore(deviceState.subscribe, deviceState.getState);

  return (
    <aside className="control-panel" aria-label="Development controls">
      <h1>Development controls</h1>
      <p>They stand in for the phone. Escape is Android&apos;s back button.</p>
      {SECTION_PATHS.map((modulePath) => {
        const Section = sectionModules(modulePath).default;
        return <Section key={modulePath} deviceServices={deviceServices} />;
      })}
    </aside>
  );
};

/** A phone-sized frame beside the control panel. In a narrow window, the app fills the window. */
const DevelopmentLayout = ({ deviceServices, children }) => {
  const hasPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <div className={hasPanel ? "layout has-panel" : "layout"}>
      <main className="phone-frame">{children}</main>
      {hasPanel ? <ControlPanel deviceServices={deviceServices} /> : null}
    </div>
  );
};

export default DevelopmentLayout;
